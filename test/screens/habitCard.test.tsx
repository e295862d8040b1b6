import {screen} from '@testing-library/react-native';
import type {WeeklyHabit} from '../../src/types/api';
import {createHabit, NOW} from '../support/factories';
import {listSentMutations} from '../support/habitSetup';
import {pressButton, renderSignedInApp, resumeApp} from '../support/renderApp';

function renderHabits(...habits: Partial<WeeklyHabit>[]) {
  return renderSignedInApp({weeklyHabits: habits.map(createHabit)});
}

describe('a planned habit', () => {
  test.each([
    ['2027-01-11', 3, 'Today, 9:30'],
    ['2027-01-11', 4, 'Tomorrow, 9:30'],
    ['2027-01-11', 5, 'Saturday, 9:30'],
    ['2027-01-18', 0, '18 January, 9:30'],
  ])(
    'in week %s on weekday %i shows "%s"',
    async (weekStart, weekday, expectedText) => {
      await renderHabits({weekStart, weekday});

      expect(screen.getByText(expectedText)).toBeOnTheScreen();
    },
  );

  test('of next week is shown when this week has none', async () => {
    await renderHabits({weekStart: '2027-01-18'});

    expect(screen.getByText('Next week’s habit')).toBeOnTheScreen();
  });

  test('of next week becomes this week’s on Monday', async () => {
    const {services} = await renderHabits({weekStart: '2027-01-18'});

    await resumeApp(services, '2027-01-18T00:00:00.000Z');

    expect(screen.getByText('This week’s habit')).toBeOnTheScreen();
  });

  test('of next week can be edited beside this week’s', async () => {
    await renderHabits({}, {weekStart: '2027-01-18', goal: 'Read one page'});

    await pressButton(/Read one page/);

    expect(screen.getByText('Saturday 23 January at 9:30')).toBeOnTheScreen();
  });

  test('still counts after its day has passed', async () => {
    await renderHabits({weekday: 0});

    expect(screen.getByText(/Any day this week counts/)).toBeOnTheScreen();
    expect(screen.getByRole('button', {name: 'Mark done'})).toBeEnabled();
  });
});

describe('Mark done', () => {
  test('shows the habit as done while offline', async () => {
    const {server} = await renderHabits({});
    server.isOffline = true;

    await pressButton('Mark done');

    expect(screen.getByText('Done today')).toBeOnTheScreen();
  });

  test('sends the habit as the member saw it', async () => {
    const {server} = await renderHabits({});

    await pressButton('Mark done');

    expect(listSentMutations(server)).toMatchObject([
      {
        type: 'habit.complete',
        weekStart: '2027-01-11',
        goal: 'Open one letter',
      },
    ]);
  });

  test('reports a storage failure', async () => {
    const {services} = await renderHabits({});
    services.storage.isFull = true;

    await pressButton('Mark done');

    expect(screen.getByText(/This phone couldn’t save that/)).toBeOnTheScreen();
  });
});

test('a done habit cannot be changed', async () => {
  await renderHabits({doneAt: NOW});

  expect(
    screen.queryAllByRole('button', {name: /Edit|Choose another|Mark done/}),
  ).toEqual([]);
});

describe('last week’s habit', () => {
  test('is offered again in a week with no new lesson', async () => {
    await renderSignedInApp({
      now: '2027-01-18T09:00:00.000Z',
      weeklyHabits: [createHabit({goal: 'Open the app'})],
    });

    await pressButton('Plan it again');

    expect(screen.getByDisplayValue('Open the app')).toBeOnTheScreen();
  });

  test('is not offered in a week with a new lesson', async () => {
    await renderHabits({weekStart: '2027-01-04'});

    expect(screen.queryByText('Plan it again')).not.toBeOnTheScreen();
  });
});

describe('the habit picker', () => {
  test('lists the habits of unlocked lessons, newest first', async () => {
    await renderHabits();

    await pressButton('Choose a habit');

    expect(screen.getAllByRole('button')).toEqual([
      screen.getByRole('button', {name: 'Back'}),
      screen.getByRole('button', {name: /Read one statement to the end/}),
      screen.getByRole('button', {name: /Look at one account, once/}),
    ]);
  });

  test('disables a habit whose lesson is not downloaded', async () => {
    const {server, services} = await renderHabits();
    server.isOffline = true;
    await resumeApp(services, '2027-01-19T08:00:00.000Z');

    await pressButton('Choose a habit');

    expect(screen.getByRole('button', {name: /in one tray/})).toBeDisabled();
  });
});
