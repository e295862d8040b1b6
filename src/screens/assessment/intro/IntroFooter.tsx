import {useIsFocused} from '@react-navigation/native';
import {Button} from '../../../components/Button';
import {ProgressBar} from '../../../components/ProgressBar';
import {Text} from '../../../components/Text';
import {useMemberData} from '../../../context/MemberDataContext';
import {useMembership} from '../../../context/MembershipContext';
import {useFormatters} from '../../../context/TimeContext';
import {listAnswers} from '../../../domain/assessmentDraft';
import {useAssessmentDraft} from '../useAssessmentDraft';

export function IntroFooter({onStart}: {onStart(): void}) {
  const {questions} = useMemberData().content;
  const {status, accessEndsAt} = useMembership();
  const {formatInstantDate} = useFormatters();

  // Drafts are not observable; this renders again on return from Questions.
  useIsFocused();
  const draft = useAssessmentDraft().readDraft();
  const answerCount = draft ? listAnswers(draft, questions).length : 0;

  return (
    <>
      {answerCount > 0 && (
        <>
          <ProgressBar progress={answerCount / questions.length} />
          <Text variant="label" align="center">
            {`${answerCount} of ${questions.length} answered and saved`}
          </Text>
        </>
      )}
      {status === 'trial' && (
        <Text variant="caption" color="textSecondary" align="center">
          {`Your free trial runs until ${formatInstantDate(accessEndsAt)}.`}
        </Text>
      )}
      <Button
        title={answerCount > 0 ? 'Continue' : 'Begin'}
        onPress={onStart}
      />
    </>
  );
}
