import notifee, {EventType} from 'react-native-notify-kit';
import {observeNotificationPresses} from '../../src/services/native/notificationPresses';

jest.mock('react-native-notify-kit', () =>
  require('react-native-notify-kit/jest-mock'),
);

function emitEvent(methodName, type) {
  const [handleEvent] = notifee[methodName].mock.lastCall;
  return handleEvent({type, detail: {}});
}

let listener;
let subscribeToPress;

beforeEach(() => {
  listener = jest.fn();
  subscribeToPress = observeNotificationPresses();
});

test.each(['onForegroundEvent', 'onBackgroundEvent'])(
  'reports a press from %s',
  async methodName => {
    subscribeToPress(listener);

    await emitEvent(methodName, EventType.PRESS);

    expect(listener).toHaveBeenCalledTimes(1);
  },
);

test('ignores the delivery of a notification', async () => {
  subscribeToPress(listener);

  await emitEvent('onForegroundEvent', EventType.DELIVERED);

  expect(listener).not.toHaveBeenCalled();
});

test('reports a press that launched the app to the first subscriber', async () => {
  await emitEvent('onBackgroundEvent', EventType.PRESS);

  subscribeToPress(listener);

  expect(listener).toHaveBeenCalledTimes(1);
});

test('does not repeat a reported press to a later subscriber', async () => {
  await emitEvent('onBackgroundEvent', EventType.PRESS);
  subscribeToPress(jest.fn());

  subscribeToPress(listener);

  expect(listener).not.toHaveBeenCalled();
});

test('does not call an unsubscribed listener', async () => {
  const unsubscribe = subscribeToPress(listener);
  unsubscribe();

  await emitEvent('onForegroundEvent', EventType.PRESS);

  expect(listener).not.toHaveBeenCalled();
});
