import type {FormikProps} from 'formik';
import {useCallback} from 'react';
import {FormField} from '../../../components/FormField';
import type {CheckInValues} from '../../../domain/checkInEdits';
import {MoodPicker} from './MoodPicker';

interface CheckInFieldsProps<Values> {
  form: FormikProps<Values>;
  noteMaxLength: number;
}

export function CheckInFields<Values extends CheckInValues>({
  form,
  noteMaxLength,
}: CheckInFieldsProps<Values>) {
  const {setFieldValue} = form;
  const setMood = useCallback(
    (mood: number | null) => setFieldValue('mood', mood),
    [setFieldValue],
  );
  return (
    <>
      <MoodPicker value={form.values.mood} onChange={setMood} />
      <FormField
        form={form}
        name="note"
        label="Private note"
        placeholder="Anything on your mind"
        hint="Never shared with other members"
        hintIcon="lock-outline"
        characterLimit={noteMaxLength}
        multiline
      />
    </>
  );
}
