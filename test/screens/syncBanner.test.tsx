import {screen} from '@testing-library/react-native';
import {getServerCheckIns, submitCheckIn} from '../support/checkIns';
import {
  advanceTime,
  fillField,
  pressButton,
  renderSignedInApp,
  restartApp,
  resumeApp,
} from '../support/renderApp';

const UNSYNCED_MESSAGE = /Not synced yet/;

describe('a failed sync', () => {
  async function renderWithOfflineCheckIn() {
    const {server} = await renderSignedInApp();
    server.isOffline = true;
    await submitCheckIn();
    server.isOffline = false;
    return server;
  }

  test('says that the change is not synced', async () => {
    await renderWithOfflineCheckIn();

    expect(screen.getByText(UNSYNCED_MESSAGE)).toBeOnTheScreen();
  });

  test('is repeated by Retry', async () => {
    const server = await renderWithOfflineCheckIn();

    await pressButton('Retry');

    expect(getServerCheckIns(server)).toHaveLength(1);
  });

  test('has no banner after an automatic retry succeeds', async () => {
    await renderWithOfflineCheckIn();

    await advanceTime(2_000);

    expect(screen.queryByRole('button', {name: 'Retry'})).toBeNull();
  });

  test('is reported after 15 seconds without a response', async () => {
    const {server} = await renderSignedInApp();
    server.suspendNextRequest('POST /sync');
    await submitCheckIn();

    await advanceTime(15_000);

    expect(screen.getByText(UNSYNCED_MESSAGE)).toBeOnTheScreen();
  });

  test('names full storage as its cause', async () => {
    const {services} = await renderSignedInApp();
    services.storage.isFull = true;

    await resumeApp(services);

    expect(screen.getByText(/short of space/)).toBeOnTheScreen();
  });
});

describe('a rejected check-in', () => {
  async function renderWithRejectedNote() {
    const {server, services} = await renderSignedInApp();
    server.rejectionCode = 'check_in_backdated';
    await pressButton('Check in');
    await fillField('Private note', 'On the train');
    await pressButton('Save check-in');
    return services;
  }

  test('no longer counts for today', async () => {
    await renderWithRejectedNote();

    expect(screen.getByRole('button', {name: 'Check in'})).toBeOnTheScreen();
  });

  test('asks the member to check the phone’s date', async () => {
    await renderWithRejectedNote();

    await pressButton('Review');

    expect(screen.getByText(/Check the date on this phone/)).toBeOnTheScreen();
  });

  test('shows its note, also after a restart', async () => {
    const services = await renderWithRejectedNote();
    await restartApp(services);

    await pressButton('Review');

    expect(screen.getByText('On the train')).toBeOnTheScreen();
  });

  test.each([
    ['Keep it for now', 1],
    ['Discard', 0],
  ])('after "%s" has %i Review buttons', async (buttonName, expectedCount) => {
    await renderWithRejectedNote();
    await pressButton('Review');

    await pressButton(buttonName);

    expect(screen.queryAllByRole('button', {name: 'Review'})).toHaveLength(
      expectedCount,
    );
  });
});
