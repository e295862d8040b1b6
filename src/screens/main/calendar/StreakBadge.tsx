import {Badge} from '../../../components/Badge';
import {useMemberData} from '../../../context/MemberDataContext';
import {formatCount} from '../../../utils/formatters';

/** Shows the check-in total instead of a streak of 0, and nothing before the first. */
export function StreakBadge() {
  const {checkIns, currentStreak} = useMemberData();
  if (checkIns.size === 0) {
    return null;
  }
  const title =
    currentStreak > 0
      ? `${currentStreak} day streak`
      : formatCount(checkIns.size, 'check-in');
  return <Badge title={title} icon="white-balance-sunny" size="large" />;
}
