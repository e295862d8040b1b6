import {fireEvent, screen} from '@testing-library/react-native';
import {getServerCheckIns} from '../support/checkIns';
import {pushFromOtherDevice} from '../support/otherDevice';
import {
  advanceTime,
  dismissSheet,
  fillField,
  pressButton,
  pressControl,
  renderSignedInApp,
  restartApp,
  resumeApp,
} from '../support/renderApp';

const BEFORE_MIDNIGHT = '2027-01-14T23:59:00Z';

async function openSheetWithNote(note: string, now?: string) {
  const environment = await renderSignedInApp({now});
  await pressButton('Check in');
  await fillField('Private note', note);
  return environment;
}

function getNoteField() {
  return screen.getByLabelText('Private note');
}

test('saves a check-in with no mood and a blank note', async () => {
  const {server} = await openSheetWithNote(' \n');

  await pressButton('Save check-in');

  expect(getServerCheckIns(server)).toMatchObject([
    {localDate: '2027-01-14', mood: null, note: null},
  ]);
});

test('saves the mood and the trimmed note', async () => {
  const {server} = await openSheetWithNote(' Opened the post\n');
  await pressControl('radio', 'Calm');

  await pressButton('Save check-in');

  expect(getServerCheckIns(server)).toMatchObject([
    {mood: 4, note: 'Opened the post'},
  ]);
});

test('pressing the selected mood clears it', async () => {
  await openSheetWithNote('');
  await pressControl('radio', 'Calm');

  await pressControl('radio', 'Calm');

  expect(screen.getByRole('radio', {name: 'Calm'})).not.toBeChecked();
});

test('a double tap saves the note once', async () => {
  const {server} = await openSheetWithNote('Once');
  const saveButton = screen.getByRole('button', {name: 'Save check-in'});

  fireEvent.press(saveButton);
  fireEvent.press(saveButton);
  await advanceTime();

  expect(getServerCheckIns(server)).toMatchObject([{note: 'Once'}]);
});

describe('the note limit', () => {
  test('counts an emoji as one character', async () => {
    await openSheetWithNote('🌱'.repeat(500));

    expect(screen.getByText('500/500')).toBeOnTheScreen();
  });

  test.each([
    [500, 1],
    [501, 0],
  ])('saving %i emoji creates %i check-ins', async (emojiCount, expected) => {
    const {server} = await openSheetWithNote('🌱'.repeat(emojiCount));

    await pressButton('Save check-in');

    expect(getServerCheckIns(server)).toHaveLength(expected);
  });

  test('is named in the error', async () => {
    await openSheetWithNote('a'.repeat(501));

    await pressButton('Save check-in');

    expect(screen.getByRole('alert')).toHaveTextContent(
      'Keep it to 500 characters or fewer.',
    );
  });
});

test('a storage failure is reported and keeps the note', async () => {
  const {services} = await openSheetWithNote('Still here');
  services.storage.isFull = true;

  await pressButton('Save check-in');

  expect(screen.getByRole('alert')).toHaveTextContent(/couldn’t save/);
  expect(getNoteField()).toHaveDisplayValue('Still here');
});

describe('the draft', () => {
  test('survives a dismissal', async () => {
    await openSheetWithNote('Half a thought');
    await dismissSheet();

    await pressButton('Check in');

    expect(getNoteField()).toHaveDisplayValue('Half a thought');
  });

  test('survives a restart on the next day', async () => {
    const {services} = await openSheetWithNote('Half a thought');
    services.clock.setTime('2027-01-15T08:00:00Z');
    await restartApp(services);

    await pressButton('Check in');

    expect(getNoteField()).toHaveDisplayValue('Half a thought');
  });

  test('is cleared by saving', async () => {
    const {services} = await openSheetWithNote('Thursday');
    await pressButton('Save check-in');
    await resumeApp(services, '2027-01-15T08:00:00Z');

    await pressButton('Check in');

    expect(getNoteField()).toHaveDisplayValue('');
  });
});

describe('when midnight passes with the sheet open', () => {
  test('the sheet names the new date', async () => {
    await openSheetWithNote('Late', BEFORE_MIDNIGHT);

    await advanceTime(60_000);

    expect(screen.getByRole('status')).toHaveTextContent(/saved for Friday/);
  });

  test('the note is saved on the new date', async () => {
    const {server} = await openSheetWithNote('Late', BEFORE_MIDNIGHT);
    await advanceTime(60_000);

    await pressButton('Save check-in');

    expect(getServerCheckIns(server)).toMatchObject([
      {localDate: '2027-01-15', note: 'Late'},
    ]);
  });
});

describe('when another device checks in with the sheet open', () => {
  async function receiveCheckInWhileTyping() {
    const environment = await openSheetWithNote('Phone');
    await pushFromOtherDevice(environment, {
      type: 'checkIn.create',
      mood: 2,
      note: 'Tablet',
    });
    return environment;
  }

  test('the sheet says that the note will be added', async () => {
    await receiveCheckInWhileTyping();

    expect(screen.getByRole('status')).toHaveTextContent(/will be added/);
  });

  test('one check-in keeps both notes', async () => {
    const {server} = await receiveCheckInWhileTyping();

    await pressButton('Save check-in');

    expect(getServerCheckIns(server)).toMatchObject([
      {mood: 2, note: 'Tablet\nPhone'},
    ]);
  });

  test('the unsaved note survives a dismissal', async () => {
    await receiveCheckInWhileTyping();
    await dismissSheet();

    await pressButton('Checked in');

    expect(getNoteField()).toHaveDisplayValue('Phone');
  });
});
