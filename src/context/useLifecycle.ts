import {useEffect, useEffectEvent, useState} from 'react';
import type {LifecycleState} from '../services/device';
import {useServices} from './ServicesContext';

export function useLifecycleState(): LifecycleState {
  const {lifecycle} = useServices();
  const [state, setState] = useState(() => lifecycle.getState());
  useEffect(() => lifecycle.subscribe(setState), [lifecycle]);
  return state;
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
