import {StackScreen} from '../../../components/StackScreen';

export function HabitPickerScreen() {
  return <StackScreen title="HabitPicker" />;
}
