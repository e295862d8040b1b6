import {
  clearAllMockStorages,
  createAsyncStorage,
} from '@react-native-async-storage/async-storage/jest';
import {Linking, Platform} from 'react-native';
import notifee, {
  AlarmType,
  AndroidNotificationSetting,
  AndroidVisibility,
  AuthorizationStatus,
  TriggerType,
} from 'react-native-notify-kit';
import {createPush} from '../../src/services/native/push';

jest.mock('react-native-notify-kit', () =>
  require('react-native-notify-kit/jest-mock'),
);

const CURRENT_TIME = Date.parse('2027-03-01T09:00:00Z');
const reminder = {
  id: '2027-03-01',
  title: 'Footing',
  body: 'Time for this week’s habit.',
  fireAt: Date.parse('2027-03-03T18:30:00Z'),
};

function createTestPush() {
  return createPush(createAsyncStorage('test'));
}

beforeEach(() => {
  jest.clearAllMocks();
  jest.useFakeTimers({now: CURRENT_TIME});
  jest.replaceProperty(Platform, 'OS', 'android');
  clearAllMockStorages();
});

describe('scheduleLocal', () => {
  test('sets an alarm for fireAt that also fires while idle', async () => {
    await createTestPush().scheduleLocal(reminder);

    const [, trigger] = notifee.createTriggerNotification.mock.lastCall;
    expect(trigger).toEqual({
      type: TriggerType.TIMESTAMP,
      timestamp: Date.parse('2027-03-03T18:30:00Z'),
      alarmManager: {type: AlarmType.SET_EXACT_AND_ALLOW_WHILE_IDLE},
    });
  });

  test('gives the notification the id and text of the reminder', async () => {
    await createTestPush().scheduleLocal(reminder);

    const [notification] = notifee.createTriggerNotification.mock.lastCall;
    expect(notification).toMatchObject({
      id: '2027-03-01',
      title: 'Footing',
      body: 'Time for this week’s habit.',
    });
  });

  test('marks the notification as private on the lock screen', async () => {
    await createTestPush().scheduleLocal(reminder);

    const [notification] = notifee.createTriggerNotification.mock.lastCall;
    expect(notification.android.visibility).toBe(AndroidVisibility.PRIVATE);
  });

  test('creates the channel that the notification uses', async () => {
    await createTestPush().scheduleLocal(reminder);

    const [channel] = notifee.createChannel.mock.lastCall;
    const [notification] = notifee.createTriggerNotification.mock.lastCall;
    expect(channel.id).toBe('reminders');
    expect(notification.android.channelId).toBe('reminders');
  });

  test('skips a reminder whose fireAt is not in the future', async () => {
    await createTestPush().scheduleLocal({...reminder, fireAt: CURRENT_TIME});

    expect(notifee.createTriggerNotification).not.toHaveBeenCalled();
  });
});

describe('permissions', () => {
  test.each([
    ['AUTHORIZED', true],
    ['DENIED', false],
    ['NOT_DETERMINED', false],
  ])('hasPermission for status %s is %s', async (status, expected) => {
    notifee.getNotificationSettings.mockResolvedValueOnce({
      authorizationStatus: AuthorizationStatus[status],
    });

    expect(await createTestPush().hasPermission()).toBe(expected);
  });

  test('requestPermission is false when the channel is blocked', async () => {
    notifee.isChannelBlocked.mockResolvedValueOnce(true);

    expect(await createTestPush().requestPermission()).toBe(false);
  });

  test.each([
    ['ENABLED', true],
    ['NOT_SUPPORTED', true],
    ['DISABLED', false],
  ])('canScheduleExactAlarms for %s is %s', async (setting, expected) => {
    notifee.getNotificationSettings.mockResolvedValueOnce({
      android: {alarm: AndroidNotificationSetting[setting]},
    });

    expect(await createTestPush().canScheduleExactAlarms()).toBe(expected);
  });
});

describe('openNotificationSettings', () => {
  test('opens the notification settings on Android', async () => {
    await createTestPush().openNotificationSettings();

    expect(notifee.openNotificationSettings).toHaveBeenCalledTimes(1);
  });

  test('opens the app settings on iOS', async () => {
    jest.replaceProperty(Platform, 'OS', 'ios');

    await createTestPush().openNotificationSettings();

    expect(Linking.openSettings).toHaveBeenCalledTimes(1);
  });
});

describe('registerDevice', () => {
  test('returns a UUID and the platform', async () => {
    expect(await createTestPush().registerDevice()).toEqual({
      pushToken: expect.stringMatching(/^[\da-f-]{36}$/),
      platform: 'android',
    });
  });

  test('returns the same token after a restart', async () => {
    const firstRegistration = await createTestPush().registerDevice();

    expect(await createTestPush().registerDevice()).toEqual(firstRegistration);
  });
});
