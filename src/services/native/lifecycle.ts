import {
  AppState,
  DeviceEventEmitter,
  Platform,
  type AppStateStatus,
} from 'react-native';
import type {Lifecycle, LifecycleState, Unsubscribe} from '../device';

/** Emitted by `MainActivity.onStop`, when the app is no longer visible. */
const ACTIVITY_STOP_EVENT = 'activityDidStop';

/** Android also reports `background` under a permission or purchase dialog. */
function toLifecycleState(status: AppStateStatus): LifecycleState {
  if (status === 'background' && Platform.OS === 'ios') {
    return 'background';
  }
  return status === 'active' ? 'active' : 'inactive';
}

function subscribe(listener: (state: LifecycleState) => void): Unsubscribe {
  const subscriptions = [
    AppState.addEventListener('change', status =>
      listener(toLifecycleState(status)),
    ),
    DeviceEventEmitter.addListener(ACTIVITY_STOP_EVENT, () =>
      listener('background'),
    ),
  ];
  return () => subscriptions.forEach(subscription => subscription.remove());
}

export function createLifecycle(): Lifecycle {
  let currentState = toLifecycleState(AppState.currentState);
  subscribe(state => {
    currentState = state;
  });
  return {getState: () => currentState, subscribe};
}
