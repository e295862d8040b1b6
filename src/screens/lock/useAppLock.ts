import {useEffect, useEffectEvent, useRef, useState} from 'react';
import {useStoredValue} from '../../context/MemberSessionContext';
import {useServices} from '../../context/ServicesContext';
import type {LifecycleState} from '../../services/device';

/** `failed`: still locked, because the last prompt was cancelled or failed. */
export type LockStatus = 'unlocked' | 'locked' | 'failed';

interface AppLockState {
  status: LockStatus;
  unlockApp(): Promise<void>;
}

/** Locks at launch and in the background, and prompts once on each return. */
export function useAppLock(): AppLockState {
  const {appLock, lifecycle} = useServices();
  const {isAppLockEnabled} = useStoredValue('preferences');
  const [status, setStatus] = useState<LockStatus>(
    isAppLockEnabled ? 'locked' : 'unlocked',
  );
  const isPromptDueRef = useRef(isAppLockEnabled);
  const isPromptOpenRef = useRef(false);

  async function unlockApp() {
    if (isPromptOpenRef.current) {
      return;
    }
    isPromptOpenRef.current = true;
    isPromptDueRef.current = false;
    setStatus('locked');
    const isAuthenticated = await appLock.authenticateUser().catch(() => false);
    isPromptOpenRef.current = false;
    setStatus(isAuthenticated ? 'unlocked' : 'failed');
  }

  const handleLifecycleState = useEffectEvent((state: LifecycleState) => {
    // Android's passcode prompt sends the app to the background. Treating that
    // as a departure would open another prompt after each one closes.
    if (!isAppLockEnabled || isPromptOpenRef.current) {
      return;
    }
    if (state === 'background') {
      isPromptDueRef.current = true;
      setStatus('locked');
    } else if (state === 'active' && isPromptDueRef.current) {
      unlockApp();
    }
  });

  useEffect(() => {
    handleLifecycleState(lifecycle.getState());
    return lifecycle.subscribe(state => handleLifecycleState(state));
  }, [lifecycle]);

  return {status, unlockApp};
}
