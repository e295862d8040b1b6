import {Button} from '../../../components/Button';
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
  const completeHabit = useCompleteHabit();
  const {habit, canCompleteHabit} = review;
  return (
    <ReviewRow
      icon="target"
      label="Weekly habit"
      value={getStatusText(review)}
      valueColor={habit?.doneAt ? 'success' : 'textSecondary'}
      caption={habit?.goal}
      action={
        habit &&
        canCompleteHabit && (
          <Button
            title="Mark done"
            variant="text"
            size="small"
            onPress={() => completeHabit(habit)}
          />
        )
      }
    />
  );
}
