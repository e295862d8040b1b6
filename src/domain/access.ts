import type {User} from '../types/api';

type AccessDates = Pick<User, 'trialEndsAt' | 'entitlementEndsAt'>;

function getPaidUntil({entitlementEndsAt}: AccessDates): number {
  return entitlementEndsAt ? Date.parse(entitlementEndsAt) : -Infinity;
}

/**
 * Returns the instant that decides access, unlocks and retakes. Setting the
 * device clock back cannot move it before the last `serverTime`.
 */
export function getAccessTime(deviceTime: number, serverTime: string): number {
  return Math.max(deviceTime, Date.parse(serverTime));
}

export function getAccessEndsAt(user: AccessDates): number {
  return Math.max(Date.parse(user.trialEndsAt), getPaidUntil(user));
}

/** Recalculates `user.entitlement`, which is only correct as of the last sync. */
export function getEntitlement(
  user: AccessDates,
  accessTime: number,
): User['entitlement'] {
  if (accessTime < getPaidUntil(user)) {
    return 'active';
  }
  return accessTime < Date.parse(user.trialEndsAt) ? 'trial' : 'expired';
}
