import {screen} from '@testing-library/react-native';
import {AccessibilityInfo} from 'react-native';
import {createContent} from '../support/content';
import {
  createAssessment,
  createSnapshot,
  createUser,
} from '../support/factories';
import {openQuestions, selectAnswers} from '../support/questionnaire';
import {
  openTab,
  pressButton,
  renderSignedInApp,
  restartApp,
  resumeApp,
} from '../support/renderApp';

async function openSubmitStep() {
  const environment = await openQuestions();
  await selectAnswers('Often', 'Never', 'Sometimes');
  return environment;
}

function dropNextSubmissionResponse(server) {
  server.interceptNextRequest('POST /assessments', handleRequest => {
    handleRequest();
    throw new Error('Connection reset');
  });
}

test('submits one value for each question', async () => {
  const {server} = await openSubmitStep();

  await pressButton('See my report');

  expect(server.getRequests('POST /assessments')[0].body.answers).toEqual([
    {questionId: 'balance', value: 4},
    {questionId: 'impulse', value: 1},
    {questionId: 'set-aside', value: 3},
  ]);
});

test('the last answer does not submit', async () => {
  const {server} = await openSubmitStep();

  expect(server.getRequests('POST /assessments')).toEqual([]);
});

test('the first report is announced', async () => {
  await openSubmitStep();

  await pressButton('See my report');

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
    'Your report is ready.',
  );
});

test('the first report leads to Today', async () => {
  await openSubmitStep();
  await pressButton('See my report');

  await pressButton('Go to Today');

  expect(screen.getByRole('tab', {name: 'Today'})).toBeSelected();
});

test('Back does nothing during submission', async () => {
  const {server} = await openSubmitStep();
  server.suspendNextRequest('POST /assessments');
  await pressButton('See my report');

  await pressButton('Back');

  expect(screen.getByRole('button', {name: 'See my report'})).toBeBusy();
});

test('an offline submission says that the answers are saved', async () => {
  const {server} = await openSubmitStep();
  server.isOffline = true;

  await pressButton('See my report');

  expect(screen.getByText(/answers are saved on this phone/)).toBeOnTheScreen();
});

test('a retry after a restart repeats the same request', async () => {
  const {server, services} = await openSubmitStep();
  server.failNextRequest('POST /assessments', 500, 'internal_error');
  await pressButton('See my report');
  await restartApp(services);
  await pressButton('Continue');

  await pressButton('See my report');

  const [firstRequest, retryRequest] = server.getRequests('POST /assessments');
  expect(retryRequest.body).toEqual(firstRequest.body);
});

test('a background sync opens the report after a lost response', async () => {
  const {server, services} = await openSubmitStep();
  dropNextSubmissionResponse(server);
  await pressButton('See my report');

  await resumeApp(services);

  expect(screen.getByText('Stage 2 of 6')).toBeOnTheScreen();
});

test('a retake does not resume a draft that the server stored', async () => {
  const user = createUser({entitlementEndsAt: '2028-01-01T00:00:00Z'});
  const {server, services} = await renderSignedInApp({user, assessments: []});
  await pressButton('Begin');
  await selectAnswers('Often', 'Never', 'Sometimes');
  dropNextSubmissionResponse(server);
  await pressButton('See my report');
  services.clock.setTime('2027-05-01T09:00:00Z');
  await restartApp(services);
  await openTab('Account');

  await pressButton(/Retake assessment/);

  expect(screen.getByRole('button', {name: 'Begin'})).toBeOnTheScreen();
});

test('an assessment from another device replaces the questions', async () => {
  const {server, services} = await openQuestions();
  server.findAccount('member@example.com').snapshot = createSnapshot();

  await resumeApp(services);

  expect(screen.getByText('Stage 2 of 6')).toBeOnTheScreen();
});

describe('when the server has gained a question', () => {
  beforeEach(async () => {
    const {server} = await openSubmitStep();
    const {questions} = server.content;
    const newQuestion = {...questions[0], id: 'post', text: 'I open my post.'};
    server.content = createContent({
      contentVersion: 2,
      questions: [newQuestion, ...questions],
    });
    server.failNextRequest('POST /assessments', 422, 'validation_failed');
    await pressButton('See my report');
  });

  test('the question is shown with an explanation', () => {
    expect(screen.getByText('I open my post.')).toBeOnTheScreen();
    expect(screen.getByText(/just updated this question/)).toBeOnTheScreen();
  });

  test('answering it returns to the submit step', async () => {
    await selectAnswers('Often');

    expect(
      screen.getByRole('button', {name: 'See my report'}),
    ).toBeOnTheScreen();
  });
});

describe('a retake from stage 2', () => {
  async function submitRetake(assessmentResult) {
    const {server} = await renderSignedInApp({
      assessments: [createAssessment({takenAt: '2026-10-01T09:00:00Z'})],
    });
    server.assessmentResult = assessmentResult;
    await openTab('Account');
    await pressButton(/Retake assessment/);
    await pressButton('Begin');
    await selectAnswers('Often', 'Never', 'Sometimes');
    await pressButton('See my report');
  }

  test('celebrates stage 3', async () => {
    await submitRetake({stage: 3});

    expect(screen.getByText('You’ve reached stage 3')).toBeOnTheScreen();
  });

  test('continues from the celebration to the report', async () => {
    await submitRetake({stage: 3});

    await pressButton('See what changed');

    expect(screen.getByText('Stage 3 of 6')).toBeOnTheScreen();
  });

  test.each([1, 2])('opens the report directly at stage %i', async stage => {
    await submitRetake({stage});

    expect(screen.getByText(`Stage ${stage} of 6`)).toBeOnTheScreen();
  });
});
