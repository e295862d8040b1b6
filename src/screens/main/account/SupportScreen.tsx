import {StackScreen} from '../../../components/StackScreen';

export function SupportScreen() {
  return <StackScreen title="Support" />;
}
