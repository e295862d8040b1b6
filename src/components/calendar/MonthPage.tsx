import {View} from 'react-native';
import Animated, {
  useAnimatedStyle,
  type SharedValue,
} from 'react-native-reanimated';
import {useTheme} from '../../context/ThemeContext';
import type {LocalDate} from '../../domain/dates';
import {getWeekRowIndex, type MonthIndex} from '../../domain/months';
import {DAY_HEIGHT} from './DayButton';
import {MonthGrid} from './MonthGrid';

interface MonthPageProps {
  monthIndex: MonthIndex;
  isCurrent: boolean;
  highlightedDate: LocalDate | undefined;
  /** The fractional month index at the pager's left edge. */
  position: SharedValue<number>;
  /** The distance between the left edges of adjacent pages. */
  pageStride: number;
}

/** One page of a `MonthPager`. */
export function MonthPage({
  monthIndex,
  isCurrent,
  highlightedDate,
  position,
  pageStride,
}: MonthPageProps) {
  const {tw} = useTheme();
  const offsetStyle = useAnimatedStyle(() => ({
    transform: [{translateX: (monthIndex - position.get()) * pageStride}],
  }));
  return (
    <Animated.View
      aria-hidden={!isCurrent}
      style={[tw`absolute inset-x-0 top-0`, offsetStyle]}>
      {isCurrent && highlightedDate && (
        <View
          style={[
            tw`absolute inset-x-0 rounded-full border border-border bg-background`,
            {
              top: getWeekRowIndex(highlightedDate) * DAY_HEIGHT,
              height: DAY_HEIGHT,
            },
          ]}
        />
      )}
      <MonthGrid monthIndex={monthIndex} />
    </Animated.View>
  );
}
