export const STREAK_MILESTONES = [7, 30, 100, 365] as const;

export type StreakMilestone = (typeof STREAK_MILESTONES)[number];

export function isStreakMilestone(
  dayCount: number,
): dayCount is StreakMilestone {
  return STREAK_MILESTONES.some(milestone => milestone === dayCount);
}
