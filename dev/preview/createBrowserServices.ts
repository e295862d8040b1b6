import {version} from '../../package.json';
import {createHttpClient} from '../../src/services/api/httpClient';
import type {LifecycleState, Unsubscribe} from '../../src/services/device';
import {createLiveUpdates} from '../../src/services/sync/liveUpdates';
import type {PlatformServices} from '../shell/DevEnvironment';
import {browserCredentialStore, createBrowserStorage} from './browserStorage';

export function createBrowserServices(apiUrl: string): PlatformServices {
  return {
    appleSignIn: null,
    appVersion: version,
    connectivity: {
      subscribeToReconnection: listener =>
        subscribeToEvent(window, 'online', listener),
    },
    credentialStore: browserCredentialStore,
    haptics: {playFeedback() {}},
    httpClient: createHttpClient({baseURL: apiUrl}),
    lifecycle: {
      getState: getLifecycleState,
      subscribe: listener =>
        subscribeToEvent(document, 'visibilitychange', () =>
          listener(getLifecycleState()),
        ),
    },
    links: {
      async openUrl(url) {
        window.open(url, '_blank', 'noopener');
      },
    },
    liveUpdates: createLiveUpdates(apiUrl),
    locale: {
      getTimezone: () => getTimeFormatOptions().timeZone,
      getRegion: () =>
        new Intl.Locale(navigator.language).maximize().region ?? 'US',
      uses24HourClock: () => !getTimeFormatOptions().hour12,
    },
    splash: {hide: () => document.getElementById('splash')?.remove()},
    storage: createBrowserStorage('app'),
  };
}

function getLifecycleState(): LifecycleState {
  return document.hidden ? 'background' : 'active';
}

function getTimeFormatOptions(): Intl.ResolvedDateTimeFormatOptions {
  return new Intl.DateTimeFormat(navigator.language, {
    hour: 'numeric',
  }).resolvedOptions();
}

function subscribeToEvent(
  target: EventTarget,
  eventName: string,
  listener: () => void,
): Unsubscribe {
  target.addEventListener(eventName, listener);
  return () => target.removeEventListener(eventName, listener);
}
