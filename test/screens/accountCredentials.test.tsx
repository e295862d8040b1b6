import {screen} from '@testing-library/react-native';
import {renderAccountTab} from '../support/accountTab';
import {createUser} from '../support/factories';
import {advanceTime, fillField, pressButton} from '../support/renderApp';
import {RESET_CODE} from '../support/server/authRoutes';
import {PASSWORD} from '../support/server/FakeServer';

const NEW_PASSWORD = ' harbour pebble violin ';

describe('changing the password', () => {
  async function submitPasswords(currentPassword: string, newPassword: string) {
    await pressButton('Change password');
    await fillField('Current password', currentPassword);
    await fillField('New password', newPassword);
    await pressButton('Save password');
  }

  test('stores the new password exactly as typed', async () => {
    const {server} = await renderAccountTab();

    await submitPasswords(PASSWORD, NEW_PASSWORD);

    expect(server.findAccount('member@example.com')?.password).toBe(
      NEW_PASSWORD,
    );
  });

  test.each([
    ['Your password has been changed.', PASSWORD, NEW_PASSWORD],
    ['That isn’t your current password.', 'incorrect', NEW_PASSWORD],
    ['Use at least 8 characters.', PASSWORD, 'pebble'],
  ])('shows "%s"', async (expectedText, currentPassword, newPassword) => {
    await renderAccountTab();

    await submitPasswords(currentPassword, newPassword);

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  test('does not navigate when the response arrives after Back', async () => {
    const {server} = await renderAccountTab();
    const resumeRequest = server.suspendNextRequest('POST /account/password');
    await submitPasswords(PASSWORD, NEW_PASSWORD);
    await pressButton('Back');

    resumeRequest();
    await advanceTime();

    expect(screen.getByRole('tab', {name: 'Account'})).toBeSelected();
  });
});

describe('changing the e-mail', () => {
  async function submitEmail(email: string, password = PASSWORD) {
    await pressButton('Change e-mail');
    await fillField('New e-mail', email);
    await fillField('Current password', password);
    await pressButton('Save e-mail');
  }

  test('shows the trimmed address on the profile card', async () => {
    await renderAccountTab();

    await submitEmail(' sam@example.org ');

    expect(screen.getByText('sam@example.org')).toBeOnTheScreen();
  });

  test('keeps the address when the password is incorrect', async () => {
    await renderAccountTab();

    await submitEmail('sam@example.org', 'incorrect');

    expect(screen.getByText(/isn’t your current password/)).toBeOnTheScreen();
    expect(screen.getByLabelText('New e-mail')).toHaveDisplayValue(
      'sam@example.org',
    );
  });

  test('reports an address that is already registered', async () => {
    const {server} = await renderAccountTab();
    server.failNextRequest(
      'POST /account/email',
      409,
      'email_already_registered',
    );

    await submitEmail('sam@example.org');

    expect(screen.getByText(/already an account/)).toBeOnTheScreen();
  });
});

describe('an Apple account', () => {
  test('with no e-mail has no sign-in settings', async () => {
    await renderAccountTab({
      user: createUser({email: null, hasPassword: false}),
    });

    expect(screen.queryByText('Signing in')).toBeNull();
  });

  async function enterFirstPassword() {
    const user = createUser({hasPassword: false});
    const {server} = await renderAccountTab({user});
    await pressButton(/Set a password/);
    await pressButton('Send code');
    await fillField('6-digit code', RESET_CODE);
    await fillField('New password', NEW_PASSWORD);
    return server;
  }

  test('sets its first password with an e-mailed code', async () => {
    const server = await enterFirstPassword();

    await pressButton('Save new password');

    expect(server.findAccount('member@example.com')?.password).toBe(
      NEW_PASSWORD,
    );
  });

  test('opens Sign in after the reset revokes its session', async () => {
    const server = await enterFirstPassword();
    server.revokeSessions();

    await pressButton('Save new password');

    expect(screen.getByLabelText('E-mail')).toHaveDisplayValue(
      'member@example.com',
    );
  });
});
