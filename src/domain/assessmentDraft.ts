import type {Answer, Assessment, Question} from '../types/api';

interface DraftAnswer extends Answer {
  questionText: string;
}

export interface AssessmentDraft {
  /** The future assessment's `id`, which makes submitting idempotent. */
  id: string;
  /** The `id` of the latest assessment when the draft was created, if any. */
  previousAssessmentId?: string;
  answers: DraftAnswer[];
}

/** A draft ends with the next assessment, whichever device submitted it. */
export function isDraftFinished(
  draft: AssessmentDraft,
  latestAssessment: Assessment | undefined,
): boolean {
  return draft.previousAssessmentId !== latestAssessment?.id;
}

/** An answer applies only while its question has the same `id` and `text`. */
export function findAnswerValue(
  draft: AssessmentDraft,
  question: Question,
): number | undefined {
  return draft.answers.find(
    ({questionId, questionText}) =>
      questionId === question.id && questionText === question.text,
  )?.value;
}

export function setAnswer(
  draft: AssessmentDraft,
  {id: questionId, text: questionText}: Question,
  value: number,
): AssessmentDraft {
  const otherAnswers = draft.answers.filter(
    answer => answer.questionId !== questionId,
  );
  return {
    ...draft,
    answers: [...otherAnswers, {questionId, questionText, value}],
  };
}

/** Returns the answers that apply to `questions`, in the API's format. */
export function listAnswers(
  draft: AssessmentDraft,
  questions: Question[],
): Answer[] {
  return questions.flatMap(question => {
    const value = findAnswerValue(draft, question);
    return value === undefined ? [] : [{questionId: question.id, value}];
  });
}

/** Returns `questions.length` when every question has an answer. */
export function findFirstUnansweredIndex(
  draft: AssessmentDraft,
  questions: Question[],
): number {
  const index = questions.findIndex(
    question => findAnswerValue(draft, question) === undefined,
  );
  return index === -1 ? questions.length : index;
}
