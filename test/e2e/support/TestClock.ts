import moment from 'moment-timezone';
import {START_INSTANT, TIMEZONE} from './constants';

/** The running clock that a test's devices and API requests share. */
export class TestClock {
  offsetMs = Date.parse(START_INSTANT) - Date.now();
  private readonly changeListeners: Array<() => Promise<void>> = [];

  addChangeListener(listener: () => Promise<void>): void {
    this.changeListeners.push(listener);
  }

  getTime(): number {
    return Date.now() + this.offsetMs;
  }

  /** `instant` is ISO 8601, in TIMEZONE unless it has an offset. */
  async setTime(instant: string): Promise<void> {
    this.offsetMs = moment.tz(instant, TIMEZONE).valueOf() - Date.now();
    await Promise.all(this.changeListeners.map(listener => listener()));
  }

  async advanceTime(duration: moment.DurationInputObject): Promise<void> {
    const newTime = moment.tz(this.getTime(), TIMEZONE).add(duration);
    await this.setTime(newTime.toISOString());
  }
}
