import {screen} from '@testing-library/react-native';
import {getServerCheckIns} from '../support/checkIns';
import {createCheckIn} from '../support/factories';
import {pushFromOtherDevice} from '../support/otherDevice';
import {
  dismissSheet,
  fillField,
  pressButton,
  pressControl,
  renderSignedInApp,
  resumeApp,
} from '../support/renderApp';

async function openCheckIn(note = 'Original') {
  const environment = await renderSignedInApp({
    checkIns: [createCheckIn('2027-01-14', {mood: 2, note})],
  });
  await pressButton('Checked in');
  return environment;
}

async function editNote(note: string, storedNote?: string) {
  const environment = await openCheckIn(storedNote);
  await pressButton('Edit check-in');
  await fillField('Private note', note);
  return environment;
}

test('shows the existing mood and note', async () => {
  await openCheckIn();

  expect(screen.getByLabelText('Today’s check-in')).toHaveTextContent(
    /Uneasy.*Original/,
  );
});

describe('a correction', () => {
  test('replaces the mood and note', async () => {
    const {server} = await editNote('Edited');
    await pressControl('radio', 'Bright');

    await pressButton('Save changes');

    expect(getServerCheckIns(server)).toMatchObject([
      {mood: 5, note: 'Edited'},
    ]);
  });

  test('keeps its date after midnight', async () => {
    const {server, services} = await editNote('Edited');
    await resumeApp(services, '2027-01-15T00:01:00Z');

    await pressButton('Save changes');

    expect(getServerCheckIns(server)).toMatchObject([
      {localDate: '2027-01-14', note: 'Edited'},
    ]);
  });

  test('of a merged note can exceed 500 characters', async () => {
    const {server} = await editNote('b'.repeat(700), 'a'.repeat(800));

    await pressButton('Save changes');

    expect(getServerCheckIns(server)).toMatchObject([{note: 'b'.repeat(700)}]);
  });

  test('survives a dismissal', async () => {
    await editNote('Edited');
    await dismissSheet();

    await pressButton('Checked in');

    expect(screen.getByLabelText('Private note')).toHaveDisplayValue('Edited');
  });

  test('can be discarded', async () => {
    await editNote('Edited');
    await pressButton('Discard');

    await pressButton('Edit check-in');

    expect(screen.getByLabelText('Private note')).toHaveDisplayValue(
      'Original',
    );
  });
});

describe('when another device adds a note during a correction', () => {
  async function receiveNoteWhileEditing() {
    const environment = await editNote('Edited');
    await pushFromOtherDevice(environment, {
      type: 'checkIn.create',
      note: 'Tablet',
    });
    return environment;
  }

  test('saving is disabled', async () => {
    await receiveNoteWhileEditing();

    expect(screen.getByRole('button', {name: 'Save changes'})).toBeDisabled();
  });

  test('saving stays disabled for the resumed draft', async () => {
    await receiveNoteWhileEditing();
    await dismissSheet();

    await pressButton('Checked in');

    expect(screen.getByRole('button', {name: 'Save changes'})).toBeDisabled();
  });

  test('combining keeps the text of both devices', async () => {
    const {server} = await receiveNoteWhileEditing();
    await pressButton('Combine them');

    await pressButton('Save changes');

    expect(getServerCheckIns(server)).toMatchObject([{note: 'Edited\nTablet'}]);
  });
});

describe('when another device added a note that has not arrived', () => {
  async function pushNoteWithoutLiveUpdate(environment) {
    jest
      .spyOn(environment.services.liveUpdates, 'emitChanges')
      .mockImplementation();
    await pushFromOtherDevice(environment, {
      type: 'checkIn.create',
      note: 'Tablet',
    });
    return environment;
  }

  test('a correction keeps that note', async () => {
    const {server} = await pushNoteWithoutLiveUpdate(await editNote('Edited'));

    await pressButton('Save changes');

    expect(getServerCheckIns(server)).toMatchObject([{note: 'Edited\nTablet'}]);
  });

  test('erasing keeps that note', async () => {
    const {server} = await pushNoteWithoutLiveUpdate(await openCheckIn());
    await pressButton('Erase mood and note');

    await pressButton('Erase');

    expect(getServerCheckIns(server)).toMatchObject([{note: 'Tablet'}]);
  });
});

describe('erasing', () => {
  async function openEraseDialog() {
    const environment = await openCheckIn();
    await pressButton('Erase mood and note');
    return environment;
  }

  test('removes the mood and note and keeps the date', async () => {
    const {server} = await openEraseDialog();

    await pressButton('Erase');

    expect(getServerCheckIns(server)).toMatchObject([
      {localDate: '2027-01-14', mood: null, note: null},
    ]);
  });

  test('changes nothing when cancelled', async () => {
    const {server} = await openEraseDialog();

    await pressButton('Keep them');

    expect(server.getRequests('POST /sync')).toEqual([]);
  });

  test('reports a storage failure', async () => {
    const {services} = await openEraseDialog();
    services.storage.isFull = true;

    await pressButton('Erase');

    expect(screen.getByRole('alert')).toHaveTextContent(/couldn’t save/);
  });
});
