import {StackScreen} from '../../../components/StackScreen';

export function HabitSetupScreen() {
  return <StackScreen title="HabitSetup" />;
}
