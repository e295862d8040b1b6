import {
  buildReports,
  countActivity,
  isLowerResult,
  isStageUp,
} from '../../src/domain/reports';
import {createContent} from '../support/content';
import {
  createAssessment,
  createCheckIn,
  createHabit,
  createPathEntries,
  createSnapshot,
} from '../support/factories';

const {stages} = createContent();

function buildFirstReport(overrides = {}) {
  return buildReports([createAssessment(overrides)], stages)[0];
}

/** The previous assessment has stage 2 and total 31.25. */
function buildRetakeReport(overrides) {
  const retake = createAssessment({
    takenAt: '2027-04-10T09:00:00Z',
    ...overrides,
  });
  return buildReports([createAssessment(), retake], stages)[0];
}

test('rounds a total of 64.58 down to 64', () => {
  expect(buildFirstReport({total: 64.58, stage: 4}).total).toBe(64);
});

test('rounds area scores down and keeps the lowest first', () => {
  const scores = buildFirstReport().areas.map(({score}) => score);

  expect(scores).toEqual([18, 25, 25, 31, 43, 43]);
});

test('names the weakest and the strongest area', () => {
  expect(buildFirstReport()).toMatchObject({
    focusArea: 'awareness',
    strongestArea: 'mindset',
  });
});

test('names no area when all scores are equal', () => {
  const areaScores = createAssessment().areaScores.map(({area}) => ({
    area,
    score: 50,
  }));

  expect(buildFirstReport({areaScores})).toMatchObject({
    focusArea: undefined,
    strongestArea: undefined,
  });
});

test('pairs each area with its own previous score', () => {
  const report = buildRetakeReport({areaScores: [{area: 'debt', score: 12.5}]});

  expect(report.areas).toEqual([{area: 'debt', score: 12, previousScore: 31}]);
});

test('compares each report with the one directly before it', () => {
  const assessments = [
    createAssessment({takenAt: '2026-04-01T09:00:00Z', total: 30}),
    createAssessment({takenAt: '2026-07-01T09:00:00Z', total: 40}),
    createAssessment({takenAt: '2026-01-01T09:00:00Z', total: 20}),
  ];

  const reports = buildReports(assessments, stages);

  expect(reports.map(report => report.previous?.total)).toEqual([
    30,
    20,
    undefined,
  ]);
});

test('uses the number as the title of a stage that is not in the content', () => {
  expect(buildReports([createAssessment()], [])[0].stage.title).toBe('Stage 2');
});

test.each([
  [1, false],
  [2, false],
  [3, true],
])('from stage 2 to stage %i, isStageUp is %s', (stage, expected) => {
  expect(isStageUp(buildRetakeReport({stage}))).toBe(expected);
});

test('a first report is not a stage rise', () => {
  expect(isStageUp(buildFirstReport({stage: 6}))).toBe(false);
});

test.each([
  [30, true],
  [31, false],
  [32, false],
])('from total 31.25 to %i, isLowerResult is %s', (total, expected) => {
  expect(isLowerResult(buildRetakeReport({total}))).toBe(expected);
});

test('counts only the activity between two instants', () => {
  const snapshot = createSnapshot({
    checkIns: ['2027-01-05', '2027-01-06', '2027-01-07', '2027-01-13'].map(
      date => createCheckIn(date),
    ),
    pathEntries: createPathEntries({
      welcome: {finishedAt: '2027-01-06T10:00:00Z'},
      avoidance: {finishedAt: '2027-01-13T10:00:00Z'},
    }),
    weeklyHabits: [
      createHabit({weekStart: '2027-01-04', doneAt: '2027-01-09T10:00:00Z'}),
      createHabit(),
    ],
  });

  const counts = countActivity(
    snapshot,
    '2027-01-05T12:00:00Z',
    '2027-01-12T12:00:00Z',
  );

  expect(counts).toEqual({checkInCount: 2, lessonCount: 1, habitCount: 1});
});
