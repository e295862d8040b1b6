import {useState} from 'react';
import {Button} from '../../../components/Button';
import {ConfirmDialog} from '../../../components/ConfirmDialog';
import {showErrorToast} from '../../../components/showErrorToast';
import {useMemberSession} from '../../../context/MemberSessionContext';
import {useSessionManager} from '../../../context/SessionContext';
import {resolveWithinTimeout} from '../../../utils/resolveWithinTimeout';
import {useAsyncAction} from '../../../utils/useAsyncAction';
import {useAssessmentDraft} from '../../assessment/useAssessmentDraft';
import {describeUnsyncedData} from './unsyncedData';

const SYNC_TIMEOUT_MS = 3_000;

/** Syncs, asks before discarding anything that is still unsynced, and signs out. */
export function SignOutButton() {
  const sessionManager = useSessionManager();
  const session = useMemberSession();
  const assessmentDraft = useAssessmentDraft();
  const [warning, setWarning] = useState<string | null>(null);

  async function signOut() {
    setWarning(null);
    await sessionManager.signOut(session).catch(showErrorToast);
  }

  const {runAction, isPending} = useAsyncAction(async () => {
    const {pendingMutations, pendingReceipt} = session.store.getState();
    if (pendingMutations.length > 0 || pendingReceipt) {
      await resolveWithinTimeout(session.syncEngine.syncNow(), SYNC_TIMEOUT_MS);
    }
    const description = describeUnsyncedData(
      session.store,
      assessmentDraft.readDraft() !== undefined,
    );
    if (description) {
      setWarning(description);
    } else {
      await signOut();
    }
  });

  return (
    <>
      <Button
        title="Sign out"
        variant="text"
        isLoading={isPending}
        onPress={runAction}
      />
      <ConfirmDialog
        isOpen={warning !== null}
        title="Not everything has synced"
        message={warning ?? ''}
        confirmLabel="Sign out anyway"
        cancelLabel="Stay signed in"
        onConfirm={signOut}
        onCancel={() => setWarning(null)}
      />
    </>
  );
}
