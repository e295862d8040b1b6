import {act, fireEvent, screen} from '@testing-library/react-native';
import {AccessibilityInfo, BackHandler} from 'react-native';
import {createContent} from '../support/content';
import {openQuestions, selectAnswers} from '../support/questionnaire';
import {
  advanceTime,
  pressButton,
  pressControl,
  renderSignedInApp,
  restartApp,
} from '../support/renderApp';

describe('the intro', () => {
  beforeEach(() => renderSignedInApp({assessments: []}));

  test('replaces the tabs until the first assessment', () => {
    expect(screen.getByRole('button', {name: 'Begin'})).toBeOnTheScreen();
    expect(screen.queryByRole('tab')).toBeNull();
  });

  test('lets the member sign out', async () => {
    await pressButton('Your account');

    await pressButton('Sign out');

    expect(
      screen.getByRole('button', {name: 'Create account'}),
    ).toBeOnTheScreen();
  });

  test('opens account deletion', async () => {
    await pressButton('Your account');

    await pressButton('Delete account');

    expect(screen.getByLabelText(/DELETE/)).toBeOnTheScreen();
  });
});

test('an answer advances to the next question', async () => {
  await openQuestions();

  await selectAnswers('Often');

  expect(screen.getByText('I buy on impulse.')).toBeOnTheScreen();
});

test('each question is announced', async () => {
  await openQuestions();

  await selectAnswers('Often');

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
    'Question 2 of 3. I buy on impulse.',
  );
});

test('a double tap answers one question', async () => {
  await openQuestions();

  await pressControl('radio', 'Often');
  await pressControl('radio', 'Often');
  await advanceTime(2_000);

  expect(screen.getByText('2 of 3')).toBeOnTheScreen();
  expect(screen.queryByRole('radio', {checked: true})).toBeNull();
});

test('Back shows the previous question with its answer', async () => {
  await openQuestions();
  await selectAnswers('Often');

  await pressButton('Back');

  expect(screen.getByRole('radio', {name: 'Often'})).toBeChecked();
});

test('Back on the first question returns to the intro', async () => {
  await openQuestions();

  await pressButton('Back');

  expect(screen.getByRole('button', {name: 'Begin'})).toBeOnTheScreen();
});

test('the Android back button shows the previous question', async () => {
  const addEventListener = jest.spyOn(BackHandler, 'addEventListener');
  await openQuestions();
  await selectAnswers('Often', 'Never');
  const [, handleBackPress] = addEventListener.mock.lastCall;

  await act(async () => handleBackPress());

  expect(screen.getByText('2 of 3')).toBeOnTheScreen();
});

test('the iOS back swipe shows the previous question', async () => {
  await openQuestions();
  await selectAnswers('Often', 'Never');

  fireEvent(screen.getByText('3 of 3'), 'nativeDismissCancelled', {
    nativeEvent: {dismissCount: 1},
  });

  expect(screen.getByText('2 of 3')).toBeOnTheScreen();
});

test('a revised answer advances by one question', async () => {
  await openQuestions();
  await selectAnswers('Often', 'Never');
  await pressButton('Back');
  await pressButton('Back');

  await selectAnswers('Rarely');

  expect(screen.getByText('2 of 3')).toBeOnTheScreen();
});

test('Finish later returns to the intro, which counts the answers', async () => {
  await openQuestions();
  await selectAnswers('Often', 'Never');

  await pressButton('Finish later');

  expect(screen.getByText('2 of 3 answered and saved')).toBeOnTheScreen();
});

test('a draft resumes after a restart', async () => {
  const {services} = await openQuestions();
  await selectAnswers('Often', 'Never');
  await restartApp(services);

  await pressButton('Continue');

  expect(screen.getByText('I set something aside.')).toBeOnTheScreen();
});

test('a draft keeps only the answers that still apply', async () => {
  const {server, services} = await openQuestions();
  await selectAnswers('Often', 'Never');
  const questions = server.content.questions.slice(1);
  server.content = createContent({contentVersion: 2, questions});

  await restartApp(services);

  expect(screen.getByText('1 of 2 answered and saved')).toBeOnTheScreen();
});
