import {Linking, Platform} from 'react-native';
import notifee, {
  AlarmType,
  AndroidCategory,
  AndroidImportance,
  AndroidNotificationSetting,
  AndroidVisibility,
  AuthorizationStatus,
  TriggerType,
  type AndroidChannel,
  type NotificationSettings,
} from 'react-native-notify-kit';
import {v4 as generateUuid} from 'uuid';
import type {Reminder} from '../../domain/reminders';
import type {KeyValueStorage} from '../device';
import type {Push} from '../Push';
import {observeNotificationPresses} from './notificationPresses';

const PUSH_TOKEN_KEY = 'pushToken';

const REMINDER_CHANNEL: AndroidChannel = {
  id: 'reminders',
  name: 'Reminders',
  importance: AndroidImportance.DEFAULT,
  sound: 'default',
  visibility: AndroidVisibility.PRIVATE,
};

async function isPermitted(settings: NotificationSettings): Promise<boolean> {
  return (
    settings.authorizationStatus === AuthorizationStatus.AUTHORIZED &&
    !(await notifee.isChannelBlocked(REMINDER_CHANNEL.id))
  );
}

async function scheduleLocal(reminder: Reminder): Promise<void> {
  const {id, title, body, fireAt} = reminder;
  await notifee.createChannel(REMINDER_CHANNEL);
  // The library throws if `fireAt` has passed since the reminder was planned.
  if (fireAt <= Date.now()) {
    return;
  }
  await notifee.createTriggerNotification(
    {
      id,
      title,
      body,
      android: {
        channelId: REMINDER_CHANNEL.id,
        category: AndroidCategory.REMINDER,
        smallIcon: 'ic_notification',
        visibility: AndroidVisibility.PRIVATE,
      },
      ios: {sound: 'default'},
    },
    {
      type: TriggerType.TIMESTAMP,
      timestamp: fireAt,
      // The library sets an inexact alarm while exact ones are denied, and sets
      // the alarm again when they are allowed and after a reboot.
      alarmManager: {type: AlarmType.SET_EXACT_AND_ALLOW_WHILE_IDLE},
    },
  );
}

/** There is no push vendor, so the token only identifies the installation. */
async function getOrCreatePushToken(storage: KeyValueStorage): Promise<string> {
  const storedToken = await storage.getItem(PUSH_TOKEN_KEY);
  if (storedToken) {
    return storedToken;
  }
  const pushToken = generateUuid();
  await storage.setItem(PUSH_TOKEN_KEY, pushToken);
  return pushToken;
}

export function createPush(storage: KeyValueStorage): Push {
  const platform = Platform.OS === 'ios' ? 'ios' : 'android';

  return {
    async requestPermission() {
      return isPermitted(
        await notifee.requestPermission({badge: false, carPlay: false}),
      );
    },
    async hasPermission() {
      return isPermitted(await notifee.getNotificationSettings());
    },
    openNotificationSettings() {
      // The library's method does nothing on iOS.
      return platform === 'ios'
        ? Linking.openSettings()
        : notifee.openNotificationSettings();
    },
    async canScheduleExactAlarms() {
      const {android} = await notifee.getNotificationSettings();
      return android.alarm !== AndroidNotificationSetting.DISABLED;
    },
    openAlarmSettings: () => notifee.openAlarmPermissionSettings(),
    async registerDevice() {
      return {pushToken: await getOrCreatePushToken(storage), platform};
    },
    scheduleLocal,
    cancel: reminderId => notifee.cancelNotification(reminderId),
    getScheduledIds: () => notifee.getTriggerNotificationIds(),
    subscribeToPress: observeNotificationPresses(),
  };
}
