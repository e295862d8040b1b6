import {getDayNumber, type LocalDate} from './dates';

export interface Streaks {
  currentStreak: number;
  bestStreak: number;
}

/**
 * `currentStreak` is the whole run of consecutive dates that includes `today`
 * or the day before. After a flight west, that run can extend past `today`.
 */
export function calculateStreaks(
  checkInDates: Iterable<LocalDate>,
  today: LocalDate,
): Streaks {
  const dayNumbers = new Set(Array.from(checkInDates, getDayNumber));
  const todayNumber = getDayNumber(today);
  const streaks = {currentStreak: 0, bestStreak: 0};

  for (const firstDay of dayNumbers) {
    if (dayNumbers.has(firstDay - 1)) {
      continue;
    }
    let lastDay = firstDay;
    while (dayNumbers.has(lastDay + 1)) {
      lastDay += 1;
    }
    const runLength = lastDay - firstDay + 1;
    streaks.bestStreak = Math.max(streaks.bestStreak, runLength);
    if (firstDay <= todayNumber && lastDay >= todayNumber - 1) {
      streaks.currentStreak = runLength;
    }
  }
  return streaks;
}
