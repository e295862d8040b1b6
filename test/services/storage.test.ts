import {listDates} from '../../src/domain/dates';
import {
  createCheckIn,
  createHabit,
  createWin,
  USER_ID,
} from '../support/factories';
import {
  CHECK_IN,
  createSyncedApp,
  flushPromises,
  listNotes,
} from './createSyncedApp';
import storageFormat1 from './storageFormat1.json';

test('a restart restores the same state', async () => {
  const {app, server} = await createSyncedApp({
    checkIns: [createCheckIn('2026-12-31'), createCheckIn('2027-01-01')],
    weeklyHabits: [createHabit()],
    wins: [createWin(), createWin({type: 'lesson', refId: 'welcome'})],
  });
  server.isOffline = true;
  await app.enqueueMutation(CHECK_IN);
  const expectedState = app.state;

  await app.restartProcess();

  expect(app.state).toEqual(expectedState);
});

test('a deleted win stays deleted after a restart', async () => {
  const win = createWin();
  const {app} = await createSyncedApp({wins: [win]});
  await app.enqueueMutation({type: 'win.delete', winId: win.id});
  await flushPromises();

  await app.restartProcess();

  expect(app.records.wins.size).toBe(0);
});

test('a synced check-in writes the queue, the cursor and one month together', async () => {
  const checkIns = listDates('2026-01-01', 365).map(date =>
    createCheckIn(date),
  );
  const {app, server, services} = await createSyncedApp({checkIns});
  server.interceptNextRequest('POST /sync', handleRequest => {
    const {body} = handleRequest();
    const changedRecords = {
      assessments: [],
      pathEntries: [],
      checkIns: body.checkIns.slice(-1),
    };
    return {
      status: 200,
      body: {...body, ...changedRecords, isFullSnapshot: false},
    };
  });
  const setMany = jest.spyOn(services.storage, 'setMany');

  await app.enqueueMutation(CHECK_IN);
  await flushPromises();

  expect(Object.keys(setMany.mock.lastCall[0])).toEqual([
    `members/${USER_ID}/pendingMutations`,
    `members/${USER_ID}/rejectedMutations`,
    `members/${USER_ID}/snapshot`,
    `members/${USER_ID}/checkIns/2027-01`,
  ]);
});

test('a mutation that cannot be stored is rejected and not shown', async () => {
  const {app, services} = await createSyncedApp();
  services.storage.isFull = true;

  await expect(app.enqueueMutation(CHECK_IN)).rejects.toMatchObject({
    name: 'StorageError',
  });
  expect(listNotes(app.records)).toEqual([]);
});

test('a draft survives a restart', async () => {
  const {app} = await createSyncedApp();
  app.session.store.setDraft('win', {text: 'Half a sentence'});

  await app.restartProcess();

  expect(app.session.store.getDraft('win')).toEqual({text: 'Half a sentence'});
});

test('a draft stays in memory when storage is full', async () => {
  const {app, services} = await createSyncedApp();
  services.storage.isFull = true;

  app.session.store.setDraft('win', {text: 'Half a sentence'});
  await flushPromises();

  expect(app.session.store.getDraft('win')).toEqual({text: 'Half a sentence'});
});

test('opens the synced and pending notes of storage format 1', async () => {
  const {app, services} = await createSyncedApp();
  services.storage.entries.clear();
  for (const [key, value] of Object.entries(storageFormat1)) {
    await services.storage.setItem(key, JSON.stringify(value));
  }

  await app.restartProcess();

  expect(listNotes(app.records)).toEqual(['Synced note', 'Pending note']);
});

test('refuses to open a storage format from a later release', async () => {
  const {app, services} = await createSyncedApp();
  await services.storage.setItem(
    'installation',
    JSON.stringify({id: 'id', formatVersion: 2}),
  );

  await app.restartProcess();

  expect(app.sessionManager.getState()).toEqual({
    status: 'failed',
    error: new Error('Stored formatVersion must be 1, got 2'),
  });
});
