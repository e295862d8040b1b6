import NetInfo from '@react-native-community/netinfo';
import type {Connectivity} from '../device';

const OFFLINE_POLL_INTERVAL_MS = 15_000;
const ONLINE_POLL_INTERVAL_MS = 15 * 60_000;

export function createConnectivity(apiUrl: string): Connectivity {
  // Only iOS polls `reachabilityUrl`. Android reports the system's own check.
  NetInfo.configure({
    reachabilityUrl: `${apiUrl}/health`,
    reachabilityTest: async response => response.status === 200,
    reachabilityShortTimeout: OFFLINE_POLL_INTERVAL_MS,
    reachabilityLongTimeout: ONLINE_POLL_INTERVAL_MS,
  });

  return {
    subscribeToReconnection(listener) {
      let wasOffline = false;
      // `isInternetReachable` is null while a check is in progress.
      return NetInfo.addEventListener(({isInternetReachable}) => {
        if (isInternetReachable === false) {
          wasOffline = true;
        } else if (isInternetReachable && wasOffline) {
          wasOffline = false;
          listener();
        }
      });
    },
  };
}
