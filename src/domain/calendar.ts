import {
  addDays,
  clampDate,
  getWeekday,
  type DateRange,
  type LocalDate,
} from './dates';
import {
  getDayOfMonth,
  getMonthIndex,
  getMonthStart,
  type MonthIndex,
} from './months';
import type {Snapshot} from './snapshot';

/** The week of the 4th is the first with most of its days in the month. */
const FIRST_WEEK_DAY_OFFSET = 3;

/**
 * Returns the dates from `joinDate` to `today`. A timezone change can leave a
 * check-in outside them, which widens the range.
 */
export function getHistoryRange(
  checkInDates: Iterable<LocalDate>,
  joinDate: LocalDate,
  today: LocalDate,
): DateRange {
  const range = {firstDate: today, lastDate: today};
  for (const date of [joinDate, ...checkInDates]) {
    if (date < range.firstDate) {
      range.firstDate = date;
    } else if (date > range.lastDate) {
      range.lastDate = date;
    }
  }
  return range;
}

/** Returns the date whose week is reviewed when a month is opened. */
export function getDefaultDateInMonth(
  monthIndex: MonthIndex,
  range: DateRange,
  today: LocalDate,
): LocalDate {
  if (monthIndex === getMonthIndex(today)) {
    return today;
  }
  return clampDate(
    addDays(getMonthStart(monthIndex), FIRST_WEEK_DAY_OFFSET),
    range,
  );
}

/**
 * Returns true when one streak covers `date` and the next date in the same row
 * of a month grid. A streak that reached yesterday still covers `today`.
 */
export function isJoinedToNextDate(
  date: LocalDate,
  checkIns: Snapshot['checkIns'],
  today: LocalDate,
): boolean {
  if (!checkIns.has(date)) {
    return false;
  }
  const nextDate = addDays(date, 1);
  const isSameRow = getWeekday(nextDate) > 0 && getDayOfMonth(nextDate) > 1;
  return isSameRow && (checkIns.has(nextDate) || nextDate === today);
}
