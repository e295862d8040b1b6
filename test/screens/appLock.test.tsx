import {act, screen} from '@testing-library/react-native';
import {renderAccountTab} from '../support/accountTab';
import {
  fillField,
  pressButton,
  pressControl,
  restartApp,
  resumeApp,
  setLifecycleState,
} from '../support/renderApp';

const LOCK_TITLE = 'Footing is locked';

/** Enables the lock. Later prompts fail until the test changes the outcome. */
async function renderWithLock() {
  const environment = await renderAccountTab();
  await pressControl('switch', 'App lock');
  environment.services.appLock.outcome = 'fail';
  environment.services.appLock.promptCount = 0;
  return environment;
}

describe('setting', () => {
  test('turns on after the member authenticates', async () => {
    await renderWithLock();

    expect(screen.getByRole('switch', {name: 'App lock'})).toBeChecked();
  });

  test.each([
    ['fail', /the lock is still off/],
    ['unavailable', /first set up a passcode/],
  ] as const)(
    'stays off and explains the outcome %s',
    async (outcome, expectedText) => {
      const {services} = await renderAccountTab();
      services.appLock.outcome = outcome;

      await pressControl('switch', 'App lock');

      expect(screen.getByRole('switch', {name: 'App lock'})).not.toBeChecked();
      expect(screen.getByText(expectedText)).toBeOnTheScreen();
    },
  );

  test('stops locking once turned off', async () => {
    const {services} = await renderWithLock();
    await pressControl('switch', 'App lock');

    await resumeApp(services);

    expect(screen.queryByText(LOCK_TITLE)).toBeNull();
  });
});

describe.each([
  ['at launch', restartApp],
  ['after the background', resumeApp],
])('%s', (_description, reopenApp) => {
  test('hides the content until authentication succeeds', async () => {
    const {services} = await renderWithLock();

    await reopenApp(services);

    expect(screen.getByText(LOCK_TITLE)).toBeOnTheScreen();
    expect(screen.queryAllByRole('tab')).toHaveLength(0);
  });

  test('unlocks through one automatic prompt', async () => {
    const {services} = await renderWithLock();
    services.appLock.outcome = 'succeed';

    await reopenApp(services);

    expect(services.appLock.promptCount).toBe(1);
    expect(screen.getAllByRole('tab')).toHaveLength(5);
  });
});

test.each([
  ['inactive', false],
  ['inactive', true],
  ['background', false],
  ['background', true],
] as const)(
  'a prompt that sets the state to %s and resolves to %s is not repeated',
  async (promptState, isAuthenticated) => {
    const {services} = await renderWithLock();
    let resolvePrompt = (_isAuthenticated: boolean) => {};
    const promptSpy = jest
      .spyOn(services.appLock, 'authenticateUser')
      .mockReturnValue(new Promise(resolve => (resolvePrompt = resolve)));
    await resumeApp(services);

    await setLifecycleState(services, promptState);
    await act(async () => resolvePrompt(isAuthenticated));
    await setLifecycleState(services, 'active');

    expect(promptSpy).toHaveBeenCalledTimes(1);
  },
);

test('stays locked when the prompt throws', async () => {
  const {services} = await renderWithLock();
  jest
    .spyOn(services.appLock, 'authenticateUser')
    .mockRejectedValue(new Error('Keychain is unavailable'));

  await resumeApp(services);

  expect(screen.getByText(/That didn’t unlock it/)).toBeOnTheScreen();
});

test('covers the content while inactive', async () => {
  const {services} = await renderWithLock();

  await setLifecycleState(services, 'inactive');

  expect(screen.getByRole('img', {name: 'Footing'})).toBeOnTheScreen();
  expect(screen.queryByText('member@example.com')).toBeNull();
});

test('removes the cover when the app becomes active while it mounts', async () => {
  const {services} = await renderWithLock();
  services.appLock.outcome = 'succeed';
  await setLifecycleState(services, 'inactive');
  // The navigator's effects run after the guard renders and before it subscribes.
  jest.spyOn(services.push, 'subscribeToPress').mockImplementation(() => {
    services.lifecycle.setState('active');
    return () => {};
  });

  await restartApp(services);

  expect(screen.getAllByRole('tab')).toHaveLength(5);
});

test('returns from inactive without locking', async () => {
  const {services} = await renderWithLock();

  await setLifecycleState(services, 'inactive');
  await setLifecycleState(services, 'active');

  expect(screen.getByText('member@example.com')).toBeOnTheScreen();
});

test('keeps typed text while locked', async () => {
  const {services} = await renderWithLock();
  await pressButton('Change e-mail');
  await fillField('New e-mail', 'sam@exam');
  await resumeApp(services);
  services.appLock.outcome = 'succeed';

  await pressButton('Unlock');

  expect(screen.getByLabelText('New e-mail')).toHaveDisplayValue('sam@exam');
});

test('unmounts an open dialog while locked', async () => {
  const {server, services} = await renderWithLock();
  server.isOffline = true;
  await pressButton('Subscribe');
  await pressButton('Subscribe');
  await pressButton('Back');
  await pressButton('Sign out');
  const dialogTitle = screen.getByText('Not everything has synced');

  await resumeApp(services);

  expect(dialogTitle).not.toBeOnTheScreen();
});

test('signs out without unlocking', async () => {
  const {services} = await renderWithLock();
  await resumeApp(services);

  await pressButton('Sign out');

  expect(
    screen.getByRole('button', {name: 'Create account'}),
  ).toBeOnTheScreen();
});
