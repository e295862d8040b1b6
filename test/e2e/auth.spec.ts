import {randomUUID} from 'node:crypto';
import {expect, test} from './support/fixtures';
import {fetchResetCode, fillLogin} from './support/onboarding';

const PASSWORD = 'granite meadow lantern';

test('acceptance 1: a new account gets the assessment intro, no tabs and a 14-day trial', async ({
  page,
  device,
}) => {
  await device.openApp();
  await page.getByRole('button', {name: 'Create account'}).tap();
  await fillLogin(page, {
    email: `${randomUUID()}@example.com`,
    password: PASSWORD,
  });

  await page.getByRole('button', {name: 'Create account'}).tap();

  await expect(page.getByRole('button', {name: 'Begin'})).toBeVisible();
  await expect(
    page.getByText('Your free trial runs until 28 January.'),
  ).toBeVisible();
  await expect(page.getByRole('tab')).toHaveCount(0);
});

test('a common password is refused beside its field', async ({
  page,
  device,
}) => {
  await device.openApp();
  await page.getByRole('button', {name: 'Create account'}).tap();
  await fillLogin(page, {email: 'sam@example.com', password: 'password'});

  await page.getByRole('button', {name: 'Create account'}).tap();

  await expect(page.getByRole('alert')).toHaveText(/easy to guess/);
});

test('a password set with the e-mailed code signs in', async ({
  page,
  device,
  createMember,
}) => {
  const member = await createMember('new');
  await device.openApp();
  await page.getByRole('button', {name: 'Sign in'}).tap();
  await page.getByRole('button', {name: 'Forgot your password?'}).tap();
  await page.getByRole('textbox', {name: 'E-mail'}).fill(member.login.email);
  await page.getByRole('button', {name: 'Send code'}).tap();
  await page.getByRole('textbox', {name: 'New password'}).fill(PASSWORD);
  await page.getByLabel('6-digit code').fill(await fetchResetCode(member));
  await page.getByRole('button', {name: 'Save new password'}).tap();
  await page.getByRole('button', {name: 'Sign in'}).tap();

  await page.getByRole('textbox', {name: 'Password'}).fill(PASSWORD);
  await page.getByRole('button', {name: 'Sign in'}).tap();

  await expect(page.getByRole('button', {name: 'Begin'})).toBeVisible();
});
