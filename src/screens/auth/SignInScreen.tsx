import {useNavigationState} from '@react-navigation/native';
import {useEffect} from 'react';
import * as v from 'valibot';
import {Button} from '../../components/Button';
import {InlineMessage} from '../../components/InlineMessage';
import {StackScreen} from '../../components/StackScreen';
import {useSessionManager, useSessionState} from '../../context/SessionContext';
import {useTheme} from '../../context/ThemeContext';
import {emailSchema, existingPasswordSchema} from '../../domain/validation';
import type {AuthScreenProps} from '../../navigation/types';
import {useForm} from '../../utils/useForm';
import {AppleSignInSection} from './AppleSignInSection';
import {AuthSwitchLink} from './AuthSwitchLink';
import {CredentialFields} from './CredentialFields';

const schema = v.object({email: emailSchema, password: existingPasswordSchema});

export function SignInScreen({navigation, route}: AuthScreenProps<'SignIn'>) {
  const {tw} = useTheme();
  const sessionManager = useSessionManager();
  const sessionState = useSessionState();
  const isFirstRoute = useNavigationState(
    state => state.routes[0]?.key === route.key,
  );
  const isSessionExpired =
    sessionState.status === 'signedOut' && sessionState.reason === 'expired';
  const previousEmail = isSessionExpired ? sessionState.email : null;

  const {formik, submitForm, submitError} = useForm({
    schema,
    initialValues: {email: previousEmail ?? '', password: ''},
    onSubmit: login => sessionManager.signIn(login),
  });

  // Create account can return to this screen while it is still mounted.
  const {setFieldValue} = formik;
  useEffect(() => {
    if (route.params?.email) {
      setFieldValue('email', route.params.email);
    }
  }, [route.params, setFieldValue]);

  return (
    <StackScreen
      title="Welcome back"
      subtitle="Sign in to pick up where you left off."
      onBack={isFirstRoute ? undefined : navigation.goBack}
      contentStyle={isFirstRoute && tw`pt-10`}>
      {isSessionExpired && isFirstRoute && (
        <InlineMessage
          variant="info"
          icon="shield-check-outline"
          message="You were signed out to keep your account private. Everything you did is saved."
        />
      )}
      <CredentialFields form={formik} onSubmit={submitForm} />
      <Button
        title="Forgot your password?"
        variant="text"
        size="small"
        onPress={() =>
          navigation.navigate('PasswordReset', {email: formik.values.email})
        }
        style={tw`-my-2.5 -mr-3.5 self-end`}
      />
      <InlineMessage message={submitError} />
      <Button
        title="Sign in"
        isLoading={formik.isSubmitting}
        onPress={submitForm}
      />
      <AppleSignInSection />
      <AuthSwitchLink
        prompt="New to Footing?"
        title="Create account"
        onPress={() => navigation.navigate('CreateAccount')}
      />
    </StackScreen>
  );
}
