import {useState} from 'react';
import {Button} from '../../../components/Button';
import {InlineMessage} from '../../../components/InlineMessage';
import {useMemberData} from '../../../context/MemberDataContext';
import {useFormatters, useTime} from '../../../context/TimeContext';
import {useDraftForm} from '../../../context/useDraftForm';
import {
  createCheckInSchema,
  type CheckInValues,
} from '../../../domain/checkInEdits';
import type {LocalDate} from '../../../domain/dates';
import {getNoteMaxLength} from '../../../domain/validation';
import {CheckInFields} from './CheckInFields';
import {NEW_CHECK_IN_DRAFT_KEY} from './draftKeys';

const NOTE_MAX_LENGTH = getNoteMaxLength(null);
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

interface NewCheckInFormProps {
  openedDate: LocalDate;
  onSave(values: CheckInValues): Promise<void>;
}

export function NewCheckInForm({openedDate, onSave}: NewCheckInFormProps) {
  const notice = useSaveNotice(openedDate);
  // The form stays visible while the sheet closes, when its own check-in exists.
  const [isSaved, setIsSaved] = useState(false);
  const {formik, submitForm, submitError} = useDraftForm(
    NEW_CHECK_IN_DRAFT_KEY,
    {
      schema,
      initialValues: {mood: null, note: ''},
      async onSubmit(values) {
        await onSave(values);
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
