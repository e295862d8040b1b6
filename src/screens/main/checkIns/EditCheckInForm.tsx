import {View} from 'react-native';
import * as v from 'valibot';
import {Button} from '../../../components/Button';
import {InlineMessage} from '../../../components/InlineMessage';
import {showToast} from '../../../components/Toast';
import {useEnqueueMutation} from '../../../context/MemberSessionContext';
import {useTheme} from '../../../context/ThemeContext';
import {useDraftForm} from '../../../context/useDraftForm';
import {
  areValuesEqual,
  createCheckInSchema,
  getCheckInValues,
  hasEditConflict,
  mergeEdit,
} from '../../../domain/checkInEdits';
import {getNoteMaxLength} from '../../../domain/validation';
import type {CheckIn} from '../../../types/api';
import {CheckInFields} from './CheckInFields';
import {getEditDraftKey} from './draftKeys';

/** `base` is a form value so that the draft keeps it. */
function createEditSchema(noteMaxLength: number) {
  return v.object({
    ...createCheckInSchema(noteMaxLength).entries,
    base: v.object({mood: v.nullable(v.number()), note: v.string()}),
  });
}

interface EditCheckInFormProps {
  checkIn: CheckIn;
  onSaved(): void;
  onCancel(): void;
}

export function EditCheckInForm({
  checkIn,
  onSaved,
  onCancel,
}: EditCheckInFormProps) {
  const {tw} = useTheme();
  const enqueueMutation = useEnqueueMutation();
  const {localDate} = checkIn;
  const stored = getCheckInValues(checkIn);
  const noteMaxLength = getNoteMaxLength(checkIn.note);
  const {formik, submitForm, submitError, clearDraft} = useDraftForm(
    getEditDraftKey(localDate),
    {
      schema: createEditSchema(noteMaxLength),
      initialValues: {...stored, base: stored},
      async onSubmit({mood, note, base}) {
        await enqueueMutation({
          type: 'checkIn.update',
          localDate,
          mood,
          note: note || null,
          baseNote: base.note,
        });
        showToast('Check-in updated.');
        onSaved();
      },
    },
  );
  const edit = formik.values;
  const hasConflict = hasEditConflict(edit, stored);

  function discardEdit() {
    clearDraft();
    onCancel();
  }

  return (
    <>
      <CheckInFields form={formik} noteMaxLength={noteMaxLength} />
      {hasConflict && (
        <InlineMessage
          variant="info"
          icon="cellphone-link"
          message="This check-in has changed on another device. Combine the two versions, then save."
          actionLabel="Combine them"
          onAction={() => formik.setValues(mergeEdit(edit, stored))}
        />
      )}
      <InlineMessage message={submitError} />
      <View style={tw`flex-row flex-wrap gap-2`}>
        <Button
          title="Save changes"
          isLoading={formik.isSubmitting}
          isDisabled={hasConflict}
          onPress={submitForm}
          style={tw`max-w-full grow-3`}
        />
        <Button
          title={areValuesEqual(edit, edit.base) ? 'Cancel' : 'Discard'}
          variant="text"
          onPress={discardEdit}
          style={tw`min-w-26 grow`}
        />
      </View>
    </>
  );
}
