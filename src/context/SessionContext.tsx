import {
  createContext,
  useEffect,
  useMemo,
  useSyncExternalStore,
  type PropsWithChildren,
} from 'react';
import {SessionManager, type SessionState} from '../services/SessionManager';
import {useServices} from './ServicesContext';
import {useRequiredContext} from './useRequiredContext';

const SessionContext = createContext<SessionManager | null>(null);

export function SessionProvider({children}: PropsWithChildren) {
  const services = useServices();
  const sessionManager = useMemo(
    () => new SessionManager(services),
    [services],
  );

  useEffect(() => {
    sessionManager.restoreSession();
    return () => {
      sessionManager.close();
    };
  }, [sessionManager]);

  return <SessionContext value={sessionManager}>{children}</SessionContext>;
}

export function useSessionManager(): SessionManager {
  return useRequiredContext(SessionContext, 'SessionProvider');
}

export function useSessionState(): SessionState {
  const {subscribe, getState} = useSessionManager();
  return useSyncExternalStore(subscribe, getState);
}
