import type {Mutation, MutationOfType, Win} from '../../types/api';
import {getLocalDate} from '../dates';
import {
  deleteRecords,
  getWinKey,
  upsertRecords,
  type Snapshot,
} from '../snapshot';

function upsertWin(snapshot: Snapshot, win: Win): Snapshot {
  return {...snapshot, wins: upsertRecords(snapshot.wins, [win], getWinKey)};
}

/** Adds the win that the server creates when it applies `mutation`. */
export function createSystemWin(
  snapshot: Snapshot,
  mutation: Mutation,
  win: Pick<Win, 'type' | 'refId' | 'text'>,
): Snapshot {
  return upsertWin(snapshot, {
    ...win,
    id: `${mutation.id}/${win.type}`,
    userId: snapshot.user.id,
    date: getLocalDate(mutation.occurredAt, mutation.timezone),
    createdAt: mutation.occurredAt,
  });
}

export function createManualWin(
  snapshot: Snapshot,
  {winId, text, date, occurredAt}: MutationOfType<'win.create'>,
): Snapshot {
  return upsertWin(snapshot, {
    id: winId,
    userId: snapshot.user.id,
    type: 'manual',
    refId: null,
    text,
    date,
    createdAt: occurredAt,
  });
}

export function updateManualWin(
  snapshot: Snapshot,
  {winId, text, date}: MutationOfType<'win.update'>,
): Snapshot {
  const win = snapshot.wins.get(winId);
  return win ? upsertWin(snapshot, {...win, text, date}) : snapshot;
}

export function deleteManualWin(
  snapshot: Snapshot,
  {winId}: MutationOfType<'win.delete'>,
): Snapshot {
  return {...snapshot, wins: deleteRecords(snapshot.wins, [winId])};
}
