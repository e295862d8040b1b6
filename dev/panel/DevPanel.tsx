import {ScrollView, StyleSheet, Text} from 'react-native';
import type {DevEnvironment} from '../shell/DevEnvironment';
import {ClockSection} from './ClockSection';
import {DemoAccountSection} from './DemoAccountSection';
import {SettingSection} from './SettingSection';

export function DevPanel({environment}: {environment: DevEnvironment}) {
  const {services, settingsStore: store} = environment;

  return (
    <ScrollView contentContainerStyle={styles.content}>
      <Text role="heading" style={styles.heading}>
        Dev panel
      </Text>
      <DemoAccountSection environment={environment} />
      <ClockSection store={store} />
      <SettingSection
        store={store}
        name="isOffline"
        title="Network"
        valuesByLabel={{Online: false, Offline: true}}
      />
      <SettingSection
        store={store}
        name="billingOutcome"
        title="App store"
        caption="Slow holds each request until you choose another answer."
        valuesByLabel={{
          Succeed: 'succeed',
          Cancel: 'cancel',
          Fail: 'fail',
          Slow: 'slow',
          Unreachable: 'unreachable',
        }}
      />
      <SettingSection
        store={store}
        name="isAutoRenewing"
        title="When a paid period ends"
        valuesByLabel={{Renew: true, Expire: false}}
      />
      {services.push === environment.fakePush && (
        <>
          <SettingSection
            store={store}
            name="isPushPermissionGranted"
            title="Notification permission"
            valuesByLabel={{Grant: true, Deny: false}}
          />
          <SettingSection
            store={store}
            name="areExactAlarmsAllowed"
            title="Exact alarm permission"
            valuesByLabel={{Grant: true, Deny: false}}
          />
        </>
      )}
      {services.appLock === environment.fakeAppLock && (
        <SettingSection
          store={store}
          name="appLockOutcome"
          title="App lock prompt"
          valuesByLabel={{
            Succeed: 'succeed',
            Fail: 'fail',
            Unavailable: 'unavailable',
          }}
        />
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {gap: 18, padding: 24},
  heading: {fontFamily: 'Fraunces-SemiBold', fontSize: 22, color: '#16212E'},
});
