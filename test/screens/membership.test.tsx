import {screen} from '@testing-library/react-native';
import {AccessibilityInfo} from 'react-native';
import {EXPIRED_SUBSCRIBER, EXPIRED_TRIAL_USER} from '../support/accountTab';
import {createUser, USER_ID} from '../support/factories';
import {
  advanceTime,
  openTab,
  renderSignedInApp,
  resumeApp,
} from '../support/renderApp';

const AFTER_TRIAL = '2027-01-20T09:00:00Z';

function querySubscribeButton() {
  return screen.queryByRole('button', {name: 'Subscribe'});
}

test('the paywall appears at the second that the trial ends', async () => {
  await renderSignedInApp({
    now: '2027-01-19T12:00:00Z',
    user: createUser({trialEndsAt: '2027-01-19T12:00:20Z'}),
  });

  await advanceTime(20_000);

  expect(querySubscribeButton()).toBeOnTheScreen();
});

test('the paywall appears on an offline resume after the trial', async () => {
  const {server, services} = await renderSignedInApp();
  server.isOffline = true;

  await resumeApp(services, AFTER_TRIAL);

  expect(querySubscribeButton()).toBeOnTheScreen();
});

test('setting the phone’s clock back does not remove the paywall', async () => {
  const {server, services} = await renderSignedInApp({now: AFTER_TRIAL});
  server.isOffline = true;

  await resumeApp(services, '2027-01-14T09:00:00Z');

  expect(querySubscribeButton()).toBeOnTheScreen();
});

test('an expired member without an assessment reaches the tabs', async () => {
  await renderSignedInApp({user: EXPIRED_TRIAL_USER, assessments: []});

  expect(screen.getAllByRole('tab')).toHaveLength(5);
});

describe('a paid period that only the store knows', () => {
  async function renderWithStorePurchase() {
    const environment = await renderSignedInApp();
    await environment.services.billing.purchase('footing.monthly', USER_ID);
    return environment;
  }

  test('keeps Today open offline', async () => {
    const {server, services} = await renderWithStorePurchase();
    server.isOffline = true;

    await resumeApp(services, AFTER_TRIAL);

    expect(screen.getByRole('button', {name: 'Check in'})).toBeOnTheScreen();
  });

  test('grants no access when it belongs to another account', async () => {
    const {server, services} = await renderWithStorePurchase();
    server.failNextRequest('POST /entitlement/verify', 409, 'receipt_in_use');

    await resumeApp(services, AFTER_TRIAL);

    expect(querySubscribeButton()).toBeOnTheScreen();
  });
});

describe('while the store does not answer', () => {
  beforeEach(() =>
    renderSignedInApp({
      user: EXPIRED_SUBSCRIBER,
      configure: ({services}) =>
        jest
          .spyOn(services.billing, 'currentEntitlement')
          .mockReturnValue(new Promise(() => {})),
    }),
  );

  test('a skeleton precedes the paywall', () => {
    expect(
      screen.getByRole('progressbar', {name: 'Loading your account'}),
    ).toBeOnTheScreen();
  });

  test('the paywall appears after three seconds', async () => {
    await advanceTime(3_000);

    expect(querySubscribeButton()).toBeOnTheScreen();
  });
});

test('only the selected tab’s paywall announces a message', async () => {
  const {services} = await renderSignedInApp();
  await openTab('Calendar');
  services.billing.setOutcome('unreachable');
  const announce = jest.mocked(AccessibilityInfo.announceForAccessibility);
  announce.mockClear();

  await resumeApp(services, AFTER_TRIAL);

  expect(announce.mock.calls).toEqual([
    ['We can’t reach your app store, so we can’t show prices right now.'],
  ]);
});
