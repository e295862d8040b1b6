import type {FormikValues} from 'formik';
import {useEffect, useRef} from 'react';
import {useForm, type FormOptions} from '../utils/useForm';
import {useDraft} from './useDraft';

/** A `useForm` whose edits are kept under `draftKey` until they are submitted. */
export function useDraftForm<Values extends FormikValues, Output>(
  draftKey: string,
  options: FormOptions<Values, Output>,
) {
  const {readDraft, saveDraft, clearDraft} = useDraft<Values>(draftKey);
  const form = useForm<Values, Output>({
    ...options,
    initialValues: readDraft() ?? options.initialValues,
    onSubmit: async output => {
      await options.onSubmit(output);
      clearDraft();
    },
  });

  const {values} = form.formik;
  const firstValuesRef = useRef(values);
  useEffect(() => {
    if (values !== firstValuesRef.current) {
      saveDraft(values);
    }
  }, [saveDraft, values]);

  return {...form, clearDraft};
}
