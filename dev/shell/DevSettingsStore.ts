import type {KeyValueStorage} from '../../src/services/device';
import {Emitter} from '../Emitter';
import type {AppLockOutcome} from '../FakeAppLock';
import type {BillingOutcome} from '../FakeBilling';

export interface DevSettings {
  /** Added to the system time, in the app and on the dev server. */
  clockOffsetMs: number;
  isOffline: boolean;
  billingOutcome: BillingOutcome;
  isAutoRenewing: boolean;
  isPushPermissionGranted: boolean;
  areExactAlarmsAllowed: boolean;
  appLockOutcome: AppLockOutcome;
}

const STORAGE_KEY = 'settings';

const DEFAULT_SETTINGS: DevSettings = {
  clockOffsetMs: 0,
  isOffline: false,
  billingOutcome: 'succeed',
  isAutoRenewing: true,
  isPushPermissionGranted: true,
  areExactAlarmsAllowed: true,
  appLockOutcome: 'succeed',
};

/** The dev panel's settings, persisted so that they survive a reload. */
export class DevSettingsStore {
  private settings = DEFAULT_SETTINGS;
  private readonly changeEvents = new Emitter<Partial<DevSettings>>();

  constructor(private readonly storage: KeyValueStorage) {}

  /** Calls the listener with the settings that each update wrote. */
  readonly subscribe = this.changeEvents.subscribe;

  readonly getSettings = (): DevSettings => this.settings;

  async loadSettings(): Promise<void> {
    const json = await this.storage.getItem(STORAGE_KEY);
    await this.updateSettings(JSON.parse(json ?? '{}'));
  }

  async updateSettings(changes: Partial<DevSettings>): Promise<void> {
    this.settings = {...this.settings, ...changes};
    this.changeEvents.emit(changes);
    await this.storage.setItem(STORAGE_KEY, JSON.stringify(this.settings));
  }
}
