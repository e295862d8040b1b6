import {fireEvent, screen} from '@testing-library/react-native';
import {
  advanceTime,
  fillField,
  pressButton,
  pressControl,
  renderApp,
  renderSignedInApp,
  resumeApp,
} from '../support/renderApp';
import {PASSWORD} from '../support/server/FakeServer';

/** The server has one account, member@example.com. */
async function openForm(name) {
  const environment = await renderApp({
    configure: ({server}) => server.addAccount(),
  });
  await pressButton(name);
  return environment;
}

async function fillLogin(email, password = PASSWORD) {
  await fillField('E-mail', email);
  await fillField('Password', password);
}

describe('Welcome', () => {
  test('shows the advice disclaimer', async () => {
    await renderApp();

    expect(
      screen.getByText(/not financial, investment, tax or legal advice/),
    ).toBeOnTheScreen();
  });

  test('confirms an account deletion', async () => {
    const {server, services} = await renderSignedInApp({assessments: []});
    server.accounts.clear();

    await resumeApp(services);

    expect(screen.getByText(/Your account has been deleted/)).toBeOnTheScreen();
  });
});

describe('Create account', () => {
  test('starts the trial and opens the assessment intro', async () => {
    await openForm('Create account');
    await fillLogin('new@example.com');

    await pressButton('Create account');

    expect(
      screen.getByText('Your free trial runs until 28 January.'),
    ).toBeOnTheScreen();
  });

  test('trims the e-mail and sends the password as typed', async () => {
    const {server} = await openForm('Create account');
    await fillLogin(' new@example.com ', ' two words ');

    await pressButton('Create account');

    expect(server.getRequests('POST /auth/signup')).toMatchObject([
      {body: {email: 'new@example.com', password: ' two words '}},
    ]);
  });

  test.each([
    ['', PASSWORD, 'Enter your e-mail address.'],
    ['new@example', PASSWORD, 'Enter an address like you@example.com.'],
    ['new@example.com', '1234567', 'Use at least 8 characters.'],
    [
      'Member@example.com',
      PASSWORD,
      'There is already an account with this e-mail.',
    ],
  ])('refuses "%s" with "%s"', async (email, password, expectedMessage) => {
    await openForm('Create account');
    await fillLogin(email, password);

    await pressButton('Create account');

    expect(screen.getByRole('alert')).toHaveTextContent(expectedMessage);
  });

  test('passes the typed e-mail to Sign in', async () => {
    await openForm('Create account');
    await fillField('E-mail', 'member@example.com');

    await pressControl('link', /Sign in/);

    expect(screen.getByLabelText('E-mail')).toHaveDisplayValue(
      'member@example.com',
    );
  });

  test('opens the terms on the server', async () => {
    const {services} = await openForm('Create account');

    await pressControl('link', 'Terms of use');

    expect(services.links.openUrl).toHaveBeenCalledWith(
      'https://api.test/terms',
    );
  });
});

test.each([
  ['Create account', 'new-password'],
  ['Sign in', 'current-password'],
])('%s requests %s autofill', async (formName, expectedAutoComplete) => {
  await openForm(formName);

  expect(screen.getByLabelText('Password')).toHaveProp(
    'autoComplete',
    expectedAutoComplete,
  );
});

describe('Sign in', () => {
  test('submits from the return key of the password field', async () => {
    await openForm('Sign in');
    await fillLogin('member@example.com');

    fireEvent(screen.getByLabelText('Password'), 'submitEditing');
    await advanceTime();

    expect(screen.getByRole('tab', {name: 'Today'})).toBeOnTheScreen();
  });

  test.each([
    [401, 'invalid_credentials', /don’t match an account/],
    [429, 'rate_limited', /Try again in 1 minute/],
  ])('explains a %i %s', async (status, code, expectedMessage) => {
    const {server} = await openForm('Sign in');
    server.failNextRequest('POST /auth/login', status, code);
    await fillLogin('member@example.com');

    await pressButton('Sign in');

    expect(screen.getByRole('alert')).toHaveTextContent(expectedMessage);
  });

  test('keeps the password when offline', async () => {
    const {server} = await openForm('Sign in');
    server.isOffline = true;
    await fillLogin('member@example.com');

    await pressButton('Sign in');

    expect(screen.getByRole('alert')).toHaveTextContent(/can’t reach Footing/);
    expect(screen.getByLabelText('Password')).toHaveDisplayValue(PASSWORD);
  });
});

describe('after the session expires', () => {
  beforeEach(async () => {
    const {server, services} = await renderSignedInApp({assessments: []});
    server.revokeSessions();
    await resumeApp(services);
  });

  test('Sign in says why it appeared', () => {
    expect(screen.getByText(/You were signed out/)).toBeOnTheScreen();
  });

  test('the e-mail is filled in', () => {
    expect(screen.getByLabelText('E-mail')).toHaveDisplayValue(
      'member@example.com',
    );
  });

  test('there is no Back button', () => {
    expect(screen.queryByRole('button', {name: 'Back'})).toBeNull();
  });

  test('Create account is reachable', async () => {
    await pressControl('link', /Create account/);

    expect(screen.getByText('Create your account')).toBeOnTheScreen();
  });
});
