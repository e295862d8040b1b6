import {screen} from '@testing-library/react-native';
import {AccessibilityInfo} from 'react-native';
import {submitCheckIn} from '../support/checkIns';
import {
  createCheckIn,
  createHabit,
  createUser,
  createWin,
} from '../support/factories';
import {
  openTab,
  pressButton,
  renderSignedInApp,
  resumeApp,
} from '../support/renderApp';

/** Joined on Sunday 6 December. */
const SUBSCRIBER = createUser({
  createdAt: '2026-12-06T12:00:00.000Z',
  entitlement: 'active',
  entitlementEndsAt: '2027-12-06T12:00:00.000Z',
});

async function renderCalendar(records = {}) {
  const environment = await renderSignedInApp({user: SUBSCRIBER, ...records});
  await openTab('Calendar');
  return environment;
}

function getButton(name: string) {
  return screen.getByRole('button', {name});
}

describe('days', () => {
  test('a checked-in day reads as a sentence', async () => {
    await renderCalendar({
      checkIns: [createCheckIn('2027-01-14', {mood: 4, note: 'Fine'})],
    });

    expect(
      getButton(
        'Today, Thursday 14 January, checked in, felt calm, with a note',
      ),
    ).toBeOnTheScreen();
  });

  test('a day without a check-in reads as its date alone', async () => {
    await renderCalendar();

    expect(getButton('Tuesday 12 January')).toBeOnTheScreen();
  });

  test('a future day is disabled', async () => {
    await renderCalendar();

    expect(getButton('Friday 15 January')).toBeDisabled();
  });

  test('pressing a checked-in day shows its note', async () => {
    await renderCalendar({
      checkIns: [createCheckIn('2027-01-06', {note: 'Opened the letter'})],
    });

    await pressButton(/^Wednesday 6 January/);

    expect(screen.getByText('Opened the letter')).toBeOnTheScreen();
  });

  test('pressing an empty past day offers no backdated check-in', async () => {
    await renderCalendar();

    await pressButton('Tuesday 12 January');

    expect(screen.queryByText('Save check-in')).not.toBeOnTheScreen();
  });

  test('a member can check in by pressing today', async () => {
    await renderCalendar({checkIns: [createCheckIn('2027-01-06')]});

    await pressButton('Today, Thursday 14 January');
    await pressButton('Save check-in');

    expect(
      getButton('Today, Thursday 14 January, checked in'),
    ).toBeOnTheScreen();
  });

  test('a check-in saved while the tab was hidden appears', async () => {
    await renderCalendar();
    await openTab('Today');
    await submitCheckIn();

    await openTab('Calendar');

    expect(
      getButton('Today, Thursday 14 January, checked in'),
    ).toBeOnTheScreen();
  });

  test('an empty calendar says how to begin', async () => {
    await renderCalendar();

    expect(screen.getByText(/Tap today to begin/)).toBeOnTheScreen();
  });
});

test.each([
  ['a current streak', ['2027-01-12', '2027-01-13'], '2 day streak'],
  ['the total after a gap', ['2027-01-05', '2027-01-06'], '2 check-ins'],
])('the badge shows %s', async (_description, dates, expectedText) => {
  await renderCalendar({checkIns: dates.map(date => createCheckIn(date))});

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

describe('months', () => {
  test('end at the current month', async () => {
    await renderCalendar();

    expect(getButton('Next month')).toBeDisabled();
  });

  test('start at the month of joining', async () => {
    await renderCalendar();

    await pressButton('Previous month');

    expect(getButton('Previous month')).toBeDisabled();
  });

  test('a change is announced', async () => {
    await renderCalendar();

    await pressButton('Previous month');

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
      'December 2026',
    );
  });

  test('Back to today returns to the current month', async () => {
    await renderCalendar();
    await pressButton('Previous month');

    await pressButton('Back to today');

    expect(screen.getByText('January 2027')).toBeOnTheScreen();
  });

  test('resuming in a new month opens that month', async () => {
    const {services} = await renderCalendar();

    await resumeApp(services, '2027-02-01T08:00:00Z');

    expect(getButton('Today, Monday 1 February')).toBeOnTheScreen();
  });
});

describe('weekly review', () => {
  test.each([
    [
      'Days checked in: 1 of 7 so far',
      {checkIns: [createCheckIn('2027-01-11')]},
    ],
    [
      'Money mostly felt: Okay',
      {checkIns: [createCheckIn('2027-01-11', {mood: 3})]},
    ],
    [
      'Lessons finished: 1',
      {wins: [createWin({type: 'lesson', refId: 'welcome'})]},
    ],
    ['Weekly habit: Not yet', {weeklyHabits: [createHabit()]}],
    ['Weekly habit: None set', {}],
  ])('shows "%s"', async (expectedLabel, records) => {
    await renderCalendar(records);

    expect(screen.getByLabelText(expectedLabel)).toBeOnTheScreen();
  });

  test.each([
    ['Tuesday 5 January', '4 Jan to 10 Jan'],
    ['Previous week', '4 Jan to 10 Jan'],
    ['Previous month', '30 Nov to 6 Dec 2026'],
  ])('follows a press on %s', async (buttonName, expectedText) => {
    await renderCalendar();

    await pressButton(buttonName);

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  test('moves the calendar when it enters another month', async () => {
    await renderCalendar();
    await pressButton('Friday 1 January');

    await pressButton('Previous week');

    expect(screen.getByText('December 2026')).toBeOnTheScreen();
  });

  test('ends at the current week', async () => {
    await renderCalendar();

    expect(getButton('Next week')).toBeDisabled();
  });

  test('explains the week of joining', async () => {
    await renderCalendar();

    await pressButton('Previous month');

    expect(screen.getByText('You joined on Sunday.')).toBeOnTheScreen();
  });

  test('reassures about a past week without check-ins', async () => {
    await renderCalendar();

    await pressButton('Previous week');

    expect(
      screen.getByText('A week off. Everyone has them.'),
    ).toBeOnTheScreen();
  });

  test('links to support when the usual mood is the lowest', async () => {
    await renderCalendar({checkIns: [createCheckIn('2027-01-11', {mood: 1})]});

    await pressButton('If money feels like too much');

    expect(screen.getByText('A free debt adviser')).toBeOnTheScreen();
  });

  test('marks last week’s habit done', async () => {
    await renderCalendar({
      weeklyHabits: [createHabit({weekStart: '2027-01-04'})],
    });
    await pressButton('Previous week');

    await pressButton('Mark done');

    expect(screen.getByLabelText('Weekly habit: Done')).toBeOnTheScreen();
  });
});
