import type {Reminder} from '../src/domain/reminders';
import type {Clock, Unsubscribe} from '../src/services/device';
import type {DeviceRegistration, Push} from '../src/services/Push';
import {Emitter} from './Emitter';

/** Notifications in memory, delivered only by `deliverDueReminders`. */
export class FakePush implements Push {
  isPermissionGranted = true;
  areExactAlarmsAllowed = true;
  permissionRequestCount = 0;
  readonly openedSettings: Array<'notifications' | 'alarms'> = [];
  private readonly remindersById = new Map<string, Reminder>();
  private readonly pressEvents = new Emitter();

  constructor(private readonly clock: Clock) {}

  async requestPermission(): Promise<boolean> {
    this.permissionRequestCount += 1;
    return this.isPermissionGranted;
  }

  async hasPermission(): Promise<boolean> {
    return this.isPermissionGranted;
  }

  async openNotificationSettings(): Promise<void> {
    this.openedSettings.push('notifications');
  }

  async canScheduleExactAlarms(): Promise<boolean> {
    return this.areExactAlarmsAllowed;
  }

  async openAlarmSettings(): Promise<void> {
    this.openedSettings.push('alarms');
  }

  async registerDevice(): Promise<DeviceRegistration> {
    return {pushToken: 'fake-push-token', platform: 'ios'};
  }

  async scheduleLocal(reminder: Reminder): Promise<void> {
    this.remindersById.set(reminder.id, reminder);
  }

  async cancel(reminderId: string): Promise<void> {
    this.remindersById.delete(reminderId);
  }

  async getScheduledIds(): Promise<string[]> {
    return [...this.remindersById.keys()];
  }

  subscribeToPress(listener: () => void): Unsubscribe {
    return this.pressEvents.subscribe(listener);
  }

  /** Returns the undelivered reminders in ascending order of `fireAt`. */
  getScheduledReminders(): Reminder[] {
    return [...this.remindersById.values()].sort(
      (first, second) => first.fireAt - second.fireAt,
    );
  }

  /**
   * Unschedules the reminders whose `fireAt` has passed and returns those that
   * a phone would show, which is none without permission.
   */
  deliverDueReminders(): Reminder[] {
    const dueReminders = this.getScheduledReminders().filter(
      reminder => reminder.fireAt <= this.clock.getTime(),
    );
    dueReminders.forEach(reminder => this.remindersById.delete(reminder.id));
    return this.isPermissionGranted ? dueReminders : [];
  }

  /** Simulates a tap on a delivered reminder. */
  simulatePress(): void {
    this.pressEvents.emit();
  }
}
