import type {WeeklyHabit} from '../types/api';
import {addDays, getInstant, type LocalDate} from './dates';

type HabitSchedule = Pick<WeeklyHabit, 'weekStart' | 'weekday' | 'time'>;

export function getHabitDate({weekStart, weekday}: HabitSchedule): LocalDate {
  return addDays(weekStart, weekday);
}

export function getHabitInstant(
  habit: HabitSchedule,
  timezone: string,
): number {
  return getInstant(getHabitDate(habit), habit.time, timezone);
}
