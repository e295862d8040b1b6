import {useMemberData} from '../../context/MemberDataContext';
import {useDraft, type Draft} from '../../context/useDraft';
import {
  isDraftFinished,
  type AssessmentDraft,
} from '../../domain/assessmentDraft';

/** The stored assessment draft. `readDraft` ignores one that is finished. */
export function useAssessmentDraft(): Draft<AssessmentDraft> {
  const {latestAssessment} = useMemberData();
  const storedDraft = useDraft<AssessmentDraft>('assessment');

  function readDraft(): AssessmentDraft | undefined {
    const draft = storedDraft.readDraft();
    return draft && !isDraftFinished(draft, latestAssessment)
      ? draft
      : undefined;
  }

  return {...storedDraft, readDraft};
}
