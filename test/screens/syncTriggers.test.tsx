import {act, screen} from '@testing-library/react-native';
import {pushFromOtherDevice} from '../support/otherDevice';
import {
  advanceTime,
  openTab,
  pressButton,
  renderSignedInApp,
  restartApp,
  resumeApp,
  setLifecycleState,
} from '../support/renderApp';

function emitReconnection({connectivity}) {
  return act(async () => connectivity.emitReconnection());
}

function emitLiveUpdate({liveUpdates}) {
  return act(async () => liveUpdates.emitChanges('new-cursor'));
}

test.each([
  ['a launch', restartApp],
  ['a return to the foreground', resumeApp],
  ['a reconnection', emitReconnection],
  ['a live update', emitLiveUpdate],
])('%s starts one sync', async (_description, triggerSync) => {
  const {server, services} = await renderSignedInApp();
  server.requests.length = 0;

  await triggerSync(services);
  await advanceTime();

  expect(server.getRequests('GET /sync')).toHaveLength(1);
});

test.each([
  ['2027-01-14T23:58:00Z', 0],
  ['2027-01-14T23:59:00Z', 1],
])('the minute after %s starts %i syncs', async (now, expectedCount) => {
  const {server} = await renderSignedInApp({now});
  server.requests.length = 0;

  await advanceTime(60_000);
  await advanceTime();

  expect(server.getRequests('GET /sync')).toHaveLength(expectedCount);
});

describe('the socket', () => {
  test('closes in the background', async () => {
    const {services} = await renderSignedInApp();

    await setLifecycleState(services, 'background');

    expect(services.liveUpdates.listeners.size).toBe(0);
  });

  test('delivers changes again after a return to the foreground', async () => {
    const environment = await renderSignedInApp();
    await resumeApp(environment.services);

    await pushFromOtherDevice(environment, {type: 'checkIn.create'});

    expect(screen.getByRole('button', {name: 'Checked in'})).toBeOnTheScreen();
  });

  test('closes on sign-out', async () => {
    const {services} = await renderSignedInApp();
    await openTab('Account');

    await pressButton('Sign out');

    expect(services.liveUpdates.listeners.size).toBe(0);
  });
});
