import {StackScreen} from '../../../components/StackScreen';

export function ChangeEmailScreen() {
  return <StackScreen title="ChangeEmail" />;
}
