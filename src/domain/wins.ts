import type {Win} from '../types/api';
import {groupItems} from '../utils/collections';
import type {DateRange, LocalDate} from './dates';
import {getMonthIndex, getMonthStart} from './months';
import {getWinKey} from './snapshot';

/** The server rejects earlier dates. */
const EARLIEST_WIN_DATE = '1900-01-01';

/** Returns the dates that a manual win can have. */
export function getWinDateRange(today: LocalDate): DateRange {
  return {firstDate: EARLIEST_WIN_DATE, lastDate: today};
}

function compareNewestFirst(left: Win, right: Win): number {
  if (left.date !== right.date) {
    return left.date < right.date ? 1 : -1;
  }
  // A section and its last lesson have the same `createdAt`. Comparing keys
  // keeps their order the same before and after sync.
  return (
    Date.parse(right.createdAt) - Date.parse(left.createdAt) ||
    (getWinKey(left) < getWinKey(right) ? 1 : -1)
  );
}

/** Returns `wins` newest first, keyed by the first date of their month. */
export function groupWinsByMonth(wins: Iterable<Win>): Map<LocalDate, Win[]> {
  return groupItems([...wins].sort(compareNewestFirst), ({date}) =>
    getMonthStart(getMonthIndex(date)),
  );
}
