import {isStreakMilestone} from '../../src/domain/streakMilestones';
import {
  getDayPeriod,
  getStreakPhase,
  isTrialEnding,
} from '../../src/domain/today';
import {createCheckIn, createSnapshot} from '../support/factories';

test.each([
  ['no check-ins', [], 0, 'notStarted'],
  ['a first check-in today', ['2027-01-14'], 1, 'active'],
  ['a check-in yesterday', ['2027-01-13'], 1, 'active'],
  ['a missed day', ['2027-01-12'], 0, 'returning'],
  ['the first day back', ['2027-01-10', '2027-01-14'], 1, 'returning'],
  ['the second day back', ['2027-01-10', '2027-01-13'], 1, 'active'],
])('getStreakPhase with %s', (_description, dates, currentStreak, expected) => {
  const {checkIns} = createSnapshot({
    checkIns: dates.map(date => createCheckIn(date)),
  });

  expect(getStreakPhase(checkIns, currentStreak, '2027-01-14')).toBe(expected);
});

test.each([
  ['04:59', 'night'],
  ['05:00', 'morning'],
  ['11:59', 'morning'],
  ['12:00', 'afternoon'],
  ['17:59', 'afternoon'],
  ['18:00', 'evening'],
])('the day period at %s local time is %s', (time, expected) => {
  const now = Date.parse(`2027-01-14T${time}+09:00`);

  expect(getDayPeriod(now, 'Asia/Tokyo')).toBe(expected);
});

test.each([
  ['2027-01-16T11:59:59Z', false],
  ['2027-01-16T12:00:00Z', true],
])('isTrialEnding at %s is %s', (instant, expected) => {
  const user = {trialEndsAt: '2027-01-19T12:00:00Z'};

  expect(isTrialEnding(user, Date.parse(instant))).toBe(expected);
});

test('only streaks of 7, 30, 100 and 365 days are milestones', () => {
  const dayCounts = [...Array(800).keys()];

  expect(dayCounts.filter(isStreakMilestone)).toEqual([7, 30, 100, 365]);
});
