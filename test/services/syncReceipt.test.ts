import {USER_ID} from '../support/factories';
import {CHECK_IN, createSyncedApp, flushPromises} from './createSyncedApp';

const VERIFY_ROUTE = 'POST /entitlement/verify';

async function createAppWithPurchase() {
  const environment = await createSyncedApp();
  const receipt = await environment.services.billing.purchase(
    'footing.monthly',
    USER_ID,
  );
  return {...environment, receipt};
}

test('stores the entitlement of an accepted receipt', async () => {
  const {app, receipt} = await createAppWithPurchase();

  await app.session.syncEngine.submitReceipt(receipt);

  expect(app.records.user.entitlement).toBe('active');
});

test('sends an unanswered receipt again after a restart', async () => {
  const {app, server, receipt} = await createAppWithPurchase();
  server.failNextRequest(VERIFY_ROUTE, 503, 'store_unavailable');
  await app.session.syncEngine.submitReceipt(receipt).catch(() => {});

  await app.restartProcess();
  await app.session.syncEngine.syncNow();

  expect(app.records.user.entitlement).toBe('active');
});

test('rejects with the code of a refused receipt', async () => {
  const {app, server, receipt} = await createAppWithPurchase();
  server.failNextRequest(VERIFY_ROUTE, 409, 'receipt_in_use');

  await expect(
    app.session.syncEngine.submitReceipt(receipt),
  ).rejects.toMatchObject({
    code: 'receipt_in_use',
  });
});

describe('after access has ended on the server but not in the store', () => {
  const AFTER_TRIAL = '2027-01-20T09:00:00Z';

  test('sends the receipt before a mutation', async () => {
    const {app, server, services} = await createAppWithPurchase();
    services.clock.setTime(AFTER_TRIAL);

    await app.enqueueMutation(CHECK_IN);
    await flushPromises();

    expect(server.requests.slice(0, 2).map(({route}) => route)).toEqual([
      VERIFY_ROUTE,
      'POST /sync',
    ]);
  });

  test('holds mutations while the receipt is unanswered', async () => {
    const {app, server, services} = await createAppWithPurchase();
    services.clock.setTime(AFTER_TRIAL);
    server.failNextRequest(VERIFY_ROUTE, 503, 'store_unavailable');

    await app.enqueueMutation(CHECK_IN);
    await flushPromises();

    expect(server.getRequests('POST /sync')).toEqual([]);
  });

  test('does not send a refused receipt again', async () => {
    const {app, server, services} = await createAppWithPurchase();
    services.clock.setTime(AFTER_TRIAL);
    server.failNextRequest(VERIFY_ROUTE, 409, 'receipt_in_use');

    await app.session.syncEngine.syncNow();
    await app.session.syncEngine.syncNow();

    expect(server.getRequests(VERIFY_ROUTE)).toHaveLength(1);
  });
});
