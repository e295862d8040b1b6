import {useMemberData} from '../../../context/MemberDataContext';
import {useMembership} from '../../../context/MembershipContext';
import {useFormatters} from '../../../context/TimeContext';

interface UnlockCondition {
  /** The first lesson that is due after the member's access ends. */
  lessonId: string;
  message: string;
}

/** Returns null when access renews or already covers every unlock date. */
export function useUnlockCondition(): UnlockCondition | null {
  const {path} = useMemberData();
  const {status, accessEndsAt, willRenew} = useMembership();
  const {formatInstantDate} = useFormatters();
  const lesson = path.find(
    ({unlockAt}) => Date.parse(unlockAt) >= accessEndsAt,
  );

  if (willRenew || !lesson) {
    return null;
  }
  const endDate = formatInstantDate(accessEndsAt);
  const message =
    status === 'trial'
      ? `Your trial runs to ${endDate}. Later lessons open while you’re a member.`
      : `Lessons after ${endDate} open while your membership continues.`;
  return {lessonId: lesson.id, message};
}
