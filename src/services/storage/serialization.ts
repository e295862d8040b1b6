import {
  applyChanges,
  upsertRecords,
  type Snapshot,
} from '../../domain/snapshot';
import {groupItems} from '../../utils/collections';
import {
  INITIAL_MEMBER_STATE,
  type CachedLesson,
  type MemberState,
} from './memberState';

/** JSON values by storage key, without the member's key prefix. */
export type StoredValues = Record<string, unknown>;

type SnapshotHeader = Pick<
  Snapshot,
  'cursor' | 'serverTime' | 'contentVersion' | 'user'
>;

/** Each is stored whole under its name. Maps are stored as `<name>/<chunk>`. */
const UNCHUNKED_FIELDS = [
  'content',
  'pendingMutations',
  'rejectedMutations',
  'pendingReceipt',
  'rejectedReceipt',
  'preferences',
] as const;

function haveSameItems<Item>(left: Item[], right: Item[]): boolean {
  return (
    left.length === right.length &&
    left.every((item, index) => item === right[index])
  );
}

/** An emptied chunk is returned as `[]`, because `setMany` cannot delete. */
function selectChangedChunks<Item>(
  previous: ReadonlyMap<string, Item> | undefined,
  next: ReadonlyMap<string, Item>,
  getChunkKey: (item: Item) => string,
): StoredValues {
  if (previous === next) {
    return {};
  }
  const previousChunks = groupItems(previous?.values() ?? [], getChunkKey);
  const nextChunks = groupItems(next.values(), getChunkKey);
  const changedChunks: StoredValues = {};
  for (const key of new Set([...previousChunks.keys(), ...nextChunks.keys()])) {
    const chunk = nextChunks.get(key) ?? [];
    if (!haveSameItems(previousChunks.get(key) ?? [], chunk)) {
      changedChunks[key] = chunk;
    }
  }
  return changedChunks;
}

function selectChangedSnapshotValues(
  previous: Snapshot | null,
  next: Snapshot | null,
): StoredValues {
  if (next === null || next === previous) {
    return {};
  }
  const {cursor, serverTime, contentVersion, user} = next;
  const header: SnapshotHeader = {cursor, serverTime, contentVersion, user};
  return {
    snapshot: header,
    ...selectChangedChunks(
      previous?.assessments,
      next.assessments,
      ({takenAt}) => `assessments/${takenAt.slice(0, 4)}`,
    ),
    ...selectChangedChunks(
      previous?.pathEntries,
      next.pathEntries,
      () => 'pathEntries/all',
    ),
    ...selectChangedChunks(
      previous?.sectionProgress,
      next.sectionProgress,
      () => 'sectionProgress/all',
    ),
    ...selectChangedChunks(
      previous?.checkIns,
      next.checkIns,
      ({localDate}) => `checkIns/${localDate.slice(0, 7)}`,
    ),
    ...selectChangedChunks(
      previous?.weeklyHabits,
      next.weeklyHabits,
      ({weekStart}) => `weeklyHabits/${weekStart.slice(0, 4)}`,
    ),
    // Any number of wins can share a date, so their random id picks the chunk.
    ...selectChangedChunks(
      previous?.wins,
      next.wins,
      ({id}) => `wins/${id.slice(-2)}`,
    ),
  };
}

/** Returns the values to write so that storage goes from `previous` to `next`. */
export function selectChangedValues(
  previous: MemberState,
  next: MemberState,
): StoredValues {
  const changedFields = UNCHUNKED_FIELDS.filter(
    field => previous[field] !== next[field],
  );
  return {
    ...Object.fromEntries(changedFields.map(field => [field, next[field]])),
    ...selectChangedSnapshotValues(previous.snapshot, next.snapshot),
    ...selectChangedChunks(
      previous.cachedLessons,
      next.cachedLessons,
      ({lessonId}) => `cachedLessons/${lessonId}`,
    ),
  };
}

function joinChunks<Item>(values: StoredValues, name: string): Item[] {
  return Object.keys(values)
    .filter(key => key.startsWith(`${name}/`))
    .flatMap(key => values[key] as Item[]);
}

function restoreSnapshot(values: StoredValues): Snapshot {
  return applyChanges(null, {
    ...(values.snapshot as SnapshotHeader),
    isFullSnapshot: true,
    assessments: joinChunks(values, 'assessments'),
    pathEntries: joinChunks(values, 'pathEntries'),
    sectionProgress: joinChunks(values, 'sectionProgress'),
    checkIns: joinChunks(values, 'checkIns'),
    weeklyHabits: joinChunks(values, 'weeklyHabits'),
    wins: joinChunks(values, 'wins'),
    deletedWinIds: [],
  });
}

export function restoreMemberState(values: StoredValues): MemberState {
  const storedFields = UNCHUNKED_FIELDS.filter(field => field in values);
  return {
    ...INITIAL_MEMBER_STATE,
    ...Object.fromEntries(storedFields.map(field => [field, values[field]])),
    snapshot: values.snapshot ? restoreSnapshot(values) : null,
    cachedLessons: upsertRecords(
      new Map(),
      joinChunks<CachedLesson>(values, 'cachedLessons'),
      lesson => lesson.lessonId,
    ),
  };
}
