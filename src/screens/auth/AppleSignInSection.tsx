import {Divider} from '@rneui/themed';
import {ActivityIndicator, View} from 'react-native';
import {InlineMessage} from '../../components/InlineMessage';
import {Text} from '../../components/Text';
import {useServices} from '../../context/ServicesContext';
import {useSessionManager} from '../../context/SessionContext';
import {useTheme} from '../../context/ThemeContext';
import {hasErrorCode} from '../../services/api/ApiError';
import {getErrorMessage} from '../../utils/errorMessages';
import {useAsyncAction} from '../../utils/useAsyncAction';

function getAppleErrorMessage(error: Error): string {
  if (hasErrorCode(error, 'email_already_registered')) {
    return 'Your Apple e-mail already has a Footing account. Sign in with its password.';
  }
  if (hasErrorCode(error, 'unreachable', 'invalid_response', 'rate_limited')) {
    return getErrorMessage(error);
  }
  return 'We couldn’t sign you in with Apple. Try again, or use your e-mail.';
}

/** Renders nothing on platforms without Sign in with Apple. */
export function AppleSignInSection() {
  const {tw, colors, isDark} = useTheme();
  const {appleSignIn} = useServices();
  const sessionManager = useSessionManager();
  const {runAction, isPending, error} = useAsyncAction(async () => {
    const credential = await appleSignIn?.requestCredential();
    if (credential) {
      await sessionManager.signInWithApple(credential);
    }
  });

  if (!appleSignIn) {
    return null;
  }
  return (
    <>
      <View style={tw`flex-row items-center gap-3`}>
        <Divider style={tw`flex-1`} />
        <Text variant="caption" color="textSecondary">
          or
        </Text>
        <Divider style={tw`flex-1`} />
      </View>
      <InlineMessage message={error && getAppleErrorMessage(error)} />
      {isPending ? (
        <ActivityIndicator
          accessible
          role="progressbar"
          aria-label="Signing in with Apple"
          color={colors.primary}
          style={tw`h-13`}
        />
      ) : (
        <appleSignIn.Button isDarkTheme={isDark} onPress={runAction} />
      )}
    </>
  );
}
