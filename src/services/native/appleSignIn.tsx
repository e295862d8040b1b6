import {
  appleAuth,
  AppleButton,
} from '@invertase/react-native-apple-authentication';
import {StyleSheet} from 'react-native';
import type {
  AppleButtonProps,
  AppleCredential,
  AppleSignIn,
} from '../AppleSignIn';

const styles = StyleSheet.create({button: {width: '100%', height: 52}});

function ContinueWithAppleButton({isDarkTheme, onPress}: AppleButtonProps) {
  const {BLACK, WHITE} = AppleButton.Style;
  return (
    <AppleButton
      buttonStyle={isDarkTheme ? WHITE : BLACK}
      buttonType={AppleButton.Type.CONTINUE}
      cornerRadius={14}
      style={styles.button}
      onPress={onPress}
    />
  );
}

function isCancellation(error: unknown): boolean {
  return (
    error instanceof Error &&
    'code' in error &&
    error.code === appleAuth.Error.CANCELED
  );
}

async function requestCredential(): Promise<AppleCredential | null> {
  try {
    // The library generates `nonce` and sends its hex SHA-256 to Apple.
    const {identityToken, nonce, authorizationCode} =
      await appleAuth.performRequest({
        requestedOperation: appleAuth.Operation.LOGIN,
        requestedScopes: [appleAuth.Scope.EMAIL],
      });
    if (!identityToken || !authorizationCode) {
      throw new Error('Apple returned no identityToken or authorizationCode');
    }
    return {identityToken, nonce, authorizationCode};
  } catch (error) {
    if (isCancellation(error)) {
      return null;
    }
    throw error;
  }
}

export const appleSignIn: AppleSignIn = {
  Button: ContinueWithAppleButton,
  requestCredential,
};
