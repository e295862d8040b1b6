import {
  createBottomTabNavigator,
  type BottomTabBarProps,
} from '@react-navigation/bottom-tabs';
import {useIsFocused} from '@react-navigation/native';
import {useDeferredValue, useEffect, type PropsWithChildren} from 'react';
import {DeferredMemberDataProvider} from '../context/MemberDataContext';
import {useMembership} from '../context/MembershipContext';
import {useServices} from '../context/ServicesContext';
import {LoadingScreen} from '../screens/launch/LoadingScreen';
import {AccountScreen} from '../screens/main/account/AccountScreen';
import {CalendarScreen} from '../screens/main/calendar/CalendarScreen';
import {PaywallScreen} from '../screens/main/membership/PaywallScreen';
import {PathScreen} from '../screens/main/path/PathScreen';
import {SyncBanner} from '../screens/main/sync/SyncBanner';
import {TodayScreen} from '../screens/main/today/TodayScreen';
import {WinsScreen} from '../screens/main/wins/WinsScreen';
import {TabBar} from './TabBar';
import type {MemberScreenProps, TabParams} from './types';

const Tabs = createBottomTabNavigator<TabParams>();

/** A hidden tab mounts and updates in a later, interruptible render. */
function TabLayout({children}: PropsWithChildren) {
  const isFocused = useIsFocused();
  const isPreloaded = useDeferredValue(true, false);
  return (
    <DeferredMemberDataProvider isDeferred={!isFocused}>
      {(isFocused || isPreloaded) && children}
    </DeferredMemberDataProvider>
  );
}

function MembershipGuard({children}: PropsWithChildren) {
  const {status} = useMembership();
  if (status === 'checking') {
    return <LoadingScreen />;
  }
  return status === 'expired' ? <PaywallScreen /> : children;
}

function renderLayout({children}: PropsWithChildren) {
  return <TabLayout>{children}</TabLayout>;
}

function renderGuardedLayout({children}: PropsWithChildren) {
  return (
    <TabLayout>
      <MembershipGuard>{children}</MembershipGuard>
    </TabLayout>
  );
}

function renderTabBar(props: BottomTabBarProps) {
  return (
    <>
      <SyncBanner />
      <TabBar {...props} />
    </>
  );
}

export function TabNavigator({navigation}: MemberScreenProps<'Tabs'>) {
  const {push} = useServices();
  const {status} = useMembership();
  // Each preloaded paywall would query the store and announce its messages.
  const isLazy = status === 'checking' || status === 'expired';
  useEffect(
    () =>
      push.subscribeToPress(() => navigation.popTo('Tabs', {screen: 'Today'})),
    [navigation, push],
  );

  return (
    <Tabs.Navigator
      tabBar={renderTabBar}
      screenLayout={renderLayout}
      screenOptions={{headerShown: false, lazy: isLazy}}>
      <Tabs.Group screenLayout={renderGuardedLayout}>
        <Tabs.Screen name="Today" component={TodayScreen} />
        <Tabs.Screen name="Calendar" component={CalendarScreen} />
        <Tabs.Screen name="Path" component={PathScreen} />
      </Tabs.Group>
      <Tabs.Screen name="Wins" component={WinsScreen} />
      <Tabs.Screen name="Account" component={AccountScreen} />
    </Tabs.Navigator>
  );
}
