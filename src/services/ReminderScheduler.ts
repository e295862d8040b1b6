import {Mutex} from 'async-mutex';
import type {Reminder} from '../domain/reminders';
import type {Push} from './Push';

export class ReminderScheduler {
  private readonly mutex = new Mutex();

  constructor(private readonly push: Push) {}

  /** Makes the device's scheduled notifications equal to `plannedReminders`. */
  reconcileReminders(plannedReminders: Reminder[]): Promise<void> {
    return this.mutex.runExclusive(async () => {
      const reminders = (await this.push.hasPermission())
        ? plannedReminders
        : [];
      for (const scheduledId of await this.push.getScheduledIds()) {
        if (!reminders.some(({id}) => id === scheduledId)) {
          await this.push.cancel(scheduledId);
        }
      }
      for (const reminder of reminders) {
        await this.push.scheduleLocal(reminder);
      }
    });
  }
}
