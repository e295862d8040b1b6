import {randomUUID} from 'node:crypto';
import {expect, test} from '../e2e/support/fixtures';
import {swipeElement} from '../e2e/support/gestures';
import {captureScreen, captureScreenVariants} from '../e2e/support/screenshots';

test('three months of wins', async ({page, device}) => {
  await device.openAsDemoMember('day91');
  await page.getByRole('tab', {name: 'Wins'}).tap();
  await expect(page.getByRole('heading', {name: 'January 2027'})).toBeVisible();
  await captureScreenVariants(page, 'wins');
});

test('years of wins and their actions', async ({page, device}) => {
  await device.openAsDemoMember('threeYears');
  await page.getByRole('tab', {name: 'Wins'}).tap();
  await expect(page.getByRole('heading', {name: 'January 2027'})).toBeVisible();
  await captureScreen(page, 'wins-three-years');

  await page.getByRole('button', {name: 'Edit or delete'}).first().tap();
  await expect(page.getByRole('dialog')).toBeVisible();
  await captureScreen(page, 'wins-menu');

  await page.getByRole('button', {name: 'Delete win'}).tap();
  await expect(page.getByRole('alertdialog')).toBeVisible();
  await captureScreen(page, 'wins-delete');

  await page.getByRole('button', {name: 'Keep it'}).tap();
  await swipeElement(page.getByLabel('Your win,').first(), {x: -140});
  await captureScreen(page, 'wins-swiped');
});

test('the first win', async ({page, device, createMember}) => {
  const member = await createMember('new');
  await member.submitAssessment(() => 1);
  await device.openAsMember(member);
  await page.getByRole('tab', {name: 'Wins'}).tap();
  await expect(page.getByText('Your wins will collect here.')).toBeVisible();
  await captureScreenVariants(page, 'wins-empty');

  await page.getByRole('button', {name: 'Add a win'}).tap();
  await expect(page.getByRole('dialog')).toBeVisible();
  await captureScreen(page, 'wins-sheet');

  await page.getByRole('radio', {name: 'Earlier'}).tap();
  await expect(page.getByRole('dialog', {name: 'Choose a date'})).toBeVisible();
  await captureScreen(page, 'wins-date');

  await page.getByRole('button', {name: 'Friday 8 January'}).tap();
  await page
    .getByLabel('What went well?')
    .fill('Paid a bill on time. '.repeat(14));
  await page.getByRole('button', {name: 'Save win'}).tap();
  await expect(page.getByRole('alert')).toBeVisible();
  await captureScreenVariants(page, 'wins-too-long');
});

test('editing a win that another device deletes', async ({page, device}) => {
  const member = await device.openAsDemoMember('day91');
  const winId = randomUUID();
  const text = 'Asked for a better rate';
  await member.pushMutation({
    type: 'win.create',
    winId,
    text,
    date: '2027-01-13',
  });
  await member.submitAssessment(() => 2);
  await page.getByRole('tab', {name: 'Wins'}).tap();
  await page.getByRole('button', {name: `Edit or delete: ${text}`}).tap();
  await page.getByRole('button', {name: 'Edit win'}).tap();
  await expect(page.getByLabel('What went well?')).toBeVisible();
  await captureScreen(page, 'wins-editing');

  await page.getByLabel('What went well?').fill(`${text}, and got it`);
  await member.pushMutation({type: 'win.delete', winId});
  await expect(
    page.getByRole('button', {name: 'Save as a new win'}),
  ).toBeVisible();
  await captureScreen(page, 'wins-editing-deleted');

  await device.restartApp();
  await page.getByRole('tab', {name: 'Wins'}).tap();
  await expect(
    page.getByRole('button', {name: 'See what you wrote'}),
  ).toBeVisible();
  await captureScreen(page, 'wins-orphaned-draft');
});
