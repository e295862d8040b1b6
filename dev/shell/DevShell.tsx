import {useEffect, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import App from '../../App';
import type {DevEnvironment} from './DevEnvironment';
import {ReminderBanner} from './ReminderBanner';

/** Mounts the app once the dev settings have loaded, and again on a restart. */
export function DevShell({environment}: {environment: DevEnvironment}) {
  const [launchCount, setLaunchCount] = useState(0);

  useEffect(() => {
    const launchApp = () => setLaunchCount(count => count + 1);
    environment.settingsStore.loadSettings().then(launchApp);
    return environment.restartEvents.subscribe(launchApp);
  }, [environment]);

  return (
    <View style={styles.container}>
      {launchCount > 0 && (
        <App key={launchCount} services={environment.services} />
      )}
      <ReminderBanner environment={environment} />
    </View>
  );
}

const styles = StyleSheet.create({container: {flex: 1}});
