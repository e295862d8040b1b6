import type {AxiosInstance} from 'axios';
import type {AppleSignIn} from './AppleSignIn';
import type {Billing} from './Billing';
import type {
  AppLock,
  Clock,
  Connectivity,
  CredentialStore,
  DeviceLocale,
  Haptics,
  KeyValueStorage,
  Lifecycle,
  Links,
  Splash,
} from './device';
import type {Push} from './Push';
import type {LiveUpdates} from './sync/liveUpdates';

/** Every outside dependency of the app. An entry point passes it to `App`. */
export interface Services {
  /** Null on platforms without Sign in with Apple. */
  appleSignIn: AppleSignIn | null;
  appLock: AppLock;
  appVersion: string;
  billing: Billing;
  clock: Clock;
  connectivity: Connectivity;
  credentialStore: CredentialStore;
  haptics: Haptics;
  httpClient: AxiosInstance;
  lifecycle: Lifecycle;
  links: Links;
  liveUpdates: LiveUpdates;
  locale: DeviceLocale;
  push: Push;
  splash: Splash;
  storage: KeyValueStorage;
}
