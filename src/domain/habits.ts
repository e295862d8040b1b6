import type {WeeklyHabit} from '../types/api';
import {
  addDays,
  DAYS_PER_WEEK,
  getInstant,
  getWeekday,
  getWeekStart,
  type LocalDate,
} from './dates';
import type {Snapshot} from './snapshot';

export type HabitSchedule = Pick<WeeklyHabit, 'weekStart' | 'weekday' | 'time'>;

type WeeklyHabits = Snapshot['weeklyHabits'];

const DEFAULT_TIME = '18:00';

export function getHabitDate({weekStart, weekday}: HabitSchedule): LocalDate {
  return addDays(weekStart, weekday);
}

export function getHabitInstant(
  habit: HabitSchedule,
  timezone: string,
): number {
  return getInstant(getHabitDate(habit), habit.time, timezone);
}

/** Returns the `weekStart` of the two weeks in which a habit can be planned. */
export function getPlanningWeeks(
  today: LocalDate,
): [thisWeekStart: LocalDate, nextWeekStart: LocalDate] {
  const thisWeekStart = getWeekStart(today);
  return [thisWeekStart, addDays(thisWeekStart, DAYS_PER_WEEK)];
}

export function isWeekDone(
  weeklyHabits: WeeklyHabits,
  weekStart: LocalDate,
): boolean {
  return Boolean(weeklyHabits.get(weekStart)?.doneAt);
}

/** Returns the most recent habit of a week before `weekStart`. */
export function findPreviousHabit(
  weeklyHabits: WeeklyHabits,
  weekStart: LocalDate,
): WeeklyHabit | undefined {
  const previousWeekStart = [...weeklyHabits.keys()]
    .filter(key => key < weekStart)
    .sort()
    .pop();
  return previousWeekStart ? weeklyHabits.get(previousWeekStart) : undefined;
}

/**
 * Returns a schedule for tomorrow. If tomorrow's week is done, the date is the
 * earliest one left in the other planning week.
 */
export function getDefaultSchedule(
  weeklyHabits: WeeklyHabits,
  today: LocalDate,
): HabitSchedule {
  const [, nextWeekStart] = getPlanningWeeks(today);
  const tomorrow = addDays(today, 1);
  const date =
    [tomorrow, nextWeekStart, today].find(
      candidate => !isWeekDone(weeklyHabits, getWeekStart(candidate)),
    ) ?? tomorrow;
  return {
    weekStart: getWeekStart(date),
    weekday: getWeekday(date),
    time: DEFAULT_TIME,
  };
}

/** Keeps the weekday, unless that would put the date before `today`. */
export function moveScheduleToWeek(
  schedule: HabitSchedule,
  weekStart: LocalDate,
  today: LocalDate,
): HabitSchedule {
  const movedSchedule = {...schedule, weekStart};
  return getHabitDate(movedSchedule) < today
    ? {...movedSchedule, weekday: getWeekday(today)}
    : movedSchedule;
}

export type ScheduleError = 'week_done' | 'time_passed';

interface ScheduleContext {
  weeklyHabits: WeeklyHabits;
  now: number;
  timezone: string;
  /** Its schedule stays valid after it passes, so its goal can be corrected. */
  editedHabit?: HabitSchedule;
}

export function findScheduleError(
  schedule: HabitSchedule,
  {weeklyHabits, now, timezone, editedHabit}: ScheduleContext,
): ScheduleError | undefined {
  if (isWeekDone(weeklyHabits, schedule.weekStart)) {
    return 'week_done';
  }
  const instant = getHabitInstant(schedule, timezone);
  const isUnchanged =
    editedHabit && instant === getHabitInstant(editedHabit, timezone);
  return instant > now || isUnchanged ? undefined : 'time_passed';
}
