import {useCallback, useState} from 'react';
import {TabScreen} from '../../../components/TabScreen';
import {useMemberData} from '../../../context/MemberDataContext';
import {useRefresh} from '../../../context/MemberSessionContext';
import {useTime} from '../../../context/TimeContext';
import type {LocalDate} from '../../../domain/dates';
import {CheckInSheet} from '../checkIns/CheckInSheet';
import {CalendarCard} from './CalendarCard';
import {StreakBadge} from './StreakBadge';
import {useCalendarSelection} from './useCalendarSelection';
import {WeeklyReviewCard} from './WeeklyReviewCard';

export function CalendarScreen() {
  const {checkIns} = useMemberData();
  const {today} = useTime();
  const refreshData = useRefresh();
  const {range, selectedDate, selectDate, review} = useCalendarSelection();
  const [sheetDate, setSheetDate] = useState<LocalDate | null>(null);
  const closeSheet = useCallback(() => setSheetDate(null), []);

  const handleDayPress = useCallback(
    (date: LocalDate) => {
      selectDate(date);
      if (checkIns.has(date) || date === today) {
        setSheetDate(date);
      }
    },
    [checkIns, selectDate, today],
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
        onDayPress={handleDayPress}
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
