import {useCallback, useState} from 'react';
import {TabScreen} from '../../../components/TabScreen';
import {useRefresh} from '../../../context/MemberSessionContext';
import type {LocalDate} from '../../../domain/dates';
import {CheckInSheet} from '../checkIns/CheckInSheet';
import {CalendarCard} from './CalendarCard';
import {StreakBadge} from './StreakBadge';
import {useCalendarSelection} from './useCalendarSelection';
import {WeeklyReviewCard} from './WeeklyReviewCard';

export function CalendarScreen() {
  const refreshData = useRefresh();
  const {range, selectedDate, selectDate, review} = useCalendarSelection();
  const [sheetDate, setSheetDate] = useState<LocalDate | null>(null);
  const closeSheet = useCallback(() => setSheetDate(null), []);

  const openCheckIn = useCallback(
    (date: LocalDate) => {
      selectDate(date);
      setSheetDate(date);
    },
    [selectDate],
  );

  return (
    <TabScreen
      title="Calendar"
      headerRight={<StreakBadge />}
      onRefresh={refreshData}>
      <CalendarCard
        range={range}
        selectedDate={selectedDate}
        onSelectDate={selectDate}
        onOpenCheckIn={openCheckIn}
      />
      <WeeklyReviewCard
        review={review}
        range={range}
        selectedDate={selectedDate}
        onSelectDate={selectDate}
      />
      <CheckInSheet localDate={sheetDate} onClose={closeSheet} />
    </TabScreen>
  );
}
