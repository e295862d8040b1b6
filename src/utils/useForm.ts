import {useFormik, type FormikErrors, type FormikValues} from 'formik';
import {useRef, useState} from 'react';
import * as v from 'valibot';
import {ApiError, type ApiErrorCode} from '../services/api/ApiError';
import {getErrorMessage, getFieldErrorMessages} from './errorMessages';

type FieldsByErrorCode<Values> = Partial<Record<ApiErrorCode, keyof Values>>;

export interface FormOptions<Values, Output> {
  schema: v.GenericSchema<Values, Output>;
  initialValues: NoInfer<Values>;
  /** Shows the API error with that code beside a field. */
  fieldsByErrorCode?: FieldsByErrorCode<NoInfer<Values>>;
  /** Receives the schema's output. A rejection is shown in the form. */
  onSubmit(output: Output): Promise<void>;
}

function validateValues<Values>(
  schema: v.GenericSchema<Values, unknown>,
  values: Values,
): Record<string, string> {
  const errors: Record<string, string> = {};
  for (const issue of v.safeParse(schema, values).issues ?? []) {
    errors[String(v.getDotPath(issue))] ??= issue.message;
  }
  return errors;
}

function getFieldErrors<Values extends FormikValues>(
  error: unknown,
  values: Values,
  fieldsByErrorCode: FieldsByErrorCode<Values>,
): FormikErrors<Values> {
  const field = error instanceof ApiError && fieldsByErrorCode[error.code];
  const messages = field
    ? {[field]: getErrorMessage(error)}
    : getFieldErrorMessages(error);
  const entries = Object.entries(messages).filter(([name]) => name in values);
  return Object.fromEntries(entries) as FormikErrors<Values>;
}

/**
 * A formik form that `schema` validates. `submitError` is the member's text for
 * a failed submission that belongs to no field.
 */
export function useForm<Values extends FormikValues, Output>({
  schema,
  initialValues,
  fieldsByErrorCode = {},
  onSubmit,
}: FormOptions<Values, Output>) {
  const [submitError, setSubmitError] = useState<string | null>(null);
  const isSubmittingRef = useRef(false);

  const formik = useFormik<Values>({
    initialValues,
    validate: values => validateValues(schema, values),
    // Validating on blur would clear an error that came from the server.
    validateOnBlur: false,
    onSubmit: async (values, {setErrors}) => {
      setSubmitError(null);
      try {
        await onSubmit(v.parse(schema, values));
      } catch (error) {
        const fieldErrors = getFieldErrors(error, values, fieldsByErrorCode);
        setErrors(fieldErrors);
        if (Object.keys(fieldErrors).length === 0) {
          setSubmitError(getErrorMessage(error));
        }
      }
    },
  });

  /** Ignores a second tap that arrives before the button renders as busy. */
  async function submitForm(): Promise<void> {
    if (isSubmittingRef.current) {
      return;
    }
    isSubmittingRef.current = true;
    await formik.submitForm();
    isSubmittingRef.current = false;
  }

  return {formik, submitForm, submitError};
}
