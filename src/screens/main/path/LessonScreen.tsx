import {StackScreen} from '../../../components/StackScreen';

export function LessonScreen() {
  return <StackScreen title="Lesson" />;
}
