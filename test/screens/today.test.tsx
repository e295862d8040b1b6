import {act, screen} from '@testing-library/react-native';
import {AccessibilityInfo, RefreshControl} from 'react-native';
import {createStreak, submitCheckIn} from '../support/checkIns';
import {
  createAssessment,
  createCheckIn,
  createUser,
} from '../support/factories';
import {pushFromOtherDevice} from '../support/otherDevice';
import {
  advanceTime,
  pressButton,
  renderSignedInApp,
  resumeApp,
} from '../support/renderApp';

const CHECK_INS_BEFORE_GAP = ['2027-01-06', '2027-01-08', '2027-01-09'].map(
  date => createCheckIn(date),
);

describe('the header', () => {
  test.each([
    ['2027-01-14T09:41:00Z', 'Good morning'],
    ['2027-01-14T19:00:00Z', 'Good evening'],
  ])('at %s says %s', async (now, name) => {
    await renderSignedInApp({now});

    expect(screen.getByRole('heading', {name})).toBeOnTheScreen();
  });

  test('welcomes the member back after a gap', async () => {
    await renderSignedInApp({checkIns: CHECK_INS_BEFORE_GAP});

    expect(screen.getByText('Welcome back')).toBeOnTheScreen();
  });
});

describe('the streak card', () => {
  test('invites a first check-in', async () => {
    await renderSignedInApp();

    expect(screen.getByText('Your streak starts here.')).toBeOnTheScreen();
  });

  test('advances after a check-in, without the network', async () => {
    const {server} = await renderSignedInApp({checkIns: createStreak(3)});
    server.isOffline = true;

    await submitCheckIn();

    expect(
      screen.getByLabelText('4 day streak. Best: 4 days'),
    ).toBeOnTheScreen();
  });

  test('leads with the total after a gap', async () => {
    await renderSignedInApp({checkIns: CHECK_INS_BEFORE_GAP});

    expect(
      screen.getByLabelText('3 check-ins so far. Streak: 0 · Best: 2 days'),
    ).toBeOnTheScreen();
  });

  test('advances the total on the first day back', async () => {
    await renderSignedInApp({checkIns: CHECK_INS_BEFORE_GAP});

    await submitCheckIn();

    expect(
      screen.getByLabelText('4 check-ins so far. Streak: 1 · Best: 2 days'),
    ).toBeOnTheScreen();
  });

  test('describes only the current week to a screen reader', async () => {
    await renderSignedInApp({checkIns: createStreak(5)});

    expect(
      screen.getByLabelText(
        'This week’s check-ins: Monday, Tuesday, Wednesday',
      ),
    ).toBeOnTheScreen();
  });
});

describe('checking in', () => {
  test('plays one light haptic', async () => {
    const {services} = await renderSignedInApp();

    await submitCheckIn();

    expect(services.haptics.playFeedback.mock.calls).toEqual([['light']]);
  });

  test('announces the new streak', async () => {
    await renderSignedInApp({checkIns: createStreak(8)});

    await submitCheckIn();

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
      'Checked in. 9 day streak.',
    );
  });

  test.each([
    [7, 'A whole week of showing up'],
    [30, 'A month, one day at a time'],
    [100, 'A hundred days, all of them yours'],
    [365, 'Once around the sun'],
  ])('celebrates a streak of %i days', async (dayCount, name) => {
    await renderSignedInApp({checkIns: createStreak(dayCount - 1)});

    await submitCheckIn();

    expect(screen.getByRole('heading', {name})).toBeOnTheScreen();
  });

  test('announces a celebration', async () => {
    await renderSignedInApp({checkIns: createStreak(6)});

    await submitCheckIn();

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
      expect.stringMatching(/^7 day streak/),
    );
  });

  test('returns to Today after a celebration', async () => {
    await renderSignedInApp({checkIns: createStreak(6)});
    await submitCheckIn();

    await pressButton('Continue');

    expect(screen.getByRole('button', {name: 'Checked in'})).toBeOnTheScreen();
  });

  test('does not repeat a milestone reached on another device', async () => {
    const environment = await renderSignedInApp({checkIns: createStreak(6)});
    await pressButton('Check in');
    await pushFromOtherDevice(environment, {type: 'checkIn.create'});

    await pressButton('Save check-in');

    expect(screen.queryByRole('button', {name: 'Continue'})).toBeNull();
  });
});

describe('a new date', () => {
  const checkIns = [createCheckIn('2027-01-14')];

  test('offers the next check-in at midnight', async () => {
    await renderSignedInApp({checkIns, now: '2027-01-14T23:59:30Z'});

    await advanceTime(30_000);

    expect(screen.getByRole('button', {name: 'Check in'})).toBeOnTheScreen();
  });

  test('is shown on resume', async () => {
    const {services} = await renderSignedInApp({checkIns});

    await resumeApp(services, '2027-01-15T08:00:00Z');

    expect(screen.getByText(/^Friday,? 15 January$/)).toBeOnTheScreen();
  });

  test('offers the next check-in after a flight east', async () => {
    const {services} = await renderSignedInApp({
      checkIns,
      now: '2027-01-14T20:00:00Z',
    });
    services.locale.timezone = 'Asia/Tokyo';

    await resumeApp(services);

    expect(screen.getByRole('button', {name: 'Check in'})).toBeOnTheScreen();
  });

  test('keeps the whole streak after a flight west', async () => {
    const {services} = await renderSignedInApp({
      checkIns: [...createStreak(2), ...checkIns],
    });
    services.locale.timezone = 'Pacific/Honolulu';

    await resumeApp(services);

    expect(screen.getByLabelText(/^3 day streak/)).toBeOnTheScreen();
  });
});

describe('the trial notice', () => {
  test.each([
    ['2027-01-17T09:00:00Z', 'Your trial ends on Tuesday at 12:00'],
    ['2027-01-18T09:00:00Z', 'Your trial ends tomorrow at 12:00'],
    ['2027-01-19T09:00:00Z', 'Your trial ends today at 12:00'],
  ])('at %s says "%s"', async (now, expected) => {
    await renderSignedInApp({now});

    expect(screen.getByText(expected)).toBeOnTheScreen();
  });

  test('has no purchase button', async () => {
    await renderSignedInApp({now: '2027-01-19T09:00:00Z'});

    expect(screen.queryByRole('button', {name: /subscribe|trial/i})).toBeNull();
  });

  test('is absent before the last three days', async () => {
    await renderSignedInApp();

    expect(screen.queryByText(/Your trial ends/)).toBeNull();
  });

  test('is absent for a member who subscribed during the trial', async () => {
    await renderSignedInApp({
      now: '2027-01-18T09:00:00Z',
      user: createUser({entitlementEndsAt: '2027-02-10T12:00:00Z'}),
    });

    expect(screen.queryByText(/Your trial ends/)).toBeNull();
  });
});

describe('the retake card', () => {
  test('opens the assessment after 90 days', async () => {
    await renderSignedInApp({
      assessments: [createAssessment({takenAt: '2026-10-16T09:41:00Z'})],
    });

    await pressButton(/See what has changed/);

    expect(screen.getByRole('button', {name: 'Begin'})).toBeOnTheScreen();
  });

  test('is absent before 90 days', async () => {
    await renderSignedInApp({
      assessments: [createAssessment({takenAt: '2026-10-16T10:00:00Z'})],
    });

    expect(screen.queryByText('See what has changed')).toBeNull();
  });
});

test('pull to refresh loads changes while the socket is disconnected', async () => {
  const environment = await renderSignedInApp();
  environment.services.liveUpdates.listeners.clear();
  await pushFromOtherDevice(environment, {type: 'checkIn.create'});

  await act(async () =>
    screen.UNSAFE_getByType(RefreshControl).props.onRefresh(),
  );

  expect(
    await screen.findByRole('button', {name: 'Checked in'}),
  ).toBeOnTheScreen();
});
