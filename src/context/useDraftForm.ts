import type {FormikValues} from 'formik';
import {useEffect, useRef} from 'react';
import {useForm, type FormOptions} from '../utils/useForm';
import {useDraft} from './useDraft';

/** A `useForm` whose edits are kept under `draftKey` until they are submitted. */
export function useDraftForm<Values extends FormikValues, Output>(
  draftKey: string,
  options: FormOptions<Values, Output>,
) {
  const draft = useDraft<Values>(draftKey);
  const isClearedRef = useRef(false);

  /** Also ignores later edits: a keyboard can autocorrect while it closes. */
  function clearDraft() {
    isClearedRef.current = true;
    draft.clearDraft();
  }

  const form = useForm<Values, Output>({
    ...options,
    initialValues: draft.readDraft() ?? options.initialValues,
    onSubmit: async output => {
      await options.onSubmit(output);
      clearDraft();
    },
  });

  const {values} = form.formik;
  const firstValuesRef = useRef(values);
  useEffect(() => {
    if (values !== firstValuesRef.current && !isClearedRef.current) {
      draft.saveDraft(values);
    }
  }, [draft, values]);

  return {...form, clearDraft};
}
