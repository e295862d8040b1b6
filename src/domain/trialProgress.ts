import type {User} from '../types/api';
import {countDaysBetween, getLocalDate} from './dates';

interface TrialProgress {
  /** Calendar days until the trial's last day: 0 on that day. */
  remainingDayCount: number;
  /** The elapsed share of the trial, from 0 to 1. */
  elapsedFraction: number;
}

/** `accessTime` must be within the trial. */
export function calculateTrialProgress(
  {createdAt, trialEndsAt}: Pick<User, 'createdAt' | 'trialEndsAt'>,
  accessTime: number,
  timezone: string,
): TrialProgress {
  const startTime = Date.parse(createdAt);
  return {
    remainingDayCount: countDaysBetween(
      getLocalDate(accessTime, timezone),
      getLocalDate(trialEndsAt, timezone),
    ),
    elapsedFraction:
      (accessTime - startTime) / (Date.parse(trialEndsAt) - startTime),
  };
}
