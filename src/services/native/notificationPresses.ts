import notifee, {EventType, type Event} from 'react-native-notify-kit';
import type {Push} from '../Push';

/**
 * Registers the notification event handlers and returns `subscribeToPress`.
 * Call it from the entry point: a press that launches the app can arrive before
 * any component is mounted, and is kept for the first subscriber.
 */
export function observeNotificationPresses(): Push['subscribeToPress'] {
  const listeners = new Set<() => void>();
  let hasPendingPress = false;

  async function handleEvent({type}: Event): Promise<void> {
    if (type === EventType.PRESS) {
      hasPendingPress = listeners.size === 0;
      listeners.forEach(listener => listener());
    }
  }

  notifee.onForegroundEvent(handleEvent);
  notifee.onBackgroundEvent(handleEvent);

  return listener => {
    listeners.add(listener);
    if (hasPendingPress) {
      hasPendingPress = false;
      listener();
    }
    return () => {
      listeners.delete(listener);
    };
  };
}
