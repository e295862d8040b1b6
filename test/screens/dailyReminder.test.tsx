import {fireEvent, screen} from '@testing-library/react-native';
import {createStreak, submitCheckIn} from '../support/checkIns';
import {
  getReminderTimes,
  renderWithDailyReminder,
} from '../support/dailyReminder';
import {
  pressButton,
  pressControl,
  renderSignedInApp,
  restartApp,
  resumeApp,
  type TestEnvironment,
} from '../support/renderApp';

const OFFER_TITLE = 'Would a daily reminder help?';

function denyPermission({services}: TestEnvironment) {
  services.push.isPermissionGranted = false;
}

function getReminderSwitch() {
  return screen.getByRole('switch', {name: 'Daily reminder'});
}

describe('the offer on Today', () => {
  async function renderOffer() {
    const environment = await renderSignedInApp();
    await submitCheckIn();
    return environment;
  }

  test('appears after the first check-in', async () => {
    await renderOffer();

    expect(screen.getByText(OFFER_TITLE)).toBeOnTheScreen();
  });

  test.each([0, 2])('is absent with %i check-ins', async checkInCount => {
    await renderSignedInApp({checkIns: createStreak(checkInCount)});

    expect(screen.queryByText(OFFER_TITLE)).toBeNull();
  });

  test('does not request permission until it is accepted', async () => {
    const {services} = await renderOffer();

    expect(services.push.permissionRequestCount).toBe(0);
  });

  test('schedules reminders from tomorrow when accepted', async () => {
    const {services} = await renderOffer();
    await pressButton('Choose a time');

    await pressButton('Done');

    expect(getReminderTimes(services)[0]).toBe('2027-01-15T20:00');
  });

  test('does not return once declined', async () => {
    const {services} = await renderOffer();
    await pressButton('No thanks');

    await restartApp(services);

    expect(screen.queryByText(OFFER_TITLE)).toBeNull();
  });
});

describe('the Account row', () => {
  test('registers the device when turned on', async () => {
    const {server} = await renderWithDailyReminder();

    expect(server.getRequests('POST /devices')).toMatchObject([
      {body: {pushToken: 'fake-push-token', platform: 'ios'}},
    ]);
  });

  test('turns on although device registration fails', async () => {
    await renderWithDailyReminder({
      configure: ({server}) =>
        server.failNextRequest('POST /devices', 500, 'internal_error'),
    });

    expect(getReminderSwitch()).toBeChecked();
  });

  test('reschedules the reminders when the time changes', async () => {
    const {services} = await renderWithDailyReminder();
    await pressButton(/Reminder time/);
    fireEvent(screen.getByLabelText('Hour'), 'valueChange', '18', 18);

    await pressButton('Done');

    expect(getReminderTimes(services)[0]).toBe('2027-01-14T18:00');
  });

  test('cancels the reminders when turned off', async () => {
    const {services} = await renderWithDailyReminder();

    await pressControl('switch', 'Daily reminder');

    expect(getReminderTimes(services)).toEqual([]);
  });
});

describe('system settings', () => {
  test('a denied permission leaves the reminder off', async () => {
    await renderWithDailyReminder({configure: denyPermission});

    expect(getReminderSwitch()).not.toBeChecked();
  });

  test('a denied permission links to the notification settings', async () => {
    const {services} = await renderWithDailyReminder({
      configure: denyPermission,
    });

    await pressButton('Open settings');

    expect(services.push.openedSettings).toEqual(['notifications']);
  });

  test('the hint disappears once permission is granted', async () => {
    const {services} = await renderWithDailyReminder({
      configure: denyPermission,
    });
    services.push.isPermissionGranted = true;

    await resumeApp(services);

    expect(screen.queryByText(/Notifications are off/)).toBeNull();
  });

  test('the hint appears when permission is revoked later', async () => {
    const environment = await renderWithDailyReminder();
    denyPermission(environment);

    await resumeApp(environment.services);

    expect(screen.getByText(/Notifications are off/)).toBeOnTheScreen();
  });

  test('inexact alarms link to the alarm settings', async () => {
    const {services} = await renderWithDailyReminder();
    services.push.areExactAlarmsAllowed = false;
    await resumeApp(services);

    await pressButton('Open alarm settings');

    expect(services.push.openedSettings).toEqual(['alarms']);
  });
});
