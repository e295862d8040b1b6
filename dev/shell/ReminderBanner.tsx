import {useEffect, useState} from 'react';
import {Pressable, StyleSheet, Text} from 'react-native';
import type {Reminder} from '../../src/domain/reminders';
import type {DevEnvironment} from './DevEnvironment';

const POLL_INTERVAL_MS = 1000;
const DISPLAY_DURATION_MS = 10_000;

/** Shows the latest FakePush reminder as a phone shows a notification. */
export function ReminderBanner({environment}: {environment: DevEnvironment}) {
  const [reminder, setReminder] = useState<Reminder | null>(null);

  useEffect(() => {
    const unsubscribe = environment.reminderEvents.subscribe(setReminder);
    const intervalId = setInterval(
      () => environment.deliverDueReminders(),
      POLL_INTERVAL_MS,
    );
    return () => {
      unsubscribe();
      clearInterval(intervalId);
    };
  }, [environment]);

  useEffect(() => {
    const timeoutId = setTimeout(() => setReminder(null), DISPLAY_DURATION_MS);
    return () => clearTimeout(timeoutId);
  }, [reminder]);

  if (!reminder) {
    return null;
  }

  const handlePress = () => {
    setReminder(null);
    environment.fakePush.simulatePress();
  };

  return (
    <Pressable
      role="button"
      aria-label={`Notification: ${reminder.title}. ${reminder.body}`}
      style={styles.banner}
      onPress={handlePress}>
      <Text style={styles.title}>{reminder.title}</Text>
      <Text style={styles.body}>{reminder.body}</Text>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  banner: {
    position: 'absolute',
    top: 52,
    left: 8,
    right: 8,
    gap: 2,
    padding: 16,
    borderRadius: 20,
    backgroundColor: '#303944',
    boxShadow: '0 8px 24px rgba(0, 0, 0, 0.25)',
  },
  title: {fontFamily: 'Figtree-SemiBold', fontSize: 15, color: '#FFFFFF'},
  body: {fontFamily: 'Figtree-Regular', fontSize: 15, color: '#E8ECF1'},
});
