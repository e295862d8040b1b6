import {CelebrationLayout} from '../../components/CelebrationLayout';
import type {MemberScreenProps} from '../../navigation/types';
import {ActivitySummary} from './report/ActivitySummary';
import {ReportNotFound} from './report/ReportNotFound';
import {useReport} from './useReports';

export function StageCelebrationScreen({
  navigation,
  route,
}: MemberScreenProps<'StageCelebration'>) {
  const {assessmentId} = route.params;
  const report = useReport(assessmentId);

  if (!report?.previous) {
    return <ReportNotFound onBack={navigation.goBack} />;
  }
  const {stage, previous, takenAt} = report;
  return (
    <CelebrationLayout
      overline={`You’ve reached stage ${stage.number}`}
      title={stage.title}
      message="That’s one for your wins. Here is what you did on the way."
      stoneCount={stage.number}
      continueLabel="See what changed"
      onContinue={() =>
        navigation.replace('Report', {assessmentId, isNew: true})
      }>
      <ActivitySummary start={previous.takenAt} end={takenAt} />
    </CelebrationLayout>
  );
}
