import {BottomSheetModal} from '@gorhom/bottom-sheet';
import {fireEvent, screen} from '@testing-library/react-native';
import {addDays, listDates} from '../../src/domain/dates';
import {createCheckIn} from './factories';
import {getServerSnapshot} from './otherDevice';
import {advanceTime, pressButton} from './renderApp';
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

/** Simulates a swipe down or a press on the backdrop. */
export async function dismissSheet() {
  fireEvent(screen.UNSAFE_getByType(BottomSheetModal), 'dismiss');
  await advanceTime();
}
