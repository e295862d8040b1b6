import {useNavigation} from '@react-navigation/native';
import {useEffect} from 'react';
import {showToast} from '../../../components/Toast';
import {useMemberData} from '../../../context/MemberDataContext';
import {
  isDraftFinished,
  type AssessmentDraft,
} from '../../../domain/assessmentDraft';
import {isStageUp} from '../../../domain/reports';
import type {MemberNavigation} from '../../../navigation/types';
import {useAssessmentDraft} from '../useAssessmentDraft';
import {useReports} from '../useReports';

/**
 * Opens the report once any sync finishes `draft`. It resets the stack, because
 * the first assessment removes the Onboarding route from under Questions.
 */
export function useReportRedirect(draft: AssessmentDraft): void {
  const navigation = useNavigation<MemberNavigation>();
  const {latestAssessment} = useMemberData();
  const {clearDraft} = useAssessmentDraft();
  const [latestReport] = useReports();
  const isFinished = isDraftFinished(draft, latestAssessment);

  useEffect(() => {
    if (!isFinished || !latestReport) {
      return;
    }
    const {assessmentId} = latestReport;
    if (assessmentId !== draft.id) {
      showToast('You finished this on another device.', 'cellphone-check');
    }
    clearDraft();
    navigation.reset({
      index: 1,
      routes: [
        {name: 'Tabs'},
        isStageUp(latestReport)
          ? {name: 'StageCelebration', params: {assessmentId}}
          : {name: 'Report', params: {assessmentId, isNew: true}},
      ],
    });
  }, [clearDraft, draft.id, isFinished, latestReport, navigation]);
}
