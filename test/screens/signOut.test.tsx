import {screen, userEvent} from '@testing-library/react-native';
import {renderAccountTab} from '../support/accountTab';
import {
  advanceTime,
  dismissSheet,
  fillField,
  openTab,
  pressButton,
  renderSignedInApp,
  restartApp,
} from '../support/renderApp';
import {addWin, WIN_FIELD} from '../support/winActions';

async function addWinFromAccountTab() {
  await openTab('Today');
  await addWin('Opened a savings pot');
  await openTab('Account');
}

async function renderWithUnsyncedWin() {
  const environment = await renderAccountTab();
  environment.server.isOffline = true;
  await addWinFromAccountTab();
  return environment;
}

test('signs out offline without asking when nothing is unsynced', async () => {
  const {server, services} = await renderAccountTab();
  server.isOffline = true;

  await pressButton('Sign out');

  expect(services.credentialStore.credentials).toBeNull();
});

test('syncs a pending mutation before signing out', async () => {
  const {server, services} = await renderWithUnsyncedWin();
  server.isOffline = false;

  await pressButton('Sign out');

  expect(server.findAccount('member@example.com')?.snapshot.wins.size).toBe(1);
  expect(services.credentialStore.credentials).toBeNull();
});

test('asks after three seconds when the sync is unanswered', async () => {
  const {server} = await renderAccountTab();
  server.suspendNextRequest('POST /sync');
  await addWinFromAccountTab();

  await pressButton('Sign out');
  await advanceTime(3_000);

  expect(screen.getByText(/erases 1 change/)).toBeOnTheScreen();
});

test('Stay signed in keeps the unsynced win', async () => {
  await renderWithUnsyncedWin();
  await pressButton('Sign out');

  await pressButton('Stay signed in');
  await openTab('Wins');

  expect(screen.getByText('Opened a savings pot')).toBeOnTheScreen();
});

test('Sign out anyway erases the unsynced win', async () => {
  const {services} = await renderWithUnsyncedWin();
  await pressButton('Sign out');

  await pressButton('Sign out anyway');

  expect([...services.storage.entries.values()].join()).not.toContain(
    'savings pot',
  );
});

test('asks before discarding the text of a rejected mutation', async () => {
  const {server} = await renderAccountTab();
  server.rejectionCode = 'win_limit_exceeded';
  await addWinFromAccountTab();

  await pressButton('Sign out');

  expect(screen.getByText(/stay and choose Review/)).toBeOnTheScreen();
});

test('asks before discarding a pending receipt', async () => {
  const {server} = await renderAccountTab();
  server.isOffline = true;
  await pressButton('Subscribe');
  await pressButton('Subscribe');
  await pressButton('Back');

  await pressButton('Sign out');

  expect(
    screen.getByText(/purchase hasn’t reached your account/),
  ).toBeOnTheScreen();
});

test('asks before discarding draft assessment answers', async () => {
  const {services} = await renderSignedInApp({assessments: []});
  await pressButton('Begin');
  await userEvent.press(screen.getAllByRole('radio')[0]);
  await restartApp(services);
  await pressButton('Your account');

  await pressButton('Sign out');

  expect(screen.getByText(/answers you haven’t sent yet/)).toBeOnTheScreen();
});

describe('with text left in a dismissed sheet', () => {
  async function renderWithDraft(
    buttonName: string,
    label: string,
    text: string,
  ) {
    const environment = await renderSignedInApp();
    await pressButton(buttonName);
    await fillField(label, text);
    await dismissSheet();
    await openTab('Account');
    return environment;
  }

  test.each([
    ['Check in', 'Private note'],
    ['Add a win', WIN_FIELD],
  ])('asks before discarding the draft of "%s"', async (buttonName, label) => {
    await renderWithDraft(buttonName, label, 'Half a sentence');

    await pressButton('Sign out');

    expect(screen.getByText(/started writing/)).toBeOnTheScreen();
  });

  test('does not ask when the text is blank', async () => {
    const {services} = await renderWithDraft('Add a win', WIN_FIELD, ' ');

    await pressButton('Sign out');

    expect(services.credentialStore.credentials).toBeNull();
  });
});
