import {createUser} from '../support/factories';
import {PASSWORD} from '../support/server/FakeServer';
import {
  CHECK_IN,
  createSyncedApp,
  flushPromises,
  listNotes,
  LOGIN,
} from './createSyncedApp';

const OTHER_USER = createUser({id: 'other-user', email: 'other@example.com'});
const OTHER_LOGIN = {email: OTHER_USER.email, password: PASSWORD};

function dropRequest() {
  throw new Error('Network Error');
}

function dropResponse(handleRequest) {
  handleRequest();
  throw new Error('Network Error');
}

function duplicateRequest(handleRequest) {
  handleRequest();
  return handleRequest();
}

test.each([
  ['a dropped request', dropRequest],
  ['a response lost after the commit', dropResponse],
  ['a duplicated request', duplicateRequest],
  ['a 500', () => ({status: 500, body: {code: 'internal_error', message: ''}})],
  ['a request that is never answered', () => new Promise(() => {})],
  [
    'a portal page with status 200',
    () => ({status: 200, body: '<html>Wi-Fi</html>'}),
  ],
  [
    'unrelated JSON with status 200',
    () => ({status: 200, body: {captive: true}}),
  ],
])(
  'after %s, the server and the device hold the check-in once',
  async (_name, fault) => {
    const {app, server, account} = await createSyncedApp();
    server.interceptNextRequest('POST /sync', fault);

    await app.enqueueMutation(CHECK_IN);
    await jest.advanceTimersByTimeAsync(20_000);

    expect(listNotes(account.snapshot)).toEqual(['On the train']);
    expect(listNotes(app.records)).toEqual(['On the train']);
  },
);

test('after a 401, signing in again uploads the queue', async () => {
  const {app, server, account} = await createSyncedApp();
  server.revokeSessions();
  await app.enqueueMutation(CHECK_IN);
  await flushPromises();

  await app.sessionManager.signIn(LOGIN);
  await app.session.syncEngine.syncNow();

  expect(listNotes(account.snapshot)).toEqual(['On the train']);
});

test('a kill between storing a mutation and storing its result loses nothing', async () => {
  const {app, server} = await createSyncedApp();
  server.interceptNextRequest('POST /sync', async handleRequest => {
    const response = handleRequest();
    await app.restartProcess();
    return response;
  });
  await app.enqueueMutation(CHECK_IN);
  await flushPromises();

  await app.session.syncEngine.syncNow();

  expect(listNotes(app.records)).toEqual(['On the train']);
});

test('a mutation enqueued during a sync is uploaded after it', async () => {
  const {app, server, account} = await createSyncedApp();
  const resumeRequest = server.suspendNextRequest('POST /sync');
  await app.enqueueMutation({type: 'lesson.finish', lessonId: 'welcome'});
  await flushPromises();

  await app.enqueueMutation(CHECK_IN);
  resumeRequest();
  await flushPromises();

  expect(listNotes(account.snapshot)).toEqual(['On the train']);
});

test('a response that arrives after sign-out is not stored', async () => {
  const {app, server, services} = await createSyncedApp();
  server.interceptNextRequest('POST /sync', async handleRequest => {
    const response = handleRequest();
    await app.signOut();
    return response;
  });

  await app.enqueueMutation(CHECK_IN);
  await flushPromises();

  expect(await services.storage.getAllKeys()).toEqual(['installation']);
});

test('another account neither sees nor uploads the queue left by a 401', async () => {
  const {app, server} = await createSyncedApp();
  const otherAccount = server.addAccount({user: OTHER_USER});
  server.revokeSessions();
  await app.enqueueMutation(CHECK_IN);
  await flushPromises();

  await app.sessionManager.signIn(OTHER_LOGIN);
  await app.session.syncEngine.syncNow();

  expect(listNotes(app.records)).toEqual([]);
  expect(listNotes(otherAccount.snapshot)).toEqual([]);
});

test('a late 401 for the previous account leaves the next one signed in', async () => {
  const {app, server} = await createSyncedApp();
  server.addAccount({user: OTHER_USER});
  const resumeRequest = server.suspendNextRequest('GET /sync');
  app.session.syncEngine.requestSync();
  await flushPromises();
  await app.signOut();
  await app.sessionManager.signIn(OTHER_LOGIN);

  resumeRequest();
  await flushPromises();

  expect(app.session.userId).toBe('other-user');
});

test('a late sign-in response does not replace the open session', async () => {
  const {app, server} = await createSyncedApp();
  server.addAccount({user: OTHER_USER});
  await app.signOut();
  const resumeRequest = server.suspendNextRequest('POST /auth/login');
  const slowSignIn = app.sessionManager.signIn(LOGIN);
  await flushPromises();
  await app.sessionManager.signIn(OTHER_LOGIN);

  resumeRequest();
  await slowSignIn;

  expect(app.session.userId).toBe('other-user');
});
