import {expect, test} from './support/fixtures';

test.use({viewport: {width: 1280, height: 900}, isMobile: false});

test('a demo account syncs at the time set in the dev panel', async ({
  page,
}) => {
  await page.clock.setFixedTime('2027-01-14T09:41:00Z');
  await page.goto('/');
  await page.getByRole('button', {name: '+7 days'}).click();
  const pendingResponse = page.waitForResponse('**/sync*');

  await page.getByRole('button', {name: 'Day 8'}).click();

  const {serverTime} = await (await pendingResponse).json();
  expect(new Date(serverTime)).toEqual(new Date('2027-01-21T09:41:00Z'));
});
