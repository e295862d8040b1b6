import {AppState, DeviceEventEmitter} from 'react-native';
import {createLifecycle} from '../../src/services/native/lifecycle';

test('a paused activity is inactive', () => {
  const lifecycle = createLifecycle();
  const [, emitStatus] = AppState.addEventListener.mock.lastCall;

  emitStatus('active');
  emitStatus('background');

  expect(lifecycle.getState()).toBe('inactive');
});

test('a stopped activity is in the background', () => {
  const lifecycle = createLifecycle();

  DeviceEventEmitter.emit('activityDidStop');

  expect(lifecycle.getState()).toBe('background');
});
