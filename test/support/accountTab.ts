import {createUser} from './factories';
import {openTab, renderSignedInApp} from './renderApp';

const PAST_TRIAL = {
  createdAt: '2026-11-01T12:00:00.000Z',
  trialEndsAt: '2026-11-15T12:00:00.000Z',
};

export const EXPIRED_TRIAL_USER = createUser({
  ...PAST_TRIAL,
  entitlement: 'expired',
});

export const EXPIRED_SUBSCRIBER = createUser({
  ...PAST_TRIAL,
  entitlement: 'expired',
  entitlementEndsAt: '2027-01-10T12:00:00.000Z',
});

export const ACTIVE_SUBSCRIBER = createUser({
  ...PAST_TRIAL,
  entitlement: 'active',
  entitlementEndsAt: '2027-02-10T12:00:00.000Z',
});

export async function renderAccountTab(
  options?: Parameters<typeof renderSignedInApp>[0],
) {
  const environment = await renderSignedInApp(options);
  await openTab('Account');
  return environment;
}
