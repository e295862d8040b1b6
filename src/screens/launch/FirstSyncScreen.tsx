import {useErrorBoundary} from 'react-error-boundary';
import {Button} from '../../components/Button';
import {EmptyState} from '../../components/EmptyState';
import {IconTile} from '../../components/IconTile';
import {StackScreen} from '../../components/StackScreen';
import {
  useMemberSession,
  useRefresh,
  useSyncStatus,
} from '../../context/MemberSessionContext';
import {useSessionManager} from '../../context/SessionContext';
import {getErrorMessage} from '../../utils/errorMessages';
import {LoadingScreen} from './LoadingScreen';

/** Shown until this device has downloaded the member's records once. */
export function FirstSyncScreen() {
  const sessionManager = useSessionManager();
  const session = useMemberSession();
  const {error, isSyncing} = useSyncStatus();
  const refreshData = useRefresh();
  const {showBoundary} = useErrorBoundary();

  if (error === null) {
    return <LoadingScreen />;
  }
  return (
    <StackScreen surface="background">
      <EmptyState
        illustration={<IconTile icon="cloud-off-outline" size="large" />}
        title="Your account hasn’t loaded yet"
        message={getErrorMessage(error)}>
        <Button title="Retry" isLoading={isSyncing} onPress={refreshData} />
        <Button
          title="Sign out"
          variant="text"
          onPress={() => sessionManager.signOut(session).catch(showBoundary)}
        />
      </EmptyState>
    </StackScreen>
  );
}
