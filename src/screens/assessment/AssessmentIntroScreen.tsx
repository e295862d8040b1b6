import {StackScreen} from '../../components/StackScreen';
import {useMemberData} from '../../context/MemberDataContext';
import {useTheme} from '../../context/ThemeContext';
import type {MemberScreenProps} from '../../navigation/types';
import {formatCount} from '../../utils/formatters';
import {AssessmentHeading} from './AssessmentHeading';
import {FramedStageIllustration} from './FramedStageIllustration';
import {AccountMenu} from './intro/AccountMenu';
import {FocusAreaGrid} from './intro/FocusAreaGrid';
import {IntroFooter} from './intro/IntroFooter';

const QUESTIONS_PER_MINUTE = 6;

export function AssessmentIntroScreen({
  navigation,
  route,
}: MemberScreenProps<'Onboarding' | 'RetakeIntro'>) {
  const {tw} = useTheme();
  const {content, latestAssessment} = useMemberData();
  const isRetake = route.name === 'RetakeIntro';
  const questionCount = content.questions.length;
  const minuteCount = Math.ceil(questionCount / QUESTIONS_PER_MINUTE);
  const lengthText = `${formatCount(questionCount, 'short question')}, about ${formatCount(minuteCount, 'minute')}.`;

  return (
    <StackScreen
      onBack={isRetake ? navigation.goBack : undefined}
      headerRight={!isRetake && <AccountMenu />}
      contentStyle={tw`justify-center gap-5 pt-0`}
      footer={<IntroFooter onStart={() => navigation.navigate('Questions')} />}>
      <AssessmentHeading
        illustration={
          <FramedStageIllustration stage={latestAssessment?.stage ?? 1} />
        }
        title={
          isRetake
            ? 'Let’s see where you are now'
            : 'Find your starting\u00A0point'
        }
        message={`${lengthText} Any honest answer is a good one.`}
      />
      <FocusAreaGrid />
    </StackScreen>
  );
}
