import {memo, useState} from 'react';
import {Button} from '../../../components/Button';
import {InlineMessage} from '../../../components/InlineMessage';
import {Sheet} from '../../../components/Sheet';
import {useMemberData} from '../../../context/MemberDataContext';
import {useFormatters, useTime} from '../../../context/TimeContext';
import {useDraftForm} from '../../../context/useDraftForm';
import {createCheckInSchema} from '../../../domain/checkInEdits';
import type {LocalDate} from '../../../domain/dates';
import {NOTE_MAX_LENGTH} from '../../../domain/validation';
import {CheckInFields} from './CheckInFields';
import {NEW_CHECK_IN_DRAFT_KEY} from './draftKeys';
import {useCreateCheckIn} from './useCreateCheckIn';

const schema = createCheckInSchema(NOTE_MAX_LENGTH);

/** Returns a notice when saving will not create a check-in on `openedDate`. */
function useSaveNotice(openedDate: LocalDate): string | null {
  const {checkIns} = useMemberData();
  const {today} = useTime();
  const {formatFullDate} = useFormatters();
  if (checkIns.has(today)) {
    return 'Today already has a check-in. This note will be added to it.';
  }
  if (today !== openedDate) {
    return `The date has changed, so this will be saved for ${formatFullDate(today)}.`;
  }
  return null;
}

interface NewCheckInSheetProps {
  openedDate: LocalDate;
  onClose(): void;
}

function NewCheckInForm({openedDate, onClose}: NewCheckInSheetProps) {
  const createCheckIn = useCreateCheckIn();
  const notice = useSaveNotice(openedDate);
  // The form stays visible while the sheet closes, when its own check-in exists.
  const [isSaved, setIsSaved] = useState(false);
  const {formik, submitForm, submitError} = useDraftForm(
    NEW_CHECK_IN_DRAFT_KEY,
    {
      schema,
      initialValues: {mood: null, note: ''},
      async onSubmit(values) {
        await createCheckIn(values);
        onClose();
        setIsSaved(true);
      },
    },
  );
  const isBusy = formik.isSubmitting || isSaved;

  return (
    <>
      <InlineMessage variant="info" message={isBusy ? null : notice} />
      <CheckInFields form={formik} noteMaxLength={NOTE_MAX_LENGTH} />
      <InlineMessage message={submitError} />
      <Button title="Save check-in" isLoading={isBusy} onPress={submitForm} />
    </>
  );
}

export const NewCheckInSheet = memo((props: NewCheckInSheetProps) => (
  <Sheet
    isOpen
    onClose={props.onClose}
    title="How does money feel today?"
    subtitle="Add a mood, a note or neither. It all counts.">
    <NewCheckInForm {...props} />
  </Sheet>
));
