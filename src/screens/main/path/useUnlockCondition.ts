import {useMembership} from '../../../context/MembershipContext';
import {useFormatters, useTime} from '../../../context/TimeContext';
import {getLocalDate} from '../../../domain/dates';
import type {PathLesson} from '../../../domain/path';

/**
 * Returns a sentence that qualifies the unlock dates of `lessons`, or null
 * when the member's access covers all of them.
 */
export function useUnlockCondition(lessons: PathLesson[]): string | null {
  const {status, accessEndsAt, willRenew} = useMembership();
  const {timezone} = useTime();
  const {formatDate} = useFormatters();
  const hasUnlockAfterAccess = lessons.some(
    lesson =>
      lesson.status === 'locked' && Date.parse(lesson.unlockAt) >= accessEndsAt,
  );

  if (willRenew || !hasUnlockAfterAccess) {
    return null;
  }
  const endDate = formatDate(getLocalDate(accessEndsAt, timezone));
  return status === 'trial'
    ? `After your trial ends on ${endDate}, lessons open while you’re a member.`
    : `After ${endDate}, lessons open while your membership continues.`;
}
