import {useState} from 'react';
import {View} from 'react-native';
import {DayButton} from '../../../components/calendar/DayButton';
import {MonthCalendar} from '../../../components/calendar/MonthCalendar';
import {useTheme} from '../../../context/ThemeContext';
import {useTime} from '../../../context/TimeContext';
import {clampDate, isDateInRange, type LocalDate} from '../../../domain/dates';
import {getMonthIndex} from '../../../domain/months';
import {getWinDateRange} from '../../../domain/wins';

export interface WinDatePickerProps {
  date: LocalDate;
  onChange(date: LocalDate): void;
}

export function WinDatePicker({
  date: selectedDate,
  onChange,
}: WinDatePickerProps) {
  const {tw} = useTheme();
  const {today} = useTime();
  const range = getWinDateRange(today);
  const [monthIndex, setMonthIndex] = useState(
    getMonthIndex(clampDate(selectedDate, range)),
  );

  return (
    // The height fits six weeks, so the arrows stay still as the month changes.
    <View style={tw`-mx-4 min-h-84`}>
      <MonthCalendar
        monthIndex={monthIndex}
        range={range}
        onMonthChange={setMonthIndex}
        renderDay={date => (
          <DayButton
            date={date}
            isToday={date === today}
            isFilled={date === selectedDate}
            isSelected={date === selectedDate}
            isDisabled={!isDateInRange(date, range)}
            onPress={onChange}
          />
        )}
      />
    </View>
  );
}
