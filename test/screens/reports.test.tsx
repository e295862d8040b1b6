import {screen} from '@testing-library/react-native';
import {
  createAssessment,
  createCheckIn,
  createSnapshot,
} from '../support/factories';
import {
  openTab,
  pressButton,
  renderSignedInApp,
  resumeApp,
} from '../support/renderApp';

/** Stage 2, with a total of 31.25. */
const FIRST_ASSESSMENT = createAssessment({takenAt: '2026-10-01T09:00:00Z'});

async function openPastReports(records) {
  const environment = await renderSignedInApp(records);
  await openTab('Account');
  await pressButton(/Past reports/);
  return environment;
}

/** Opens the report of 5 January, the date of `createAssessment`. */
async function openReport(records = {}) {
  const environment = await openPastReports(records);
  await pressButton(/5 January/);
  return environment;
}

test('shows the title and summary of the stage', async () => {
  await openReport();

  expect(
    screen.getByRole('heading', {name: 'Taking a look'}),
  ).toBeOnTheScreen();
  expect(screen.getByText('Summary 2.')).toBeOnTheScreen();
});

test('the chart reads as sentences, weakest area first', async () => {
  await openReport();

  const labels = screen.getAllByRole('img').map(bar => bar.props['aria-label']);

  expect(labels).toEqual([
    'Awareness is 18 out of 100. This is your focus.',
    'Saving is 25 out of 100.',
    'Investing is 25 out of 100.',
    'Debt is 31 out of 100.',
    'Spending is 43 out of 100.',
    'Mindset is 43 out of 100.',
  ]);
});

test('names the strongest area', async () => {
  await openReport();

  expect(screen.getByText('Your strongest area is Mindset.')).toBeOnTheScreen();
});

test('names no focus when all scores are equal', async () => {
  const areaScores = FIRST_ASSESSMENT.areaScores.map(({area}) => ({
    area,
    score: 100,
  }));

  await openReport({assessments: [createAssessment({areaScores})]});

  expect(screen.getByText(/^Your six areas are level/)).toBeOnTheScreen();
  expect(screen.queryByLabelText(/is your focus/)).toBeNull();
});

test('a retake compares each area with the previous report', async () => {
  const retake = createAssessment({areaScores: [{area: 'debt', score: 50}]});

  await openReport({assessments: [FIRST_ASSESSMENT, retake]});

  expect(screen.getByRole('img')).toHaveAccessibleName(
    'Debt is 50 out of 100. It was 31.',
  );
});

test.each([
  [3, /You moved up from stage 2 to stage 3/],
  [2, /You’re at stage 2, as you were last time/],
  [1, /Last time, your answers matched stage 2/],
])(
  'describes a retake from stage 2 to stage %i',
  async (stage, expectedText) => {
    await openReport({
      assessments: [FIRST_ASSESSMENT, createAssessment({stage})],
    });

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  },
);

test('a lower result shows the activity since the previous report', async () => {
  await openReport({
    assessments: [FIRST_ASSESSMENT, createAssessment({stage: 1, total: 15})],
    checkIns: [createCheckIn('2026-11-01'), createCheckIn('2026-11-02')],
  });

  expect(screen.getByLabelText('2 check-ins')).toBeOnTheScreen();
});

test('a retake without activity shows no zero counts', async () => {
  await openReport({assessments: [FIRST_ASSESSMENT, createAssessment()]});

  expect(screen.getByText('You came back for another look.')).toBeOnTheScreen();
  expect(screen.queryByLabelText('0 check-ins')).toBeNull();
});

test('links to the Support screen', async () => {
  await openReport();

  await pressButton(/If money feels like too much/);

  expect(
    screen.getByRole('heading', {name: 'If money feels like too much'}),
  ).toBeOnTheScreen();
});

test('says so when a sync removes the open report', async () => {
  const {server, services} = await openReport();
  server.findAccount('member@example.com').snapshot = createSnapshot({
    assessments: [FIRST_ASSESSMENT],
  });

  await resumeApp(services);

  expect(screen.getByText('We can’t find this report')).toBeOnTheScreen();
});

describe('Past reports', () => {
  test('lists the newest first', async () => {
    await openPastReports({
      assessments: [
        FIRST_ASSESSMENT,
        createAssessment({stage: 4, total: 64.58}),
      ],
    });

    const [newest, oldest] = screen.getAllByText(/Total/);

    expect(newest).toHaveTextContent('Stage 4 · Total 64');
    expect(oldest).toHaveTextContent('Stage 2 · Total 31');
  });

  test('is empty for an expired member without an assessment', async () => {
    await openPastReports({assessments: [], now: '2027-02-01T09:00:00Z'});

    expect(screen.getByText('No reports yet')).toBeOnTheScreen();
  });
});
