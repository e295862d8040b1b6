import {View} from 'react-native';
import {Text} from '../../../components/Text';
import {Touchable} from '../../../components/Touchable';
import {useIsLargeText} from '../../../components/useIsLargeText';
import {useServices} from '../../../context/ServicesContext';
import {useTheme} from '../../../context/ThemeContext';
import {useFormatters, useTime} from '../../../context/TimeContext';
import {DAYS_PER_WEEK, listDates, type LocalDate} from '../../../domain/dates';
import {getDayOfMonth} from '../../../domain/months';

const APPEARANCES = {
  selected: {background: 'primary', color: 'onPrimary'},
  available: {background: 'background', color: 'text'},
  passed: {background: 'card', color: 'outline'},
} as const;

interface DayOptionProps {
  date: LocalDate;
  isSelected: boolean;
  onPress(): void;
}

function DayOption({date, isSelected, onPress}: DayOptionProps) {
  const {tw} = useTheme();
  const {formatFullDate, formatWeekday} = useFormatters();
  const isLargeText = useIsLargeText();
  const hasPassed = date < useTime().today;
  const availability = hasPassed ? 'passed' : 'available';
  const {background, color} =
    APPEARANCES[isSelected ? 'selected' : availability];

  return (
    <Touchable
      role="radio"
      aria-label={formatFullDate(date)}
      aria-checked={isSelected}
      disabled={hasPassed}
      onPress={onPress}
      style={tw.style('p-0.5', isLargeText ? 'w-1/4' : 'flex-1')}>
      <View style={tw`items-center rounded-button py-2.5 bg-${background}`}>
        <Text variant="tag" color={color}>
          {formatWeekday(date).slice(0, 3)}
        </Text>
        <Text variant="bodyStrong" color={color}>
          {getDayOfMonth(date)}
        </Text>
      </View>
    </Touchable>
  );
}

interface WeekdayPickerProps {
  weekStart: LocalDate;
  /** 0 for Monday to 6 for Sunday. */
  value: number;
  onChange(weekday: number): void;
}

/** The seven dates of a week. Those before today are disabled. */
export function WeekdayPicker({
  weekStart,
  value,
  onChange,
}: WeekdayPickerProps) {
  const {tw} = useTheme();
  const {haptics} = useServices();
  return (
    <View
      role="radiogroup"
      aria-label="Day"
      // Seven 44-point targets extend into the margins of the narrowest phones.
      style={tw`w-full min-w-77 flex-row flex-wrap self-center`}>
      {listDates(weekStart, DAYS_PER_WEEK).map((date, weekday) => (
        <DayOption
          key={date}
          date={date}
          isSelected={weekday === value}
          onPress={() => {
            haptics.playFeedback('selection');
            onChange(weekday);
          }}
        />
      ))}
    </View>
  );
}
