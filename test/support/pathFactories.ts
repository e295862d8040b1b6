import {buildPath} from '../../src/domain/path';
import type {Changes} from '../../src/types/api';
import {createContent} from './content';
import {createPathEntries, createSnapshot, createUser, NOW} from './factories';

export const ALL_LESSON_IDS = createContent().lessons.map(({id}) => id);
export const UNLOCKED_LESSON_IDS = ['welcome', 'avoidance', 'first-look'];

export function createSubscriber() {
  return createUser({
    entitlement: 'active',
    entitlementEndsAt: '2028-01-05T12:00:00.000Z',
  });
}

/** Returns the default entries, with `lessonIds` finished on 13 January. */
export function createFinishedEntries(lessonIds: string[]) {
  const finishedAt = '2027-01-13T08:00:00.000Z';
  return createPathEntries(
    Object.fromEntries(lessonIds.map(id => [id, {finishedAt}])),
  );
}

/** Returns the path at `NOW` of a member with `records`. */
export function createPath(records: Partial<Changes> = {}) {
  return buildPath(createSnapshot(records), createContent(), Date.parse(NOW));
}
