import {StackScreen} from '../../components/StackScreen';

export function PasswordResetScreen() {
  return <StackScreen title="PasswordReset" />;
}
