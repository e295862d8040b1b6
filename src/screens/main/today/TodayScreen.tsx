import {StackScreen} from '../../../components/StackScreen';

export function TodayScreen() {
  return <StackScreen title="Today" />;
}
