import {StackScreen} from '../../../components/StackScreen';

export function SubscribeScreen() {
  return <StackScreen title="Subscribe" />;
}
