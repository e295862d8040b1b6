import {createMemberWithCheckIns} from '../e2e/support/checkIns';
import {expect, test} from '../e2e/support/fixtures';
import {startDrag} from '../e2e/support/gestures';
import {captureScreen, captureScreenVariants} from '../e2e/support/screenshots';

test('calendar with history', async ({page, device}) => {
  await device.openAsDemoMember('day91');
  await page.getByRole('tab', {name: 'Calendar'}).tap();
  await expect(page.getByRole('heading', {name: 'January 2027'})).toBeVisible();
  await captureScreenVariants(page, 'calendar');

  await page.getByRole('button', {name: 'Previous week'}).tap();
  await captureScreen(page, 'calendar-last-week');

  const endDrag = await startDrag(
    page.getByRole('button', {name: 'Tuesday 12 January'}),
    {x: 220},
  );
  await captureScreen(page, 'calendar-dragging');
  await endDrag();
  await expect(
    page.getByRole('heading', {name: 'December 2026'}),
  ).toBeVisible();
  await captureScreen(page, 'calendar-past-month');

  await page.getByRole('button', {name: 'with a note'}).first().tap();
  await expect(page.getByRole('dialog')).toBeVisible();
  await captureScreen(page, 'calendar-day');
});

test('calendar of a new member', async ({page, device, createMember}) => {
  const member = await createMember('new');
  await member.submitAssessment(() => 1);
  await device.openAsMember(member);
  await page.getByRole('tab', {name: 'Calendar'}).tap();
  await expect(page.getByText('Tap today to begin')).toBeVisible();
  await captureScreen(page, 'calendar-empty');

  await member.pushMutation({
    type: 'checkIn.create',
    mood: 4,
    note: 'A start.',
  });
  await expect(page.getByRole('button', {name: 'with a note'})).toBeVisible();
  await captureScreen(page, 'calendar-first-check-in');
});

test('lowest mood after an empty week', async ({page, device, clock}) => {
  const member = await createMemberWithCheckIns(clock, ['2027-01-05']);
  await clock.setTime('2027-01-18T07:00');
  await member.pushMutation({type: 'checkIn.create', mood: 1});
  await device.openAsMember(member);
  await page.getByRole('tab', {name: 'Calendar'}).tap();
  await expect(page.getByRole('button', {name: /too much/})).toBeVisible();
  await captureScreen(page, 'calendar-lowest-mood');

  await page.getByRole('button', {name: 'Previous week'}).tap();
  await expect(page.getByText(/^A week off/)).toBeVisible();
  await captureScreen(page, 'calendar-empty-week');
});

test('weekly review on the smallest phone', async ({page, device}) => {
  await page.setViewportSize({width: 320, height: 568});
  await device.openAsDemoMember('day8');
  await page.getByRole('tab', {name: 'Calendar'}).tap();
  await page.getByLabel('Lessons finished:').scrollIntoViewIfNeeded();
  await captureScreen(page, 'calendar-review-small');
});
