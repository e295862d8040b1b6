import type {FormikProps} from 'formik';
import {TextField, type TextFieldProps} from './TextField';

interface FormFieldProps<Values> extends Omit<
  TextFieldProps,
  'value' | 'error' | 'onChangeText' | 'onBlur'
> {
  /** The result of `useFormik`. Formik's context does not cross a sheet's portal. */
  form: FormikProps<Values>;
  name: keyof Values & string;
}

/**
 * A `TextField` bound to the string `form.values[name]`. Its error appears after
 * a submit, or after the field loses focus with a non-empty value.
 */
export function FormField<Values>({
  form,
  name,
  ...fieldProps
}: FormFieldProps<Values>) {
  const {value, error, touched} = form.getFieldMeta<string>(name);
  return (
    <TextField
      {...fieldProps}
      value={value}
      error={touched ? error : undefined}
      onChangeText={text => form.setFieldValue(name, text)}
      onBlur={() => {
        if (value !== '') {
          // Validating on blur would clear an error that the server returned.
          form.setFieldTouched(name, true, false);
        }
      }}
    />
  );
}
