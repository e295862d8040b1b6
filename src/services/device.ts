export type Unsubscribe = () => void;

export type StorePlatform = 'ios' | 'android';

export interface Clock {
  /** Returns the current instant in milliseconds since the Unix epoch. */
  getTime(): number;
}

/** Reads the operating system's current settings on every call. */
export interface DeviceLocale {
  /** Returns an IANA timezone name. */
  getTimezone(): string;
  /** Returns an ISO 3166-1 alpha-2 region code. */
  getRegion(): string;
  uses24HourClock(): boolean;
}

export interface KeyValueStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  getAllKeys(): Promise<string[]>;
  getMany(keys: string[]): Promise<Record<string, string | null>>;
  /** Writes all `entries` in one transaction. */
  setMany(entries: Record<string, string>): Promise<void>;
  removeMany(keys: string[]): Promise<void>;
}

export interface Credentials {
  userId: string;
  token: string;
}

export interface CredentialStore {
  readCredentials(): Promise<Credentials | null>;
  writeCredentials(credentials: Credentials): Promise<void>;
  clearCredentials(): Promise<void>;
}

export interface Connectivity {
  subscribeToReconnection(listener: () => void): Unsubscribe;
}

/** `inactive`: still visible, under a system dialog or in iOS's app switcher. */
export type LifecycleState = 'active' | 'inactive' | 'background';

export interface Lifecycle {
  getState(): LifecycleState;
  subscribe(listener: (state: LifecycleState) => void): Unsubscribe;
}

export interface Haptics {
  playFeedback(type: 'selection' | 'light' | 'success'): void;
}

export interface AppLock {
  /** Resolves to false when the device has no passcode or biometrics. */
  isAvailable(): Promise<boolean>;
  /**
   * Shows the system prompt, and resolves to false when it is cancelled or
   * fails. Resolves to true without a prompt when the device has no passcode.
   */
  authenticateUser(): Promise<boolean>;
}

export interface Links {
  openUrl(url: string): Promise<void>;
}

export interface Splash {
  hide(): void;
}
