import {StackScreen} from '../../../components/StackScreen';

export function DeleteAccountScreen() {
  return <StackScreen title="DeleteAccount" />;
}
