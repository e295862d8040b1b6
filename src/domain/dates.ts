import moment from 'moment-timezone';

/** A calendar date, `YYYY-MM-DD`. Local dates sort and compare as strings. */
export type LocalDate = string;

/** Milliseconds since the Unix epoch, or ISO 8601 text with an offset. */
export type Instant = number | string;

export const DAYS_PER_WEEK = 7;

const DATE_FORMAT = 'YYYY-MM-DD';
const MS_PER_UTC_DAY = 86_400_000;

/** `Date` parses ISO 8601 text several times faster than moment does. */
function createMoment(instant: Instant, timezone: string): moment.Moment {
  return moment.tz(new Date(instant), timezone);
}

export function getLocalDate(instant: Instant, timezone: string): LocalDate {
  return createMoment(instant, timezone).format(DATE_FORMAT);
}

/** Returns the wall-clock time of `instant` as `HH:mm`. */
export function getLocalTime(instant: Instant, timezone: string): string {
  return createMoment(instant, timezone).format('HH:mm');
}

/** A `time` that a daylight-saving change skips moves forward by the gap. */
export function getInstant(
  date: LocalDate,
  time: string,
  timezone: string,
): number {
  return moment.tz(`${date}T${time}`, timezone).valueOf();
}

/** Avoids moment, because a calendar calls it for each of its days. */
export function addDays(date: LocalDate, dayCount: number): LocalDate {
  const time = Date.parse(date) + dayCount * MS_PER_UTC_DAY;
  return new Date(time).toISOString().slice(0, DATE_FORMAT.length);
}

/** Returns the days since 1970-01-01, cheaply enough for a whole history. */
export function getDayNumber(date: LocalDate): number {
  return Date.parse(date) / MS_PER_UTC_DAY;
}

export function countDaysBetween(start: LocalDate, end: LocalDate): number {
  return getDayNumber(end) - getDayNumber(start);
}

/** Returns 0 for Monday to 6 for Sunday. */
export function getWeekday(date: LocalDate): number {
  return (new Date(date).getUTCDay() + DAYS_PER_WEEK - 1) % DAYS_PER_WEEK;
}

/** Returns the Monday of the week that contains `date`. */
export function getWeekStart(date: LocalDate): LocalDate {
  return addDays(date, -getWeekday(date));
}

export function listDates(start: LocalDate, dayCount: number): LocalDate[] {
  return Array.from({length: dayCount}, (_, index) => addDays(start, index));
}

/** Includes both `firstDate` and `lastDate`. */
export interface DateRange {
  firstDate: LocalDate;
  lastDate: LocalDate;
}

/** Returns Monday to Sunday of the week that contains `date`. */
export function getWeekRange(date: LocalDate): DateRange {
  const firstDate = getWeekStart(date);
  return {firstDate, lastDate: addDays(firstDate, DAYS_PER_WEEK - 1)};
}

export function isDateInRange(date: LocalDate, range: DateRange): boolean {
  return range.firstDate <= date && date <= range.lastDate;
}

export function clampDate(date: LocalDate, range: DateRange): LocalDate {
  if (date < range.firstDate) {
    return range.firstDate;
  }
  return date > range.lastDate ? range.lastDate : date;
}
