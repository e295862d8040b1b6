import {useRef} from 'react';
import type {TextInput} from 'react-native';
import * as v from 'valibot';
import {Button} from '../../components/Button';
import {NEW_PASSWORD_FIELD_PROPS} from '../../components/credentialFieldProps';
import {FormField} from '../../components/FormField';
import {InlineMessage} from '../../components/InlineMessage';
import {StackScreen} from '../../components/StackScreen';
import {useSessionManager} from '../../context/SessionContext';
import {newPasswordSchema, resetCodeSchema} from '../../domain/validation';
import {useForm} from '../../utils/useForm';
import {ResendCodeButton} from './ResendCodeButton';

const schema = v.object({code: resetCodeSchema, password: newPasswordSchema});

interface ResetCodeStepProps {
  email: string;
  onBack(): void;
  onDone(): void;
}

export function ResetCodeStep({email, onBack, onDone}: ResetCodeStepProps) {
  const {authApi} = useSessionManager();
  const passwordRef = useRef<TextInput>(null);
  const {formik, submitForm, submitError} = useForm({
    schema,
    initialValues: {code: '', password: ''},
    fieldsByErrorCode: {invalid_reset_code: 'code'},
    onSubmit: async ({code, password}) => {
      await authApi.confirmPasswordReset({email, code, password});
      onDone();
    },
  });

  return (
    <StackScreen
      title="Check your e-mail"
      subtitle={`If ${email} has an account, a code is on its way. It works for 10 minutes.`}
      onBack={onBack}>
      <FormField
        form={formik}
        name="code"
        label="6-digit code"
        keyboardType="number-pad"
        autoComplete="one-time-code"
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => passwordRef.current?.focus()}
      />
      <FormField
        {...NEW_PASSWORD_FIELD_PROPS}
        ref={passwordRef}
        form={formik}
        name="password"
        label="New password"
        returnKeyType="go"
        onSubmitEditing={submitForm}
      />
      <InlineMessage message={submitError} />
      <Button
        title="Save new password"
        isLoading={formik.isSubmitting}
        onPress={submitForm}
      />
      <ResendCodeButton email={email} />
    </StackScreen>
  );
}
