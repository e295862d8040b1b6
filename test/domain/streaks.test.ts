import fc from 'fast-check';
import {
  addDays,
  getInstant,
  getLocalDate,
  listDates,
} from '../../src/domain/dates';
import {calculateStreaks} from '../../src/domain/streaks';

const TODAY = '2027-01-14';

test.each([
  ['no check-ins', [], 0],
  ['a run ending today', ['2027-01-13', '2027-01-14'], 2],
  ['a run ending yesterday', ['2027-01-11', '2027-01-12', '2027-01-13'], 3],
  ['a run ending two days ago', ['2027-01-11', '2027-01-12'], 0],
  ['a run after a gap', ['2027-01-11', '2027-01-13', '2027-01-14'], 2],
  ['unordered dates', ['2027-01-14', '2027-01-12', '2027-01-13'], 3],
  ['a run past today after flying west', ['2027-01-14', '2027-01-15'], 2],
])('calculates the current streak of %s', (_name, dates, expectedStreak) => {
  expect(calculateStreaks(dates, TODAY).currentStreak).toBe(expectedStreak);
});

test('the best streak is the longest run at any time', () => {
  const dates = ['2026-12-30', '2026-12-31', '2027-01-01', '2027-01-14'];

  expect(calculateStreaks(dates, TODAY).bestStreak).toBe(3);
});

test('daily check-ins at any time stay one streak across daylight saving', () => {
  const transitions = fc.constantFrom(
    {timezone: 'Europe/Berlin', date: '2027-03-28'},
    {timezone: 'Europe/Berlin', date: '2027-10-31'},
    {timezone: 'America/New_York', date: '2027-03-14'},
    {timezone: 'America/Havana', date: '2027-11-07'},
    {timezone: 'America/Santiago', date: '2027-09-05'},
    {timezone: 'Australia/Lord_Howe', date: '2027-04-04'},
  );
  const dailyTimes = fc.array(
    fc.constantFrom('00:00', '00:30', '02:30', '12:00', '23:30', '23:59'),
    {
      minLength: 5,
      maxLength: 10,
    },
  );

  fc.assert(
    fc.property(transitions, dailyTimes, ({timezone, date}, times) => {
      const checkInDates = listDates(addDays(date, -2), times.length).map(
        (day, index) =>
          getLocalDate(getInstant(day, times[index], timezone), timezone),
      );

      const {currentStreak} = calculateStreaks(
        checkInDates,
        checkInDates.at(-1),
      );

      expect(currentStreak).toBe(times.length);
    }),
    {seed: 1},
  );
});
