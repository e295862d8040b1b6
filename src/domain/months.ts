import moment from 'moment-timezone';
import {DAYS_PER_WEEK, getWeekday, type LocalDate} from './dates';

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

/** Counts the Monday-to-Sunday weeks that overlap the month: 4, 5 or 6. */
export function countWeeksInMonth(monthIndex: MonthIndex): number {
  const monthStart = getMonthStart(monthIndex);
  const dayCount = moment.utc(monthStart).daysInMonth();
  return Math.ceil((getWeekday(monthStart) + dayCount) / DAYS_PER_WEEK);
}
