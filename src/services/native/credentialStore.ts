import Keychain, {ACCESSIBLE, STORAGE_TYPE} from 'react-native-keychain';
import type {CredentialStore} from '../device';

const service = 'app.footing.session';

export const credentialStore: CredentialStore = {
  async readCredentials() {
    // Android's keystore can lose the item's key. An unreadable item counts as
    // signed out, so that the next sign-in replaces it.
    const item = await Keychain.getGenericPassword({service}).catch(() => null);
    return item ? {userId: item.username, token: item.password} : null;
  },

  async writeCredentials({userId, token}) {
    await Keychain.setGenericPassword(userId, token, {
      service,
      accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
      storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
    });
  },

  async clearCredentials() {
    await Keychain.resetGenericPassword({service});
  },
};
