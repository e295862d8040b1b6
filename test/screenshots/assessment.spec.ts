import {expect, test} from '../e2e/support/fixtures';
import {answerQuestions, getStageThreeScore} from '../e2e/support/onboarding';
import {captureScreen, captureScreenVariants} from '../e2e/support/screenshots';

test('intro and questions', async ({page, device}) => {
  await device.openAsDemoMember('new');
  await expect(page.getByRole('button', {name: 'Begin'})).toBeVisible();
  await captureScreenVariants(page, 'assessment-intro');

  await page.getByRole('button', {name: 'Begin'}).tap();
  for (const nextQuestionNumber of [2, 3, 4, 5, 6, 7]) {
    await page.getByRole('radio', {name: 'Sometimes'}).tap();
    await expect(page.getByText(`${nextQuestionNumber} of 24`)).toBeVisible();
  }
  await page.getByRole('button', {name: 'Back'}).tap();
  await captureScreenVariants(page, 'assessment-question');

  await page.getByRole('button', {name: 'Finish later'}).tap();
  await expect(page.getByRole('button', {name: 'Continue'})).toBeVisible();
  await captureScreen(page, 'assessment-resumed');

  await page.getByRole('button', {name: 'Your account'}).tap();
  await expect(page.getByRole('button', {name: 'Sign out'})).toBeInViewport();
  await captureScreen(page, 'assessment-account-menu');
});

test('submitting and the first report', async ({page, device}) => {
  test.slow();
  const member = await device.openAsDemoMember('new');
  const submitButton = page.getByRole('button', {name: 'See my report'});
  await page.getByRole('button', {name: 'Begin'}).tap();
  await answerQuestions(page, member, ({order}) =>
    Math.floor((order % 13) / 4),
  );
  await expect(submitButton).toBeVisible();
  await captureScreenVariants(page, 'assessment-ready');

  await device.setOffline(true);
  await submitButton.tap();
  await expect(page.getByText(/needs a connection/)).toBeVisible();
  await captureScreen(page, 'assessment-offline');

  await device.setOffline(false);
  await page.route('**/assessments', async route => {
    await captureScreen(page, 'assessment-submitting');
    await route.continue();
  });
  const response = page.waitForResponse('**/assessments');
  await submitButton.tap();
  await response;
  await expect(page.getByText('Stage 2 of 6')).toBeVisible();
  await captureScreenVariants(page, 'report');
});

test('retake with a higher stage', async ({page, device}) => {
  test.slow();
  const member = await device.openAsDemoMember('day91');
  await page.getByRole('tab', {name: 'Account'}).tap();
  await page.getByRole('button', {name: /^Retake assessment/}).tap();
  await captureScreen(page, 'assessment-retake-intro');

  await page.getByRole('button', {name: 'Begin'}).tap();
  await answerQuestions(page, member, getStageThreeScore);
  await page.getByRole('button', {name: 'See my report'}).tap();
  await expect(page.getByText('You’ve reached stage 3')).toBeVisible();
  await captureScreenVariants(page, 'report-celebration');

  await page.getByRole('button', {name: 'See what changed'}).tap();
  await captureScreenVariants(page, 'report-stage-up');
});
