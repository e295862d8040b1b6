import {useFormatters} from '../../../context/TimeContext';
import {DAYS_PER_WEEK} from '../../../domain/dates';
import type {WeeklyReview} from '../../../domain/weeklyReview';
import {ReviewRow} from './ReviewRow';

export function CheckInReviewRow({review}: {review: WeeklyReview}) {
  const {formatWeekday} = useFormatters();
  const {checkInCount, isInProgress, midweekJoinDate} = review;
  const countText = `${checkInCount} of ${DAYS_PER_WEEK}`;

  function getCaption(): string | undefined {
    if (midweekJoinDate) {
      return `You joined on ${formatWeekday(midweekJoinDate)}.`;
    }
    return checkInCount === 0 && !isInProgress
      ? 'A week off. Everyone has them.'
      : undefined;
  }

  return (
    <ReviewRow
      icon="calendar-check-outline"
      label="Days checked in"
      value={isInProgress ? `${countText} so far` : countText}
      caption={getCaption()}
    />
  );
}
