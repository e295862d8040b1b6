import {StackScreen} from '../../components/StackScreen';

export function CreateAccountScreen() {
  return <StackScreen title="CreateAccount" />;
}
