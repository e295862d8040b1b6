import {createFormatters} from '../../src/utils/formatters';

const SETTINGS = {
  region: 'GB',
  uses24HourClock: true,
  today: '2027-01-14',
  timezone: 'Europe/London',
};

test.each([
  ['GB', '14 January'],
  ['US', 'January 14'],
])('formats a date in region %s as "%s"', (region, expectedText) => {
  const {formatDate} = createFormatters({...SETTINGS, region});

  expect(formatDate('2027-01-14')).toBe(expectedText);
});

test('formats the date of an instant in the device’s timezone', () => {
  const {formatInstantDate} = createFormatters({
    ...SETTINGS,
    timezone: 'Asia/Tokyo',
  });

  expect(formatInstantDate('2027-01-14T20:00:00Z')).toBe('15 January');
});

test('formats Gregorian dates in a locale with another calendar', () => {
  // Node needs the `-u-ca` extension to select a calendar for English.
  const {formatMonth} = createFormatters({
    ...SETTINGS,
    region: 'TH-u-ca-buddhist',
  });

  expect(formatMonth('2027-01-14')).toBe('January 2027');
});
