import {screen} from '@testing-library/react-native';
import type {WeeklyHabit} from '../../src/types/api';
import {createHabit} from '../support/factories';
import {listSentMutations, saveHabit} from '../support/habitSetup';
import {pushFromOtherDevice} from '../support/otherDevice';
import {pressButton, renderSignedInApp} from '../support/renderApp';

async function renderEditor(overrides: Partial<WeeklyHabit> = {}) {
  const environment = await renderSignedInApp({
    weeklyHabits: [createHabit(overrides)],
  });
  await pressButton('Edit habit');
  return environment;
}

test('starts from the saved habit', async () => {
  await renderEditor({reminder: true});

  expect(screen.getByDisplayValue('Open one letter')).toBeOnTheScreen();
  expect(screen.getByText('Saturday 16 January at 9:30')).toBeOnTheScreen();
  expect(screen.getByRole('switch', {name: 'Remind me'})).toBeChecked();
});

test('offers no other week', async () => {
  await renderEditor();

  expect(screen.queryByRole('radio', {name: /week/})).not.toBeOnTheScreen();
});

test('keeps next week’s habit in its week', async () => {
  const {server} = await renderEditor({weekStart: '2027-01-18'});

  await saveHabit('Open two letters');

  expect(listSentMutations(server)).toMatchObject([
    {goal: 'Open two letters', weekStart: '2027-01-18'},
  ]);
});

test('corrects the goal of a habit whose day has passed', async () => {
  await renderEditor({weekday: 0});

  await saveHabit('Open two letters');

  expect(screen.getByText('Open two letters')).toBeOnTheScreen();
});

test('cannot save after another device completes the habit', async () => {
  const environment = await renderEditor();

  await pushFromOtherDevice(environment, {
    ...createHabit(),
    type: 'habit.complete',
  });

  expect(screen.getByRole('alert')).toHaveTextContent(/already done/);
  expect(screen.getByRole('button', {name: 'Save habit'})).toBeDisabled();
});

test('names a habit that another device has saved since', async () => {
  const environment = await renderEditor();

  await pushFromOtherDevice(environment, {
    ...createHabit(),
    type: 'habit.save',
    lessonId: 'first-look',
    goal: 'Read one page',
  });

  expect(screen.getByText('Replaces “Read one page”')).toBeOnTheScreen();
});
