import {useMemberData} from '../../../context/MemberDataContext';
import {useMembership} from '../../../context/MembershipContext';
import {useFormatters, useTime} from '../../../context/TimeContext';
import {getLocalDate} from '../../../domain/dates';
import type {PathLesson} from '../../../domain/path';

/**
 * Returns a sentence that qualifies unlock dates if `lessons` includes the
 * first one due after the member's access ends, and null otherwise.
 */
export function useUnlockCondition(lessons: PathLesson[]): string | null {
  const {path} = useMemberData();
  const {status, accessEndsAt, willRenew} = useMembership();
  const {timezone} = useTime();
  const {formatDate} = useFormatters();
  const firstLessonAfterAccess = path.find(
    ({unlockAt}) => Date.parse(unlockAt) >= accessEndsAt,
  );

  if (willRenew || !lessons.some(({id}) => id === firstLessonAfterAccess?.id)) {
    return null;
  }
  const endDate = formatDate(getLocalDate(accessEndsAt, timezone));
  return status === 'trial'
    ? `Your trial runs to ${endDate}. Later lessons open while you’re a member.`
    : `Lessons after ${endDate} open while your membership continues.`;
}
