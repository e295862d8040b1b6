import {ConfirmDialog} from '../../../components/ConfirmDialog';
import {showErrorToast} from '../../../components/showErrorToast';
import {showToast} from '../../../components/Toast';
import {useEnqueueMutation} from '../../../context/MemberSessionContext';
import {useDraft} from '../../../context/useDraft';
import type {Win} from '../../../types/api';
import {getWinDraftKey} from './winDrafts';

interface DeleteWinDialogProps {
  win: Win;
  onClose(): void;
}

export function DeleteWinDialog({win, onClose}: DeleteWinDialogProps) {
  const enqueueMutation = useEnqueueMutation();
  const {clearDraft} = useDraft(getWinDraftKey(win.id));

  function deleteWin() {
    onClose();
    clearDraft();
    enqueueMutation({type: 'win.delete', winId: win.id}).then(
      () => showToast('Win deleted.'),
      showErrorToast,
    );
  }

  return (
    <ConfirmDialog
      isOpen
      title="Delete this win?"
      message={`“${win.text}” will be removed from all your devices. This can’t be undone.`}
      confirmLabel="Delete"
      cancelLabel="Keep it"
      onConfirm={deleteWin}
      onCancel={onClose}
    />
  );
}
