import {Card} from '../../../components/Card';
import {ListRow} from '../../../components/ListRow';
import {useMemberData} from '../../../context/MemberDataContext';
import {useTheme} from '../../../context/ThemeContext';
import {useFormatters, useTime} from '../../../context/TimeContext';
import {getLocalDate, getLocalTime} from '../../../domain/dates';
import {isTrialEnding} from '../../../domain/today';
import {calculateTrialProgress} from '../../../domain/trialProgress';

/** For a member on the trial. Renders only on its last three days. */
export function TrialEndNotice() {
  const {tw} = useTheme();
  const {user, accessTime} = useMemberData();
  const {timezone} = useTime();
  const {formatTime, formatWeekday} = useFormatters();
  if (!isTrialEnding(user, accessTime)) {
    return null;
  }

  const {remainingDayCount} = calculateTrialProgress(
    user,
    accessTime,
    timezone,
  );
  const endDay =
    ['today', 'tomorrow'][remainingDayCount] ??
    `on ${formatWeekday(getLocalDate(user.trialEndsAt, timezone))}`;
  const endTime = formatTime(getLocalTime(user.trialEndsAt, timezone));
  return (
    <Card style={tw`py-1`}>
      <ListRow
        accessible
        icon="calendar-clock-outline"
        hasIconTile
        title={`Your trial ends ${endDay} at ${endTime}`}
        subtitle="You won’t be charged, and all you’ve written stays saved."
      />
    </Card>
  );
}
