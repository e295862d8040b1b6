import {useEffect, useState} from 'react';
import {Button, DevSettings, Modal, StyleSheet} from 'react-native';
import {SafeAreaProvider, SafeAreaView} from 'react-native-safe-area-context';
import type {DevEnvironment} from '../shell/DevEnvironment';
import {DevPanel} from './DevPanel';

/** Adds an item to React Native's dev menu that opens the dev panel. */
export function DevMenuModal({environment}: {environment: DevEnvironment}) {
  const [isVisible, setIsVisible] = useState(false);
  const closeModal = () => setIsVisible(false);

  useEffect(() => {
    DevSettings.addMenuItem('Footing dev panel', () => setIsVisible(true));
  }, []);

  return (
    <Modal
      visible={isVisible}
      animationType="slide"
      onRequestClose={closeModal}>
      <SafeAreaProvider>
        <SafeAreaView style={styles.container}>
          <DevPanel environment={environment} />
          <Button title="Close" onPress={closeModal} />
        </SafeAreaView>
      </SafeAreaProvider>
    </Modal>
  );
}

const styles = StyleSheet.create({
  container: {flex: 1, backgroundColor: '#FFFFFF'},
});
