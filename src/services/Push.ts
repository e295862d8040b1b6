import type {Reminder} from '../domain/reminders';
import type {StorePlatform, Unsubscribe} from './device';

/** The request body of `POST /devices`. */
export interface DeviceRegistration {
  pushToken: string;
  platform: StorePlatform;
}

/** Notifications that the device schedules and shows without a server. */
export interface Push {
  /** Prompts if the system allows it. Resolves to whether it is granted. */
  requestPermission(): Promise<boolean>;
  hasPermission(): Promise<boolean>;
  openNotificationSettings(): Promise<void>;
  /** Resolves to false when Android only allows inexact alarms. */
  canScheduleExactAlarms(): Promise<boolean>;
  openAlarmSettings(): Promise<void>;
  registerDevice(): Promise<DeviceRegistration>;
  /** Schedules `reminder`, replacing a scheduled one with the same `id`. */
  scheduleLocal(reminder: Reminder): Promise<void>;
  cancel(reminderId: string): Promise<void>;
  getScheduledIds(): Promise<string[]>;
  /** Calls `listener` when a delivered reminder is tapped. */
  subscribeToPress(listener: () => void): Unsubscribe;
}
