import {useMemberData} from '../../../context/MemberDataContext';
import {useStoredValue} from '../../../context/MemberSessionContext';
import type {PathLesson} from '../../../domain/path';

export interface HabitChoice extends PathLesson {
  habitText: string;
  /** A habit can be chosen only when its lesson's body is on the device. */
  isDownloaded: boolean;
}

/** Returns the unlocked lessons that have a habit, most recent first. */
export function useHabitChoices(): HabitChoice[] {
  const {path} = useMemberData();
  const cachedLessons = useStoredValue('cachedLessons');
  return path
    .flatMap(({habitText, ...lesson}) =>
      habitText && lesson.status !== 'locked'
        ? [{...lesson, habitText, isDownloaded: cachedLessons.has(lesson.id)}]
        : [],
    )
    .reverse();
}
