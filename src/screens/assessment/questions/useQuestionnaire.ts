import {useEffect, useRef, useState} from 'react';
import {v4 as createUuid} from 'uuid';
import {useMemberData} from '../../../context/MemberDataContext';
import {
  findAnswerValue,
  findFirstUnansweredIndex,
  setAnswer,
  type AssessmentDraft,
} from '../../../domain/assessmentDraft';
import type {Question} from '../../../types/api';
import {useAssessmentDraft} from '../useAssessmentDraft';

/** Longer than a double tap, so that both taps answer the same question. */
export const ADVANCE_DELAY_MS = 350;

/**
 * Holds the draft and the current step. `stepIndex` is a question's index, or
 * `questions.length` for the submit step.
 */
export function useQuestionnaire(questions: Question[]) {
  const {latestAssessment} = useMemberData();
  const {readDraft, saveDraft} = useAssessmentDraft();
  const [draft, setDraft] = useState<AssessmentDraft>(
    () =>
      readDraft() ?? {
        id: createUuid(),
        previousAssessmentId: latestAssessment?.id,
        answers: [],
      },
  );
  const firstUnansweredIndex = findFirstUnansweredIndex(draft, questions);
  const [requestedIndex, setRequestedIndex] = useState(firstUnansweredIndex);
  // A sync can add an unanswered question before `requestedIndex`.
  const stepIndex = Math.min(requestedIndex, firstUnansweredIndex);

  const advanceTimerRef = useRef<ReturnType<typeof setTimeout>>(undefined);
  useEffect(() => () => clearTimeout(advanceTimerRef.current), []);

  function showStep(index: number) {
    clearTimeout(advanceTimerRef.current);
    setRequestedIndex(index);
  }

  function selectAnswer(question: Question, value: number) {
    const nextDraft = setAnswer(draft, question, value);
    setDraft(nextDraft);
    saveDraft(nextDraft);

    const isRevision = findAnswerValue(draft, question) !== undefined;
    const nextIndex = isRevision
      ? stepIndex + 1
      : findFirstUnansweredIndex(nextDraft, questions);
    showStep(stepIndex);
    advanceTimerRef.current = setTimeout(
      () => showStep(nextIndex),
      ADVANCE_DELAY_MS,
    );
  }

  return {
    draft,
    stepIndex,
    selectAnswer,
    showPreviousStep: () => showStep(stepIndex - 1),
  };
}
