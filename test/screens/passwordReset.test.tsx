import {screen} from '@testing-library/react-native';
import {fillField, pressButton, renderApp} from '../support/renderApp';
import {RESET_CODE} from '../support/server/authRoutes';

async function openCodeStep() {
  const environment = await renderApp({
    configure: ({server}) => server.addAccount(),
  });
  await pressButton('Sign in');
  await fillField('E-mail', 'member@example.com');
  await pressButton('Forgot your password?');
  await pressButton('Send code');
  return environment;
}

async function submitCode(code) {
  await fillField('6-digit code', code);
  await fillField('New password', 'copper river window');
  await pressButton('Save new password');
}

test('requests a code for the e-mail typed on Sign in', async () => {
  const {server} = await openCodeStep();

  expect(server.getRequests('POST /auth/password-reset')).toMatchObject([
    {body: {email: 'member@example.com'}},
  ]);
});

test.each(['123456', ' 123 456\n', '123-456'])(
  'accepts the code as %j',
  async code => {
    await openCodeStep();

    await submitCode(code);

    expect(screen.getByText('Your new password is saved')).toBeOnTheScreen();
  },
);

test.each([
  ['12345', 'Enter the 6 digits from the e-mail.'],
  ['654321', 'That code doesn’t match or has expired.'],
])('refuses the code %s', async (code, expectedMessage) => {
  await openCodeStep();

  await submitCode(code);

  expect(screen.getByRole('alert')).toHaveTextContent(expectedMessage);
});

test('sends a new code on request', async () => {
  const {server} = await openCodeStep();

  await pressButton('Send a new code');

  expect(server.getRequests('POST /auth/password-reset')).toHaveLength(2);
  expect(screen.getByText(/A new code is on its way/)).toBeOnTheScreen();
});

test('reports a resend that is rate limited', async () => {
  const {server} = await openCodeStep();
  server.failNextRequest('POST /auth/password-reset', 429, 'rate_limited');

  await pressButton('Send a new code');

  expect(screen.getByRole('alert')).toHaveTextContent(/a lot of attempts/);
});

test('Back returns from the code step to the request step', async () => {
  await openCodeStep();

  await pressButton('Back');

  expect(screen.getByText('Reset your password')).toBeOnTheScreen();
});

test('ends on Sign in with the e-mail filled in', async () => {
  await openCodeStep();
  await submitCode(RESET_CODE);

  await pressButton('Sign in');

  expect(screen.getByLabelText('E-mail')).toHaveDisplayValue(
    'member@example.com',
  );
});
