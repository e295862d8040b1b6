// Defines `crypto.getRandomValues`, which uuid calls and Hermes lacks.
import 'react-native-get-random-values';
import {createAsyncStorage} from '@react-native-async-storage/async-storage';
import {Linking, Platform} from 'react-native';
import BootSplash from 'react-native-bootsplash';
import {getVersion} from 'react-native-device-info';
import Keychain from 'react-native-keychain';
import {createHttpClient} from '../api/httpClient';
import type {Services} from '../Services';
import {createLiveUpdates} from '../sync/liveUpdates';
import {appleSignIn} from './appleSignIn';
import {createAppLock} from './appLock';
import {billing} from './billing';
import {createConnectivity} from './connectivity';
import {credentialStore} from './credentialStore';
import {haptics} from './haptics';
import {createLifecycle} from './lifecycle';
import {locale} from './locale';
import {createPush} from './push';

/** Call once, from an entry point. `apiUrl` has no trailing slash. */
export function createNativeServices(apiUrl: string): Services {
  const storage = createAsyncStorage('footing');

  return {
    appleSignIn: Platform.OS === 'ios' ? appleSignIn : null,
    appLock: createAppLock(Keychain),
    appVersion: getVersion(),
    billing,
    clock: {getTime: Date.now},
    connectivity: createConnectivity(apiUrl),
    credentialStore,
    haptics,
    httpClient: createHttpClient({baseURL: apiUrl}),
    lifecycle: createLifecycle(),
    links: {openUrl: url => Linking.openURL(url)},
    liveUpdates: createLiveUpdates(apiUrl),
    locale,
    push: createPush(storage),
    splash: {hide: () => BootSplash.hide({fade: true})},
    storage,
  };
}
