import type {Snapshot} from '../../domain/snapshot';
import type {
  Content,
  LessonBlock,
  Mutation,
  RejectionCode,
} from '../../types/api';
import type {ApiErrorCode} from '../api/ApiError';
import type {StoreReceipt} from '../Billing';

export interface CachedLesson {
  lessonId: string;
  body: LessonBlock[];
  contentVersion: number;
}

export interface RejectedMutation {
  mutation: Mutation;
  code: RejectionCode;
}

export interface RejectedReceipt {
  receipt: string;
  code: ApiErrorCode;
}

/** Settings that belong to one member on one device, and are not synced. */
export interface Preferences {
  /** `HH:mm`, or null when the daily reminder is off. */
  dailyReminderTime: string | null;
  hasAnsweredReminderOffer: boolean;
  isAppLockEnabled: boolean;
}

/** Everything that the device stores for one member, apart from drafts. */
export interface MemberState {
  /** Null until the first sync. */
  snapshot: Snapshot | null;
  /** Null until the first sync. */
  content: Content | null;
  /** Keyed by `lessonId`. */
  cachedLessons: ReadonlyMap<string, CachedLesson>;
  pendingMutations: readonly Mutation[];
  /** Kept, with any text they carry, until the member dismisses them. */
  rejectedMutations: readonly RejectedMutation[];
  pendingReceipt: StoreReceipt | null;
  rejectedReceipt: RejectedReceipt | null;
  preferences: Preferences;
}

export const INITIAL_MEMBER_STATE: MemberState = {
  snapshot: null,
  content: null,
  cachedLessons: new Map(),
  pendingMutations: [],
  rejectedMutations: [],
  pendingReceipt: null,
  rejectedReceipt: null,
  preferences: {
    dailyReminderTime: null,
    hasAnsweredReminderOffer: false,
    isAppLockEnabled: false,
  },
};
