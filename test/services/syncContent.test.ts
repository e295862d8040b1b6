import {createContent, LESSON_BODY} from '../support/content';
import {createUser} from '../support/factories';
import {createSyncedApp, flushPromises} from './createSyncedApp';

test('downloads the unlocked lessons only', async () => {
  const {app} = await createSyncedApp();

  expect([...app.state.cachedLessons.keys()].sort()).toEqual([
    'avoidance',
    'first-look',
    'welcome',
  ]);
});

test('downloads no lessons for an expired member', async () => {
  const {app} = await createSyncedApp({
    user: createUser({
      entitlement: 'expired',
      trialEndsAt: '2027-01-13T00:00:00Z',
    }),
  });

  expect(app.state.cachedLessons.size).toBe(0);
});

test('downloads only the new lesson after an unlock', async () => {
  const {app, server, services} = await createSyncedApp();
  services.clock.setTime('2027-01-19T00:00:00Z');

  await app.session.syncEngine.syncNow();

  expect(server.requests.map(({route}) => route)).toEqual([
    'GET /sync',
    'GET /lessons/one-home',
  ]);
});

test('reloads cached lessons when contentVersion changes', async () => {
  const {app, server} = await createSyncedApp();
  server.content = createContent({contentVersion: 2});

  await app.session.syncEngine.syncNow();

  expect(app.state.cachedLessons.get('welcome').contentVersion).toBe(2);
});

test('keeps the previous body when reloading a lesson fails', async () => {
  const {app, server} = await createSyncedApp();
  server.content = createContent({contentVersion: 2});
  server.failNextRequest('GET /lessons/welcome', 500, 'internal_error');

  app.session.syncEngine.requestSync();
  await flushPromises();

  expect(app.state.cachedLessons.get('welcome').body).toEqual(LESSON_BODY);
});
