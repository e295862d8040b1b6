import * as v from 'valibot';
import {Button} from '../../components/Button';
import {EMAIL_FIELD_PROPS} from '../../components/credentialFieldProps';
import {FormField} from '../../components/FormField';
import {InlineMessage} from '../../components/InlineMessage';
import {StackScreen} from '../../components/StackScreen';
import {useSessionManager} from '../../context/SessionContext';
import {emailSchema} from '../../domain/validation';
import {useForm} from '../../utils/useForm';

const schema = v.object({email: emailSchema});

interface ResetRequestStepProps {
  initialEmail: string;
  onBack(): void;
  onCodeRequested(email: string): void;
}

export function ResetRequestStep({
  initialEmail,
  onBack,
  onCodeRequested,
}: ResetRequestStepProps) {
  const {authApi} = useSessionManager();
  const {formik, submitForm, submitError} = useForm({
    schema,
    initialValues: {email: initialEmail},
    onSubmit: async ({email}) => {
      await authApi.requestPasswordReset({email});
      onCodeRequested(email);
    },
  });

  return (
    <StackScreen
      title="Reset your password"
      subtitle="It happens. We’ll e-mail you a code so that you can choose a new one."
      onBack={onBack}>
      <FormField
        {...EMAIL_FIELD_PROPS}
        form={formik}
        name="email"
        label="E-mail"
        returnKeyType="send"
        onSubmitEditing={submitForm}
      />
      <InlineMessage message={submitError} />
      <Button
        title="Send code"
        isLoading={formik.isSubmitting}
        onPress={submitForm}
      />
    </StackScreen>
  );
}
