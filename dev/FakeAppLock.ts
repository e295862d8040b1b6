import type {AppLock} from '../src/services/device';

/** `unavailable` is a device with no passcode or biometrics. */
export type AppLockOutcome = 'succeed' | 'fail' | 'unavailable';

/** Answers every authentication prompt immediately with `outcome`. */
export class FakeAppLock implements AppLock {
  outcome: AppLockOutcome = 'succeed';
  promptCount = 0;

  async isAvailable(): Promise<boolean> {
    return this.outcome !== 'unavailable';
  }

  async authenticateUser(): Promise<boolean> {
    this.promptCount += 1;
    return this.outcome !== 'fail';
  }
}
