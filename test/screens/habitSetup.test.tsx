import {screen} from '@testing-library/react-native';
import {createHabit, NOW} from '../support/factories';
import {
  chooseTime,
  listSentMutations,
  openHabitSetup,
  saveHabit,
} from '../support/habitSetup';
import {
  advanceTime,
  fillField,
  pressButton,
  pressControl,
  renderSignedInApp,
  restartApp,
} from '../support/renderApp';

async function renderSetup(options?: Parameters<typeof renderSignedInApp>[0]) {
  const environment = await renderSignedInApp(options);
  await openHabitSetup();
  return environment;
}

test('saves the goal, week, weekday and time', async () => {
  const {server} = await renderSetup();
  await fillField('Your small goal', '  Open the app  ');
  await pressControl('radio', 'Next week');
  await pressControl('radio', 'Monday 18 January');
  await chooseTime('07:05');

  await pressButton('Save habit');

  expect(listSentMutations(server)).toMatchObject([
    {
      type: 'habit.save',
      lessonId: 'welcome',
      goal: 'Open the app',
      weekStart: '2027-01-18',
      weekday: 0,
      time: '07:05',
      reminder: false,
    },
  ]);
});

test('a habit saved offline appears on Today', async () => {
  const {server} = await renderSetup();
  server.isOffline = true;

  await saveHabit();

  expect(screen.getByText('Tomorrow, 18:00')).toBeOnTheScreen();
});

test('Not now returns to Today with no habit', async () => {
  await renderSetup();

  await pressButton('Not now');

  expect(
    screen.getByRole('button', {name: 'Choose a habit'}),
  ).toBeOnTheScreen();
});

describe('goal', () => {
  test('a suggestion fills the field', async () => {
    await renderSetup();

    await pressButton('Open one letter');

    expect(screen.getByDisplayValue('Open one letter')).toBeOnTheScreen();
  });

  test('Undo restores the text that suggestions overwrote', async () => {
    await renderSetup();
    await fillField('Your small goal', 'My own goal');
    await pressButton('Open one letter');
    await pressButton('Look for ten seconds');

    await pressButton(/^Undo/);

    expect(screen.getByDisplayValue('My own goal')).toBeOnTheScreen();
  });

  test.each([
    ['Write a small goal to aim for.', ' '],
    ['Use at least 3 characters.', ' ab '],
    ['Keep it to 120 characters or fewer.', '🌱'.repeat(121)],
  ])('an invalid length shows "%s"', async (expectedMessage, goal) => {
    await renderSetup();

    await saveHabit(goal);

    expect(screen.getByRole('alert')).toHaveTextContent(expectedMessage);
  });

  test('accepts 120 emoji', async () => {
    const {server} = await renderSetup();

    await saveHabit('🌱'.repeat(120));

    expect(listSentMutations(server)).toMatchObject([{goal: '🌱'.repeat(120)}]);
  });

  test('survives a restart', async () => {
    const {services} = await renderSetup();
    await fillField('Your small goal', 'Half a thought');

    await restartApp(services);
    await openHabitSetup();

    expect(screen.getByDisplayValue('Half a thought')).toBeOnTheScreen();
  });

  test('stays in the field when storage fails', async () => {
    const {services} = await renderSetup();
    services.storage.isFull = true;

    await saveHabit('Open the app');

    expect(screen.getByRole('alert')).toHaveTextContent(/couldn’t save that/);
    expect(screen.getByDisplayValue('Open the app')).toBeOnTheScreen();
  });
});

describe('schedule', () => {
  test.each([
    [NOW, 'Friday 15 January at 18:00'],
    ['2027-01-17T20:00:00.000Z', 'Monday 18 January at 18:00'],
  ])('at %s defaults to %s', async (now, expectedText) => {
    await renderSetup({now});

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  test('follows a 12-hour clock setting', async () => {
    await renderSetup({
      configure: ({services}) => (services.locale.has24HourClock = false),
    });

    expect(screen.getByText('Friday 15 January at 6:00 pm')).toBeOnTheScreen();
  });

  test('disables the days before today', async () => {
    await renderSetup();

    expect(screen.getByRole('radio', {name: /Wednesday/})).toBeDisabled();
    expect(screen.getByRole('radio', {name: /Thursday/})).toBeEnabled();
  });

  test('explains that an earlier time today has passed', async () => {
    await renderSetup();
    await pressControl('radio', 'Thursday 14 January');

    await chooseTime('09:00');

    expect(screen.getByRole('alert')).toHaveTextContent(/That time has passed/);
  });

  test('disables saving when the time passes on screen', async () => {
    await renderSetup();
    await pressControl('radio', 'Thursday 14 January');
    await chooseTime('09:42');

    await advanceTime(60_000);

    expect(screen.getByRole('button', {name: 'Save habit'})).toBeDisabled();
  });
});

describe('a week that has a habit', () => {
  test('names the habit that saving replaces', async () => {
    await renderSetup({weeklyHabits: [createHabit()]});

    expect(screen.getByText('Replaces “Open one letter”')).toBeOnTheScreen();
  });

  test('Replace habit overwrites it', async () => {
    await renderSetup({weeklyHabits: [createHabit()]});
    await pressButton('Look for ten seconds');

    await pressButton('Replace habit');

    expect(screen.getByText('Look for ten seconds')).toBeOnTheScreen();
    expect(screen.queryByText('Open one letter')).not.toBeOnTheScreen();
  });

  test('nothing is replaced in the other week', async () => {
    await renderSetup({weeklyHabits: [createHabit()]});

    await pressControl('radio', 'Next week');

    expect(screen.queryByText(/Replaces/)).not.toBeOnTheScreen();
  });

  test('cannot be selected once the habit is done', async () => {
    await renderSetup({weeklyHabits: [createHabit({doneAt: NOW})]});

    expect(
      screen.getByRole('radio', {name: 'This week is done'}),
    ).toBeDisabled();
    expect(screen.getByRole('radio', {name: 'Next week'})).toBeChecked();
  });
});
