import {calculateTrialProgress} from '../../src/domain/trialProgress';

const user = {
  createdAt: '2027-01-05T12:00:00Z',
  trialEndsAt: '2027-01-19T12:00:00Z',
};

test.each([
  ['2027-01-05T12:00:00Z', 'Europe/London', 14],
  ['2027-01-18T23:59:00Z', 'Europe/London', 1],
  ['2027-01-19T00:00:00Z', 'Europe/London', 0],
  ['2027-01-19T00:00:00Z', 'America/New_York', 1],
])('at %s in %s, %i days remain', (instant, timezone, expectedDayCount) => {
  const progress = calculateTrialProgress(user, Date.parse(instant), timezone);

  expect(progress.remainingDayCount).toBe(expectedDayCount);
});

test('half of the trial has elapsed after seven days', () => {
  const accessTime = Date.parse('2027-01-12T12:00:00Z');

  const progress = calculateTrialProgress(user, accessTime, 'Europe/London');

  expect(progress.elapsedFraction).toBe(0.5);
});
