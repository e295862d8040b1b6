import type {Page} from '@playwright/test';
import {createMemberWithCheckIns, submitCheckIn} from './support/checkIns';
import {expect, test} from './support/fixtures';

const LAST_THREE_DAYS = ['2027-01-11', '2027-01-12', '2027-01-13'];

function getStreak(page: Page) {
  return page.getByLabel(/day streak\. Best/);
}

test('acceptance 5: a second check-in shows the first and creates no record', async ({
  page,
  device,
  clock,
}) => {
  const member = await createMemberWithCheckIns(clock, []);
  const fetchCheckIns = async () => (await member.fetchSnapshot()).checkIns;
  await device.openAsMember(member);
  await submitCheckIn(page, 'Opened the post');

  await page.getByRole('button', {name: 'Checked in'}).tap();

  await expect(
    page.getByRole('dialog', {name: 'Today’s check-in'}),
  ).toContainText('Opened the post');
  await expect(page.getByRole('button', {name: 'Save check-in'})).toBeHidden();
  await expect
    .poll(fetchCheckIns)
    .toMatchObject([{localDate: '2027-01-14', note: 'Opened the post'}]);
});

test('acceptance 6: a streak of 3 becomes 4 after checking in', async ({
  page,
  device,
  clock,
}) => {
  await device.openAsMember(
    await createMemberWithCheckIns(clock, LAST_THREE_DAYS),
  );
  await expect(getStreak(page)).toHaveText(/^3\s*day streak/);

  await submitCheckIn(page);

  await expect(getStreak(page)).toHaveText(/^4\s*day streak/);
});

test('acceptance 7: an offline check-in counts at once and reaches a second device after reconnecting', async ({
  page,
  device,
  createDevice,
  clock,
}) => {
  const member = await createMemberWithCheckIns(clock, LAST_THREE_DAYS);
  const secondDevice = await createDevice();
  await device.openAsMember(member);
  await secondDevice.openAsMember(member);
  await getStreak(page).waitFor();
  await device.setOffline(true);

  await submitCheckIn(page, 'Written on the train');

  await expect(getStreak(page)).toHaveText(/^4\s*day streak/);
  await expect(getStreak(secondDevice.page)).toHaveText(/^3\s*day streak/);

  await device.setOffline(false);

  await secondDevice.page.getByRole('button', {name: 'Checked in'}).tap();
  await expect(secondDevice.page.getByRole('dialog')).toContainText(
    'Written on the train',
  );
});

test('a new device gets the streak from the server', async ({
  page,
  device,
  createDevice,
  clock,
}) => {
  const member = await createMemberWithCheckIns(clock, LAST_THREE_DAYS);
  await device.openAsMember(member);
  await submitCheckIn(page);

  const secondDevice = await createDevice();
  await secondDevice.openAsMember(member);

  await expect(getStreak(secondDevice.page)).toHaveText(/^4\s*day streak/);
});

test('a correction appears on an idle second device through the socket', async ({
  page,
  device,
  createDevice,
  createMember,
}) => {
  const member = await createMember('day8');
  await member.pushMutation({type: 'checkIn.create', note: 'Original'});
  const secondDevice = await createDevice();
  await secondDevice.openAsMember(member);
  await secondDevice.page.getByRole('button', {name: 'Checked in'}).tap();
  await device.openAsMember(member);

  await page.getByRole('button', {name: 'Checked in'}).tap();
  await page.getByRole('button', {name: 'Edit check-in'}).tap();
  await page.getByRole('textbox', {name: 'Private note'}).fill('Corrected');
  await page.getByRole('button', {name: 'Save changes'}).tap();

  await expect(secondDevice.page.getByRole('dialog')).toContainText(
    'Corrected',
  );
});

test('an offline check-in survives a restart', async ({
  page,
  device,
  clock,
}) => {
  await device.openAsMember(
    await createMemberWithCheckIns(clock, LAST_THREE_DAYS),
  );
  await getStreak(page).waitFor();
  await device.setOffline(true);
  await submitCheckIn(page);

  await device.restartApp();

  await expect(getStreak(page)).toHaveText(/^4\s*day streak/);
});
