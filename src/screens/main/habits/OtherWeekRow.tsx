import {useNavigation} from '@react-navigation/native';
import {ListRow} from '../../../components/ListRow';
import type {MemberNavigation} from '../../../navigation/types';
import type {WeeklyHabit} from '../../../types/api';
import {useScheduleFormatter} from './useScheduleFormatter';

interface OtherWeekRowProps {
  weekName: 'this week' | 'next week';
  habit: WeeklyHabit | undefined;
}

/** The planning week that the habit card does not lead with. */
export function OtherWeekRow({weekName, habit}: OtherWeekRowProps) {
  const navigation = useNavigation<MemberNavigation>();
  const formatSchedule = useScheduleFormatter();

  if (!habit) {
    return (
      <ListRow
        icon="calendar-plus"
        title={`Plan ${weekName}`}
        onPress={() => navigation.navigate('HabitPicker')}
      />
    );
  }
  const {lessonId, weekStart, goal, doneAt} = habit;
  if (doneAt) {
    return (
      <ListRow
        icon="check-circle"
        tone="success"
        title={goal}
        subtitle={`Already done for ${weekName}`}
      />
    );
  }
  return (
    <ListRow
      icon="calendar-arrow-right"
      title={goal}
      subtitle={`For ${weekName} · ${formatSchedule(habit)}`}
      onPress={() => navigation.navigate('HabitSetup', {lessonId, weekStart})}
    />
  );
}
