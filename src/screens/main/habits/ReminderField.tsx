import {useState} from 'react';
import {View} from 'react-native';
import {SwitchRow} from '../../../components/SwitchRow';
import {useTheme} from '../../../context/ThemeContext';
import {ReminderPermissionHint} from '../reminders/ReminderPermissionHint';
import type {HabitReminder} from './useHabitReminder';

interface ReminderFieldProps {
  reminder: HabitReminder;
  /** Called when pressing the switch has added a hint below it. */
  onHintShown(): void;
}

export function ReminderField({reminder, onHintShown}: ReminderFieldProps) {
  const {tw} = useTheme();
  const [wasPressed, setWasPressed] = useState(false);
  return (
    <>
      <SwitchRow
        title="Remind me"
        subtitle="It never mentions money."
        icon="bell-outline"
        hasIconTile
        isOn={reminder.isOn}
        onChange={isOn => {
          setWasPressed(true);
          reminder.setIsOn(isOn);
        }}
      />
      {reminder.restriction && (
        <View onLayout={wasPressed ? onHintShown : undefined} style={tw`pb-2`}>
          <ReminderPermissionHint restriction={reminder.restriction} />
        </View>
      )}
    </>
  );
}
