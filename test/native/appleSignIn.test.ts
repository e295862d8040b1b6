import {appleAuth} from '@invertase/react-native-apple-authentication';
import {appleSignIn} from '../../src/services/native/appleSignIn';

let performRequest;

function createNativeError(code) {
  return Object.assign(new Error('Authorization failed'), {code});
}

beforeEach(() => {
  performRequest = jest.spyOn(appleAuth, 'performRequest');
});

test('returns only the fields that the server verifies', async () => {
  performRequest.mockResolvedValue({
    identityToken: 'token',
    nonce: 'raw-nonce',
    authorizationCode: 'code',
    email: 'member@example.com',
  });

  expect(await appleSignIn.requestCredential()).toEqual({
    identityToken: 'token',
    nonce: 'raw-nonce',
    authorizationCode: 'code',
  });
});

test('returns null when the sheet is cancelled', async () => {
  performRequest.mockRejectedValue(createNativeError(appleAuth.Error.CANCELED));

  expect(await appleSignIn.requestCredential()).toBeNull();
});

test('rejects when authorization fails', async () => {
  performRequest.mockRejectedValue(createNativeError(appleAuth.Error.FAILED));

  await expect(appleSignIn.requestCredential()).rejects.toThrow(
    'Authorization failed',
  );
});

test('rejects a response without an identity token', async () => {
  performRequest.mockResolvedValue({
    identityToken: null,
    authorizationCode: 'code',
  });

  await expect(appleSignIn.requestCredential()).rejects.toThrow(
    'Apple returned no identityToken',
  );
});
