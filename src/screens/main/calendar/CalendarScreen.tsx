import {StackScreen} from '../../../components/StackScreen';

export function CalendarScreen() {
  return <StackScreen title="Calendar" />;
}
