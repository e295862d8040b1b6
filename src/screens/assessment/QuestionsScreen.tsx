import {StackScreen} from '../../components/StackScreen';

export function QuestionsScreen() {
  return <StackScreen title="Questions" />;
}
