import type {AxiosInstance} from 'axios';
import {Emitter} from '../../dev/Emitter';
import {FakeAppLock} from '../../dev/FakeAppLock';
import {FakeBilling} from '../../dev/FakeBilling';
import {FakePush} from '../../dev/FakePush';
import type {Services} from '../../src/services/Services';
import {
  FakeClock,
  FakeCredentialStore,
  FakeLifecycle,
  FakeLiveUpdates,
  FakeLocale,
  FakeStorage,
} from './fakeDevice';

export type FakeServices = ReturnType<typeof createFakeServices>;

/** Returns the services of one device. */
export function createFakeServices(
  httpClient: AxiosInstance,
  clock = new FakeClock(),
) {
  const storage = new FakeStorage();
  const credentialStore = new FakeCredentialStore();
  const reconnections = new Emitter();
  return {
    appleSignIn: null as Services['appleSignIn'],
    appLock: new FakeAppLock(),
    appVersion: '1.0.0',
    billing: new FakeBilling({
      clock,
      credentialStore,
      storage: new FakeStorage(),
    }),
    clock,
    connectivity: {
      subscribeToReconnection: reconnections.subscribe,
      emitReconnection: () => reconnections.emit(),
    },
    credentialStore,
    haptics: {playFeedback: jest.fn()},
    httpClient,
    lifecycle: new FakeLifecycle(),
    links: {openUrl: jest.fn().mockResolvedValue(undefined)},
    liveUpdates: new FakeLiveUpdates(),
    locale: new FakeLocale(),
    push: new FakePush(clock),
    splash: {hide: jest.fn()},
    storage,
  };
}
