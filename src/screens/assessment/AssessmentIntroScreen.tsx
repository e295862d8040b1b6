import {StackScreen} from '../../components/StackScreen';

export function AssessmentIntroScreen() {
  return <StackScreen title="AssessmentIntro" />;
}
