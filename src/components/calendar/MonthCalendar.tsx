import {AccessibilityInfo, View} from 'react-native';
import {useTheme} from '../../context/ThemeContext';
import {useFormatters} from '../../context/TimeContext';
import type {DateRange, LocalDate} from '../../domain/dates';
import {
  getMonthIndex,
  getMonthStart,
  type MonthIndex,
} from '../../domain/months';
import {IconButton} from '../IconButton';
import {Text} from '../Text';
import {GRID_FONT_SCALE_LIMIT} from './DayButton';
import {DayRendererContext, type DayRenderer} from './MonthGrid';
import {MonthPager} from './MonthPager';

const WEEKDAY_INITIALS = ['M', 'T', 'W', 'T', 'F', 'S', 'S'];

interface MonthCalendarProps {
  monthIndex: MonthIndex;
  /** Only the months that overlap `range` can be reached. */
  range: DateRange;
  /** A date of this month whose week is highlighted. */
  highlightedDate?: LocalDate;
  onMonthChange(monthIndex: MonthIndex): void;
  /** Returns a `DayButton`. */
  renderDay: DayRenderer;
}

/** A month of days that changes by swipe or by arrow. */
export function MonthCalendar({
  monthIndex,
  range,
  highlightedDate,
  onMonthChange,
  renderDay,
}: MonthCalendarProps) {
  const {tw} = useTheme();
  const {formatMonth} = useFormatters();
  const previousIndex = Math.max(
    monthIndex - 1,
    getMonthIndex(range.firstDate),
  );
  const nextIndex = Math.min(monthIndex + 1, getMonthIndex(range.lastDate));

  function changeMonth(targetIndex: MonthIndex) {
    onMonthChange(targetIndex);
    AccessibilityInfo.announceForAccessibility(
      formatMonth(getMonthStart(targetIndex)),
    );
  }

  return (
    <View>
      <View style={tw`flex-row items-center`}>
        <IconButton
          icon="chevron-left"
          label="Previous month"
          color="primary"
          isDisabled={previousIndex === monthIndex}
          onPress={() => changeMonth(previousIndex)}
        />
        <Text
          role="heading"
          variant="headline"
          color="primary"
          align="center"
          style={tw`flex-1`}>
          {formatMonth(getMonthStart(monthIndex))}
        </Text>
        <IconButton
          icon="chevron-right"
          label="Next month"
          color="primary"
          isDisabled={nextIndex === monthIndex}
          onPress={() => changeMonth(nextIndex)}
        />
      </View>
      <View aria-hidden style={tw`flex-row pb-1`}>
        {WEEKDAY_INITIALS.map((initial, weekday) => (
          <Text
            key={weekday}
            variant="caption"
            color="textSecondary"
            align="center"
            maxFontSizeMultiplier={GRID_FONT_SCALE_LIMIT}
            style={tw`flex-1`}>
            {initial}
          </Text>
        ))}
      </View>
      <DayRendererContext value={renderDay}>
        <MonthPager
          monthIndex={monthIndex}
          previousIndex={previousIndex}
          nextIndex={nextIndex}
          highlightedDate={highlightedDate}
          onMonthChange={changeMonth}
        />
      </DayRendererContext>
    </View>
  );
}
