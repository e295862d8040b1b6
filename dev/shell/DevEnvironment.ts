import axios, {type AxiosInstance} from 'axios';
import type {Reminder} from '../../src/domain/reminders';
import type {KeyValueStorage} from '../../src/services/device';
import type {Services} from '../../src/services/Services';
import {MemberStore} from '../../src/services/storage/MemberStore';
import {
  createDemoAccount,
  createSession,
  type DemoProfile,
  type Login,
} from '../demoAccounts';
import {Emitter} from '../Emitter';
import {FakeAppLock} from '../FakeAppLock';
import {FakeBilling} from '../FakeBilling';
import {FakePush} from '../FakePush';
import {DevSettingsStore} from './DevSettingsStore';
import {
  addClockHeader,
  createDevClock,
  decorateConnectivity,
  decorateLifecycle,
  decorateLiveUpdates,
  decoratePush,
  rejectRequestsWhileOffline,
} from './simulatedServices';

/** A platform that omits `appLock` or `push` gets the fake. */
export type PlatformServices = Omit<
  Services,
  'appLock' | 'billing' | 'clock' | 'push'
> &
  Partial<Pick<Services, 'appLock' | 'push'>>;

/** A development build's services, and the controls that change their behaviour. */
export class DevEnvironment {
  readonly services: Services;
  readonly settingsStore: DevSettingsStore;
  readonly fakePush: FakePush;
  readonly fakeAppLock = new FakeAppLock();
  readonly reminderEvents = new Emitter<Reminder>();
  readonly restartEvents = new Emitter();
  private readonly fakeBilling: FakeBilling;
  /** Has no timeout, because generating years of demo history is slow. */
  private readonly demoHttpClient: AxiosInstance;

  /** `devStorage` keeps the settings and the fakes' data apart from the app's. */
  constructor(platform: PlatformServices, devStorage: KeyValueStorage) {
    const store = new DevSettingsStore(devStorage);
    const clock = createDevClock(store);
    const {credentialStore, httpClient} = platform;

    this.settingsStore = store;
    this.fakePush = new FakePush(clock);
    this.fakeBilling = new FakeBilling({
      clock,
      credentialStore,
      storage: devStorage,
    });
    this.demoHttpClient = axios.create({baseURL: httpClient.defaults.baseURL});
    this.services = {
      ...platform,
      appLock: platform.appLock ?? this.fakeAppLock,
      billing: this.fakeBilling,
      clock,
      connectivity: decorateConnectivity(platform.connectivity, store),
      lifecycle: decorateLifecycle(platform.lifecycle, store),
      liveUpdates: decorateLiveUpdates(platform.liveUpdates, store),
      push: platform.push ? decoratePush(platform.push, store) : this.fakePush,
    };

    rejectRequestsWhileOffline(httpClient, store);
    addClockHeader(httpClient, clock);
    addClockHeader(this.demoHttpClient, clock);
    // This listener runs before the app's, which cancel reminders in the past.
    store.subscribe(() => {
      this.configureFakes();
      this.deliverDueReminders();
    });
  }

  deliverDueReminders(): void {
    for (const reminder of this.fakePush.deliverDueReminders()) {
      this.reminderEvents.emit(reminder);
    }
  }

  /** Stores a session for `login` and restarts the app. */
  async signIn(login: Login): Promise<void> {
    const credentials = await createSession(this.demoHttpClient, login);
    await this.services.credentialStore.writeCredentials(credentials);
    this.restartEvents.emit();
  }

  /** Erases the previous account's local data, which would fill localStorage. */
  async signInToDemoAccount(profile: DemoProfile): Promise<Login> {
    const {credentialStore, locale, storage} = this.services;
    const previousCredentials = await credentialStore.readCredentials();
    const login = await createDemoAccount(
      this.demoHttpClient,
      profile,
      locale.getTimezone(),
    );
    await this.signIn(login);
    if (previousCredentials) {
      const memberStore = await MemberStore.open(
        storage,
        previousCredentials.userId,
      );
      await memberStore.eraseData();
    }
    return login;
  }

  private configureFakes(): void {
    const settings = this.settingsStore.getSettings();
    this.fakeAppLock.outcome = settings.appLockOutcome;
    this.fakeBilling.isAutoRenewing = settings.isAutoRenewing;
    this.fakeBilling.setOutcome(settings.billingOutcome);
    this.fakePush.areExactAlarmsAllowed = settings.areExactAlarmsAllowed;
    this.fakePush.isPermissionGranted = settings.isPushPermissionGranted;
  }
}
