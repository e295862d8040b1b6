import {calculateBackoffMs} from '../../src/services/sync/backoff';
import {createErrorResponse} from '../support/server/messages';
import {CHECK_IN, createSyncedApp, flushPromises} from './createSyncedApp';

function createRateLimitResponse() {
  return {
    ...createErrorResponse(429, 'rate_limited'),
    headers: {'retry-after': '60'},
  };
}

test('does not pull while mutations are pending', async () => {
  const {app, server} = await createSyncedApp();
  server.failNextRequest('POST /sync', 500, 'internal_error');
  await app.enqueueMutation(CHECK_IN);
  await flushPromises();

  await app.session.syncEngine.syncNow();

  expect(server.requests.map(({route}) => route)).toEqual([
    'POST /sync',
    'POST /sync',
  ]);
});

test('pushes at most 200 mutations in a request', async () => {
  const {app, server} = await createSyncedApp();
  server.isOffline = true;
  for (let index = 0; index < 201; index++) {
    await app.enqueueMutation({type: 'win.delete', winId: `win-${index}`});
  }
  await flushPromises();
  server.isOffline = false;

  await app.session.syncEngine.syncNow();

  expect(server.requests.map(({body}) => body.mutations.length)).toEqual([
    200, 1,
  ]);
});

test('combines the requests made during a sync into one more sync', async () => {
  const {app, server} = await createSyncedApp();
  const resumeRequest = server.suspendNextRequest('GET /sync');
  app.session.syncEngine.requestSync();
  await flushPromises();

  app.session.syncEngine.requestSync();
  app.session.syncEngine.requestSync();
  resumeRequest();
  await flushPromises();

  expect(server.getRequests('GET /sync')).toHaveLength(2);
});

test('ignores a live update for the cursor that it already has', async () => {
  const {app, server} = await createSyncedApp();

  await app.session.syncEngine.requestSyncTo(app.state.snapshot.cursor);
  await flushPromises();

  expect(server.requests).toEqual([]);
});

test('moves a rejected mutation out of the queue with its text', async () => {
  const {app, server} = await createSyncedApp();
  server.rejectionCode = 'check_in_backdated';

  await app.enqueueMutation(CHECK_IN);
  await flushPromises();

  expect(app.state).toMatchObject({
    pendingMutations: [],
    rejectedMutations: [{code: 'check_in_backdated', mutation: CHECK_IN}],
  });
});

test.each([
  [14_999, undefined],
  [15_000, 'unreachable'],
])(
  'after %i ms without a response the error code is %s',
  async (durationMs, expectedCode) => {
    const {app, server} = await createSyncedApp();
    server.suspendNextRequest('GET /sync');

    app.session.syncEngine.requestSync();
    await jest.advanceTimersByTimeAsync(durationMs);

    expect(app.session.syncEngine.getState().error?.code).toBe(expectedCode);
  },
);

test.each([
  [59_999, 1],
  [60_000, 2],
])(
  '%i ms after Retry-After: 60 it has sent %i requests',
  async (durationMs, expectedCount) => {
    const {app, server} = await createSyncedApp();
    server.interceptNextRequest('POST /sync', createRateLimitResponse);
    await app.enqueueMutation(CHECK_IN);
    await flushPromises();

    app.session.syncEngine.requestSync();
    await jest.advanceTimersByTimeAsync(durationMs);

    expect(server.requests).toHaveLength(expectedCount);
  },
);

test.each([
  [1, 0, 1_000],
  [1, 0.5, 1_500],
  [4, 0, 8_000],
  [50, 0.5, 225_000],
])(
  'failure %i with random %d backs off for %i ms',
  (failureCount, random, expectedMs) => {
    expect(calculateBackoffMs(failureCount, random)).toBe(expectedMs);
  },
);
