import {StackScreen} from '../../../components/StackScreen';

export function SectionCelebrationScreen() {
  return <StackScreen title="SectionCelebration" />;
}
