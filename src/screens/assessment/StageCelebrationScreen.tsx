import {StackScreen} from '../../components/StackScreen';

export function StageCelebrationScreen() {
  return <StackScreen title="StageCelebration" />;
}
