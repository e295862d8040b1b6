import {screen} from '@testing-library/react-native';
import {createUser} from '../support/factories';
import {
  ALL_LESSON_IDS,
  createFinishedEntries,
  createSubscriber,
  UNLOCKED_LESSON_IDS,
} from '../support/pathFactories';
import {pressButton, renderSignedInApp} from '../support/renderApp';

test('opens the first unfinished lesson', async () => {
  await renderSignedInApp({pathEntries: createFinishedEntries(['welcome'])});

  await pressButton(/Next lesson · 3 min/);

  expect(
    screen.getByRole('heading', {name: 'Why looking away feels safer'}),
  ).toBeOnTheScreen();
});

describe('with every unlocked lesson finished', () => {
  const pathEntries = createFinishedEntries(UNLOCKED_LESSON_IDS);

  test('shows the date of the next lesson', async () => {
    await renderSignedInApp({pathEntries});

    expect(
      screen.getByText('Next lesson · Opens 19 January'),
    ).toBeOnTheScreen();
  });

  test('qualifies a date that is after the trial', async () => {
    const user = createUser({trialEndsAt: '2027-01-18T12:00:00.000Z'});

    await renderSignedInApp({pathEntries, user});

    expect(screen.getByText(/open while you’re a member/)).toBeOnTheScreen();
  });

  test('offers no reread in a week with a new lesson', async () => {
    await renderSignedInApp({pathEntries});

    expect(screen.queryByText(/Worth another read/)).not.toBeOnTheScreen();
  });

  test('offers a reread from the weakest area in a week with none', async () => {
    await renderSignedInApp({pathEntries, now: '2027-01-18T09:00:00.000Z'});

    expect(
      screen.getByRole('button', {name: /Worth another read/}),
    ).toHaveTextContent(/The two-minute look/);
  });
});

describe('after the course', () => {
  const records = {
    now: '2027-01-27T09:00:00.000Z',
    user: createSubscriber(),
    pathEntries: createFinishedEntries(ALL_LESSON_IDS),
  };

  test('states that it is finished', async () => {
    await renderSignedInApp(records);

    expect(screen.getByText('Path finished')).toBeOnTheScreen();
  });

  test('opens a lesson to reread', async () => {
    await renderSignedInApp(records);

    await pressButton(/Worth another read/);

    expect(
      screen.getByRole('heading', {name: 'One home for money mail'}),
    ).toBeOnTheScreen();
  });
});
