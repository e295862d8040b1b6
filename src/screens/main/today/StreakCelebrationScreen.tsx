import {StackScreen} from '../../../components/StackScreen';

export function StreakCelebrationScreen() {
  return <StackScreen title="StreakCelebration" />;
}
