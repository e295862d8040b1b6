import {
  createContext,
  useCallback,
  useSyncExternalStore,
  type PropsWithChildren,
} from 'react';
import type {MemberSession} from '../services/SessionManager';
import type {MemberState, Preferences} from '../services/storage/memberState';
import type {SyncStatus} from '../services/sync/SyncEngine';
import type {MutationInput} from '../types/api';
import {useTime} from './TimeContext';
import {useRequiredContext} from './useRequiredContext';
import {useSyncTriggers} from './useSyncTriggers';

const MemberSessionContext = createContext<MemberSession | null>(null);

export function MemberSessionProvider({
  session,
  children,
}: PropsWithChildren<{session: MemberSession}>) {
  useSyncTriggers(session);
  return (
    <MemberSessionContext value={session}>{children}</MemberSessionContext>
  );
}

export function useMemberSession(): MemberSession {
  return useRequiredContext(MemberSessionContext, 'MemberSessionProvider');
}

/** Subscribes to one stored field. Screens read records with `useMemberData`. */
export function useStoredValue<Field extends keyof MemberState>(
  field: Field,
): MemberState[Field] {
  const {store} = useMemberSession();
  return useSyncExternalStore(store.subscribe, () => store.getState()[field]);
}

export function useSyncStatus(): SyncStatus {
  const {syncEngine} = useMemberSession();
  return useSyncExternalStore(syncEngine.subscribe, syncEngine.getState);
}

/** Unlike `useSyncStatus`, does not render the caller for every sync. */
export function useHasSyncFailed(): boolean {
  const {subscribe, getState} = useMemberSession().syncEngine;
  return useSyncExternalStore(subscribe, () => getState().error !== null);
}

/** The returned function rejects with `StorageError` if the write fails. */
export function useEnqueueMutation(): (input: MutationInput) => Promise<void> {
  const {syncEngine} = useMemberSession();
  const {refreshDate} = useTime();
  return useCallback(
    input => {
      // Screens must use the same date and timezone as the mutation.
      refreshDate();
      return syncEngine.enqueueMutation(input);
    },
    [refreshDate, syncEngine],
  );
}

/** The returned function never rejects: the sync banner reports a failure. */
export function useRefresh(): () => Promise<void> {
  const {syncEngine} = useMemberSession();
  return () => syncEngine.syncNow().catch(() => undefined);
}

export function usePreferences() {
  const {store} = useMemberSession();
  const preferences = useStoredValue('preferences');

  function updatePreferences(changes: Partial<Preferences>): Promise<void> {
    return store.updateState(state => ({
      preferences: {...state.preferences, ...changes},
    }));
  }

  return {preferences, updatePreferences};
}
