import {CHECK_IN, createSyncedApp, flushPromises} from './createSyncedApp';

test('discards a keychain token found on a first launch', async () => {
  const {app, services} = await createSyncedApp();
  services.storage.entries.clear();

  await app.restartProcess();

  expect(services.credentialStore.credentials).toBeNull();
});

test('signing out revokes the session on the server', async () => {
  const {app, server} = await createSyncedApp();

  await app.signOut();
  await flushPromises();

  expect(server.accountsByToken.size).toBe(0);
});

test('signing out offline erases the token and the member’s data', async () => {
  const {app, server, services} = await createSyncedApp();
  server.isOffline = true;

  await app.signOut();

  expect(services.credentialStore.credentials).toBeNull();
  expect(await services.storage.getAllKeys()).toEqual(['installation']);
});

test('a sign-out that cannot remove the token keeps the app lock on', async () => {
  const {app, services} = await createSyncedApp();
  await app.session.store.updateState(({preferences}) => ({
    preferences: {...preferences, isAppLockEnabled: true},
  }));
  jest
    .spyOn(services.credentialStore, 'clearCredentials')
    .mockRejectedValue(new Error('Keychain is unavailable'));

  await app.signOut().catch(() => {});
  await app.restartProcess();

  expect(app.state.preferences.isAppLockEnabled).toBe(true);
});

test('signing out cancels scheduled reminders', async () => {
  const {app, services} = await createSyncedApp();
  await services.push.scheduleLocal({
    id: '2027-01-11',
    title: '',
    body: '',
    fireAt: Infinity,
  });

  await app.signOut();

  expect(await services.push.getScheduledIds()).toEqual([]);
});

test('a 401 ends the session as expired', async () => {
  const {app, server} = await createSyncedApp();
  server.revokeSessions();

  app.session.syncEngine.requestSync();
  await flushPromises();

  expect(app.sessionManager.getState()).toEqual({
    status: 'signedOut',
    reason: 'expired',
    email: 'member@example.com',
  });
});

test('a 401 with account_deleted erases the member’s data', async () => {
  const {app, server, account, services} = await createSyncedApp();
  server.accounts.delete(account);

  await app.enqueueMutation(CHECK_IN);
  await flushPromises();

  expect(await services.storage.getAllKeys()).toEqual(['installation']);
});

test('a portal page does not count as an account deletion', async () => {
  const {app, server} = await createSyncedApp();
  server.interceptNextRequest('POST /account/delete', () => ({
    status: 200,
    body: '<html>Wi-Fi</html>',
  }));

  await expect(
    app.sessionManager.deleteAccount(app.session),
  ).rejects.toMatchObject({
    code: 'invalid_response',
  });
});
