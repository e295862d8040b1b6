import {
  findFirstUnansweredIndex,
  isDraftFinished,
  listAnswers,
  setAnswer,
} from '../../src/domain/assessmentDraft';
import {createContent} from '../support/content';
import {createAssessment} from '../support/factories';

const {questions} = createContent();
const [balance, impulse, setAside] = questions;

function createDraft(answeredQuestions = []) {
  return answeredQuestions.reduce(
    (draft, question) => setAnswer(draft, question, 3),
    {id: 'draft', answers: []},
  );
}

test('a second answer to a question replaces the first', () => {
  const draft = setAnswer(createDraft([balance]), balance, 5);

  expect(listAnswers(draft, questions)).toEqual([
    {questionId: 'balance', value: 5},
  ]);
});

test('the answer to a removed question is omitted', () => {
  const draft = createDraft([balance, impulse]);

  expect(listAnswers(draft, [impulse])).toEqual([
    {questionId: 'impulse', value: 3},
  ]);
});

test('the answer to a reworded question is omitted', () => {
  const rewordedQuestion = {...balance, text: 'I avoid my balance.'};

  expect(listAnswers(createDraft([balance]), [rewordedQuestion])).toEqual([]);
});

test.each([
  [0, []],
  [1, [balance, setAside]],
  [3, questions],
])(
  'finds the first unanswered question at index %i',
  (expectedIndex, answeredQuestions) => {
    const draft = createDraft(answeredQuestions);

    expect(findFirstUnansweredIndex(draft, questions)).toBe(expectedIndex);
  },
);

test.each([
  [undefined, undefined, false],
  [undefined, 'draft', true],
  ['first', 'first', false],
  ['first', 'draft', true],
  ['first', 'other-device', true],
])(
  'with previous id %s and latest id %s, isDraftFinished is %s',
  (previousAssessmentId, latestId, expected) => {
    const draft = {...createDraft(), previousAssessmentId};
    const latestAssessment = latestId && createAssessment({id: latestId});

    expect(isDraftFinished(draft, latestAssessment)).toBe(expected);
  },
);
