import type {Page} from '@playwright/test';
import {expect, test} from './support/fixtures';
import {swipeElement} from './support/gestures';
import type {Member} from './support/Member';

const WIN_TEXT = 'Opened a savings pot';
const WIN_LABEL = `Your win, 14 January: ${WIN_TEXT}`;

async function addWin(page: Page) {
  await page.getByRole('button', {name: 'Add a win'}).tap();
  await page.getByLabel('What went well?').fill(WIN_TEXT);
  await page.getByRole('button', {name: 'Save win'}).tap();
}

async function fetchTodaysWinTexts(member: Member) {
  const {wins} = await member.fetchSnapshot();
  return wins.filter(({date}) => date === '2027-01-14').map(({text}) => text);
}

test('acceptance 10: a manual win appears, then disappears when deleted', async ({
  page,
  device,
}) => {
  const member = await device.openAsDemoMember('day8');
  await page.getByRole('tab', {name: 'Wins'}).tap();

  await addWin(page);

  await expect(page.getByLabel(WIN_LABEL)).toBeVisible();
  await expect.poll(() => fetchTodaysWinTexts(member)).toEqual([WIN_TEXT]);

  await page.getByRole('button', {name: 'Edit or delete'}).first().tap();
  await page.getByRole('button', {name: 'Delete win'}).tap();
  await page.getByRole('button', {name: 'Delete', exact: true}).tap();

  await expect(page.getByLabel(WIN_LABEL)).toBeHidden();
  await expect.poll(() => fetchTodaysWinTexts(member)).toEqual([]);
});

test('acceptance 10: only manual wins offer deletion', async ({
  page,
  device,
}) => {
  const member = await device.openAsDemoMember('day8');
  const {wins} = await member.fetchSnapshot();
  const manualWinCount = wins.filter(({type}) => type === 'manual').length;

  await page.getByRole('tab', {name: 'Wins'}).tap();

  await expect(page.getByLabel('Lesson finished,').first()).toBeVisible();
  await expect(page.getByRole('button', {name: 'Edit or delete'})).toHaveCount(
    manualWinCount,
  );
});

test('acceptance 10: the server refuses to delete a system win', async ({
  createMember,
}) => {
  const member = await createMember('day8');
  const {wins} = await member.fetchSnapshot();
  const lessonWin = wins.find(({type}) => type === 'lesson')!;

  const deletion = member.pushMutation({
    type: 'win.delete',
    winId: lessonWin.id,
  });

  await expect(deletion).rejects.toThrow('win_not_editable');
});

test('a swipe reveals Delete', async ({page, device}) => {
  await device.openAsDemoMember('day8');
  await page.getByRole('tab', {name: 'Wins'}).tap();
  await addWin(page);

  await swipeElement(page.getByLabel(WIN_LABEL), {x: -140});
  // Chromium uses a tap directly after a swipe to stop its fling.
  await page.getByText('Delete', {exact: true}).first().click();

  await expect(page.getByRole('alertdialog')).toContainText(WIN_TEXT);
});

test('a swipe changes the month inside the date sheet', async ({
  page,
  device,
}) => {
  await device.openAsDemoMember('day8');
  await page.getByRole('button', {name: 'Add a win'}).tap();
  await page.getByRole('radio', {name: 'Earlier'}).tap();

  await swipeElement(page.getByRole('button', {name: 'Tuesday 12 January'}), {
    x: 240,
  });

  await expect(
    page.getByRole('heading', {name: 'December 2026'}),
  ).toBeVisible();
});

test('a win added offline after expiry reaches the server', async ({
  page,
  device,
}) => {
  const member = await device.openAsDemoMember('lapsed');
  await page.getByRole('tab', {name: 'Wins'}).tap();
  await device.setOffline(true);

  await addWin(page);
  await expect(page.getByLabel(WIN_LABEL)).toBeVisible();
  await device.setOffline(false);

  await expect.poll(() => fetchTodaysWinTexts(member)).toEqual([WIN_TEXT]);
});
