import {View} from 'react-native';
import * as v from 'valibot';
import {Button} from '../../components/Button';
import {InlineMessage} from '../../components/InlineMessage';
import {LegalLinks} from '../../components/LegalLinks';
import {StackScreen} from '../../components/StackScreen';
import {Text} from '../../components/Text';
import {useSessionManager} from '../../context/SessionContext';
import {emailSchema, newPasswordSchema} from '../../domain/validation';
import type {AuthScreenProps} from '../../navigation/types';
import {useForm} from '../../utils/useForm';
import {AppleSignInSection} from './AppleSignInSection';
import {AuthSwitchLink} from './AuthSwitchLink';
import {CredentialFields} from './CredentialFields';

const schema = v.object({email: emailSchema, password: newPasswordSchema});

export function CreateAccountScreen({
  navigation,
}: AuthScreenProps<'CreateAccount'>) {
  const sessionManager = useSessionManager();
  const {formik, submitForm, submitError} = useForm({
    schema,
    initialValues: {email: '', password: ''},
    fieldsByErrorCode: {email_already_registered: 'email'},
    onSubmit: login => sessionManager.signUp(login),
  });

  return (
    <StackScreen
      title="Create your account"
      subtitle="Free for 14 days, with no card needed."
      onBack={navigation.goBack}>
      <CredentialFields isNewPassword form={formik} onSubmit={submitForm} />
      <InlineMessage message={submitError} />
      <Button
        title="Create account"
        isLoading={formik.isSubmitting}
        onPress={submitForm}
      />
      <AppleSignInSection />
      <View>
        <Text variant="caption" color="textSecondary" align="center">
          By continuing, you accept our terms.
        </Text>
        <LegalLinks />
      </View>
      <AuthSwitchLink
        prompt="Already a member?"
        title="Sign in"
        onPress={() => navigation.popTo('SignIn', {email: formik.values.email})}
      />
    </StackScreen>
  );
}
