import {fireEvent, screen} from '@testing-library/react-native';
import type {RequestBody} from '../../src/types/api';
import {fillField, pressButton} from './renderApp';
import type {FakeServer} from './server/FakeServer';

/** From Today, opens the setup of the `welcome` lesson's habit. */
export async function openHabitSetup() {
  await pressButton(/^(Choose a habit|Choose another habit|Plan next week)$/);
  await pressButton(/Look at one account, once/);
}

/** Selects `HH:mm` in the 24-hour picker. */
export async function chooseTime(time: string) {
  const [hour, minute] = time.split(':');
  await pressButton(/^Time/);
  fireEvent(screen.getByLabelText('Hour'), 'valueChange', hour, Number(hour));
  fireEvent(
    screen.getByLabelText('Minute'),
    'valueChange',
    minute,
    Number(minute),
  );
  await pressButton('Done');
}

export async function saveHabit(goal = 'Open the app') {
  await fillField('Your small goal', goal);
  await pressButton('Save habit');
}

export function listSentMutations(server: FakeServer) {
  return server
    .getRequests('POST /sync')
    .flatMap(({body}) => (body as RequestBody<'/sync'>).mutations);
}
