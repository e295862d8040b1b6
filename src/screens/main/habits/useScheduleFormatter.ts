import {useFormatters, useTime} from '../../../context/TimeContext';
import {countDaysBetween, getWeekStart} from '../../../domain/dates';
import {getHabitDate, type HabitSchedule} from '../../../domain/habits';

/** Indexed by the number of days from today. */
const RELATIVE_DAY_NAMES = ['Today', 'Tomorrow'];

/** Formats as "Tomorrow, 9:30", "Saturday, 9:30" or "18 January, 9:30". */
export function useScheduleFormatter(): (schedule: HabitSchedule) => string {
  const {today} = useTime();
  const {formatDate, formatTime, formatWeekday} = useFormatters();

  return schedule => {
    const date = getHabitDate(schedule);
    const dateText =
      schedule.weekStart === getWeekStart(today)
        ? formatWeekday(date)
        : formatDate(date);
    const dayText =
      RELATIVE_DAY_NAMES[countDaysBetween(today, date)] ?? dateText;
    return `${dayText}, ${formatTime(schedule.time)}`;
  };
}
