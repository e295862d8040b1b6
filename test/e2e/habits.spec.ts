import {expect, test} from './support/fixtures';

test('acceptance 9: a habit’s reminder arrives, and marking it done creates a win', async ({
  page,
  device,
  clock,
  createMember,
}) => {
  const member = await createMember('new');
  await member.submitAssessment(() => 1);
  await device.openAsMember(member, {isPushPermissionGranted: true});
  await page.getByRole('button', {name: /Next lesson/}).click();
  await page.getByRole('button', {name: 'Mark finished'}).click();

  await page.getByLabel('Your small goal').fill('Read one balance');
  await page.getByRole('radio', {name: /Thursday/}).click();
  await page.getByRole('button', {name: /^Time/}).click();
  await page.getByRole('combobox', {name: 'Hour'}).selectOption('09');
  await page.getByRole('combobox', {name: 'Minute'}).selectOption('43');
  await page.getByRole('button', {name: 'Done'}).click();
  await page.getByRole('switch', {name: 'Remind me'}).check();
  await page.getByRole('button', {name: 'Save habit'}).click();
  await expect(page.getByText('Today, 9:43')).toBeVisible();
  await clock.advanceTime({minutes: 2});

  await expect(device.notification).toContainText('this week’s habit');

  await page.getByRole('button', {name: 'Mark done'}).click();

  await expect
    .poll(async () => (await member.fetchSnapshot()).wins)
    .toContainEqual(
      expect.objectContaining({
        type: 'habit',
        text: 'Read one balance',
        date: '2027-01-14',
      }),
    );
});
