import {findMemberText} from '../../../domain/memberText';
import type {MemberStore} from '../../../services/storage/MemberStore';
import {formatCount} from '../../../utils/formatters';

/** Returns a warning that lists what signing out erases, or null if nothing is lost. */
export function describeUnsyncedData(
  store: MemberStore,
  hasAssessmentDraft: boolean,
): string | null {
  const {pendingMutations, rejectedMutations, pendingReceipt} =
    store.getState();
  const changeCount = pendingMutations.length + rejectedMutations.length;
  const sentences: string[] = [];
  if (changeCount > 0) {
    sentences.push(
      `Signing out now erases ${formatCount(changeCount, 'change')} saved only on this phone.`,
    );
  }
  if (pendingMutations.length > 0) {
    sentences.push('Stay signed in and Footing will sync as soon as it can.');
  }
  if (rejectedMutations.length > 0) {
    sentences.push('To read what couldn’t be saved, stay and choose Review.');
  }
  if (store.listDrafts().some(findMemberText)) {
    sentences.push(
      'Something you started writing and haven’t saved will be erased.',
    );
  }
  if (hasAssessmentDraft) {
    sentences.push(
      'The assessment answers you haven’t sent yet will be erased.',
    );
  }
  if (pendingReceipt) {
    sentences.push(
      'Your purchase hasn’t reached your account yet. If you sign out, choose Restore purchases when you’re back.',
    );
  }
  return sentences.length > 0 ? sentences.join(' ') : null;
}
