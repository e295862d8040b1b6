import {act, screen} from '@testing-library/react-native';
import {RefreshControl} from 'react-native';
import type {Changes} from '../../src/types/api';
import {createPathEntries, NOW, USER_ID} from '../support/factories';
import {
  createFinishedEntries,
  createSubscriber,
} from '../support/pathFactories';
import {
  advanceTime,
  openTab,
  pressButton,
  pressControl,
  renderSignedInApp,
  resumeApp,
} from '../support/renderApp';

async function renderPath(options: Partial<Changes> & {now?: string} = {}) {
  const environment = await renderSignedInApp(options);
  await openTab('Path');
  return environment;
}

function getButton(name: string | RegExp) {
  return screen.getByRole('button', {name});
}

const FIRST_SECTION_FINISHED = {
  pathEntries: createFinishedEntries(['welcome', 'avoidance']),
  sectionProgress: [{userId: USER_ID, sectionId: 'start', finishedAt: NOW}],
};

test('counts the finished lessons', async () => {
  await renderPath(FIRST_SECTION_FINISHED);

  expect(screen.getByText('2 of 5 finished')).toBeOnTheScreen();
});

test('pull to refresh downloads changed content', async () => {
  const {server} = await renderPath();
  server.content.contentVersion = 2;
  server.content.sections[0].title = 'First steps';

  // Testing Library has no query or gesture for a refresh control.
  const refreshControl = screen.UNSAFE_getAllByType(RefreshControl).at(-1);
  await act(async () => refreshControl?.props.onRefresh());
  await advanceTime();

  expect(screen.getByText('First steps')).toBeOnTheScreen();
});

describe('sections', () => {
  test('a finished section starts collapsed', async () => {
    await renderPath(FIRST_SECTION_FINISHED);

    expect(getButton(/Section 1 · Finished/)).toBeCollapsed();
  });

  test('a section with an open lesson starts expanded', async () => {
    await renderPath(FIRST_SECTION_FINISHED);

    expect(getButton(/Section 2/)).toBeExpanded();
  });

  test('pressing a collapsed section shows its lessons', async () => {
    await renderPath();

    await pressButton(/Setting aside/);

    expect(screen.getByText('Give it a name')).toBeOnTheScreen();
  });

  test('pressing an expanded section hides its lessons', async () => {
    await renderPath();

    await pressButton(/Seeing clearly/);

    expect(screen.queryByText('The two-minute look')).not.toBeOnTheScreen();
  });

  test('labels the section of the weakest area', async () => {
    await renderPath();

    expect(getButton(/Your focus/)).toHaveTextContent(/Seeing clearly/);
  });
});

describe('lessons', () => {
  test('a finished lesson shows its date', async () => {
    await renderPath({pathEntries: createFinishedEntries(['welcome'])});

    expect(getButton('You are not behind. Finished 13 January')).toBeEnabled();
  });

  test('an open lesson leads to the reader', async () => {
    await renderPath();

    await pressButton('The two-minute look. Ready to read · 3 min');

    expect(getButton('Mark finished')).toBeOnTheScreen();
  });

  test('a locked lesson is disabled and shows its unlock date', async () => {
    await renderPath();

    expect(
      getButton('One home for money mail. Opens 19 January'),
    ).toBeDisabled();
  });

  test('a lesson opens at local midnight without a reload', async () => {
    await renderPath({now: '2027-01-18T23:59:30.000Z'});

    await advanceTime(30_000);

    expect(getButton(/One home for money mail. Ready to read/)).toBeEnabled();
  });

  test('By week lists lessons in the personal order', async () => {
    await renderPath({
      pathEntries: createPathEntries({
        'name-it': {position: 3, unlockAt: '2027-01-19T00:00:00.000Z'},
        'one-home': {position: 4, unlockAt: '2027-01-26T00:00:00.000Z'},
      }),
    });

    await pressControl('radio', 'By week');

    expect(screen.getAllByRole('button', {name: /Opens/})).toEqual([
      getButton('Give it a name. Saving · Opens 19 January'),
      getButton('One home for money mail. Awareness · Opens 26 January'),
    ]);
  });
});

describe('unlock dates outside the member’s access', () => {
  test('states that lessons after the trial need a membership', async () => {
    await renderPath();

    await pressButton(/Setting aside/);

    expect(screen.getByText(/Your trial runs to 19 January/)).toBeOnTheScreen();
  });

  test('adds no condition when the membership covers every date', async () => {
    await renderPath({user: createSubscriber()});

    await pressControl('radio', 'By week');

    expect(screen.queryByText(/open while/)).not.toBeOnTheScreen();
  });

  test('shows no passed date while a purchase is unverified', async () => {
    const {server, services} = await renderPath();
    server.isOffline = true;
    await services.billing.purchase('footing.monthly', USER_ID);

    await resumeApp(services, '2027-01-27T09:00:00.000Z');

    expect(
      getButton('Give it a name. Opens after your membership is confirmed'),
    ).toBeDisabled();
  });
});
