import {createAppLock} from '../../src/services/native/appLock';

function createFakeKeychain({hasPasscode = true, biometryType = null} = {}) {
  const items = new Map();
  return {
    items,
    ACCESSIBLE: {},
    ACCESS_CONTROL: {
      BIOMETRY_ANY: 'BiometryAny',
      BIOMETRY_ANY_OR_DEVICE_PASSCODE: 'BiometryAnyOrDevicePasscode',
    },
    isPasscodeAuthAvailable: async () => hasPasscode,
    getSupportedBiometryType: async () => biometryType,
    setGenericPassword: jest.fn(async (username, password, {service}) => {
      items.set(service, {username, password});
    }),
    getGenericPassword: jest.fn(
      async ({service}) => items.get(service) ?? false,
    ),
    resetGenericPassword: async ({service}) => items.delete(service),
  };
}

function getLastWriteOptions(keychain) {
  const [, , options] = keychain.setGenericPassword.mock.lastCall;
  return options;
}

describe('isAvailable', () => {
  test.each([
    {hasPasscode: true, biometryType: null, expected: true},
    {hasPasscode: false, biometryType: 'Fingerprint', expected: true},
    {hasPasscode: false, biometryType: null, expected: false},
  ])(
    'is $expected with hasPasscode $hasPasscode and biometryType $biometryType',
    async ({expected, ...device}) => {
      const appLock = createAppLock(createFakeKeychain(device));

      expect(await appLock.isAvailable()).toBe(expected);
    },
  );
});

describe('authenticateUser', () => {
  test('succeeds when the protected item is read', async () => {
    const appLock = createAppLock(createFakeKeychain());

    expect(await appLock.authenticateUser()).toBe(true);
  });

  test.each([
    {hasPasscode: true, expected: 'BiometryAnyOrDevicePasscode'},
    {hasPasscode: false, expected: 'BiometryAny'},
  ])(
    'protects the item with $expected when hasPasscode is $hasPasscode',
    async ({hasPasscode, expected}) => {
      const keychain = createFakeKeychain({hasPasscode, biometryType: 'Face'});

      await createAppLock(keychain).authenticateUser();

      expect(getLastWriteOptions(keychain).accessControl).toBe(expected);
    },
  );

  test.each(['setGenericPassword', 'getGenericPassword'])(
    'fails when the prompt of %s is cancelled',
    async methodName => {
      const keychain = createFakeKeychain();
      keychain[methodName].mockRejectedValue({code: 'E_AUTH_CANCELED'});

      expect(await createAppLock(keychain).authenticateUser()).toBe(false);
    },
  );

  test('fails when the written item is not found', async () => {
    const keychain = createFakeKeychain();
    keychain.getGenericPassword.mockResolvedValue(false);

    expect(await createAppLock(keychain).authenticateUser()).toBe(false);
  });

  test('succeeds after the passcode is removed from the device', async () => {
    const keychain = createFakeKeychain({hasPasscode: false});
    keychain.setGenericPassword.mockRejectedValue({code: 'E_PASSCODE_NOT_SET'});

    expect(await createAppLock(keychain).authenticateUser()).toBe(true);
  });

  test('does not reuse the key of an earlier prompt', async () => {
    const keychain = createFakeKeychain();
    const appLock = createAppLock(keychain);
    await appLock.authenticateUser();
    const firstService = getLastWriteOptions(keychain).service;

    await appLock.authenticateUser();

    expect(getLastWriteOptions(keychain).service).not.toBe(firstService);
  });

  test('deletes the item after a cancelled prompt', async () => {
    const keychain = createFakeKeychain();
    keychain.getGenericPassword.mockRejectedValue({code: 'E_AUTH_CANCELED'});

    await createAppLock(keychain).authenticateUser();

    expect(keychain.items.size).toBe(0);
  });
});
