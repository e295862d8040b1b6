import type Keychain from 'react-native-keychain';
import {v4 as generateUuid} from 'uuid';
import type {AppLock} from '../device';

const authenticationPrompt = {title: 'Unlock Footing'};

/**
 * Authenticates by writing and reading a protected keychain item: Android
 * prompts on the write, iOS on the read.
 */
export function createAppLock(keychain: typeof Keychain): AppLock {
  const {ACCESS_CONTROL, ACCESSIBLE} = keychain;

  /** Resolves to null when the device cannot authenticate its owner. */
  async function getAccessControl() {
    if (await keychain.isPasscodeAuthAvailable()) {
      return ACCESS_CONTROL.BIOMETRY_ANY_OR_DEVICE_PASSCODE;
    }
    // Before Android 11 the library can only prompt for biometrics.
    const biometryType = await keychain.getSupportedBiometryType();
    return biometryType ? ACCESS_CONTROL.BIOMETRY_ANY : null;
  }

  async function authenticateUser(): Promise<boolean> {
    const accessControl = await getAccessControl();
    if (!accessControl) {
      // No prompt can succeed, and removing the passcode required entering it.
      return true;
    }
    // Changing the passcode or biometrics can invalidate an item's key
    // permanently, so each prompt uses a new `service` and with it a new key.
    const service = `app.footing.lock.${generateUuid()}`;
    const options = {service, accessControl, authenticationPrompt};
    try {
      await keychain.setGenericPassword('app-lock', 'app-lock', {
        ...options,
        accessible: ACCESSIBLE.WHEN_PASSCODE_SET_THIS_DEVICE_ONLY,
      });
      return (await keychain.getGenericPassword(options)) !== false;
    } catch {
      return false;
    } finally {
      await keychain.resetGenericPassword({service});
    }
  }

  return {
    isAvailable: async () => (await getAccessControl()) !== null,
    authenticateUser,
  };
}
