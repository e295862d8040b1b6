import {View} from 'react-native';
import {ProgressBar} from '../../../components/ProgressBar';
import {Text} from '../../../components/Text';
import {useMemberData} from '../../../context/MemberDataContext';
import {useTheme} from '../../../context/ThemeContext';
import {useTime} from '../../../context/TimeContext';
import {calculateTrialProgress} from '../../../domain/trialProgress';
import {formatCount} from '../../../utils/formatters';

export function TrialProgressBar() {
  const {tw} = useTheme();
  const {user, accessTime} = useMemberData();
  const {timezone} = useTime();
  const {remainingDayCount, elapsedFraction} = calculateTrialProgress(
    user,
    accessTime,
    timezone,
  );

  return (
    <View style={tw`flex-row items-center gap-3`}>
      <ProgressBar
        progress={elapsedFraction}
        color="highlight"
        style={tw`flex-1`}
      />
      <Text variant="caption" color="textSecondary">
        {remainingDayCount === 0
          ? 'Last day'
          : `${formatCount(remainingDayCount, 'day')} left`}
      </Text>
    </View>
  );
}
