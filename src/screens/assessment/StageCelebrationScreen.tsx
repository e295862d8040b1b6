import {CelebrationLayout} from '../../components/CelebrationLayout';
import type {MemberScreenProps} from '../../navigation/types';
import {ReportNotFound} from './report/ReportNotFound';
import {useReport} from './useReports';

export function StageCelebrationScreen({
  navigation,
  route,
}: MemberScreenProps<'StageCelebration'>) {
  const {assessmentId} = route.params;
  const stage = useReport(assessmentId)?.stage;

  if (!stage) {
    return <ReportNotFound onBack={navigation.goBack} />;
  }
  return (
    <CelebrationLayout
      overline={`You’ve reached stage ${stage.number}`}
      title={stage.title}
      message="Your answers show that things have shifted since last time. We’ve added it to your wins."
      stoneCount={stage.number}
      continueLabel="See what changed"
      onContinue={() =>
        navigation.replace('Report', {assessmentId, isNew: true})
      }
    />
  );
}
