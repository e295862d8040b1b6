import {useMemo, useState} from 'react';
import {useMemberData} from '../../../context/MemberDataContext';
import {useTime} from '../../../context/TimeContext';
import {getHistoryRange} from '../../../domain/calendar';
import {
  clampDate,
  getLocalDate,
  getWeekStart,
  type LocalDate,
} from '../../../domain/dates';
import {buildWeeklyReview} from '../../../domain/weeklyReview';

/** One selected date decides both the visible month and the reviewed week. */
export function useCalendarSelection() {
  const {user, checkIns, weeklyHabits, wins} = useMemberData();
  const {today, timezone} = useTime();
  const [requestedDate, selectDate] = useState<LocalDate>(today);

  // A tab stays mounted for days, so each new day resets the selection.
  const [previousToday, setPreviousToday] = useState(today);
  if (previousToday !== today) {
    setPreviousToday(today);
    selectDate(today);
  }

  const joinDate = getLocalDate(user.createdAt, timezone);
  const range = useMemo(
    () => getHistoryRange(checkIns.keys(), joinDate, today),
    [checkIns, joinDate, today],
  );
  const selectedDate = clampDate(requestedDate, range);
  const weekStart = getWeekStart(selectedDate);
  const review = useMemo(
    () =>
      buildWeeklyReview(weekStart, {
        checkIns,
        weeklyHabits,
        wins,
        joinDate,
        today,
      }),
    [weekStart, checkIns, weeklyHabits, wins, joinDate, today],
  );

  return {range, selectedDate, selectDate, review};
}
