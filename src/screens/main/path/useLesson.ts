import {useMemberData} from '../../../context/MemberDataContext';
import type {PathLesson} from '../../../domain/path';
import type {Section} from '../../../types/api';

/** Both are undefined after an editor removes the lesson. */
interface LessonLookup {
  lesson: PathLesson | undefined;
  section: Section | undefined;
}

export function useLesson(lessonId: string): LessonLookup {
  const {path, content} = useMemberData();
  const lesson = path.find(({id}) => id === lessonId);
  const section = content.sections.find(({id}) => id === lesson?.sectionId);
  return {lesson, section};
}
