import {useEffect, useEffectEvent, useSyncExternalStore} from 'react';
import type {LifecycleState} from '../services/device';
import {useServices} from './ServicesContext';

export function useLifecycleState(): LifecycleState {
  const {lifecycle} = useServices();
  return useSyncExternalStore(lifecycle.subscribe, lifecycle.getState);
}

/** Calls `listener` each time the app returns to the foreground. */
export function useForegroundListener(listener: () => void): void {
  const {lifecycle} = useServices();
  const handleForeground = useEffectEvent(listener);
  useEffect(
    () =>
      lifecycle.subscribe(state => {
        if (state === 'active') {
          handleForeground();
        }
      }),
    [lifecycle],
  );
}
