import {useState} from 'react';
import * as v from 'valibot';
import {useMemberData} from '../../../context/MemberDataContext';
import {useEnqueueMutation} from '../../../context/MemberSessionContext';
import {useNow, useTime} from '../../../context/TimeContext';
import {useDraftForm} from '../../../context/useDraftForm';
import {
  findScheduleError,
  getDefaultSchedule,
  type HabitSchedule,
} from '../../../domain/habits';
import {goalSchema} from '../../../domain/validation';
import type {MemberStackParams} from '../../../navigation/types';
import {useHabitReminder} from './useHabitReminder';

const schema = v.object({goal: goalSchema});

export type HabitForm = ReturnType<typeof useHabitForm>;

/** Only the goal is kept as a draft: a stored schedule could have passed. */
export function useHabitForm(
  params: MemberStackParams['HabitSetup'],
  onSaved: () => void,
) {
  const {lessonId} = params;
  const {weeklyHabits} = useMemberData();
  const {today, timezone} = useTime();
  const now = useNow();
  const enqueueMutation = useEnqueueMutation();
  const editedHabit = params.weekStart
    ? weeklyHabits.get(params.weekStart)
    : undefined;
  const [schedule, setSchedule] = useState<HabitSchedule>(
    () => editedHabit ?? getDefaultSchedule(weeklyHabits, today),
  );
  const reminder = useHabitReminder(editedHabit?.reminder ?? false);

  const form = useDraftForm(`habit/${lessonId}/${params.weekStart ?? 'new'}`, {
    schema,
    initialValues: {goal: editedHabit?.goal ?? params.goal ?? ''},
    async onSubmit({goal}) {
      const {weekStart, weekday, time} = schedule;
      await enqueueMutation({
        type: 'habit.save',
        lessonId,
        goal,
        weekStart,
        weekday,
        time,
        reminder: reminder.isOn,
      });
      onSaved();
    },
  });

  const storedHabit = weeklyHabits.get(schedule.weekStart);
  // Comparing goals excludes the habit that this form has just saved.
  const isSameHabit =
    storedHabit?.lessonId === lessonId &&
    (storedHabit === editedHabit ||
      storedHabit.goal === form.formik.values.goal.trim());

  return {
    ...form,
    schedule,
    setSchedule,
    scheduleError: findScheduleError(schedule, {
      weeklyHabits,
      now,
      timezone,
      editedHabit,
    }),
    reminder,
    /** The undone habit that saving overwrites. */
    replacedHabit: isSameHabit || storedHabit?.doneAt ? undefined : storedHabit,
  };
}
