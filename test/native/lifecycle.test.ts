import {AppState} from 'react-native';
import {createLifecycle} from '../../src/services/native/lifecycle';

test.each([
  ['active', 'active'],
  ['inactive', 'inactive'],
  ['unknown', 'inactive'],
  ['background', 'background'],
])('maps iOS’s status %s to %s', (status, expectedState) => {
  const lifecycle = createLifecycle();
  const [, emitStatus] = AppState.addEventListener.mock.lastCall;

  emitStatus(status);

  expect(lifecycle.getState()).toBe(expectedState);
});
