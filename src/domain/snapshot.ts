import type {
  Assessment,
  Changes,
  CheckIn,
  PathEntry,
  SectionProgress,
  User,
  WeeklyHabit,
  Win,
} from '../types/api';
import type {LocalDate} from './dates';

/** The server's records for one user, as of `cursor`. Maps are unordered. */
export interface Snapshot {
  cursor: string;
  serverTime: string;
  contentVersion: number;
  user: User;
  /** Keyed by `id`. */
  assessments: ReadonlyMap<string, Assessment>;
  /** Keyed by `lessonId`. */
  pathEntries: ReadonlyMap<string, PathEntry>;
  /** Keyed by `sectionId`. */
  sectionProgress: ReadonlyMap<string, SectionProgress>;
  /** Keyed by `localDate`. */
  checkIns: ReadonlyMap<LocalDate, CheckIn>;
  /** Keyed by `weekStart`. */
  weeklyHabits: ReadonlyMap<LocalDate, WeeklyHabit>;
  /** Keyed by `getWinKey`. */
  wins: ReadonlyMap<string, Win>;
}

/**
 * Returns a key that is the same before and after sync. The `id` of a system
 * win is not, because the server assigns it.
 */
export function getWinKey(win: Pick<Win, 'id' | 'type' | 'refId'>): string {
  return win.type === 'manual' ? win.id : `${win.type}/${win.refId}`;
}

/** Returns `records` itself when nothing changes, so memoized values hold. */
export function upsertRecords<Item>(
  records: ReadonlyMap<string, Item> = new Map(),
  changedItems: readonly Item[],
  getKey: (item: Item) => string,
): ReadonlyMap<string, Item> {
  if (changedItems.length === 0) {
    return records;
  }
  const result = new Map(records);
  changedItems.forEach(item => result.set(getKey(item), item));
  return result;
}

/** Returns `records` itself when `keys` is empty, so memoized values hold. */
export function deleteRecords<Item>(
  records: ReadonlyMap<string, Item>,
  keys: readonly string[],
): ReadonlyMap<string, Item> {
  if (keys.length === 0) {
    return records;
  }
  const result = new Map(records);
  keys.forEach(key => result.delete(key));
  return result;
}

export function applyChanges(
  snapshot: Snapshot | null,
  changes: Changes,
): Snapshot {
  const base = changes.isFullSnapshot ? null : snapshot;
  return {
    cursor: changes.cursor,
    serverTime: changes.serverTime,
    contentVersion: changes.contentVersion,
    user: changes.user,
    assessments: upsertRecords(
      base?.assessments,
      changes.assessments,
      assessment => assessment.id,
    ),
    pathEntries: upsertRecords(
      base?.pathEntries,
      changes.pathEntries,
      entry => entry.lessonId,
    ),
    sectionProgress: upsertRecords(
      base?.sectionProgress,
      changes.sectionProgress,
      progress => progress.sectionId,
    ),
    checkIns: upsertRecords(
      base?.checkIns,
      changes.checkIns,
      checkIn => checkIn.localDate,
    ),
    weeklyHabits: upsertRecords(
      base?.weeklyHabits,
      changes.weeklyHabits,
      habit => habit.weekStart,
    ),
    wins: deleteRecords(
      upsertRecords(base?.wins, changes.wins, getWinKey),
      changes.deletedWinIds,
    ),
  };
}
