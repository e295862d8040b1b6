import {
  getDefaultDateInMonth,
  getHistoryRange,
  isJoinedToNextDate,
} from '../../src/domain/calendar';
import {getMonthIndex} from '../../src/domain/months';
import {createCheckIn, createSnapshot} from '../support/factories';

const TODAY = '2027-01-14';

describe('getHistoryRange', () => {
  test('runs from the join date to today', () => {
    expect(getHistoryRange([], '2027-01-05', TODAY)).toEqual({
      firstDate: '2027-01-05',
      lastDate: '2027-01-14',
    });
  });

  test('includes check-ins that a timezone change left outside it', () => {
    const range = getHistoryRange(
      ['2027-01-15', '2027-01-04'],
      '2027-01-05',
      TODAY,
    );

    expect(range).toEqual({firstDate: '2027-01-04', lastDate: '2027-01-15'});
  });

  test('includes today when the device clock is before the join date', () => {
    expect(getHistoryRange([], '2027-03-01', TODAY).firstDate).toBe(
      '2027-01-14',
    );
  });
});

describe('getDefaultDateInMonth', () => {
  const range = {firstDate: '2026-10-15', lastDate: TODAY};

  test.each([
    ['today in the current month', '2027-01-01', '2027-01-14'],
    ['the first week of a past month', '2026-11-01', '2026-11-04'],
    ['the join date in the first month', '2026-10-01', '2026-10-15'],
  ])('selects %s', (_description, monthStart, expectedDate) => {
    expect(getDefaultDateInMonth(getMonthIndex(monthStart), range, TODAY)).toBe(
      expectedDate,
    );
  });
});

describe('isJoinedToNextDate', () => {
  test.each([
    ['joins consecutive check-ins', ['2027-01-05', '2027-01-06'], true],
    ['joins yesterday to an empty today', ['2027-01-13'], true],
    ['stops at a gap', ['2027-01-05', '2027-01-07'], false],
    ['stops at the end of a week', ['2027-01-10', '2027-01-11'], false],
    ['stops at the end of a month', ['2026-12-31', '2027-01-01'], false],
  ])('%s', (_description, dates, expected) => {
    const {checkIns} = createSnapshot({
      checkIns: dates.map(date => createCheckIn(date)),
    });

    expect(isJoinedToNextDate(dates[0], checkIns, TODAY)).toBe(expected);
  });
});
