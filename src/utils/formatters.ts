import moment from 'moment-timezone';
import {
  getLocalDate,
  type DateRange,
  type Instant,
  type LocalDate,
} from '../domain/dates';

export interface FormatterSettings {
  region: string;
  uses24HourClock: boolean;
  today: LocalDate;
  timezone: string;
}

export type Formatters = ReturnType<typeof createFormatters>;

type DateFormatter = (date: LocalDate) => string;

function createDateFormatter(
  region: string,
  options: Intl.DateTimeFormatOptions,
): DateFormatter {
  // Constructing an Intl.DateTimeFormat is slow, so it waits for the first use.
  let format: Intl.DateTimeFormat | undefined;
  return date => {
    format ??= new Intl.DateTimeFormat(`en-${region}`, {
      ...options,
      // iOS otherwise uses the region's calendar, such as the Buddhist one.
      calendar: 'gregory',
      timeZone: 'UTC',
    });
    return format.format(Date.parse(date));
  };
}

/** Returns English formatters that follow the conventions of `region`. */
export function createFormatters({
  region,
  uses24HourClock,
  today,
  timezone,
}: FormatterSettings) {
  /** The formatter adds the year only to dates outside the current year. */
  function createDayFormatter(
    options: Intl.DateTimeFormatOptions,
  ): DateFormatter {
    const formatWithoutYear = createDateFormatter(region, options);
    const formatWithYear = createDateFormatter(region, {
      ...options,
      year: 'numeric',
    });
    return date =>
      date.startsWith(today.slice(0, 4))
        ? formatWithoutYear(date)
        : formatWithYear(date);
  }

  const formatDate = createDayFormatter({day: 'numeric', month: 'long'});
  const shortDateOptions = {day: 'numeric', month: 'short'} as const;
  const formatShortDate = createDayFormatter(shortDateOptions);
  const formatDayAndMonth = createDateFormatter(region, shortDateOptions);

  return {
    /** 14 January */
    formatDate,
    /** Formats the date of `instant` in `timezone`, as `formatDate` does. */
    formatInstantDate: (instant: Instant): string =>
      formatDate(getLocalDate(instant, timezone)),
    /** 14 Jan */
    formatShortDate,
    /** 14 Jan, in any year */
    formatDayAndMonth,
    /** 11 Jan to 17 Jan */
    formatDateRange: ({firstDate, lastDate}: DateRange): string =>
      `${formatDayAndMonth(firstDate)} to ${formatShortDate(lastDate)}`,
    /** Thursday 14 January */
    formatFullDate: createDayFormatter({
      weekday: 'long',
      day: 'numeric',
      month: 'long',
    }),
    /** Thursday */
    formatWeekday: createDateFormatter(region, {weekday: 'long'}),
    /** January 2027 */
    formatMonth: createDateFormatter(region, {month: 'long', year: 'numeric'}),
    /** Formats `HH:mm` as 21:30 or 9:30 pm. */
    formatTime: (time: string): string =>
      moment.utc(time, 'HH:mm').format(uses24HourClock ? 'H:mm' : 'h:mm a'),
  };
}

/** Returns "1 day" or "2 days". `noun` must have a regular plural. */
export function formatCount(count: number, noun: string): string {
  return `${count} ${noun}${count === 1 ? '' : 's'}`;
}
