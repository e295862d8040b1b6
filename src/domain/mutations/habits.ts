import type {MutationOfType} from '../../types/api';
import {isWeekDone} from '../habits';
import type {Snapshot} from '../snapshot';
import {createSystemWin} from './wins';

type HabitMutation = MutationOfType<'habit.save' | 'habit.complete'>;

function upsertHabit(
  snapshot: Snapshot,
  {id, weekStart, lessonId, goal, weekday, time, reminder}: HabitMutation,
  doneAt: string | null,
): Snapshot {
  const weeklyHabits = new Map(snapshot.weeklyHabits).set(weekStart, {
    id: snapshot.weeklyHabits.get(weekStart)?.id ?? id,
    userId: snapshot.user.id,
    weekStart,
    lessonId,
    goal,
    weekday,
    time,
    reminder,
    doneAt,
  });
  return {...snapshot, weeklyHabits};
}

export function saveHabit(
  snapshot: Snapshot,
  mutation: MutationOfType<'habit.save'>,
): Snapshot {
  if (isWeekDone(snapshot.weeklyHabits, mutation.weekStart)) {
    return snapshot;
  }
  return upsertHabit(snapshot, mutation, null);
}

export function completeHabit(
  snapshot: Snapshot,
  mutation: MutationOfType<'habit.complete'>,
): Snapshot {
  if (isWeekDone(snapshot.weeklyHabits, mutation.weekStart)) {
    return snapshot;
  }
  return createSystemWin(
    upsertHabit(snapshot, mutation, mutation.occurredAt),
    mutation,
    {type: 'habit', refId: mutation.weekStart, text: mutation.goal},
  );
}
