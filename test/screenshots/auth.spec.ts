import {expect, test} from '../e2e/support/fixtures';
import {fetchResetCode, fillLogin} from '../e2e/support/onboarding';
import {captureScreen, captureScreenVariants} from '../e2e/support/screenshots';

const LOGIN = {email: 'sam@example.com', password: 'granite meadow lantern'};

test('welcome', async ({page, device}) => {
  await device.openApp();
  await expect(page.getByRole('button', {name: 'Sign in'})).toBeVisible();
  await captureScreenVariants(page, 'welcome');
});

test('welcome after a deletion', async ({page, device}) => {
  const member = await device.openAsDemoMember('new');
  await expect(page.getByRole('button', {name: 'Begin'})).toBeVisible();
  await device.setOffline(true);
  await member.api.account.requestDeletion();
  await device.setOffline(false);
  await expect(page.getByText(/has been deleted/)).toBeVisible();
  await captureScreen(page, 'welcome-deleted');
});

test('create account', async ({page, device, createMember}) => {
  const member = await createMember('new');
  const createButton = page.getByRole('button', {name: 'Create account'});
  await device.openApp();
  await createButton.tap();
  await captureScreenVariants(page, 'create-account');

  await fillLogin(page, {email: 'sam@example', password: 'short'});
  await createButton.tap();
  await expect(page.getByRole('alert')).toHaveCount(2);
  await captureScreen(page, 'create-account-errors');

  await fillLogin(page, member.login);
  await createButton.tap();
  await expect(page.getByText(/already an account/)).toBeVisible();
  await captureScreen(page, 'create-account-email-taken');

  await page.route('**/auth/signup', () => {});
  await fillLogin(page, LOGIN);
  await createButton.tap();
  await captureScreen(page, 'create-account-submitting');
});

test('sign in', async ({page, device}) => {
  const signInButton = page.getByRole('button', {name: 'Sign in'});
  await device.openApp();
  await signInButton.tap();
  await captureScreenVariants(page, 'sign-in');

  await fillLogin(page, LOGIN);
  await signInButton.tap();
  await expect(page.getByText(/don’t match/)).toBeVisible();
  await captureScreen(page, 'sign-in-wrong-password');

  await page.route('**/auth/login', route =>
    route.fulfill({status: 429, json: {code: 'rate_limited', message: ''}}),
  );
  await signInButton.tap();
  await expect(page.getByText(/a lot of attempts/)).toBeVisible();
  await captureScreen(page, 'sign-in-rate-limited');

  await device.setOffline(true);
  await signInButton.tap();
  await expect(page.getByText(/can’t reach Footing/)).toBeVisible();
  await captureScreen(page, 'sign-in-offline');
});

test('expired session and password reset', async ({page, device}) => {
  const member = await device.openAsDemoMember('new');
  await expect(page.getByRole('button', {name: 'Begin'})).toBeVisible();
  await device.setOffline(true);
  await member.api.account.changePassword({
    currentPassword: member.login.password,
    newPassword: LOGIN.password,
  });
  await device.setOffline(false);
  await expect(page.getByText(/You were signed out/)).toBeVisible();
  await captureScreen(page, 'sign-in-session-expired');

  await page.getByRole('button', {name: 'Forgot your password?'}).tap();
  await captureScreen(page, 'password-reset-request');

  await page.getByRole('button', {name: 'Send code'}).tap();
  await page.getByRole('button', {name: 'Send a new code'}).tap();
  await expect(page.getByText(/A new code is on its way/)).toBeVisible();
  await page.getByLabel('6-digit code').fill(await fetchResetCode(member));
  await page.getByRole('textbox', {name: 'New password'}).fill(LOGIN.password);
  await captureScreen(page, 'password-reset-code');

  await page.getByRole('button', {name: 'Save new password'}).tap();
  await expect(page.getByText('Your new password is saved')).toBeVisible();
  await captureScreen(page, 'password-reset-done');
});
