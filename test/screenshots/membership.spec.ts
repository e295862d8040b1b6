import {tapAccountButton} from '../e2e/support/accountTab';
import {expect, test} from '../e2e/support/fixtures';
import {captureScreen, captureScreenVariants} from '../e2e/support/screenshots';

test('paywall while prices load', async ({page, device}) => {
  await device.openAsDemoMember('lapsed', {billingOutcome: 'slow'});
  await expect(page.getByLabel('Loading prices')).toBeVisible();
  await captureScreen(page, 'paywall-loading');

  await device.updateSettings({billingOutcome: 'unreachable'});
  await expect(page.getByRole('button', {name: 'Retry'})).toBeVisible();
  await captureScreen(page, 'paywall-store-unreachable');
});

test('paywall through a purchase', async ({page, device}) => {
  await device.openAsDemoMember('lapsed');
  const subscribeButton = page.getByRole('button', {name: 'Subscribe'});
  await expect(subscribeButton).toBeEnabled();
  await captureScreenVariants(page, 'paywall');

  await page.getByRole('button', {name: 'Restore purchases'}).tap();
  await expect(page.getByText(/no current subscription/)).toBeVisible();
  await captureScreen(page, 'paywall-nothing-to-restore');

  await device.updateSettings({billingOutcome: 'slow'});
  await subscribeButton.tap();
  await expect(subscribeButton).toHaveAttribute('aria-busy', 'true');
  await captureScreen(page, 'paywall-purchasing');

  await device.updateSettings({billingOutcome: 'cancel'});
  await expect(page.getByText(/^Purchase cancelled/)).toBeVisible();
  await captureScreen(page, 'paywall-cancelled');

  await device.updateSettings({billingOutcome: 'fail'});
  await subscribeButton.tap();
  await expect(page.getByRole('alert')).toBeVisible();
  await captureScreenVariants(page, 'paywall-failed');

  await device.updateSettings({billingOutcome: 'succeed'});
  await subscribeButton.tap();
  await expect(page.getByText(/membership is active/)).toBeVisible();
  await captureScreen(page, 'paywall-subscribed');
});

test('paywall with an unconfirmed purchase', async ({page, device}) => {
  await device.openAsDemoMember('lapsed');
  await expect(page.getByRole('button', {name: 'Subscribe'})).toBeEnabled();
  await device.setOffline(true);
  await page.getByRole('button', {name: 'Subscribe'}).tap();
  await expect(page.getByText(/^Your purchase is safe/)).toBeVisible();
  await captureScreen(page, 'paywall-unconfirmed');
});

test('subscribing during the trial', async ({page, device, clock}) => {
  await device.openAsDemoMember('day8', {isAutoRenewing: false});
  await tapAccountButton(page, 'Subscribe');
  await page.getByRole('radio', {name: 'Monthly'}).tap();
  await captureScreenVariants(page, 'subscribe');

  await page.getByRole('button', {name: 'Subscribe'}).tap();
  await page.getByRole('tab', {name: 'Path'}).tap();
  await clock.advanceTime({days: 40});
  await expect(
    page.getByText(/^Your subscription has ended/).last(),
  ).toBeVisible();
  await expect(page.getByText(/membership is active/)).toBeHidden();
  await expect(device.notification).toBeHidden();
  await captureScreen(page, 'paywall-subscription-ended');
});
