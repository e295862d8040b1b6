import {act, screen} from '@testing-library/react-native';
import {ACTIVE_SUBSCRIBER} from '../support/accountTab';
import {submitCheckIn} from '../support/checkIns';
import {
  getReminderTimes,
  renderWithDailyReminder,
} from '../support/dailyReminder';
import {createHabit} from '../support/factories';
import {getServerSnapshot, pushFromOtherDevice} from '../support/otherDevice';
import {
  openTab,
  pressButton,
  renderSignedInApp,
  resumeApp,
} from '../support/renderApp';

const HABIT = createHabit({reminder: true});

describe('a habit reminder', () => {
  test('is scheduled for a habit that arrives by sync', async () => {
    const {services} = await renderSignedInApp({weeklyHabits: [HABIT]});

    expect(getReminderTimes(services)).toEqual(['2027-01-16T09:30']);
  });

  test('is cancelled when another device completes the habit', async () => {
    const environment = await renderSignedInApp({weeklyHabits: [HABIT]});

    await pushFromOtherDevice(environment, {...HABIT, type: 'habit.complete'});

    expect(getReminderTimes(environment.services)).toEqual([]);
  });

  test('keeps its local time after a timezone change', async () => {
    const {services} = await renderSignedInApp({weeklyHabits: [HABIT]});
    services.locale.timezone = 'America/New_York';

    await resumeApp(services);

    expect(getReminderTimes(services)).toEqual(['2027-01-16T14:30']);
  });

  test('is not scheduled for a lapsed member', async () => {
    const {services} = await renderSignedInApp({
      now: '2027-01-20T09:00:00Z',
      weeklyHabits: [{...HABIT, weekStart: '2027-01-18'}],
    });

    expect(getReminderTimes(services)).toEqual([]);
  });

  test('is cancelled when a refund ends the membership', async () => {
    const {server, services} = await renderSignedInApp({
      user: {...ACTIVE_SUBSCRIBER},
      weeklyHabits: [HABIT],
    });
    getServerSnapshot(server).user.entitlementEndsAt = '2027-01-14T09:00:00Z';

    await resumeApp(services);

    expect(getReminderTimes(services)).toEqual([]);
  });
});

describe('daily reminders', () => {
  test('are scheduled until the trial ends', async () => {
    const {services} = await renderWithDailyReminder();

    expect(getReminderTimes(services)).toEqual([
      '2027-01-14T20:00',
      '2027-01-15T20:00',
      '2027-01-16T20:00',
      '2027-01-17T20:00',
      '2027-01-18T20:00',
    ]);
  });

  test('skip today after a check-in', async () => {
    const {services} = await renderWithDailyReminder();
    await openTab('Today');

    await submitCheckIn();

    expect(getReminderTimes(services)[0]).toBe('2027-01-15T20:00');
  });

  test('skip today after a check-in on another device', async () => {
    const environment = await renderWithDailyReminder();

    await pushFromOtherDevice(environment, {type: 'checkIn.create'});

    expect(getReminderTimes(environment.services)[0]).toBe('2027-01-15T20:00');
  });

  test('keep their local time after a timezone change', async () => {
    const {services} = await renderWithDailyReminder();
    services.locale.timezone = 'Asia/Tokyo';

    await resumeApp(services);

    expect(getReminderTimes(services)[0]).toBe('2027-01-14T11:00');
  });
});

test('signing out cancels every reminder', async () => {
  const {services} = await renderWithDailyReminder({weeklyHabits: [HABIT]});

  await pressButton('Sign out');

  expect(getReminderTimes(services)).toEqual([]);
});

test('tapping a reminder opens Today', async () => {
  const {services} = await renderWithDailyReminder();

  await act(async () => services.push.simulatePress());

  expect(screen.getByRole('tab', {name: 'Today'})).toBeSelected();
});
