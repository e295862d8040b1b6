import {tapAccountButton} from './support/accountTab';
import {START_INSTANT} from './support/constants';
import {expect, test} from './support/fixtures';
import {signInMember} from './support/Member';

test('acceptance 3: ten days after an assessment, Retake is disabled for 80 more', async ({
  page,
  device,
  clock,
  createMember,
}) => {
  await clock.setTime('2027-01-04T09:00');
  const member = await createMember('new');
  await member.submitAssessment(() => 1);
  await clock.setTime(START_INSTANT);
  await device.openAsMember(member);

  await page.getByRole('tab', {name: 'Account'}).tap();

  const retakeRow = page.getByRole('button', {name: 'Retake assessment'});
  await expect(retakeRow).toBeDisabled();
  await expect(retakeRow).toContainText('Available on 4 April');
});

test('acceptance 11: after the trial, Path shows the paywall and Wins still loads', async ({
  page,
  device,
}) => {
  const member = await device.openAsDemoMember('lapsed');
  const {wins} = await member.fetchSnapshot();
  const [latestWin] = wins.sort((left, right) =>
    right.date.localeCompare(left.date),
  );

  await page.getByRole('tab', {name: 'Path'}).tap();
  await expect(page.getByRole('button', {name: 'Subscribe'})).toBeEnabled();

  await page.getByRole('button', {name: 'See my wins'}).tap();
  await expect(page.getByText(latestWin!.text).first()).toBeVisible();
});

test('acceptance 12: deleting the account signs out, and signing in fails', async ({
  page,
  device,
}) => {
  const {login} = await device.openAsDemoMember('day8');
  await tapAccountButton(page, 'Delete account');

  await page.getByLabel('Type DELETE to confirm').fill('DELETE');
  await page.getByRole('button', {name: 'Delete my account'}).tap();

  await page.getByRole('button', {name: 'Sign in'}).tap();
  await page.getByLabel('E-mail').fill(login.email);
  await page.getByLabel('Password', {exact: true}).fill(login.password);
  await page.getByRole('button', {name: 'Sign in'}).tap();
  await expect(page.getByRole('alert')).toHaveText(
    'That e-mail and password don’t match an account.',
  );
});

test('an expired member who subscribes gets the path back', async ({
  page,
  device,
}) => {
  const member = await device.openAsDemoMember('lapsed');
  await page.getByRole('tab', {name: 'Path'}).tap();

  await page.getByRole('radio', {name: 'Monthly'}).tap();
  await page.getByRole('button', {name: 'Subscribe'}).tap();

  await expect(
    page.getByRole('heading', {name: 'Your path', exact: true}),
  ).toBeVisible();
  expect((await member.fetchSnapshot()).user).toMatchObject({
    entitlement: 'active',
    entitlementEndsAt: expect.stringMatching(/^2027-02-14T/),
  });
});

test('a purchase made offline is confirmed on reconnection', async ({
  page,
  device,
}) => {
  const member = await device.openAsDemoMember('lapsed');
  await page.getByRole('tab', {name: 'Path'}).tap();
  await device.setOffline(true);
  await page.getByRole('button', {name: 'Subscribe'}).tap();
  await expect(page.getByRole('button', {name: 'Check again'})).toBeVisible();

  await device.setOffline(false);

  await expect(
    page.getByRole('heading', {name: 'Your path', exact: true}),
  ).toBeVisible();
  expect((await member.fetchSnapshot()).user.entitlement).toBe('active');
});

test('an expired member downloads their data as a ZIP archive', async ({
  page,
  device,
  request,
}) => {
  await device.openAsDemoMember('lapsed');
  await tapAccountButton(page, 'Download my data');

  await page.getByRole('button', {name: 'Prepare my copy'}).tap();
  await page.getByRole('button', {name: 'Download ZIP file'}).tap();

  await expect.poll(() => device.openedUrls).toHaveLength(1);
  const response = await request.get(device.openedUrls[0]!);
  const archive = (await response.body()).toString('latin1');
  expect(archive.slice(0, 2)).toBe('PK');
  expect(archive).toContain('check-ins.csv');
});

test('a changed password signs in', async ({page, device, clock}) => {
  const {login} = await device.openAsDemoMember('day8');
  const password = 'harbour pebble violin';
  await tapAccountButton(page, 'Change password');

  await page.getByLabel('Current password').fill(login.password);
  await page.getByLabel('New password').fill(password);
  await page.getByRole('button', {name: 'Save password'}).tap();

  await expect(page.getByRole('heading', {name: 'Account'})).toBeVisible();
  const member = await signInMember({...login, password}, clock);
  expect((await member.fetchSnapshot()).user.email).toBe(login.email);
});

test('a changed e-mail appears on the profile card', async ({page, device}) => {
  const {login} = await device.openAsDemoMember('day8');
  await tapAccountButton(page, 'Change e-mail');

  await page.getByLabel('New e-mail').fill(` New.${login.email} `);
  await page.getByLabel('Current password').fill(login.password);
  await page.getByRole('button', {name: 'Save e-mail'}).tap();

  await expect(
    page.getByText(`new.${login.email}`, {exact: true}),
  ).toBeVisible();
});

test('the app lock covers an open sheet and keeps it open', async ({
  page,
  device,
}) => {
  await device.openAsDemoMember('day8');
  await page.getByRole('tab', {name: 'Account'}).tap();
  await page.getByRole('switch', {name: 'App lock'}).tap();
  await page.getByRole('button', {name: 'Appearance'}).tap();
  const sheet = page.getByRole('dialog', {name: 'Appearance'});
  await expect(sheet).toBeInViewport();
  await device.updateSettings({appLockOutcome: 'fail'});

  await device.setLifecycleState('background');
  await device.setLifecycleState('active');
  await expect(sheet).toBeHidden();

  await device.updateSettings({appLockOutcome: 'succeed'});
  await page.getByRole('button', {name: 'Unlock'}).tap();
  await expect(sheet).toBeInViewport();
});
