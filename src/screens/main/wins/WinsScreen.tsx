import {StackScreen} from '../../../components/StackScreen';

export function WinsScreen() {
  return <StackScreen title="Wins" />;
}
