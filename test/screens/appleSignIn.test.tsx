import {screen} from '@testing-library/react-native';
import {Button} from '../../src/components/Button';
import {pressButton, renderApp} from '../support/renderApp';

const CREDENTIAL = {
  identityToken: 'token',
  nonce: 'nonce',
  authorizationCode: 'code',
};

function FakeAppleButton({onPress}) {
  return <Button title="Continue with Apple" onPress={onPress} />;
}

async function openForm(name, requestCredential) {
  const environment = await renderApp({
    configure: ({services}) => {
      services.appleSignIn = {Button: FakeAppleButton, requestCredential};
    },
  });
  await pressButton(name);
  return environment;
}

test.each(['Create account', 'Sign in'])(
  'the Apple button on %s starts a session',
  async formName => {
    await openForm(formName, async () => CREDENTIAL);

    await pressButton('Continue with Apple');

    expect(screen.getByRole('button', {name: 'Begin'})).toBeOnTheScreen();
  },
);

test('the section is absent without the Apple service', async () => {
  await renderApp();

  await pressButton('Sign in');

  expect(screen.queryByText('or')).toBeNull();
});

test('cancelling the Apple sheet shows no error', async () => {
  await openForm('Sign in', async () => null);

  await pressButton('Continue with Apple');

  expect(screen.queryByRole('alert')).toBeNull();
});

test('a failure of the Apple sheet suggests e-mail', async () => {
  await openForm('Sign in', () => Promise.reject(new Error('error 1000')));

  await pressButton('Continue with Apple');

  expect(screen.getByRole('alert')).toHaveTextContent(/or use your e-mail/);
});

test('a registered e-mail suggests its password', async () => {
  const {server} = await openForm('Sign in', async () => CREDENTIAL);
  server.failNextRequest('POST /auth/apple', 409, 'email_already_registered');

  await pressButton('Continue with Apple');

  expect(screen.getByRole('alert')).toHaveTextContent(
    /Sign in with its password/,
  );
});
