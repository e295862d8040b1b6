import type {Page} from '@playwright/test';
import {START_INSTANT} from './constants';
import {createDemoMember} from './Member';
import type {TestClock} from './TestClock';

/** Returns a trial member who joined on 4 January and checked in on `dates`. */
export async function createMemberWithCheckIns(
  clock: TestClock,
  dates: string[],
) {
  await clock.setTime('2027-01-04T08:00');
  const member = await createDemoMember('new', clock);
  await member.submitAssessment(() => 1);
  for (const date of dates) {
    await clock.setTime(`${date}T09:00`);
    await member.pushMutation({type: 'checkIn.create'});
  }
  await clock.setTime(START_INSTANT);
  return member;
}

/** Checks in from Today. */
export async function submitCheckIn(page: Page, note = '') {
  await page.getByRole('button', {name: 'Check in'}).tap();
  await page.getByRole('textbox', {name: 'Private note'}).fill(note);
  await page.getByRole('button', {name: 'Save check-in'}).tap();
  await page.getByRole('dialog').waitFor({state: 'detached'});
}
