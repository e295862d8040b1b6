import {View} from 'react-native';
import {Text} from '../../../components/Text';
import {useMemberData} from '../../../context/MemberDataContext';
import {useTheme} from '../../../context/ThemeContext';
import {useFormatters, useTime} from '../../../context/TimeContext';
import {groupPathByPeriod, type PathPeriod} from '../../../domain/pathGroups';
import {TimelineCard, type NextLessonProps} from './TimelineCard';

function formatWeekRange({
  firstWeekNumber,
  lastWeekNumber,
}: PathPeriod): string {
  return firstWeekNumber === lastWeekNumber
    ? `Week ${firstWeekNumber}`
    : `Weeks ${firstWeekNumber} to ${lastWeekNumber}`;
}

/** Lists the lessons in the member's personal order. */
export function PathByWeek(nextLessonProps: NextLessonProps) {
  const {tw} = useTheme();
  const {path} = useMemberData();
  const {timezone} = useTime();
  const {formatMonth} = useFormatters();

  return groupPathByPeriod(path, timezone).map((period, index) => (
    <TimelineCard
      key={index}
      header={
        <View style={tw`gap-0.5 pb-1 pt-4`}>
          <Text variant="label" color="textSecondary">
            {formatWeekRange(period)}
          </Text>
          <Text variant="subheading">
            {index === 0 ? 'When you joined' : formatMonth(period.startDate)}
          </Text>
        </View>
      }
      lessons={period.lessons}
      hasAreaLabels
      {...nextLessonProps}
    />
  ));
}
