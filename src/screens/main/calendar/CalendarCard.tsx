import {useCallback} from 'react';
import {Button} from '../../../components/Button';
import {MonthCalendar} from '../../../components/calendar/MonthCalendar';
import {Card} from '../../../components/Card';
import {Text} from '../../../components/Text';
import {useMemberData} from '../../../context/MemberDataContext';
import {useTheme} from '../../../context/ThemeContext';
import {useTime} from '../../../context/TimeContext';
import {
  getDefaultDateInMonth,
  isJoinedToNextDate,
} from '../../../domain/calendar';
import {
  addDays,
  isDateInRange,
  type DateRange,
  type LocalDate,
} from '../../../domain/dates';
import {getMonthIndex} from '../../../domain/months';
import {CheckInDay} from './CheckInDay';

/** Both callbacks must be memoized: a new function renders every day again. */
interface CalendarCardProps {
  range: DateRange;
  selectedDate: LocalDate;
  onSelectDate(date: LocalDate): void;
  onOpenCheckIn(date: LocalDate): void;
}

export function CalendarCard({
  range,
  selectedDate,
  onSelectDate,
  onOpenCheckIn,
}: CalendarCardProps) {
  const {tw} = useTheme();
  const {checkIns} = useMemberData();
  const {today} = useTime();
  const monthIndex = getMonthIndex(selectedDate);

  const renderDay = useCallback(
    (date: LocalDate) => (
      <CheckInDay
        date={date}
        checkIn={checkIns.get(date)}
        isToday={date === today}
        isDisabled={!isDateInRange(date, range)}
        hasLeftBand={isJoinedToNextDate(addDays(date, -1), checkIns, today)}
        hasRightBand={isJoinedToNextDate(date, checkIns, today)}
        onPress={
          checkIns.has(date) || date === today ? onOpenCheckIn : onSelectDate
        }
      />
    ),
    [checkIns, onOpenCheckIn, onSelectDate, range, today],
  );

  return (
    <Card style={tw`px-2 pb-2 pt-1`}>
      <MonthCalendar
        monthIndex={monthIndex}
        range={range}
        highlightedDate={selectedDate}
        onMonthChange={index =>
          onSelectDate(getDefaultDateInMonth(index, range, today))
        }
        renderDay={renderDay}
      />
      {checkIns.size === 0 && (
        <Text
          variant="caption"
          color="textSecondary"
          align="center"
          style={tw`p-2`}>
          Days fill in as you check in. Tap today to begin.
        </Text>
      )}
      {monthIndex !== getMonthIndex(today) && (
        <Button
          title="Back to today"
          icon="calendar-today-outline"
          variant="text"
          size="small"
          onPress={() => onSelectDate(today)}
        />
      )}
    </Card>
  );
}
