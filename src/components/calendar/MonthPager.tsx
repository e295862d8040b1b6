import {useDeferredValue, useEffect} from 'react';
import {Gesture, GestureDetector} from 'react-native-gesture-handler';
import Animated, {
  clamp,
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import {scheduleOnRN} from 'react-native-worklets';
import {useTheme} from '../../context/ThemeContext';
import type {LocalDate} from '../../domain/dates';
import {countWeeksInMonth, type MonthIndex} from '../../domain/months';
import {useLayoutSize} from '../useLayoutSize';
import {DAY_HEIGHT} from './DayButton';
import {MonthPage} from './MonthPage';

const PAGE_GAP = 24;
const TIMING = {duration: 240, easing: Easing.out(Easing.cubic)};
/** The first axis to move this many points decides between paging and scrolling. */
const TOUCH_SLOP = 12;
/** A released drag is extended by its velocity over this time. */
const PROJECTION_SECONDS = 0.25;
/** The fraction of a page that can be dragged beyond the first or last month. */
const MAX_OVERSCROLL = 0.08;

interface MonthPagerProps {
  monthIndex: MonthIndex;
  /** Equal to `monthIndex` in the first month. */
  previousIndex: MonthIndex;
  /** Equal to `monthIndex` in the last month. */
  nextIndex: MonthIndex;
  highlightedDate: LocalDate | undefined;
  onMonthChange(monthIndex: MonthIndex): void;
}

/** A month's grid, which follows a horizontal drag to the adjacent months. */
export function MonthPager({
  monthIndex,
  previousIndex,
  nextIndex,
  highlightedDate,
  onMonthChange,
}: MonthPagerProps) {
  const {tw} = useTheme();
  const {width, onLayout} = useLayoutSize();
  const pageStride = width + PAGE_GAP;
  const position = useSharedValue(monthIndex);
  const height = countWeeksInMonth(monthIndex) * DAY_HEIGHT;
  const heightStyle = useAnimatedStyle(() => ({
    height: withTiming(height, TIMING),
  }));

  useEffect(() => {
    // A jump of several months animates over one page.
    position.set(clamp(position.get(), monthIndex - 1, monthIndex + 1));
    position.set(withTiming(monthIndex, TIMING));
  }, [monthIndex, position]);

  const panGesture = Gesture.Pan()
    .activeOffsetX([-TOUCH_SLOP, TOUCH_SLOP])
    .failOffsetY([-TOUCH_SLOP, TOUCH_SLOP])
    .onUpdate(({translationX}) => {
      position.set(
        clamp(
          monthIndex - translationX / pageStride,
          previousIndex - MAX_OVERSCROLL,
          nextIndex + MAX_OVERSCROLL,
        ),
      );
    })
    .onEnd(({translationX, velocityX}, isSuccessful) => {
      const distance = translationX + velocityX * PROJECTION_SECONDS;
      const pageCount = isSuccessful ? Math.round(distance / pageStride) : 0;
      const targetIndex = clamp(
        monthIndex - pageCount,
        previousIndex,
        nextIndex,
      );
      position.set(withTiming(targetIndex, TIMING));
      if (targetIndex !== monthIndex) {
        scheduleOnRN(onMonthChange, targetIndex);
      }
    });

  // Adjacent months mount in a later, interruptible render, once `width` is known.
  const mountedIndexes = new Set([
    useDeferredValue(width > 0 ? previousIndex : monthIndex),
    useDeferredValue(monthIndex),
    useDeferredValue(width > 0 ? nextIndex : monthIndex),
    monthIndex,
  ]);

  return (
    <GestureDetector gesture={panGesture} touchAction="pan-y">
      <Animated.View
        onLayout={onLayout}
        style={[tw`overflow-hidden`, heightStyle]}>
        {[...mountedIndexes].map(index => (
          <MonthPage
            key={index}
            monthIndex={index}
            isCurrent={index === monthIndex}
            highlightedDate={highlightedDate}
            position={position}
            pageStride={pageStride}
          />
        ))}
      </Animated.View>
    </GestureDetector>
  );
}
