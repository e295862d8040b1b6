import {tapAccountButton} from '../e2e/support/accountTab';
import {expect, test} from '../e2e/support/fixtures';
import {captureScreen, captureScreenVariants} from '../e2e/support/screenshots';

test('account during the trial', async ({page, device}) => {
  await device.openAsDemoMember('day8');
  await page.getByRole('tab', {name: 'Account'}).tap();
  await expect(page.getByText('6 days left')).toBeVisible();
  await captureScreenVariants(page, 'account-trial');

  await device.updateSettings({billingOutcome: 'unreachable'});
  await page.getByRole('button', {name: 'Restore purchases'}).tap();
  await expect(page.getByRole('alert')).toBeVisible();
  await captureScreen(page, 'account-store-unreachable');

  await page.getByText(/^Version/).scrollIntoViewIfNeeded();
  await captureScreenVariants(page, 'account-end');

  await page.getByRole('button', {name: 'Appearance'}).tap();
  await expect(page.getByRole('radio', {name: 'Dark'})).toBeInViewport();
  await captureScreen(page, 'account-appearance');
});

for (const [profile, summary, name] of [
  ['day91', /^Subscribed/, 'account-active'],
  ['lapsed', /^Free trial ended/, 'account-expired'],
] as const) {
  test(name, async ({page, device}) => {
    await device.openAsDemoMember(profile);
    await page.getByRole('tab', {name: 'Account'}).tap();
    await expect(page.getByText(summary)).toBeVisible();
    await captureScreen(page, name);
  });
}

test('signing out with an unsynced change', async ({page, device}) => {
  await device.openAsDemoMember('day8');
  await expect(page.getByRole('button', {name: 'Mark done'})).toBeVisible();
  await device.setOffline(true);
  await page.getByRole('button', {name: 'Mark done'}).tap();
  await tapAccountButton(page, 'Sign out');
  await expect(page.getByRole('alertdialog')).toBeVisible();
  await captureScreenVariants(page, 'account-sign-out');
});

test('data export', async ({page, device}) => {
  await device.openAsDemoMember('day8');
  await tapAccountButton(page, 'Download my data');
  await captureScreen(page, 'account-export');

  await device.setOffline(true);
  await page.getByRole('button', {name: 'Prepare my copy'}).tap();
  await expect(page.getByRole('button', {name: 'Retry'})).toBeVisible();
  await captureScreen(page, 'account-export-failed');

  await device.setOffline(false);
  await page.getByRole('button', {name: 'Retry'}).tap();
  await expect(page.getByText(/^Your copy is ready/)).toBeVisible();
  await captureScreenVariants(page, 'account-export-ready');
});

test('data export being prepared', async ({page, device}) => {
  await device.openAsDemoMember('day8');
  await page.route('**/account/exports', () => {});
  await tapAccountButton(page, 'Download my data');
  await page.getByRole('button', {name: 'Prepare my copy'}).tap();
  await expect(page.getByText(/^Preparing/)).toBeVisible();
  await captureScreen(page, 'account-export-preparing');
});

for (const [row, submitLabel, name] of [
  ['Change password', 'Save password', 'account-password'],
  ['Change e-mail', 'Save e-mail', 'account-email'],
  ['Delete account', 'Delete my account', 'account-delete'],
] as const) {
  test(name, async ({page, device}) => {
    await device.openAsDemoMember('day8');
    await tapAccountButton(page, row);
    await expect(page.getByRole('button', {name: submitLabel})).toBeVisible();
    await captureScreenVariants(page, name);

    await page.getByRole('button', {name: submitLabel}).tap();
    await expect(page.getByRole('alert').first()).toBeVisible();
    await captureScreen(page, `${name}-errors`);
  });
}

test('an account with no password', async ({page, device}) => {
  await page.route('**/sync*', async route => {
    const response = await route.fetch();
    const json = await response.json();
    json.user.hasPassword = false;
    await route.fulfill({response, json});
  });
  await device.openAsDemoMember('day8');
  await tapAccountButton(page, 'Set a password');
  await expect(page.getByRole('button', {name: 'Send code'})).toBeVisible();
  await captureScreen(page, 'account-set-password');
});

test('support', async ({page, device}) => {
  await device.openAsDemoMember('day8');
  await tapAccountButton(page, 'If money feels like too much');
  await expect(page.getByText('A free debt adviser')).toBeVisible();
  await captureScreenVariants(page, 'account-support');
});

test('app lock', async ({page, device}) => {
  await device.openAsDemoMember('day8', {appLockOutcome: 'unavailable'});
  await page.getByRole('tab', {name: 'Account'}).tap();
  const lockSwitch = page.getByRole('switch', {name: 'App lock'});
  await lockSwitch.tap();
  await expect(page.getByText(/^To use the app lock/)).toBeVisible();
  await captureScreen(page, 'account-lock-unavailable');

  await device.updateSettings({appLockOutcome: 'succeed'});
  await lockSwitch.tap();
  await expect(lockSwitch).toBeChecked();
  await device.updateSettings({appLockOutcome: 'fail'});
  await device.restartApp();
  await expect(page.getByRole('button', {name: 'Unlock'})).toBeVisible();
  await captureScreenVariants(page, 'lock');
});
