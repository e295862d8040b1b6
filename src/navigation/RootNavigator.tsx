import {useEffect} from 'react';
import {MemberDataProvider} from '../context/MemberDataContext';
import {
  MemberSessionProvider,
  useStoredValue,
} from '../context/MemberSessionContext';
import {MembershipProvider} from '../context/MembershipContext';
import {useServices} from '../context/ServicesContext';
import {useSessionState} from '../context/SessionContext';
import {FirstSyncScreen} from '../screens/launch/FirstSyncScreen';
import {AppLockGuard} from '../screens/lock/AppLockGuard';
import {AuthNavigator} from './AuthNavigator';
import {MemberNavigator} from './MemberNavigator';

function MemberRoot() {
  const snapshot = useStoredValue('snapshot');
  const content = useStoredValue('content');
  if (snapshot === null || content === null) {
    return <FirstSyncScreen />;
  }
  return (
    <MemberDataProvider snapshot={snapshot} content={content}>
      <MembershipProvider>
        <AppLockGuard>
          <MemberNavigator />
        </AppLockGuard>
      </MembershipProvider>
    </MemberDataProvider>
  );
}

export function RootNavigator() {
  const {splash} = useServices();
  const state = useSessionState();
  const isLoading = state.status === 'loading';

  useEffect(() => {
    if (!isLoading) {
      splash.hide();
    }
  }, [isLoading, splash]);

  switch (state.status) {
    case 'loading':
      return null;
    case 'failed':
      throw state.error;
    case 'signedOut':
      return (
        <AuthNavigator
          initialRouteName={state.reason === 'expired' ? 'SignIn' : 'Welcome'}
        />
      );
    case 'signedIn':
      return (
        <MemberSessionProvider session={state.session}>
          <MemberRoot />
        </MemberSessionProvider>
      );
  }
}
