import type {CheckIn, WeeklyHabit} from '../types/api';
import {
  addDays,
  DAYS_PER_WEEK,
  getWeekStart,
  listDates,
  type LocalDate,
} from './dates';
import type {Snapshot} from './snapshot';

export interface WeeklyReview {
  checkInCount: number;
  lessonCount: number;
  /** Undefined when no check-in has a mood. */
  usualMood: number | undefined;
  habit: WeeklyHabit | undefined;
  /** True for an undone habit of this week or last week. */
  canCompleteHabit: boolean;
  /** Defined when the member joined in this week, after its Monday. */
  midweekJoinDate: LocalDate | undefined;
  /** True while the member can still check in on a day of this week. */
  isInProgress: boolean;
}

interface ReviewInputs extends Pick<
  Snapshot,
  'checkIns' | 'weeklyHabits' | 'wins'
> {
  joinDate: LocalDate;
  today: LocalDate;
}

/** Returns the most frequent mood; of equally frequent ones, the most recent. */
function findUsualMood(checkIns: CheckIn[]): number | undefined {
  const countsByMood = new Map<number, number>();
  let usualMood: number | undefined;
  for (const {mood} of checkIns) {
    if (mood === null) {
      continue;
    }
    const moodCount = (countsByMood.get(mood) ?? 0) + 1;
    countsByMood.set(mood, moodCount);
    if (moodCount === Math.max(...countsByMood.values())) {
      usualMood = mood;
    }
  }
  return usualMood;
}

export function buildWeeklyReview(
  weekStart: LocalDate,
  {checkIns, weeklyHabits, wins, joinDate, today}: ReviewInputs,
): WeeklyReview {
  const dates = listDates(weekStart, DAYS_PER_WEEK);
  const weekCheckIns = dates.flatMap(date => checkIns.get(date) ?? []);
  // A lesson's win stores its local date, which a timezone change cannot move.
  const lessonWins = [...wins.values()].filter(
    win => win.type === 'lesson' && dates.includes(win.date),
  );
  const habit = weeklyHabits.get(weekStart);
  const lastWeekStart = addDays(getWeekStart(today), -DAYS_PER_WEEK);

  return {
    checkInCount: weekCheckIns.length,
    lessonCount: lessonWins.length,
    usualMood: findUsualMood(weekCheckIns),
    habit,
    canCompleteHabit: habit?.doneAt === null && weekStart >= lastWeekStart,
    midweekJoinDate: dates.indexOf(joinDate) > 0 ? joinDate : undefined,
    isInProgress: dates.some(date => date >= today && !checkIns.has(date)),
  };
}
