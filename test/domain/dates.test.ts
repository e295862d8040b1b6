import {
  addDays,
  getInstant,
  getLocalDate,
  getWeekStart,
} from '../../src/domain/dates';

test.each([
  ['Europe/London', '2027-01-14'],
  ['Pacific/Kiritimati', '2027-01-15'],
  ['Asia/Calcutta', '2027-01-15'],
  ['US/Pacific', '2027-01-14'],
])('the local date of 20:00 UTC in %s is %s', (timezone, expectedDate) => {
  expect(getLocalDate('2027-01-14T20:00:00Z', timezone)).toBe(expectedDate);
});

test.each([
  ['2027-12-31', 1, '2028-01-01'],
  ['2028-02-28', 1, '2028-02-29'],
  ['2027-03-01', -1, '2027-02-28'],
])('%s plus %i days is %s', (date, dayCount, expectedDate) => {
  expect(addDays(date, dayCount)).toBe(expectedDate);
});

test.each([
  ['Monday', '2027-01-11', '2027-01-11'],
  ['Sunday', '2027-01-17', '2027-01-11'],
  ['New Year’s Day', '2027-01-01', '2026-12-28'],
])('the week of %s starts on its Monday', (_name, date, expectedWeekStart) => {
  expect(getWeekStart(date)).toBe(expectedWeekStart);
});

test('a time skipped by daylight saving moves forward by the gap', () => {
  const instant = getInstant('2027-03-28', '02:30', 'Europe/Berlin');

  expect(new Date(instant).toISOString()).toBe('2027-03-28T01:30:00.000Z');
});
