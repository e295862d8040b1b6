import type {AppLock} from '../src/services/device';

/** `unavailable` is a device with no passcode or biometrics. */
export const APP_LOCK_OUTCOMES = ['succeed', 'fail', 'unavailable'] as const;

export type AppLockOutcome = (typeof APP_LOCK_OUTCOMES)[number];

/** Answers every authentication prompt immediately with `outcome`. */
export class FakeAppLock implements AppLock {
  outcome: AppLockOutcome = 'succeed';
  isEnabled = false;
  promptCount = 0;

  async isAvailable(): Promise<boolean> {
    return this.outcome !== 'unavailable';
  }

  async enableLock(): Promise<boolean> {
    this.isEnabled = await this.authenticateUser();
    return this.isEnabled;
  }

  async disableLock(): Promise<void> {
    this.isEnabled = false;
  }

  async authenticateUser(): Promise<boolean> {
    this.promptCount += 1;
    return this.outcome === 'succeed';
  }
}
