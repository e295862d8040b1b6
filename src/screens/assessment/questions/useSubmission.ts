import {
  useMemberSession,
  useRefresh,
} from '../../../context/MemberSessionContext';
import {
  listAnswers,
  type AssessmentDraft,
} from '../../../domain/assessmentDraft';
import {hasErrorCode, type ApiErrorCode} from '../../../services/api/ApiError';
import type {Question} from '../../../types/api';
import {useAsyncAction} from '../../../utils/useAsyncAction';

/** The device's questions, assessments or membership are out of date. */
const STALE_DATA_CODES: ApiErrorCode[] = [
  'validation_failed',
  'retake_not_available',
  'membership_expired',
];

/** Submits `draft`, then syncs, because records are stored only from sync. */
export function useSubmission(draft: AssessmentDraft, questions: Question[]) {
  const {api, syncEngine} = useMemberSession();
  const refreshData = useRefresh();

  return useAsyncAction(async () => {
    try {
      const answers = listAnswers(draft, questions);
      await api.assessments.submitAnswers({id: draft.id, answers});
    } catch (error) {
      if (hasErrorCode(error, ...STALE_DATA_CODES)) {
        await refreshData();
      }
      throw error;
    }
    await syncEngine.syncNow();
  });
}
