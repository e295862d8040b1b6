import {AccessibilityInfo, View} from 'react-native';
import {IconButton} from '../../../components/IconButton';
import {Text} from '../../../components/Text';
import {useTheme} from '../../../context/ThemeContext';
import {useFormatters} from '../../../context/TimeContext';
import {
  addDays,
  DAYS_PER_WEEK,
  getWeekRange,
  type DateRange,
  type LocalDate,
} from '../../../domain/dates';

export interface WeekStepperProps {
  range: DateRange;
  selectedDate: LocalDate;
  onSelectDate(date: LocalDate): void;
}

/** The dates of the selected week, between arrows to the adjacent weeks. */
export function WeekStepper({
  range,
  selectedDate,
  onSelectDate,
}: WeekStepperProps) {
  const {tw} = useTheme();
  const {formatDateRange} = useFormatters();
  const week = getWeekRange(selectedDate);

  function moveSelection(weekCount: number) {
    const date = addDays(selectedDate, weekCount * DAYS_PER_WEEK);
    onSelectDate(date);
    AccessibilityInfo.announceForAccessibility(
      formatDateRange(getWeekRange(date)),
    );
  }

  return (
    <View style={tw`-my-2 -ml-4 flex-row items-center`}>
      <IconButton
        icon="chevron-left"
        label="Previous week"
        color="primary"
        isDisabled={week.firstDate <= range.firstDate}
        onPress={() => moveSelection(-1)}
      />
      <Text
        variant="label"
        color="primary"
        align="center"
        style={tw`min-w-26 shrink py-2`}>
        {formatDateRange(week)}
      </Text>
      <IconButton
        icon="chevron-right"
        label="Next week"
        color="primary"
        isDisabled={week.lastDate >= range.lastDate}
        onPress={() => moveSelection(1)}
      />
    </View>
  );
}
