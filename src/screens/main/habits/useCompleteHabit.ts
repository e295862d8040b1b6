import {showErrorToast} from '../../../components/showErrorToast';
import {showToast} from '../../../components/Toast';
import {useEnqueueMutation} from '../../../context/MemberSessionContext';
import {useServices} from '../../../context/ServicesContext';
import type {WeeklyHabit} from '../../../types/api';

/** Returns a function that marks a habit done and reports the outcome. */
export function useCompleteHabit(): (habit: WeeklyHabit) => void {
  const {haptics} = useServices();
  const enqueueMutation = useEnqueueMutation();

  return async ({weekStart, lessonId, goal, weekday, time, reminder}) => {
    const plan = {weekStart, lessonId, goal, weekday, time, reminder};
    try {
      await enqueueMutation({type: 'habit.complete', ...plan});
      haptics.playFeedback('success');
      showToast('Habit done. It’s in your wins.');
    } catch (error) {
      showErrorToast(error);
    }
  };
}
