import type {Page} from '@playwright/test';
import {expect, test} from '../e2e/support/fixtures';
import {captureScreen, captureScreenVariants} from '../e2e/support/screenshots';

async function openPath(page: Page) {
  await page.getByRole('tab', {name: 'Path'}).click();
  await expect(page.getByRole('heading', {name: 'Your path'})).toBeVisible();
}

function getOpenLessons(page: Page) {
  return page.getByRole('button', {name: /Ready to read/});
}

test('path in the second week', async ({page, device}) => {
  await device.openAsDemoMember('day8');
  await openPath(page);
  await captureScreenVariants(page, 'path-by-section');

  await page.getByRole('radio', {name: 'By week'}).click();
  await expect(getOpenLessons(page)).toBeInViewport();
  await captureScreenVariants(page, 'path-by-week');
});

test('path after three months', async ({page, device}) => {
  await device.openAsDemoMember('day91');
  await openPath(page);
  await expect(getOpenLessons(page)).toBeInViewport();
  await captureScreen(page, 'path-day-91');
});

test('reader', async ({page, device}) => {
  await device.openAsDemoMember('day8');
  await openPath(page);
  await getOpenLessons(page).click();
  await expect(page.getByRole('button', {name: 'Mark finished'})).toBeVisible();
  await captureScreenVariants(page, 'lesson');

  await page.getByText('This lesson’s habit').scrollIntoViewIfNeeded();
  await captureScreen(page, 'lesson-end');
});

test('lesson with a list', async ({page, device}) => {
  await device.openAsDemoMember('day8');
  await openPath(page);
  await page.getByRole('button', {name: /How we think about money/}).click();
  await page.getByRole('button', {name: /^The stories you inherited/}).click();
  await page.getByRole('list').first().scrollIntoViewIfNeeded();
  await captureScreen(page, 'lesson-list');
});

test('finished lesson', async ({page, device}) => {
  await device.openAsDemoMember('day8');
  await openPath(page);
  await page.getByRole('button', {name: /Start here/}).click();
  await page.getByRole('button', {name: /^The part nobody sees/}).click();
  await page.getByText('This lesson’s habit').scrollIntoViewIfNeeded();
  await captureScreenVariants(page, 'lesson-finished');
});

test('lesson that is not downloaded', async ({page, device}) => {
  await page.route('**/lessons/*', route => route.abort());
  await device.openAsDemoMember('day8');
  await openPath(page);
  await getOpenLessons(page).click();
  await expect(page.getByRole('heading', {name: /Not on this/})).toBeVisible();
  await captureScreenVariants(page, 'lesson-not-downloaded');

  await page.route('**/lessons/*', () => {});
  await page.getByRole('button', {name: 'Retry'}).click();
  await expect(page.getByLabel('Loading the lesson')).toBeVisible();
  await captureScreen(page, 'lesson-loading');
});

test('section finished', async ({page, device, createMember}) => {
  const member = await createMember('new');
  await member.submitAssessment(() => 1);
  const {lessons} = await member.api.content.getContent();
  const joinLessons = lessons.filter(({unlockOnJoin}) => unlockOnJoin);
  for (const {id} of joinLessons.slice(0, -1)) {
    await member.pushMutation({type: 'lesson.finish', lessonId: id});
  }
  await device.openAsMember(member);
  await openPath(page);
  await captureScreen(page, 'path-first-week');

  await getOpenLessons(page).click();
  await page.getByRole('button', {name: 'Mark finished'}).click();
  await expect(page.getByRole('button', {name: 'Continue'})).toBeVisible();
  await captureScreenVariants(page, 'lesson-section-finished');
});
