import {listDates} from '../../src/domain/dates';
import {createMemberWithCheckIns, submitCheckIn} from '../e2e/support/checkIns';
import {expect, test} from '../e2e/support/fixtures';
import {captureScreen, captureScreenVariants} from '../e2e/support/screenshots';

const NOTE = 'Looked at the card statement over lunch. Smaller than I feared.';

test('checking in', async ({page, device}) => {
  await device.openAsDemoMember('day8');
  await expect(page.getByRole('button', {name: 'Check in'})).toBeVisible();
  await captureScreenVariants(page, 'today');

  await page.getByRole('button', {name: 'Check in'}).tap();
  await captureScreen(page, 'check-in-empty');

  const noteField = page.getByRole('textbox', {name: 'Private note'});
  await noteField.fill(`${NOTE} `.repeat(8));
  await page.getByRole('button', {name: 'Save check-in'}).tap();
  await expect(page.getByRole('alert')).toBeVisible();
  await captureScreen(page, 'check-in-too-long');

  await noteField.fill(NOTE);
  await page.getByRole('radio', {name: 'Calm'}).tap();
  await captureScreenVariants(page, 'check-in');

  await page.getByRole('button', {name: 'Save check-in'}).tap();
  await expect(page.getByRole('button', {name: 'Checked in'})).toBeVisible();
  await captureScreenVariants(page, 'today-checked-in');
});

test('an existing check-in', async ({page, device, createMember}) => {
  const member = await createMember('day8');
  await member.pushMutation({type: 'checkIn.create', mood: 4, note: NOTE});
  await device.openAsMember(member);

  await page.getByRole('button', {name: 'Checked in'}).tap();
  await captureScreen(page, 'check-in-existing');

  await page.getByRole('button', {name: 'Erase mood and note'}).tap();
  await captureScreen(page, 'check-in-erase');

  await page.getByRole('button', {name: 'Keep them'}).tap();
  await page.getByRole('button', {name: 'Edit check-in'}).tap();
  await captureScreen(page, 'check-in-editing');

  await member.pushMutation({type: 'checkIn.create', note: 'Paid it too.'});
  await expect(page.getByRole('button', {name: 'Combine them'})).toBeVisible();
  await captureScreenVariants(page, 'check-in-conflict');
});

test('the first day', async ({page, device, createMember}) => {
  const member = await createMember('new');
  await member.submitAssessment(() => 1);
  await device.openAsMember(member, {isPushPermissionGranted: false});
  await expect(page.getByText('Day one')).toBeVisible();
  await captureScreenVariants(page, 'today-first-day');

  await submitCheckIn(page);
  await captureScreenVariants(page, 'today-reminder-offer');

  await page.getByRole('button', {name: 'Choose a time'}).tap();
  await captureScreen(page, 'today-reminder-time');

  await page.getByRole('button', {name: 'Done'}).tap();
  await expect(page.getByRole('button', {name: 'Open settings'})).toBeVisible();
  await captureScreen(page, 'today-reminder-denied');

  await page.getByRole('button', {name: 'Checked in'}).tap();
  await captureScreen(page, 'check-in-without-details');
});

test('after a gap', async ({page, device, clock}) => {
  await device.openAsDemoMember('day91', {isPushPermissionGranted: false});
  await expect(page.getByText('See what has changed')).toBeVisible();
  await captureScreen(page, 'today-retake-due');

  await clock.advanceTime({days: 5});
  await expect(page.getByText('Welcome back')).toBeVisible();
  await captureScreenVariants(page, 'today-after-gap');
});

test('the end of the trial', async ({page, device, clock}) => {
  const dates = listDates('2027-01-08', 8);
  const member = await createMemberWithCheckIns(clock, dates);
  await clock.setTime('2027-01-16T14:30');
  await device.openAsMember(member);

  await expect(page.getByText(/Your trial ends/)).toBeVisible();
  await captureScreenVariants(page, 'today-trial-ending');
});

test('a milestone reached offline', async ({page, device, clock}) => {
  const dates = listDates('2027-01-08', 6);
  await device.openAsMember(await createMemberWithCheckIns(clock, dates));
  await expect(page.getByRole('button', {name: 'Check in'})).toBeVisible();
  await device.setOffline(true);

  await submitCheckIn(page);
  await captureScreenVariants(page, 'today-streak-celebration');

  await page.getByRole('button', {name: 'Continue'}).tap();
  await expect(page.getByRole('button', {name: 'Retry'})).toBeVisible();
  await captureScreen(page, 'today-sync-failed');
});

test('a rejected check-in', async ({page, device, clock}) => {
  await device.openAsMember(await createMemberWithCheckIns(clock, []));
  await expect(page.getByRole('button', {name: 'Check in'})).toBeVisible();
  await device.setOffline(true);
  await clock.advanceTime({days: -3});
  await submitCheckIn(page, NOTE);

  await clock.advanceTime({days: 3});
  await device.setOffline(false);

  await expect(page.getByRole('button', {name: 'Review'})).toBeVisible();
  await captureScreen(page, 'today-item-rejected');

  await page.getByRole('button', {name: 'Review'}).tap();
  await expect(page.getByRole('dialog')).toBeVisible();
  await captureScreenVariants(page, 'today-item-rejected-sheet');
});

test('the daily reminder in Account', async ({page, device}) => {
  await device.openAsDemoMember('day8', {areExactAlarmsAllowed: false});
  await page.getByRole('tab', {name: 'Account'}).tap();
  await page.getByRole('switch', {name: 'Daily reminder'}).tap();
  await page.getByRole('button', {name: 'Done'}).tap();

  await page.getByRole('button', {name: 'Appearance'}).scrollIntoViewIfNeeded();
  await captureScreen(page, 'daily-reminder');
});
