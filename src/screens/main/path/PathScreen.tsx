import {StackScreen} from '../../../components/StackScreen';

export function PathScreen() {
  return <StackScreen title="Path" />;
}
