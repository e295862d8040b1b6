import {StackScreen} from '../../../components/StackScreen';

export function AccountScreen() {
  return <StackScreen title="Account" />;
}
