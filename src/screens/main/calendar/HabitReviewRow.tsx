import {View} from 'react-native';
import {Chip} from '../../../components/Chip';
import {Text} from '../../../components/Text';
import {useTheme} from '../../../context/ThemeContext';
import type {WeeklyReview} from '../../../domain/weeklyReview';
import {useCompleteHabit} from '../habits/useCompleteHabit';
import {ReviewRow} from './ReviewRow';

function getStatusText({habit, canCompleteHabit}: WeeklyReview): string {
  if (!habit) {
    return 'None set';
  }
  if (habit.doneAt) {
    return 'Done';
  }
  return canCompleteHabit ? 'Not yet' : 'Not this time';
}

export function HabitReviewRow({review}: {review: WeeklyReview}) {
  const {tw} = useTheme();
  const completeHabit = useCompleteHabit();
  const {habit, canCompleteHabit} = review;
  return (
    <ReviewRow
      icon="target"
      label="Weekly habit"
      value={getStatusText(review)}
      valueColor={habit?.doneAt ? 'success' : 'textSecondary'}>
      {habit && (
        <View style={tw`flex-row flex-wrap items-center gap-x-2`}>
          <Text
            variant="caption"
            color="textSecondary"
            style={tw`shrink grow basis-32`}>
            {habit.goal}
          </Text>
          {canCompleteHabit && (
            <Chip
              title="Mark done"
              icon="check"
              onPress={() => completeHabit(habit)}
            />
          )}
        </View>
      )}
    </ReviewRow>
  );
}
