import {act, screen} from '@testing-library/react-native';
import {BackHandler, DeviceEventEmitter} from 'react-native';
import {renderAccountTab} from '../support/accountTab';
import {openQuestions, selectAnswers} from '../support/questionnaire';
import {pressButton, pressControl, resumeApp} from '../support/renderApp';
import {renderWins, typeNewWin, WIN_FIELD} from '../support/winActions';

function pressBackButton() {
  return act(async () => DeviceEventEmitter.emit('hardwareBackPress'));
}

test('closes a sheet and stays on its tab', async () => {
  await renderWins();
  await pressButton('Add a win');

  await pressBackButton();

  expect(screen.queryByLabelText(WIN_FIELD)).toBeNull();
  expect(screen.getByRole('tab', {name: 'Wins'})).toBeSelected();
});

test('keeps the text of the sheet that it closes', async () => {
  await renderWins();
  await typeNewWin('Half a sentence');

  await pressBackButton();
  await pressButton('Add a win');

  expect(screen.getByLabelText(WIN_FIELD)).toHaveDisplayValue(
    'Half a sentence',
  );
});

test('closes only the upper of two sheets', async () => {
  await renderWins();
  await pressButton('Add a win');
  await pressControl('radio', 'Earlier');

  await pressBackButton();

  expect(screen.queryByText('Choose a date')).toBeNull();
  expect(screen.getByLabelText(WIN_FIELD)).toBeOnTheScreen();
});

test('returns to the previous question', async () => {
  await openQuestions();
  await selectAnswers('Often');

  await pressBackButton();

  expect(screen.getByText('I look at my balance.')).toBeOnTheScreen();
});

test('leaves the app while it is locked', async () => {
  const {services} = await renderAccountTab();
  await pressControl('switch', 'App lock');
  services.appLock.outcome = 'fail';
  await resumeApp(services);
  const exitAppSpy = jest.spyOn(BackHandler, 'exitApp');

  await pressBackButton();

  expect(exitAppSpy).toHaveBeenCalledTimes(1);
});
