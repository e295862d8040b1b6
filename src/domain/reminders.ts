import {getInstant, getLocalDate, getWeekStart, listDates} from './dates';
import {getHabitInstant} from './habits';
import type {Snapshot} from './snapshot';

/** Daily reminders stop after this many days without opening the app. */
const DAILY_REMINDER_COUNT = 14;

export interface Reminder {
  /** A habit's `weekStart`, or `check-in/<localDate>` for a daily reminder. */
  id: string;
  title: string;
  /** Visible on a lock screen: it must not mention money or member text. */
  body: string;
  /** Milliseconds since the Unix epoch. */
  fireAt: number;
}

export interface ReminderInputs extends Pick<
  Snapshot,
  'checkIns' | 'weeklyHabits'
> {
  /** `HH:mm`, or null when the daily reminder is off. */
  dailyReminderTime: string | null;
  accessEndsAt: number;
  now: number;
  timezone: string;
}

function listHabitReminders({
  weeklyHabits,
  now,
  timezone,
}: ReminderInputs): Reminder[] {
  const currentWeekStart = getWeekStart(getLocalDate(now, timezone));
  return [...weeklyHabits.values()]
    .filter(habit => habit.weekStart >= currentWeekStart)
    .filter(habit => habit.reminder && !habit.doneAt)
    .map(habit => ({
      id: habit.weekStart,
      title: 'Footing',
      body: 'This is the moment you set aside for this week’s habit.',
      fireAt: getHabitInstant(habit, timezone),
    }));
}

function listDailyReminders({
  checkIns,
  dailyReminderTime,
  now,
  timezone,
}: ReminderInputs): Reminder[] {
  if (dailyReminderTime === null) {
    return [];
  }
  return listDates(getLocalDate(now, timezone), DAILY_REMINDER_COUNT)
    .filter(date => !checkIns.has(date))
    .map(date => ({
      id: `check-in/${date}`,
      title: 'Footing',
      body: 'A minute for yourself, whenever you’re ready.',
      fireAt: getInstant(date, dailyReminderTime, timezone),
    }));
}

/** Returns every reminder that must be scheduled on the device. */
export function planReminders(inputs: ReminderInputs): Reminder[] {
  return [...listHabitReminders(inputs), ...listDailyReminders(inputs)].filter(
    ({fireAt}) => fireAt > inputs.now && fireAt < inputs.accessEndsAt,
  );
}
