import {FakeBilling} from '../../dev/FakeBilling';
import {
  FakeClock,
  FakeCredentialStore,
  FakeStorage,
} from '../support/fakeDevice';

function createBilling() {
  const clock = new FakeClock('2027-01-14T09:41:00Z');
  const credentialStore = new FakeCredentialStore();
  credentialStore.credentials = {userId: 'user-1', token: 'token'};
  const storage = new FakeStorage();
  const billing = new FakeBilling({clock, credentialStore, storage});
  return {billing, clock, credentialStore};
}

test('a receipt describes one paid period', async () => {
  const {billing} = createBilling();

  const {receipt} = await billing.purchase('footing.yearly', 'user-1');

  expect(JSON.parse(receipt)).toEqual({
    originalTransactionId: 'fake-user-1',
    productId: 'footing.yearly',
    purchasedAt: '2027-01-14T09:41:00.000Z',
    expiresAt: '2028-01-14T09:41:00.000Z',
  });
});

test('a subscription renews for each period that has passed', async () => {
  const {billing, clock} = createBilling();
  await billing.purchase('footing.monthly', 'user-1');

  clock.setTime('2027-03-20T00:00:00Z');

  expect(await billing.currentEntitlement()).toMatchObject({
    expiresAt: '2027-04-14T09:41:00.000Z',
  });
});

test('a subscription without auto-renewal ends with its period', async () => {
  const {billing, clock} = createBilling();
  await billing.purchase('footing.monthly', 'user-1');
  billing.isAutoRenewing = false;

  clock.setTime('2027-02-14T09:41:00Z');

  expect(await billing.currentEntitlement()).toBeNull();
});

test("restore does not return another user's subscription", async () => {
  const {billing, credentialStore} = createBilling();
  await billing.purchase('footing.monthly', 'user-1');

  credentialStore.credentials = {userId: 'user-2', token: 'token'};

  expect(await billing.restore()).toBeNull();
});

test('a slow purchase follows the next outcome', async () => {
  const {billing} = createBilling();
  billing.setOutcome('slow');
  const pendingPurchase = billing.purchase('footing.monthly', 'user-1');
  await jest.runAllTimersAsync();

  billing.setOutcome('cancel');

  expect(await pendingPurchase).toBeNull();
});
