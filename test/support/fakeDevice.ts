import {Emitter} from '../../dev/Emitter';
import type {
  Clock,
  Credentials,
  CredentialStore,
  DeviceLocale,
  KeyValueStorage,
  Lifecycle,
  LifecycleState,
} from '../../src/services/device';
import type {
  ChangesListener,
  LiveUpdates,
} from '../../src/services/sync/liveUpdates';
import {NOW, TIMEZONE} from './factories';

/** Runs with Jest's timers, so advancing them also advances this clock. */
export class FakeClock implements Clock {
  private offsetMs = 0;

  constructor(instant = NOW) {
    this.setTime(instant);
  }

  getTime() {
    return Date.now() + this.offsetMs;
  }

  setTime(instant: string) {
    this.offsetMs = Date.parse(instant) - Date.now();
  }
}

export class FakeLocale implements DeviceLocale {
  timezone = TIMEZONE;
  region = 'GB';
  has24HourClock = true;

  getTimezone = () => this.timezone;
  getRegion = () => this.region;
  uses24HourClock = () => this.has24HourClock;
}

export class FakeStorage implements KeyValueStorage {
  readonly entries = new Map<string, string>();
  /** While true, writes reject and change nothing. */
  isFull = false;

  async getItem(key: string) {
    return this.entries.get(key) ?? null;
  }

  async setItem(key: string, value: string) {
    await this.setMany({[key]: value});
  }

  async getAllKeys() {
    return [...this.entries.keys()];
  }

  async getMany(keys: string[]) {
    return Object.fromEntries(
      keys.map(key => [key, this.entries.get(key) ?? null]),
    );
  }

  async setMany(entries: Record<string, string>) {
    if (this.isFull) {
      throw new Error('database or disk is full');
    }
    Object.entries(entries).forEach(([key, value]) =>
      this.entries.set(key, value),
    );
  }

  async removeMany(keys: string[]) {
    keys.forEach(key => this.entries.delete(key));
  }
}

export class FakeCredentialStore implements CredentialStore {
  credentials: Credentials | null = null;

  async readCredentials() {
    return this.credentials;
  }

  async writeCredentials(credentials: Credentials) {
    this.credentials = credentials;
  }

  async clearCredentials() {
    this.credentials = null;
  }
}

export class FakeLifecycle implements Lifecycle {
  private state: LifecycleState = 'active';
  private readonly events = new Emitter<LifecycleState>();

  subscribe = this.events.subscribe;
  getState = () => this.state;

  setState(state: LifecycleState) {
    this.state = state;
    this.events.emit(state);
  }
}

export class FakeLiveUpdates implements LiveUpdates {
  readonly listeners = new Set<ChangesListener>();

  subscribe(_token: string, listener: ChangesListener) {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  emitChanges(cursor: string) {
    this.listeners.forEach(listener => listener(cursor));
  }
}
