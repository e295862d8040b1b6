import {useFormatters, useTime} from '../../../context/TimeContext';
import {countDaysBetween, getWeekStart} from '../../../domain/dates';
import {getHabitDate, type HabitSchedule} from '../../../domain/habits';

/** Indexed by the number of days from today. */
const RELATIVE_DAY_NAMES = ['Today', 'Tomorrow'];

/** Formats as "Tomorrow, 9:30", "Saturday, 9:30" or "Monday 18 Jan, 9:30". */
export function useScheduleFormatter(): (schedule: HabitSchedule) => string {
  const {today} = useTime();
  const {formatShortDate, formatTime, formatWeekday} = useFormatters();

  return schedule => {
    const date = getHabitDate(schedule);
    const weekdayText =
      schedule.weekStart === getWeekStart(today)
        ? formatWeekday(date)
        : `${formatWeekday(date)} ${formatShortDate(date)}`;
    const dayText =
      RELATIVE_DAY_NAMES[countDaysBetween(today, date)] ?? weekdayText;
    return `${dayText}, ${formatTime(schedule.time)}`;
  };
}
