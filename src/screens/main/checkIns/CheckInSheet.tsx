import {useState} from 'react';
import {Sheet} from '../../../components/Sheet';
import {useMemberData} from '../../../context/MemberDataContext';
import {useFormatters, useTime} from '../../../context/TimeContext';
import {useDraft} from '../../../context/useDraft';
import type {CheckInEdit, CheckInValues} from '../../../domain/checkInEdits';
import type {LocalDate} from '../../../domain/dates';
import {CheckInSummary} from './CheckInSummary';
import {getEditDraftKey, NEW_CHECK_IN_DRAFT_KEY} from './draftKeys';
import {EditCheckInForm} from './EditCheckInForm';
import {NewCheckInSheet} from './NewCheckInSheet';

type SheetMode = 'create' | 'view' | 'edit';

/**
 * The mode is chosen once, on opening, so that a check-in from another device
 * cannot replace a form that is in use. A form with a draft is resumed.
 */
function useSheetMode(localDate: LocalDate) {
  const {checkIns} = useMemberData();
  const {today} = useTime();
  const newDraft = useDraft<CheckInValues>(NEW_CHECK_IN_DRAFT_KEY);
  const editDraft = useDraft<CheckInEdit>(getEditDraftKey(localDate));

  return useState((): SheetMode => {
    const hasUnsavedNote = Boolean(newDraft.readDraft()?.note.trim());
    if (!checkIns.has(localDate) || (localDate === today && hasUnsavedNote)) {
      return 'create';
    }
    return editDraft.readDraft() ? 'edit' : 'view';
  });
}

interface CheckInSheetProps {
  /** Null closes the sheet. */
  localDate: LocalDate | null;
  /** Must be memoized: a new function renders the sheet again during a save. */
  onClose(): void;
}

function OpenCheckInSheet({
  localDate,
  onClose,
}: CheckInSheetProps & {localDate: LocalDate}) {
  const checkIn = useMemberData().checkIns.get(localDate);
  const {today} = useTime();
  const {formatFullDate} = useFormatters();
  const [mode, setMode] = useSheetMode(localDate);

  if (mode === 'create' || !checkIn) {
    return <NewCheckInSheet openedDate={localDate} onClose={onClose} />;
  }
  return (
    <Sheet
      isOpen
      onClose={onClose}
      title={localDate === today ? 'Today’s check-in' : 'Your check-in'}
      subtitle={formatFullDate(localDate)}>
      {mode === 'edit' ? (
        <EditCheckInForm
          checkIn={checkIn}
          onSaved={onClose}
          onCancel={() => setMode('view')}
        />
      ) : (
        <CheckInSummary
          checkIn={checkIn}
          onEdit={() => setMode('edit')}
          onErased={onClose}
        />
      )}
    </Sheet>
  );
}

/** Shows, corrects or erases the check-in of `localDate`, or creates today's. */
export function CheckInSheet({localDate, onClose}: CheckInSheetProps) {
  return localDate === null ? null : (
    <OpenCheckInSheet key={localDate} localDate={localDate} onClose={onClose} />
  );
}
