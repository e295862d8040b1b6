import {View} from 'react-native';
import {SegmentedControl} from '../../../components/SegmentedControl';
import {Text} from '../../../components/Text';
import {useMemberData} from '../../../context/MemberDataContext';
import {useTheme} from '../../../context/ThemeContext';
import {useTime} from '../../../context/TimeContext';
import type {LocalDate} from '../../../domain/dates';
import {
  getPlanningWeeks,
  isWeekDone,
  moveScheduleToWeek,
  type HabitSchedule,
} from '../../../domain/habits';
import {WeekdayPicker} from './WeekdayPicker';

interface DateFieldsProps {
  schedule: HabitSchedule;
  /** False for an existing habit, which never changes week. */
  canChangeWeek: boolean;
  onChange(schedule: HabitSchedule): void;
}

/** Chooses the week and weekday of `schedule`. */
export function DateFields({
  schedule,
  canChangeWeek,
  onChange,
}: DateFieldsProps) {
  const {tw} = useTheme();
  const {weeklyHabits} = useMemberData();
  const {today} = useTime();
  const [thisWeekStart, nextWeekStart] = getPlanningWeeks(today);

  function createWeekOption(weekStart: LocalDate, name: string) {
    const isDone = isWeekDone(weeklyHabits, weekStart);
    const label = isDone ? `${name} is done` : name;
    return {value: weekStart, label, isDisabled: isDone};
  }

  return (
    <View style={tw`gap-1.5`}>
      <Text variant="label">When</Text>
      {canChangeWeek && (
        <SegmentedControl
          label="Week"
          options={[
            createWeekOption(thisWeekStart, 'This week'),
            createWeekOption(nextWeekStart, 'Next week'),
          ]}
          value={schedule.weekStart}
          onChange={weekStart =>
            onChange(moveScheduleToWeek(schedule, weekStart, today))
          }
        />
      )}
      <WeekdayPicker
        weekStart={schedule.weekStart}
        value={schedule.weekday}
        onChange={weekday => onChange({...schedule, weekday})}
      />
    </View>
  );
}
