import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {showErrorToast} from '../../../components/showErrorToast';
import {showToast} from '../../../components/Toast';
import {useMemberData} from '../../../context/MemberDataContext';
import {useEnqueueMutation} from '../../../context/MemberSessionContext';
import {useServices} from '../../../context/ServicesContext';
import {findSectionFinishedBy} from '../../../domain/mutations/lessons';
import type {PathLesson} from '../../../domain/path';
import type {MemberNavigation} from '../../../navigation/types';

/** Finishes `lesson`, then leaves the reader for the screen that follows it. */
export function useFinishLesson({id: lessonId, habitText}: PathLesson) {
  const navigation = useNavigation<MemberNavigation>();
  const {haptics} = useServices();
  const memberData = useMemberData();
  const enqueueMutation = useEnqueueMutation();
  const [isFinishing, setIsFinishing] = useState(false);

  async function finishLesson(): Promise<void> {
    const finishedSection = findSectionFinishedBy(
      lessonId,
      memberData,
      memberData.content,
    );
    setIsFinishing(true);
    try {
      await enqueueMutation({type: 'lesson.finish', lessonId});
    } catch (error) {
      setIsFinishing(false);
      showErrorToast(error);
      return;
    }

    if (finishedSection) {
      navigation.replace('SectionCelebration', {lessonId});
      return;
    }
    haptics.playFeedback('light');
    showToast('Lesson finished. It’s in your wins.');
    if (habitText) {
      navigation.replace('HabitSetup', {lessonId});
    } else {
      navigation.goBack();
    }
  }

  return {finishLesson, isFinishing};
}
