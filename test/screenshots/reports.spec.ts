import type {Page} from '@playwright/test';
import {expect, test} from '../e2e/support/fixtures';
import {captureScreen, captureScreenVariants} from '../e2e/support/screenshots';

async function openPastReports(page: Page) {
  await page.getByRole('tab', {name: 'Account'}).tap();
  await page.getByRole('button', {name: /^Past reports/}).tap();
  await expect(page.getByRole('heading', {name: 'Past reports'})).toBeVisible();
}

for (const {stage, score} of [
  {stage: 1, score: 0},
  {stage: 6, score: 4},
]) {
  test(`report at stage ${stage}`, async ({page, device, createMember}) => {
    const member = await createMember('new');
    await member.submitAssessment(() => score);
    await device.openAsMember(member);
    await openPastReports(page);
    await page.getByRole('button', {name: `Stage ${stage}`}).tap();
    await captureScreenVariants(page, `report-stage-${stage}`);
  });
}

test('past reports', async ({page, device}) => {
  const reportButtons = page.getByRole('button', {name: /Stage \d/});
  await device.openAsDemoMember('threeYears');
  await openPastReports(page);
  await captureScreenVariants(page, 'past-reports');

  await reportButtons.first().tap();
  await page.getByText(/This reflects your own/).scrollIntoViewIfNeeded();
  await captureScreen(page, 'report-same-stage');
});

test('report at a lower stage', async ({page, device, createMember}) => {
  const member = await createMember('day91');
  await member.submitAssessment(({order}) => (order % 5) % 2);
  await device.openAsMember(member);
  await openPastReports(page);
  await page.getByRole('button', {name: 'Stage 1'}).tap();
  await captureScreen(page, 'report-lower-stage');
});

test('no past reports', async ({page, device, clock, createMember}) => {
  const member = await createMember('new');
  await clock.advanceTime({days: 15});
  await device.openAsMember(member);
  await openPastReports(page);
  await captureScreen(page, 'past-reports-empty');
});
