import {addDays, listDates} from '../../src/domain/dates';
import {createCheckIn} from './factories';
import {getServerSnapshot} from './otherDevice';
import {pressButton} from './renderApp';
import type {FakeServer} from './server/FakeServer';

/** Returns `dayCount` consecutive check-ins that end on the day before `NOW`. */
export function createStreak(dayCount: number) {
  const dates = listDates(addDays('2027-01-14', -dayCount), dayCount);
  return dates.map(date => createCheckIn(date));
}

export function getServerCheckIns(server: FakeServer) {
  return [...getServerSnapshot(server).checkIns.values()];
}

/** Checks in from Today with no mood or note. */
export async function submitCheckIn() {
  await pressButton('Check in');
  await pressButton('Save check-in');
}
