import {expect, test} from '../e2e/support/fixtures';
import {captureScreenVariants} from '../e2e/support/screenshots';

test('first download', async ({page, device}) => {
  await page.route('**/sync*', () => {});
  await device.openAsDemoMember('day8');
  await expect(page.getByLabel('Loading your account')).toBeVisible();
  await captureScreenVariants(page, 'launch-loading');
});

test('failed first download', async ({page, device}) => {
  await page.route('**/sync*', route => route.abort());
  await device.openAsDemoMember('day8');
  await expect(page.getByRole('button', {name: 'Retry'})).toBeVisible();
  await captureScreenVariants(page, 'launch-failed');
});

test('unexpected error', async ({page, device}) => {
  // An assessment without areaScores throws while Path renders.
  await page.route('**/sync*', async route => {
    const response = await route.fetch();
    const json = await response.json();
    for (const assessment of json.assessments) {
      delete assessment.areaScores;
    }
    await route.fulfill({response, json});
  });
  await device.openAsDemoMember('day8');
  await page.getByRole('tab', {name: 'Path'}).tap();
  await expect(page.getByRole('button', {name: 'Restart'})).toBeVisible();
  await captureScreenVariants(page, 'launch-unexpected-error');
});
