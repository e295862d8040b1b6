import {useState} from 'react';
import {View} from 'react-native';
import {IconButton} from '../../components/IconButton';
import {ProgressBar} from '../../components/ProgressBar';
import {Screen} from '../../components/Screen';
import {ScreenBody} from '../../components/ScreenBody';
import {StackHeader} from '../../components/StackHeader';
import {Text} from '../../components/Text';
import {useAnnouncement} from '../../components/useAnnouncement';
import {useMemberData} from '../../context/MemberDataContext';
import {useTheme} from '../../context/ThemeContext';
import {findAnswerValue} from '../../domain/assessmentDraft';
import type {MemberScreenProps} from '../../navigation/types';
import {useBackOverride} from '../../navigation/useBackOverride';
import {QuestionStep} from './questions/QuestionStep';
import {StepTransition} from './questions/StepTransition';
import {SubmitFooter} from './questions/SubmitFooter';
import {SUBMIT_STEP_TITLE, SubmitStep} from './questions/SubmitStep';
import {useQuestionnaire} from './questions/useQuestionnaire';
import {useReportRedirect} from './questions/useReportRedirect';
import {useSubmission} from './questions/useSubmission';

export function QuestionsScreen({navigation}: MemberScreenProps<'Questions'>) {
  const {tw} = useTheme();
  const {questions} = useMemberData().content;
  const [initialTexts] = useState(() => questions.map(({text}) => text));
  const {draft, stepIndex, selectAnswer, showPreviousStep} =
    useQuestionnaire(questions);
  const submission = useSubmission(draft, questions);

  const question = questions[stepIndex];
  const questionNumber = Math.min(stepIndex + 1, questions.length);
  const progressText = `${questionNumber} of ${questions.length}`;

  useReportRedirect(draft);
  useAnnouncement(
    question ? `Question ${progressText}. ${question.text}` : SUBMIT_STEP_TITLE,
  );
  useBackOverride(stepIndex > 0, () => {
    if (!submission.isPending) {
      showPreviousStep();
    }
  });

  return (
    <Screen surface="card">
      <StackHeader
        onBack={navigation.goBack}
        headerCenter={
          <View style={tw`flex-row items-center gap-3`}>
            <ProgressBar
              label="Assessment progress"
              progress={questionNumber / questions.length}
              style={tw`flex-1`}
            />
            <Text
              variant="caption"
              color="textSecondary"
              align="right"
              style={tw`min-w-14`}>
              {progressText}
            </Text>
          </View>
        }
        headerRight={
          <IconButton
            icon="close"
            label="Finish later"
            isDisabled={submission.isPending}
            onPress={navigation.popToTop}
            style={tw`-mx-2.5`}
          />
        }
      />
      {/* The key resets the scroll position and restarts the transition. */}
      <ScreenBody
        key={stepIndex}
        footer={
          !question && (
            <SubmitFooter
              error={submission.error}
              isSubmitting={submission.isPending}
              onSubmit={submission.runAction}
            />
          )
        }>
        <StepTransition>
          {question ? (
            <QuestionStep
              question={question}
              isUpdated={!initialTexts.includes(question.text)}
              selectedValue={findAnswerValue(draft, question)}
              onSelect={value => {
                submission.clearError();
                selectAnswer(question, value);
              }}
            />
          ) : (
            <SubmitStep />
          )}
        </StepTransition>
      </ScreenBody>
    </Screen>
  );
}
