import type {AreaScore} from '../types/api';
import {
  DAYS_PER_WEEK,
  getDayNumber,
  getInstant,
  getWeekStart,
  type LocalDate,
} from './dates';
import type {PathLesson} from './path';

/** Returns the first open lesson, or else the first locked one. */
export function findNextLesson(path: PathLesson[]): PathLesson | undefined {
  return (
    path.find(({status}) => status === 'open') ??
    path.find(({status}) => status === 'locked')
  );
}

/** Returns true when a lesson has unlocked since the Monday of `today`'s week. */
export function hasNewLessonThisWeek(
  path: PathLesson[],
  today: LocalDate,
  timezone: string,
): boolean {
  const weekStartsAt = getInstant(getWeekStart(today), '00:00', timezone);
  return path.some(
    ({status, unlockAt}) =>
      status !== 'locked' && Date.parse(unlockAt) >= weekStartsAt,
  );
}

/**
 * Returns a finished lesson of the weakest area that has one, or else any
 * finished lesson. The result rotates weekly. `areaScores` must be ascending.
 */
export function findLessonToReread(
  path: PathLesson[],
  areaScores: AreaScore[],
  today: LocalDate,
): PathLesson | undefined {
  const finishedLessons = path.filter(({status}) => status === 'finished');
  const candidates =
    areaScores
      .map(({area}) => finishedLessons.filter(lesson => lesson.area === area))
      .find(lessons => lessons.length > 0) ?? finishedLessons;
  if (candidates.length === 0) {
    return undefined;
  }
  const weekIndex = Math.floor(
    getDayNumber(getWeekStart(today)) / DAYS_PER_WEEK,
  );
  return candidates[weekIndex % candidates.length];
}
