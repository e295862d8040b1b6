import {screen} from '@testing-library/react-native';
import {createWin} from '../support/factories';
import {pushFromOtherDevice} from '../support/otherDevice';
import {
  fillField,
  openTab,
  pressButton,
  restartApp,
  type TestEnvironment,
} from '../support/renderApp';
import {renderWins, WIN_FIELD} from '../support/winActions';

const WIN = createWin();

async function chooseRowAction(name: string) {
  await pressButton('Edit or delete: Opened a savings pot');
  await pressButton(name);
}

async function renderRowAction(name: string) {
  const environment = await renderWins({wins: [WIN]});
  await chooseRowAction(name);
  return environment;
}

async function renderUnsavedEdit() {
  const environment = await renderRowAction('Edit win');
  await fillField(WIN_FIELD, 'Opened two pots');
  return environment;
}

async function restartOnWins({services}: TestEnvironment) {
  await restartApp(services);
  await openTab('Wins');
}

function deleteOnOtherDevice(environment: TestEnvironment) {
  return pushFromOtherDevice(environment, {type: 'win.delete', winId: WIN.id});
}

describe('editing', () => {
  test('replaces the text and keeps the date', async () => {
    await renderUnsavedEdit();

    await pressButton('Save win');

    expect(screen.getByLabelText(/^Your win,/)).toHaveAccessibleName(
      'Your win, 13 January: Opened two pots',
    );
  });

  test('Discard changes drops the draft', async () => {
    await renderUnsavedEdit();

    await pressButton('Discard changes');
    await chooseRowAction('Edit win');

    expect(screen.getByLabelText(WIN_FIELD)).toHaveDisplayValue(
      'Opened a savings pot',
    );
  });
});

describe('deleting', () => {
  test('removes the win after confirmation', async () => {
    await renderRowAction('Delete win');

    await pressButton('Delete');

    expect(screen.queryByText('Opened a savings pot')).not.toBeOnTheScreen();
  });

  test('Keep it leaves the win', async () => {
    await renderRowAction('Delete win');

    await pressButton('Keep it');

    expect(screen.getByText('Opened a savings pot')).toBeOnTheScreen();
  });

  test('reports a storage failure', async () => {
    const {services} = await renderRowAction('Delete win');
    services.storage.isFull = true;

    await pressButton('Delete');

    expect(screen.getByText(/couldn’t save/)).toBeOnTheScreen();
  });

  test('also removes the win’s unsaved edit', async () => {
    await restartOnWins(await renderUnsavedEdit());

    await chooseRowAction('Delete win');
    await pressButton('Delete');

    expect(screen.queryByText('See what you wrote')).not.toBeOnTheScreen();
  });
});

describe('when another device deletes the win being edited', () => {
  test('the sheet says so', async () => {
    const environment = await renderUnsavedEdit();

    await deleteOnOtherDevice(environment);

    expect(screen.getByText(/deleted on another device/)).toBeOnTheScreen();
  });

  test('the text can be saved as a new win', async () => {
    await deleteOnOtherDevice(await renderUnsavedEdit());

    await pressButton('Save as a new win');

    expect(
      screen.getByLabelText('Your win, 13 January: Opened two pots'),
    ).toBeOnTheScreen();
  });

  test('the text of a closed sheet stays reachable', async () => {
    const environment = await renderUnsavedEdit();
    await restartOnWins(environment);
    await deleteOnOtherDevice(environment);

    await pressButton('See what you wrote');

    expect(screen.getByLabelText(WIN_FIELD)).toHaveDisplayValue(
      'Opened two pots',
    );
  });

  test.each(['Save as a new win', 'Discard changes'])(
    '%s removes the notice',
    async buttonName => {
      await deleteOnOtherDevice(await renderUnsavedEdit());

      await pressButton(buttonName);

      expect(
        screen.queryByText(/deleted on another device/),
      ).not.toBeOnTheScreen();
    },
  );
});
