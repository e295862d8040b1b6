import {screen} from '@testing-library/react-native';
import {createHabit} from '../support/factories';
import {
  listSentMutations,
  openHabitSetup,
  saveHabit,
} from '../support/habitSetup';
import {
  pressButton,
  pressControl,
  renderSignedInApp,
  resumeApp,
} from '../support/renderApp';

async function requestReminder({isPermissionGranted = true} = {}) {
  const environment = await renderSignedInApp();
  environment.services.push.isPermissionGranted = isPermissionGranted;
  await openHabitSetup();
  await pressControl('switch', 'Remind me');
  return environment;
}

test('opening habit setup requests no permission', async () => {
  const {services} = await renderSignedInApp();

  await openHabitSetup();

  expect(services.push.permissionRequestCount).toBe(0);
});

test('turning the reminder on requests permission', async () => {
  const {services} = await requestReminder();

  expect(services.push.permissionRequestCount).toBe(1);
});

test('saving schedules the reminder at the habit’s time', async () => {
  const {services} = await requestReminder();

  await saveHabit();

  expect(services.push.getScheduledReminders()).toMatchObject([
    {id: '2027-01-11', fireAt: Date.parse('2027-01-15T18:00:00Z')},
  ]);
});

describe('a scheduled reminder', () => {
  const records = {weeklyHabits: [createHabit({reminder: true})]};

  test('is cancelled by turning it off', async () => {
    const {services} = await renderSignedInApp(records);
    await pressButton('Edit habit');
    await pressControl('switch', 'Remind me');

    await pressButton('Save habit');

    expect(services.push.getScheduledReminders()).toEqual([]);
  });

  test('is cancelled by Mark done', async () => {
    const {services} = await renderSignedInApp(records);

    await pressButton('Mark done');

    expect(services.push.getScheduledReminders()).toEqual([]);
  });
});

describe('with permission denied', () => {
  test('the habit is saved with the reminder off', async () => {
    const {server} = await requestReminder({isPermissionGranted: false});

    await saveHabit();

    expect(listSentMutations(server)).toMatchObject([{reminder: false}]);
  });

  test('the hint opens the notification settings', async () => {
    const {services} = await requestReminder({isPermissionGranted: false});

    await pressButton('Open settings');

    expect(services.push.openedSettings).toEqual(['notifications']);
  });

  test('granting it in settings turns the reminder on', async () => {
    const {services} = await requestReminder({isPermissionGranted: false});
    services.push.isPermissionGranted = true;

    await resumeApp(services);

    expect(screen.getByRole('switch', {name: 'Remind me'})).toBeChecked();
  });
});
