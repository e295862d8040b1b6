import {useEffect} from 'react';
import type {MemberSession} from '../services/SessionManager';
import {useServices} from './ServicesContext';
import {useTime} from './TimeContext';
import {useForegroundListener, useLifecycleState} from './useLifecycle';

/** Syncs on launch, foreground, a new day, reconnection and a server event. */
export function useSyncTriggers({syncEngine, token}: MemberSession): void {
  const {connectivity, liveUpdates} = useServices();
  const {today} = useTime();
  const isInBackground = useLifecycleState() === 'background';

  useForegroundListener(() => syncEngine.requestSync());

  // A lesson can unlock when `today` changes, and sync downloads its body.
  useEffect(() => syncEngine.requestSync(), [syncEngine, today]);

  useEffect(
    () => connectivity.subscribeToReconnection(() => syncEngine.requestSync()),
    [connectivity, syncEngine],
  );

  useEffect(() => {
    if (isInBackground) {
      return undefined;
    }
    return liveUpdates.subscribe(token, cursor =>
      syncEngine.requestSyncTo(cursor),
    );
  }, [isInBackground, liveUpdates, syncEngine, token]);
}
