import {memo} from 'react';
import {View} from 'react-native';
import {Badge} from '../../../components/Badge';
import {Button} from '../../../components/Button';
import {Icon} from '../../../components/Icon';
import {Text} from '../../../components/Text';
import {useIsLargeText} from '../../../components/useIsLargeText';
import {useTheme} from '../../../context/ThemeContext';
import {useFormatters, useTime} from '../../../context/TimeContext';
import {getLocalDate} from '../../../domain/dates';
import {getHabitDate} from '../../../domain/habits';
import type {WeeklyHabit} from '../../../types/api';
import {useCompleteHabit} from './useCompleteHabit';
import {useScheduleFormatter} from './useScheduleFormatter';

interface HabitSummaryProps {
  habit: WeeklyHabit;
  label: string;
}

function PlannedStatus({habit}: {habit: WeeklyHabit}) {
  const {tw} = useTheme();
  const formatSchedule = useScheduleFormatter();
  const completeHabit = useCompleteHabit();
  const scheduleText = formatSchedule(habit);
  return (
    <>
      <View style={tw`shrink flex-row items-center gap-1.5`}>
        <Icon
          name={habit.reminder ? 'bell-outline' : 'clock-outline'}
          size={18}
        />
        <Text
          variant="caption"
          color="textSecondary"
          aria-label={`${scheduleText}, reminder ${habit.reminder ? 'on' : 'off'}`}
          style={tw`shrink`}>
          {scheduleText}
        </Text>
      </View>
      <Button
        title="Mark done"
        icon="check"
        variant="tinted"
        size="small"
        onPress={() => completeHabit(habit)}
      />
    </>
  );
}

function DoneStatus({doneAt}: {doneAt: string}) {
  const {today, timezone} = useTime();
  const {formatWeekday} = useFormatters();
  const doneDate = getLocalDate(doneAt, timezone);
  const title =
    doneDate === today ? 'Done today' : `Done on ${formatWeekday(doneDate)}`;
  return (
    <Badge title={title} icon="check-circle" tone="success" size="large" />
  );
}

/** A habit's goal, with its schedule and Mark done or the day it was done. */
export const HabitSummary = memo(({habit, label}: HabitSummaryProps) => {
  const {tw} = useTheme();
  const {today} = useTime();
  const isLargeText = useIsLargeText();
  const hasDatePassed = !habit.doneAt && getHabitDate(habit) < today;

  return (
    <View style={tw`gap-1 pb-3`}>
      <Text role="heading" variant="label" color="textSecondary">
        {label}
      </Text>
      <Text variant="headline">{habit.goal}</Text>
      {hasDatePassed && (
        <Text variant="caption" color="textSecondary">
          Plans move. Any day this week counts.
        </Text>
      )}
      <View
        style={tw.style(
          'mt-1.5 gap-2',
          !isLargeText && 'flex-row items-center justify-between',
        )}>
        {habit.doneAt ? (
          <DoneStatus doneAt={habit.doneAt} />
        ) : (
          <PlannedStatus habit={habit} />
        )}
      </View>
    </View>
  );
});
