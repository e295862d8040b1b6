import {useMemo} from 'react';
import {View} from 'react-native';
import {Card} from '../../../components/Card';
import {Text} from '../../../components/Text';
import {useIsLargeText} from '../../../components/useIsLargeText';
import {useMemberData} from '../../../context/MemberDataContext';
import {useTheme} from '../../../context/ThemeContext';
import {countActivity} from '../../../domain/reports';
import {formatCount} from '../../../utils/formatters';

/** Shows the non-zero activity counts between the instants `start` and `end`. */
export function ActivitySummary({start, end}: {start: string; end: string}) {
  const {tw} = useTheme();
  const isLargeText = useIsLargeText();
  const {checkIns, pathEntries, weeklyHabits} = useMemberData();
  const {checkInCount, lessonCount, habitCount} = useMemo(
    () => countActivity({checkIns, pathEntries, weeklyHabits}, start, end),
    [checkIns, pathEntries, weeklyHabits, start, end],
  );
  const statistics = [
    {count: checkInCount, noun: 'check-in'},
    {count: lessonCount, noun: 'lesson'},
    {count: habitCount, noun: 'habit'},
  ].filter(({count}) => count > 0);

  if (statistics.length === 0) {
    return (
      <Card variant="inset">
        <Text variant="bodyMedium">You came back for another look.</Text>
      </Card>
    );
  }
  return (
    <View style={tw.style('gap-2', !isLargeText && 'flex-row')}>
      {statistics.map(({count, noun}) => (
        <Card
          key={noun}
          accessible
          aria-label={formatCount(count, noun)}
          variant="inset"
          style={tw.style('items-center px-1', !isLargeText && 'flex-1')}>
          <Text role="none" variant="heading" color="primary">
            {count}
          </Text>
          <Text variant="caption" color="textSecondary">
            {count === 1 ? noun : `${noun}s`}
          </Text>
        </Card>
      ))}
    </View>
  );
}
