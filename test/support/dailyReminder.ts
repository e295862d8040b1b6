import moment from 'moment';
import {renderAccountTab} from './accountTab';
import type {FakeServices} from './createFakeServices';
import {pressButton, pressControl} from './renderApp';

/** Opens Account and turns the daily reminder on at its default time, 20:00. */
export async function renderWithDailyReminder(
  options?: Parameters<typeof renderAccountTab>[0],
) {
  const environment = await renderAccountTab(options);
  await pressControl('switch', 'Daily reminder');
  await pressButton('Done');
  return environment;
}

/** Returns the scheduled instants in ascending order, in UTC to the minute. */
export function getReminderTimes({push}: FakeServices) {
  return push
    .getScheduledReminders()
    .map(({fireAt}) => moment.utc(fireAt).format('YYYY-MM-DDTHH:mm'));
}
