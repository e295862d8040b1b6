import type {Content, Mutation} from '../../types/api';
import type {Snapshot} from '../snapshot';
import {createCheckIn, updateCheckIn} from './checkIns';
import {completeHabit, saveHabit} from './habits';
import {finishLesson} from './lessons';
import {createManualWin, deleteManualWin, updateManualWin} from './wins';

function applyMutation(
  snapshot: Snapshot,
  mutation: Mutation,
  content: Content,
): Snapshot {
  switch (mutation.type) {
    case 'checkIn.create':
      return createCheckIn(snapshot, mutation);
    case 'checkIn.update':
      return updateCheckIn(snapshot, mutation);
    case 'lesson.finish':
      return finishLesson(snapshot, mutation, content);
    case 'habit.save':
      return saveHabit(snapshot, mutation);
    case 'habit.complete':
      return completeHabit(snapshot, mutation);
    case 'win.create':
      return createManualWin(snapshot, mutation);
    case 'win.update':
      return updateManualWin(snapshot, mutation);
    case 'win.delete':
      return deleteManualWin(snapshot, mutation);
  }
}

/** Predicts the server's records after it applies `pendingMutations`. */
export function applyPendingMutations(
  snapshot: Snapshot,
  pendingMutations: readonly Mutation[],
  content: Content,
): Snapshot {
  return pendingMutations.reduce(
    (result, mutation) => applyMutation(result, mutation, content),
    snapshot,
  );
}
