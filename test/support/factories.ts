import {v4 as createUuid} from 'uuid';
import {applyChanges} from '../../src/domain/snapshot';
import type {
  Assessment,
  Changes,
  CheckIn,
  Mutation,
  MutationInput,
  PathEntry,
  User,
  WeeklyHabit,
  Win,
} from '../../src/types/api';

/** Thursday 14 January, on day 10 of the default user's trial. */
export const NOW = '2027-01-14T09:41:00.000Z';
export const TIMEZONE = 'Europe/London';
export const USER_ID = '00000000-0000-4000-8000-000000000001';

const JOINED_AT = '2027-01-05T12:00:00.000Z';

export function createUser(overrides: Partial<User> = {}): User {
  return {
    id: USER_ID,
    email: 'member@example.com',
    hasPassword: true,
    createdAt: JOINED_AT,
    timezone: TIMEZONE,
    trialEndsAt: '2027-01-19T12:00:00.000Z',
    entitlement: 'trial',
    entitlementEndsAt: null,
    deletedRequestedAt: null,
    ...overrides,
  };
}

export function createAssessment(
  overrides: Partial<Assessment> = {},
): Assessment {
  return {
    id: createUuid(),
    userId: USER_ID,
    takenAt: JOINED_AT,
    answers: [],
    areaScores: [
      {area: 'awareness', score: 18.75},
      {area: 'saving', score: 25},
      {area: 'investing', score: 25},
      {area: 'debt', score: 31.25},
      {area: 'spending', score: 43.75},
      {area: 'mindset', score: 43.75},
    ],
    total: 31.25,
    stage: 2,
    ...overrides,
  };
}

export function createCheckIn(
  localDate: string,
  overrides: Partial<CheckIn> = {},
): CheckIn {
  return {
    id: createUuid(),
    userId: USER_ID,
    localDate,
    mood: null,
    note: null,
    createdAt: `${localDate}T08:00:00.000Z`,
    ...overrides,
  };
}

/** By default, Saturday 16 January at 9:30. */
export function createHabit(overrides: Partial<WeeklyHabit> = {}): WeeklyHabit {
  return {
    id: createUuid(),
    userId: USER_ID,
    lessonId: 'welcome',
    weekStart: '2027-01-11',
    goal: 'Open one letter',
    weekday: 5,
    time: '09:30',
    reminder: false,
    doneAt: null,
    ...overrides,
  };
}

export function createWin(overrides: Partial<Win> = {}): Win {
  return {
    id: createUuid(),
    userId: USER_ID,
    type: 'manual',
    refId: null,
    text: 'Opened a savings pot',
    date: '2027-01-13',
    createdAt: '2027-01-13T08:00:00.000Z',
    ...overrides,
  };
}

/** At `NOW`, `welcome`, `avoidance` and `first-look` are unlocked. */
export function createPathEntries(
  overridesByLessonId: Record<string, Partial<PathEntry>> = {},
): PathEntry[] {
  const unlockAtByLessonId = {
    welcome: JOINED_AT,
    avoidance: JOINED_AT,
    'first-look': '2027-01-12T00:00:00.000Z',
    'one-home': '2027-01-19T00:00:00.000Z',
    'name-it': '2027-01-26T00:00:00.000Z',
  };
  return Object.entries(unlockAtByLessonId).map(
    ([lessonId, unlockAt], position) => ({
      userId: USER_ID,
      lessonId,
      position,
      unlockAt,
      finishedAt: null,
      ...overridesByLessonId[lessonId],
    }),
  );
}

/** By default, a full snapshot of a member with an assessment and no history. */
export function createChanges(overrides: Partial<Changes> = {}): Changes {
  return {
    cursor: '1',
    isFullSnapshot: true,
    serverTime: NOW,
    contentVersion: 1,
    user: createUser(),
    assessments: [createAssessment()],
    pathEntries: createPathEntries(),
    sectionProgress: [],
    checkIns: [],
    weeklyHabits: [],
    wins: [],
    deletedWinIds: [],
    ...overrides,
  };
}

export function createSnapshot(overrides: Partial<Changes> = {}) {
  return applyChanges(null, createChanges(overrides));
}

export function createMutation(
  input: MutationInput & {occurredAt?: string; timezone?: string},
): Mutation {
  return {id: createUuid(), occurredAt: NOW, timezone: TIMEZONE, ...input};
}
