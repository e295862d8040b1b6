import type {CheckIn, MutationOfType} from '../../types/api';
import {mergeNotes} from '../checkInEdits';
import {getLocalDate} from '../dates';
import type {Snapshot} from '../snapshot';

function upsertCheckIn(snapshot: Snapshot, checkIn: CheckIn): Snapshot {
  const checkIns = new Map(snapshot.checkIns).set(checkIn.localDate, checkIn);
  return {...snapshot, checkIns};
}

/** A second check-in on one date keeps the first mood and both notes. */
export function createCheckIn(
  snapshot: Snapshot,
  mutation: MutationOfType<'checkIn.create'>,
): Snapshot {
  const localDate = getLocalDate(mutation.occurredAt, mutation.timezone);
  const existing = snapshot.checkIns.get(localDate);
  return upsertCheckIn(snapshot, {
    id: existing?.id ?? mutation.id,
    userId: snapshot.user.id,
    localDate,
    mood: existing?.mood ?? mutation.mood ?? null,
    note: [existing?.note, mutation.note].filter(Boolean).join('\n') || null,
    createdAt: existing?.createdAt ?? mutation.occurredAt,
  });
}

export function updateCheckIn(
  snapshot: Snapshot,
  {localDate, mood, note, baseNote}: MutationOfType<'checkIn.update'>,
): Snapshot {
  const checkIn = snapshot.checkIns.get(localDate);
  if (!checkIn) {
    return snapshot;
  }
  const storedNote = checkIn.note ?? '';
  const mergedNote = mergeNotes(baseNote ?? storedNote, note ?? '', storedNote);
  return upsertCheckIn(snapshot, {...checkIn, mood, note: mergedNote || null});
}
