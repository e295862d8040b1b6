import {memo} from 'react';
import {View} from 'react-native';
import Animated, {
  Easing,
  useAnimatedStyle,
  withTiming,
} from 'react-native-reanimated';
import {Icon} from '../../../components/Icon';
import {Text} from '../../../components/Text';
import {useTheme} from '../../../context/ThemeContext';
import {useFormatters} from '../../../context/TimeContext';
import {
  DAYS_PER_WEEK,
  getWeekStart,
  listDates,
  type LocalDate,
} from '../../../domain/dates';
import type {Snapshot} from '../../../domain/snapshot';

const FILL_TIMING = {duration: 600, easing: Easing.out(Easing.back(2))};

interface DayIndicatorProps {
  label: string;
  isToday: boolean;
  isCheckedIn: boolean;
}

const DayIndicator = memo(
  ({label, isToday, isCheckedIn}: DayIndicatorProps) => {
    const {tw} = useTheme();
    const fillStyle = useAnimatedStyle(() => ({
      opacity: withTiming(isCheckedIn ? 1 : 0),
      transform: [{scale: withTiming(isCheckedIn ? 1 : 0.4, FILL_TIMING)}],
    }));

    return (
      <View style={tw`flex-1 items-center gap-1`}>
        <View>
          <View
            style={tw.style(
              'size-7.5 rounded-full',
              isToday && !isCheckedIn
                ? 'border-2 border-onHero'
                : 'bg-onHero opacity-15',
            )}
          />
          <Animated.View
            style={[
              tw`absolute inset-0 items-center justify-center rounded-full bg-highlight`,
              fillStyle,
            ]}>
            <Icon name="check-bold" size={16} color="hero" />
          </Animated.View>
        </View>
        <Text variant="tag" color={isToday ? 'onHero' : 'onHeroSecondary'}>
          {label}
        </Text>
      </View>
    );
  },
);

interface WeekProgressProps {
  checkIns: Snapshot['checkIns'];
  today: LocalDate;
}

/** This week's check-ins, which a screen reader reads as one sentence. */
export const WeekProgress = memo(({checkIns, today}: WeekProgressProps) => {
  const {tw} = useTheme();
  const {formatWeekday} = useFormatters();
  const dates = listDates(getWeekStart(today), DAYS_PER_WEEK);
  const weekdays = dates.filter(date => checkIns.has(date)).map(formatWeekday);

  return (
    <View
      accessible
      role="img"
      aria-label={
        weekdays.length > 0
          ? `This week’s check-ins: ${weekdays.join(', ')}`
          : 'This week’s check-ins will show here'
      }
      style={tw`-mx-1 flex-row`}>
      {dates.map(date => (
        <DayIndicator
          key={date}
          label={formatWeekday(date).charAt(0)}
          isToday={date === today}
          isCheckedIn={checkIns.has(date)}
        />
      ))}
    </View>
  );
});
