import {StackScreen} from '../../components/StackScreen';

export function SignInScreen() {
  return <StackScreen title="SignIn" />;
}
