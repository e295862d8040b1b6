import moment from 'moment-timezone';
import type {User} from '../types/api';
import {getLocalTime, type LocalDate} from './dates';
import type {Snapshot} from './snapshot';

const TRIAL_NOTICE_DURATION_MS = moment.duration(3, 'days').asMilliseconds();

/** `returning` lasts from a missed day to the end of the first day back. */
export type StreakPhase = 'notStarted' | 'active' | 'returning';

export function getStreakPhase(
  checkIns: Snapshot['checkIns'],
  currentStreak: number,
  today: LocalDate,
): StreakPhase {
  if (checkIns.size === 0) {
    return 'notStarted';
  }
  const isFirstDayBack =
    currentStreak === 1 && checkIns.has(today) && checkIns.size > 1;
  return currentStreak === 0 || isFirstDayBack ? 'returning' : 'active';
}

export type DayPeriod = 'morning' | 'afternoon' | 'evening' | 'night';

export function getDayPeriod(now: number, timezone: string): DayPeriod {
  const time = getLocalTime(now, timezone);
  if (time < '05:00') {
    return 'night';
  }
  if (time < '12:00') {
    return 'morning';
  }
  return time < '18:00' ? 'afternoon' : 'evening';
}

/** `accessTime` must be within the trial. */
export function isTrialEnding(
  {trialEndsAt}: Pick<User, 'trialEndsAt'>,
  accessTime: number,
): boolean {
  return Date.parse(trialEndsAt) - accessTime <= TRIAL_NOTICE_DURATION_MS;
}
