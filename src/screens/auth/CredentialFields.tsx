import type {FormikProps} from 'formik';
import {useRef} from 'react';
import type {TextInput} from 'react-native';
import {
  CURRENT_PASSWORD_FIELD_PROPS,
  EMAIL_FIELD_PROPS,
  NEW_PASSWORD_FIELD_PROPS,
} from '../../components/credentialFieldProps';
import {FormField} from '../../components/FormField';

interface CredentialFieldsProps {
  form: FormikProps<{email: string; password: string}>;
  /** Has the password manager suggest a password instead of filling one in. */
  isNewPassword?: boolean;
  onSubmit(): void;
}

export function CredentialFields({
  form,
  isNewPassword = false,
  onSubmit,
}: CredentialFieldsProps) {
  const passwordRef = useRef<TextInput>(null);
  const passwordFieldProps = isNewPassword
    ? NEW_PASSWORD_FIELD_PROPS
    : CURRENT_PASSWORD_FIELD_PROPS;

  return (
    <>
      <FormField
        {...EMAIL_FIELD_PROPS}
        form={form}
        name="email"
        label="E-mail"
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => passwordRef.current?.focus()}
      />
      <FormField
        {...passwordFieldProps}
        ref={passwordRef}
        form={form}
        name="password"
        label="Password"
        returnKeyType="go"
        onSubmitEditing={onSubmit}
      />
    </>
  );
}
