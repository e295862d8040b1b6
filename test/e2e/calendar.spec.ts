import {expect, test} from './support/fixtures';
import {startDrag, swipeElement} from './support/gestures';

test.beforeEach(async ({page, device}) => {
  await device.openAsDemoMember('day91');
  await page.getByRole('tab', {name: 'Calendar'}).tap();
});

test('a drag reveals the previous month before the finger lifts', async ({
  page,
}) => {
  await startDrag(page.getByRole('button', {name: 'Tuesday 12 January'}), {
    x: 120,
  });

  await expect(page.getByLabel(/27 December 2026/)).toBeInViewport();
});

test('a swipe to the right opens the previous month', async ({page}) => {
  await swipeElement(page.getByRole('button', {name: 'Tuesday 12 January'}), {
    x: 240,
  });

  await expect(
    page.getByRole('heading', {name: 'December 2026'}),
  ).toBeVisible();
});

test('a swipe beyond the current month returns to it', async ({page}) => {
  await swipeElement(page.getByRole('button', {name: 'Saturday 9 January'}), {
    x: -240,
  });

  await expect(
    page.getByRole('button', {name: 'Monday 11 January'}),
  ).toBeInViewport({ratio: 1});
});

test('a vertical swipe on the month scrolls the screen', async ({page}) => {
  await page.setViewportSize({width: 320, height: 568});

  await swipeElement(page.getByRole('button', {name: 'Tuesday 12 January'}), {
    y: -200,
  });

  await expect(
    page.getByRole('heading', {name: 'Calendar'}),
  ).not.toBeInViewport();
});
