import {
  createBottomTabNavigator,
  type BottomTabBarProps,
} from '@react-navigation/bottom-tabs';
import {useIsFocused} from '@react-navigation/native';
import {useEffect, type PropsWithChildren} from 'react';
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

function TabLayout({children}: PropsWithChildren) {
  const isFocused = useIsFocused();
  return (
    <DeferredMemberDataProvider isDeferred={!isFocused}>
      {children}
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
  useEffect(
    () =>
      push.subscribeToPress(() => navigation.popTo('Tabs', {screen: 'Today'})),
    [navigation, push],
  );

  return (
    <Tabs.Navigator
      tabBar={renderTabBar}
      screenLayout={renderLayout}
      screenOptions={{headerShown: false}}>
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
