import {
  countWeeksInMonth,
  getMonthIndex,
  getMonthStart,
  getWeekRowIndex,
} from '../../src/domain/months';

test('the month before January is December of the previous year', () => {
  expect(getMonthStart(getMonthIndex('2027-01-14') - 1)).toBe('2026-12-01');
});

test.each([
  ['2027-02-01', 4],
  ['2027-01-01', 5],
  ['2027-05-01', 6],
])('the month of %s has %i rows', (date, expectedCount) => {
  expect(countWeeksInMonth(getMonthIndex(date))).toBe(expectedCount);
});

test.each([
  ['2027-01-01', 0],
  ['2027-01-03', 0],
  ['2027-01-04', 1],
  ['2027-01-31', 4],
])('%s is in row %i', (date, expectedIndex) => {
  expect(getWeekRowIndex(date)).toBe(expectedIndex);
});
