import {StackScreen} from '../../../components/StackScreen';

export function ChangePasswordScreen() {
  return <StackScreen title="ChangePassword" />;
}
