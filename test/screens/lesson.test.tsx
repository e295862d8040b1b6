import {fireEvent, screen} from '@testing-library/react-native';
import {NOW, USER_ID} from '../support/factories';
import {createFinishedEntries} from '../support/pathFactories';
import {
  advanceTime,
  openTab,
  pressButton,
  renderSignedInApp,
  resumeApp,
} from '../support/renderApp';

const FIRST_PARAGRAPH = 'An envelope has been on the shelf for a while.';

async function renderLesson(
  title: string,
  options?: Parameters<typeof renderSignedInApp>[0],
) {
  const environment = await renderSignedInApp(options);
  await openLesson(title);
  return environment;
}

async function openLesson(title: string) {
  await openTab('Path');
  await pressButton(new RegExp(`^${title}`));
}

/** "One home for money mail" unlocks while the device is offline. */
async function renderAfterOfflineUnlock() {
  const {server, services} = await renderSignedInApp();
  server.isOffline = true;
  await resumeApp(services, '2027-01-19T08:00:00.000Z');
  return server;
}

function getHeading(name: string) {
  return screen.getByRole('heading', {name});
}

describe('reading', () => {
  test('renders paragraphs, headings and separate list items', async () => {
    await renderLesson('You are not behind');

    expect(screen.getByText(FIRST_PARAGRAPH)).toBeOnTheScreen();
    expect(getHeading('Make the look smaller')).toBeOnTheScreen();
    expect(screen.getByText('Stop after ten seconds.')).toBeOnTheScreen();
  });

  test('shows the lesson’s habit', async () => {
    await renderLesson('You are not behind');

    expect(screen.getByText('Look at one account, once.')).toBeOnTheScreen();
  });

  test('reading progress follows the scroll position', async () => {
    await renderLesson('You are not behind');

    fireEvent.scroll(screen.getByText(FIRST_PARAGRAPH), {
      nativeEvent: {
        contentOffset: {y: 400},
        contentSize: {height: 1600},
        layoutMeasurement: {height: 600},
      },
    });

    expect(
      screen.getByRole('progressbar', {name: 'Reading progress'}),
    ).toHaveAccessibilityValue({now: 40});
  });

  test('reading progress is full when the lesson fits the screen', async () => {
    await renderLesson('You are not behind');
    const paragraph = screen.getByText(FIRST_PARAGRAPH);

    fireEvent(paragraph, 'layout', {
      nativeEvent: {layout: {width: 390, height: 600}},
    });
    fireEvent(paragraph, 'contentSizeChange', 390, 600);

    expect(
      screen.getByRole('progressbar', {name: 'Reading progress'}),
    ).toHaveAccessibilityValue({now: 100});
  });

  test('an unlocked lesson opens offline without an earlier visit', async () => {
    await renderAfterOfflineUnlock();

    await openLesson('The two-minute look');

    expect(screen.getByText(FIRST_PARAGRAPH)).toBeOnTheScreen();
  });

  test('explains when an editor removes the open lesson', async () => {
    const {server, services} = await renderLesson('You are not behind');
    server.content.contentVersion = 2;
    server.content.lessons = server.content.lessons.slice(1);

    await resumeApp(services);

    expect(getHeading('This lesson isn’t open')).toBeOnTheScreen();
  });
});

describe('a lesson that is not downloaded', () => {
  test('cannot be finished', async () => {
    await renderAfterOfflineUnlock();

    await openLesson('One home for money mail');

    expect(getHeading('Not on this phone yet')).toBeOnTheScreen();
    expect(screen.queryByText('Mark finished')).not.toBeOnTheScreen();
  });

  test('shows a skeleton during the download', async () => {
    const server = await renderAfterOfflineUnlock();
    server.isOffline = false;
    server.suspendNextRequest('GET /lessons/one-home');

    await openLesson('One home for money mail');

    expect(
      screen.getByRole('progressbar', {name: 'Loading the lesson'}),
    ).toBeOnTheScreen();
  });

  test('is downloaded by Retry', async () => {
    const server = await renderAfterOfflineUnlock();
    await openLesson('One home for money mail');
    server.isOffline = false;

    await pressButton('Retry');

    expect(screen.getByText(FIRST_PARAGRAPH)).toBeOnTheScreen();
  });
});

describe('Mark finished', () => {
  test('returns to the path, offline too, when there is no habit', async () => {
    const {server} = await renderLesson('Why looking away feels safer');
    server.isOffline = true;

    await pressButton('Mark finished');

    expect(
      screen.getByRole('button', {
        name: 'Why looking away feels safer. Finished 14 January',
      }),
    ).toBeOnTheScreen();
  });

  test('leads to habit setup when the lesson has a habit', async () => {
    await renderLesson('You are not behind');

    await pressButton('Mark finished');

    expect(getHeading('Make it yours')).toBeOnTheScreen();
  });

  test('sends one mutation for a double tap', async () => {
    const {server} = await renderLesson('You are not behind');
    const button = screen.getByRole('button', {name: 'Mark finished'});

    fireEvent.press(button);
    fireEvent.press(button);
    await advanceTime();

    expect(server.getRequests('POST /sync')).toMatchObject([
      {body: {mutations: [{type: 'lesson.finish', lessonId: 'welcome'}]}},
    ]);
  });

  test('reports a storage failure and stays available', async () => {
    const {services} = await renderLesson('You are not behind');
    services.storage.isFull = true;

    await pressButton('Mark finished');

    expect(screen.getByText(/This phone couldn’t save that/)).toBeOnTheScreen();
    expect(screen.getByRole('button', {name: 'Mark finished'})).not.toBeBusy();
  });

  test('is replaced by the date in a finished lesson', async () => {
    await renderLesson('You are not behind', {
      pathEntries: createFinishedEntries(['welcome']),
    });

    expect(screen.getByText('Finished 13 January')).toBeOnTheScreen();
    expect(screen.queryByText('Mark finished')).not.toBeOnTheScreen();
  });
});

test('a finished lesson offers its habit', async () => {
  await renderLesson('You are not behind', {
    pathEntries: createFinishedEntries(['welcome']),
  });

  await pressButton('Plan this habit');

  expect(getHeading('Make it yours')).toBeOnTheScreen();
});

describe('the last unfinished lesson of a section', () => {
  test('finishes the section in any order', async () => {
    await renderLesson('The two-minute look', {
      pathEntries: createFinishedEntries(['one-home']),
    });

    await pressButton('Mark finished');

    expect(screen.getByText('Section 2 finished')).toBeOnTheScreen();
  });

  test('marks the end of the groundwork', async () => {
    await renderLesson('You are not behind', {
      pathEntries: createFinishedEntries(['avoidance']),
    });

    await pressButton('Mark finished');

    expect(getHeading('That’s the groundwork laid')).toBeOnTheScreen();
  });

  test('marks the end of the course', async () => {
    await renderLesson('You are not behind', {
      pathEntries: createFinishedEntries(['avoidance']),
      sectionProgress: ['awareness', 'saving'].map(sectionId => ({
        userId: USER_ID,
        sectionId,
        finishedAt: NOW,
      })),
    });

    await pressButton('Mark finished');

    expect(getHeading('That’s the whole path walked')).toBeOnTheScreen();
  });

  test.each([
    ['You are not behind', 'Make it yours', 'avoidance'],
    ['Why looking away feels safer', 'Your path', 'welcome'],
  ])(
    'continues from "%s" to "%s"',
    async (title, expectedHeading, finishedId) => {
      await renderLesson(title, {
        pathEntries: createFinishedEntries([finishedId]),
      });
      await pressButton('Mark finished');

      await pressButton('Continue');

      expect(getHeading(expectedHeading)).toBeOnTheScreen();
    },
  );
});
