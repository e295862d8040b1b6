import {act, screen} from '@testing-library/react-native';
import {createWin} from '../support/factories';
import {
  advanceTime,
  pressButton,
  pressControl,
  restartApp,
  resumeApp,
} from '../support/renderApp';
import {addWin, renderWins, typeNewWin, WIN_FIELD} from '../support/winActions';

describe('list', () => {
  test('has an empty state', async () => {
    await renderWins();

    expect(screen.getByText('Your wins will collect here.')).toBeOnTheScreen();
  });

  test('shows each month with its count, newest first', async () => {
    await renderWins({
      wins: ['2026-12-29', '2027-01-13', '2027-01-02'].map(date =>
        createWin({date}),
      ),
    });

    const headers = screen.getAllByText(/^(\w+ \d{4}|\d+ wins?)$/);

    expect(headers.map(header => header.props.children)).toEqual([
      'January 2027',
      '2 wins',
      'December 2026',
      '1 win',
    ]);
  });

  test.each([
    ['lesson', 'Lesson finished · 13 Jan'],
    ['section', 'Section finished · 13 Jan'],
    ['habit', 'Habit done · 13 Jan'],
    ['stageUp', 'New stage · 13 Jan'],
  ] as const)('shows a %s win without actions', async (type, expectedText) => {
    await renderWins({wins: [createWin({type, refId: 'reference'})]});

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
    expect(screen.queryByLabelText(/^Edit or delete/)).not.toBeOnTheScreen();
  });

  test('omits the year from a row of an earlier year', async () => {
    await renderWins({wins: [createWin({date: '2026-12-29'})]});

    expect(screen.getByText('Your win · 29 Dec')).toBeOnTheScreen();
  });

  test('mounts only the first rows of 2,000 wins', async () => {
    await renderWins({wins: Array.from({length: 2000}, () => createWin())});

    expect(screen.getAllByText('Opened a savings pot').length).toBeLessThan(30);
  });

  test('a row stays mounted when the server confirms its win', async () => {
    const {server, services} = await renderWins();
    server.isOffline = true;
    await addWin('Paid a bill');
    const pendingRow = screen.getByText('Paid a bill');

    server.isOffline = false;
    await act(async () => services.connectivity.emitReconnection());
    await advanceTime();

    expect(server.getRequests('POST /sync')).toHaveLength(1);
    expect(pendingRow).toBeOnTheScreen();
  });
});

describe('adding', () => {
  test('saves trimmed text dated today', async () => {
    const {server} = await renderWins();

    await addWin('  Paid a bill\n');

    expect(server.getRequests('POST /sync')[0].body).toMatchObject({
      mutations: [
        {type: 'win.create', text: 'Paid a bill', date: '2027-01-14'},
      ],
    });
  });

  test('works after the membership has expired', async () => {
    await renderWins({now: '2027-02-01T09:00:00Z', wins: [createWin()]});

    await addWin('Paid a bill');

    expect(screen.getByText('Paid a bill')).toBeOnTheScreen();
  });

  test('accepts 280 emoji', async () => {
    await renderWins();

    await addWin('🎉'.repeat(280));

    expect(screen.getByText('🎉'.repeat(280))).toBeOnTheScreen();
  });

  test.each([
    ['blank text', ' \n', 'Write a few words about your win.'],
    ['281 emoji', '🎉'.repeat(281), 'Keep it to 280 characters or fewer.'],
  ])('refuses %s', async (_description, text, expectedMessage) => {
    await renderWins();

    await addWin(text);

    expect(screen.getByRole('alert')).toHaveTextContent(expectedMessage);
  });

  test('keeps the text beside the error when storage fails', async () => {
    const {services} = await renderWins();
    services.storage.isFull = true;

    await addWin('Paid a bill');

    expect(screen.getByRole('alert')).toHaveTextContent(/couldn’t save/);
    expect(screen.getByLabelText(WIN_FIELD)).toHaveDisplayValue('Paid a bill');
  });

  test('keeps a draft across a restart', async () => {
    const {services} = await renderWins();
    await typeNewWin('Paid a');

    await restartApp(services);
    await pressButton('Add a win');

    expect(screen.getByLabelText(WIN_FIELD)).toHaveDisplayValue('Paid a');
  });

  test('starts empty after a save', async () => {
    await renderWins();
    await addWin('Paid a bill');

    await pressButton('Add a win');

    expect(screen.getByLabelText(WIN_FIELD)).toHaveDisplayValue('');
  });
});

describe('date', () => {
  test('defaults to the day of saving', async () => {
    const {services} = await renderWins();
    await typeNewWin('Paid a bill');
    await resumeApp(services, '2027-01-15T08:00:00Z');

    await pressButton('Save win');

    expect(screen.getByText('Your win · 15 Jan')).toBeOnTheScreen();
  });

  test('can be yesterday', async () => {
    await renderWins();
    await typeNewWin('Paid a bill');

    await pressControl('radio', 'Yesterday');
    await pressButton('Save win');

    expect(screen.getByText('Your win · 13 Jan')).toBeOnTheScreen();
  });

  test('can be chosen on the calendar', async () => {
    await renderWins();
    await typeNewWin('Paid a bill');

    await pressControl('radio', 'Earlier');
    await pressButton('Previous month');
    await pressButton(/29 December 2026/);
    await pressButton('Save win');

    expect(screen.getByText('Your win · 29 Dec')).toBeOnTheScreen();
  });

  test('cannot be later than today', async () => {
    await renderWins();
    await pressButton('Add a win');

    await pressControl('radio', 'Earlier');

    expect(
      screen.getByRole('button', {name: 'Friday 15 January'}),
    ).toBeDisabled();
  });
});
