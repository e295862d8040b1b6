import {addDays} from '../../src/domain/dates';
import {buildWeeklyReview} from '../../src/domain/weeklyReview';
import {
  createCheckIn,
  createHabit,
  createSnapshot,
  createWin,
  NOW,
} from '../support/factories';

/** By default, reviews the current week on Thursday 14 January. */
function buildReview({
  weekStart = '2027-01-11',
  joinDate = '2026-12-01',
  today = '2027-01-14',
  ...records
}) {
  return buildWeeklyReview(weekStart, {
    ...createSnapshot(records),
    joinDate,
    today,
  });
}

test('counts check-ins from Monday to Sunday', () => {
  const checkIns = ['2027-01-03', '2027-01-04', '2027-01-10', '2027-01-11'].map(
    date => createCheckIn(date),
  );

  expect(buildReview({weekStart: '2027-01-04', checkIns}).checkInCount).toBe(2);
});

test('counts only the lessons finished in the week', () => {
  const wins = [
    createWin({type: 'lesson', refId: 'welcome', date: '2027-01-10'}),
    createWin({type: 'lesson', refId: 'avoidance', date: '2027-01-11'}),
    createWin({type: 'section', refId: 'start', date: '2027-01-11'}),
  ];

  expect(buildReview({wins}).lessonCount).toBe(1);
});

test.each([
  ['the most frequent', [2, 2, 5], 2],
  ['the most recent of a tie', [4, 1, 1, 4], 4],
  ['unaffected by check-ins without one', [3, null, null], 3],
  ['undefined when none was given', [null], undefined],
])('the usual mood is %s', (_description, moods, expectedMood) => {
  const checkIns = moods.map((mood, index) =>
    createCheckIn(addDays('2027-01-11', index), {mood}),
  );

  expect(buildReview({checkIns}).usualMood).toBe(expectedMood);
});

test.each([
  ['2027-01-11', true],
  ['2027-01-04', true],
  ['2026-12-28', false],
])('canCompleteHabit for the week of %s is %s', (weekStart, expected) => {
  const weeklyHabits = [createHabit({weekStart})];

  expect(buildReview({weekStart, weeklyHabits}).canCompleteHabit).toBe(
    expected,
  );
});

test('a done habit cannot be completed again', () => {
  const weeklyHabits = [createHabit({doneAt: NOW})];

  expect(buildReview({weeklyHabits}).canCompleteHabit).toBe(false);
});

test.each([
  ['2027-01-10', '2027-01-10'],
  ['2027-01-04', undefined],
  ['2027-01-03', undefined],
])('joining on %s gives the midweekJoinDate %s', (joinDate, expectedDate) => {
  expect(buildReview({weekStart: '2027-01-04', joinDate}).midweekJoinDate).toBe(
    expectedDate,
  );
});

test.each([
  ['true on Thursday', {}, true],
  ['true on Sunday before its check-in', {today: '2027-01-17'}, true],
  [
    'false on Sunday after its check-in',
    {today: '2027-01-17', checkIns: [createCheckIn('2027-01-17')]},
    false,
  ],
  ['false in a past week', {weekStart: '2027-01-04'}, false],
])('isInProgress is %s', (_description, options, expectedValue) => {
  expect(buildReview(options).isInProgress).toBe(expectedValue);
});
