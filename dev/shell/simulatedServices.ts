/** Decorators that make real services follow the dev clock and offline switch. */
import {AxiosError, type AxiosInstance} from 'axios';
import type {
  Clock,
  Connectivity,
  Lifecycle,
  Unsubscribe,
} from '../../src/services/device';
import type {Push} from '../../src/services/Push';
import type {LiveUpdates} from '../../src/services/sync/liveUpdates';
import type {DevSettingsStore} from './DevSettingsStore';

export function createDevClock(store: DevSettingsStore): Clock {
  return {getTime: () => Date.now() + store.getSettings().clockOffsetMs};
}

/** Makes the dev server handle each request at the time of `clock`. */
export function addClockHeader(httpClient: AxiosInstance, clock: Clock): void {
  httpClient.interceptors.request.use(config => {
    config.headers.set('X-Dev-Now', new Date(clock.getTime()).toISOString());
    return config;
  });
}

export function rejectRequestsWhileOffline(
  httpClient: AxiosInstance,
  store: DevSettingsStore,
): void {
  httpClient.interceptors.request.use(config => {
    if (store.getSettings().isOffline) {
      throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
    }
    return config;
  });
}

/** Also reports a reconnection when the offline switch is turned off. */
export function decorateConnectivity(
  connectivity: Connectivity,
  store: DevSettingsStore,
): Connectivity {
  return {
    subscribeToReconnection: listener =>
      combineSubscriptions(
        connectivity.subscribeToReconnection(listener),
        store.subscribe(({isOffline}) => {
          if (isOffline === false) {
            listener();
          }
        }),
      ),
  };
}

/** Repeats the current state when the clock moves, so the app rereads the time. */
export function decorateLifecycle(
  lifecycle: Lifecycle,
  store: DevSettingsStore,
): Lifecycle {
  return {
    getState: () => lifecycle.getState(),
    subscribe: listener =>
      combineSubscriptions(
        lifecycle.subscribe(listener),
        store.subscribe(({clockOffsetMs}) => {
          if (clockOffsetMs !== undefined) {
            listener(lifecycle.getState());
          }
        }),
      ),
  };
}

/** Drops the events that arrive while offline. */
export function decorateLiveUpdates(
  liveUpdates: LiveUpdates,
  store: DevSettingsStore,
): LiveUpdates {
  return {
    subscribe: (token, listener) =>
      liveUpdates.subscribe(token, cursor => {
        if (!store.getSettings().isOffline) {
          listener(cursor);
        }
      }),
  };
}

/** Converts `fireAt` from the dev clock to the system clock that a phone uses. */
export function decoratePush(push: Push, store: DevSettingsStore): Push {
  return {
    ...push,
    scheduleLocal: reminder =>
      push.scheduleLocal({
        ...reminder,
        fireAt: reminder.fireAt - store.getSettings().clockOffsetMs,
      }),
  };
}

function combineSubscriptions(...subscriptions: Unsubscribe[]): Unsubscribe {
  return () => subscriptions.forEach(unsubscribe => unsubscribe());
}
