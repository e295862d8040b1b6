import type {Page} from '@playwright/test';
import {expect, test} from '../e2e/support/fixtures';
import {captureScreen, captureScreenVariants} from '../e2e/support/screenshots';

function getButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', {name});
}

async function chooseFirstHabit(page: Page) {
  await getButton(page, /The part nobody sees/).click();
  await expect(page.getByLabel('Your small goal')).toBeVisible();
}

test('first habit', async ({page, device, createMember}) => {
  const member = await createMember('new');
  await member.submitAssessment(() => 1);
  await device.openAsMember(member, {isPushPermissionGranted: false});
  await expect(getButton(page, 'Choose a habit')).toBeVisible();
  await captureScreen(page, 'habit-card-empty');

  await getButton(page, 'Choose a habit').click();
  await chooseFirstHabit(page);
  await getButton(page, 'Save habit').click();
  await expect(page.getByRole('alert')).toBeVisible();
  await captureScreen(page, 'habit-setup-invalid-goal');

  await page
    .getByLabel('Your small goal')
    .fill('Open my banking app with my morning coffee');
  await page.getByRole('radio', {name: /Saturday/}).click();
  await captureScreenVariants(page, 'habit-setup');

  await page.getByRole('radio', {name: 'Next week'}).click();
  await page.getByRole('switch', {name: 'Remind me'}).click();
  await expect(getButton(page, 'Open settings')).toBeInViewport();
  await captureScreenVariants(page, 'habit-setup-permission-denied');

  await getButton(page, 'Save habit').click();
  await expect(page.getByText('Next week’s habit')).toBeVisible();
  await captureScreen(page, 'habit-card-next-week');
});

test('changing a planned habit', async ({page, device}) => {
  await device.openAsDemoMember('day91');
  await getButton(page, 'Edit habit').click();
  await expect(page.getByLabel('Your small goal')).toBeVisible();
  await captureScreen(page, 'habit-setup-editing');

  await page.getByRole('radio', {name: /Thursday/}).click();
  await getButton(page, /^Time/).click();
  await page.getByRole('combobox', {name: 'Hour'}).selectOption('07');
  await captureScreen(page, 'habit-setup-time');
  await getButton(page, 'Done').click();
  await expect(page.getByRole('alert')).toBeVisible();
  await captureScreen(page, 'habit-setup-time-passed');

  await getButton(page, /^Back$/).click();
  await getButton(page, 'Choose another habit').click();
  await expect(getButton(page, /The part nobody sees/)).toBeEnabled();
  await captureScreenVariants(page, 'habit-picker');

  await chooseFirstHabit(page);
  await captureScreen(page, 'habit-setup-replacing');
});

test('cards through a week', async ({page, device, clock}) => {
  await device.openAsDemoMember('day8');
  await expect(getButton(page, 'Edit habit')).toBeVisible();
  await captureScreenVariants(page, 'habit-card-planned');

  await getButton(page, /Next lesson/).click();
  await getButton(page, 'Mark finished').click();
  await getButton(page, 'Not now').click();
  await device.updateSettings({isPushPermissionGranted: false});
  await clock.advanceTime({days: 2});
  await expect(page.getByText(/Any day this week/)).toBeVisible();
  await expect(page.getByText(/in your wins/)).toBeHidden();
  await captureScreen(page, 'habit-card-day-passed');

  await getButton(page, 'Mark done').click();
  await expect(page.getByText('Done today')).toBeVisible();
  await expect(page.getByText(/in your wins/)).toBeHidden();
  await captureScreen(page, 'habit-card-done');

  await clock.advanceTime({days: 2});
  await getButton(page, /Worth another read/).scrollIntoViewIfNeeded();
  await captureScreenVariants(page, 'habit-card-repeat');
});

test('cards after the course', async ({page, device}) => {
  await device.openAsDemoMember('threeYears');
  await getButton(page, /Next lesson/).click();
  await getButton(page, 'Mark finished').click();
  await getButton(page, 'Continue').click();
  await page.getByLabel('Your small goal').fill('Read one statement');
  await page.getByRole('radio', {name: 'Next week'}).click();
  await getButton(page, 'Save habit').click();
  await getButton(page, /Worth another read/).scrollIntoViewIfNeeded();
  await expect(page.getByText('Habit saved.')).toBeHidden();
  await captureScreen(page, 'habit-card-course-finished');
});
