import {SwitchRow} from '../../../components/SwitchRow';

interface ReminderFieldProps {
  isOn: boolean;
  onChange(isOn: boolean): void;
}

export function ReminderField({isOn, onChange}: ReminderFieldProps) {
  return (
    <SwitchRow
      title="Remind me"
      subtitle="It never mentions money."
      icon="bell-outline"
      hasIconTile
      isOn={isOn}
      onChange={onChange}
    />
  );
}
