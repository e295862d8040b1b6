import {addDays, DAYS_PER_WEEK, getWeekday, type LocalDate} from './dates';

/** A calendar month as `year * 12 + month - 1`, so adjacent months differ by 1. */
export type MonthIndex = number;

const MONTHS_PER_YEAR = 12;

export function getMonthIndex(date: LocalDate): MonthIndex {
  const year = Number(date.slice(0, 4));
  const month = Number(date.slice(5, 7));
  return year * MONTHS_PER_YEAR + month - 1;
}

export function getMonthStart(monthIndex: MonthIndex): LocalDate {
  const year = Math.floor(monthIndex / MONTHS_PER_YEAR);
  const month = (monthIndex % MONTHS_PER_YEAR) + 1;
  return `${year}-${String(month).padStart(2, '0')}-01`;
}

export function getDayOfMonth(date: LocalDate): number {
  return Number(date.slice(8));
}

/** Returns the row of `date` in its month's Monday-to-Sunday grid, from 0. */
export function getWeekRowIndex(date: LocalDate): number {
  const firstWeekday = getWeekday(getMonthStart(getMonthIndex(date)));
  return Math.floor((firstWeekday + getDayOfMonth(date) - 1) / DAYS_PER_WEEK);
}

/** Counts the rows of the month's grid: 4, 5 or 6. */
export function countWeeksInMonth(monthIndex: MonthIndex): number {
  const monthEnd = addDays(getMonthStart(monthIndex + 1), -1);
  return getWeekRowIndex(monthEnd) + 1;
}
