import {act, fireEvent, screen} from '@testing-library/react-native';
import {EXPIRED_SUBSCRIBER, EXPIRED_TRIAL_USER} from '../support/accountTab';
import {USER_ID} from '../support/factories';
import {
  advanceTime,
  openTab,
  pressButton,
  pressControl,
  renderSignedInApp,
} from '../support/renderApp';
import type {BillingOutcome} from '../../dev/FakeBilling';

const VERIFY_ROUTE = 'POST /entitlement/verify';
const CONFIRMATION = 'Thank you. Your membership is active.';
const PAYWALL_TITLE = 'Your path is still here';

function renderPaywall(billingOutcome: BillingOutcome = 'succeed') {
  return renderSignedInApp({
    user: EXPIRED_TRIAL_USER,
    configure: ({services}) => services.billing.setOutcome(billingOutcome),
  });
}

describe('offer', () => {
  test.each(['Today', 'Calendar', 'Path'])('replaces the %s tab', async tab => {
    await renderPaywall();

    await openTab(tab);

    expect(screen.getByText(PAYWALL_TITLE)).toBeOnTheScreen();
  });

  test.each([
    [/free trial has ended and nothing was charged/, EXPIRED_TRIAL_USER],
    [/subscription has ended/, EXPIRED_SUBSCRIBER],
  ])('explains %s', async (expectedText, user) => {
    await renderSignedInApp({user});

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  test('links to Wins', async () => {
    await renderPaywall();

    await pressButton('See my wins');

    expect(screen.getByRole('tab', {name: 'Wins'})).toBeSelected();
  });

  test('disables Subscribe while prices load', async () => {
    await renderPaywall('slow');

    expect(screen.getByLabelText('Loading prices')).toBeOnTheScreen();
    expect(screen.getByRole('button', {name: 'Subscribe'})).toBeDisabled();
  });

  test('loads prices again after the store was unreachable', async () => {
    const {services} = await renderPaywall('unreachable');
    services.billing.setOutcome('succeed');

    await pressButton('Retry');

    expect(screen.getByRole('radio', {name: /£59.99 \/ year/})).toBeChecked();
  });

  test('shows the monthly cost of the yearly plan', async () => {
    await renderPaywall();

    expect(screen.getByText('£5.00 a month')).toBeOnTheScreen();
  });

  test('states the renewal terms of the selected plan', async () => {
    await renderPaywall();

    await pressControl('radio', /Monthly/);

    expect(screen.getByText(/Renews at £7.99 a month/)).toBeOnTheScreen();
  });
});

describe('purchase', () => {
  test('sends the selected product and the user id to the store', async () => {
    const {services} = await renderPaywall();
    const purchaseSpy = jest.spyOn(services.billing, 'purchase');
    await pressControl('radio', /Monthly/);

    await pressButton('Subscribe');

    expect(purchaseSpy.mock.calls).toEqual([['footing.monthly', USER_ID]]);
  });

  test('starts once on a double tap', async () => {
    const {services} = await renderPaywall();
    const purchaseSpy = jest.spyOn(services.billing, 'purchase');
    const button = screen.getByRole('button', {name: 'Subscribe'});

    await act(async () => {
      fireEvent.press(button);
      fireEvent.press(button);
    });
    await advanceTime();

    expect(purchaseSpy).toHaveBeenCalledTimes(1);
  });

  test('is confirmed after the paywall unmounts', async () => {
    await renderPaywall();

    await pressButton('Subscribe');

    expect(screen.queryByText(PAYWALL_TITLE)).toBeNull();
    expect(screen.getByText(CONFIRMATION)).toBeOnTheScreen();
  });

  test.each([
    ['cancel', /Purchase cancelled. Nothing was charged/],
    ['fail', /couldn’t complete the purchase/],
  ] as const)('reports the store outcome %s', async (outcome, expectedText) => {
    await renderPaywall(outcome);

    await pressButton('Subscribe');

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  test.each([
    ['invalid_receipt', 422, /couldn’t confirm this purchase/],
    ['receipt_in_use', 409, /belongs to another Footing account/],
  ] as const)(
    'reports the server error %s',
    async (code, status, expectedText) => {
      const {server} = await renderPaywall();
      server.failNextRequest(VERIFY_ROUTE, status, code);

      await pressButton('Subscribe');

      expect(screen.getByRole('alert')).toHaveTextContent(expectedText);
    },
  );

  test('points to Restore when the receipt cannot be stored', async () => {
    const {services} = await renderPaywall();
    services.storage.isFull = true;

    await pressButton('Subscribe');

    expect(screen.getByRole('alert')).toHaveTextContent(/Restore purchases/);
  });
});

describe('purchase that the server has not answered', () => {
  async function purchaseOffline() {
    const {server} = await renderPaywall();
    server.isOffline = true;
    await pressButton('Subscribe');
    server.isOffline = false;
    return server;
  }

  test('is reported as safe, with no way to pay again', async () => {
    await purchaseOffline();

    expect(screen.getByText(/Your purchase is safe/)).toBeOnTheScreen();
    expect(screen.queryByRole('button', {name: 'Subscribe'})).toBeNull();
  });

  test('is confirmed by Check again', async () => {
    await purchaseOffline();

    await pressButton('Check again');

    expect(screen.getByRole('button', {name: 'Check in'})).toBeOnTheScreen();
  });

  test('shows a rejection that arrives in a later retry', async () => {
    const server = await purchaseOffline();
    server.failNextRequest(VERIFY_ROUTE, 409, 'receipt_in_use');

    await advanceTime(5_000);

    expect(screen.getByRole('alert')).toHaveTextContent(
      /another Footing account/,
    );
  });
});

describe('restore', () => {
  test('activates a subscription bought on another device', async () => {
    const {services} = await renderPaywall();
    await services.billing.purchase('footing.yearly', USER_ID);

    await pressButton('Restore purchases');

    expect(screen.getByText(CONFIRMATION)).toBeOnTheScreen();
  });

  test('reports that the store has no subscription', async () => {
    await renderPaywall();

    await pressButton('Restore purchases');

    expect(screen.getByText(/no current subscription/)).toBeOnTheScreen();
  });
});

describe('restore of a subscription that has ended', () => {
  async function renderWithExpiredReceipt() {
    const {server, services} = await renderPaywall();
    jest
      .spyOn(services.billing, 'restore')
      .mockResolvedValue({platform: 'ios', receipt: 'expired-receipt'});
    server.interceptNextRequest(VERIFY_ROUTE, () => ({
      status: 200,
      body: EXPIRED_TRIAL_USER,
    }));
    return server;
  }

  test('is not confirmed', async () => {
    await renderWithExpiredReceipt();

    await pressButton('Restore purchases');

    expect(screen.getByText(/no current subscription/)).toBeOnTheScreen();
  });

  test('offers Subscribe again once a retry is answered', async () => {
    const server = await renderWithExpiredReceipt();
    server.isOffline = true;
    await pressButton('Restore purchases');
    server.isOffline = false;

    await pressButton('Check again');

    expect(screen.getByRole('button', {name: 'Subscribe'})).toBeEnabled();
  });
});
