import type {Content, MutationOfType, Section} from '../../types/api';
import type {Snapshot} from '../snapshot';
import {createSystemWin} from './wins';

type FinishMutation = MutationOfType<'lesson.finish'>;

/** Returns the unfinished section whose only unfinished lesson is `lessonId`. */
export function findSectionFinishedBy(
  lessonId: string,
  {pathEntries, sectionProgress}: Snapshot,
  content: Content,
): Section | undefined {
  const sectionId = content.lessons.find(({id}) => id === lessonId)?.sectionId;
  const section = content.sections.find(({id}) => id === sectionId);
  if (!section || sectionProgress.get(section.id)?.finishedAt) {
    return undefined;
  }
  const hasOtherUnfinishedLesson = content.lessons.some(
    lesson =>
      lesson.sectionId === section.id &&
      lesson.id !== lessonId &&
      !pathEntries.get(lesson.id)?.finishedAt,
  );
  return hasOtherUnfinishedLesson ? undefined : section;
}

function finishSection(
  snapshot: Snapshot,
  mutation: FinishMutation,
  section: Section,
): Snapshot {
  const sectionProgress = new Map(snapshot.sectionProgress).set(section.id, {
    userId: snapshot.user.id,
    sectionId: section.id,
    finishedAt: mutation.occurredAt,
  });
  return createSystemWin({...snapshot, sectionProgress}, mutation, {
    type: 'section',
    refId: section.id,
    text: section.title,
  });
}

export function finishLesson(
  snapshot: Snapshot,
  mutation: FinishMutation,
  content: Content,
): Snapshot {
  const entry = snapshot.pathEntries.get(mutation.lessonId);
  const lesson = content.lessons.find(({id}) => id === mutation.lessonId);
  if (!entry || !lesson || entry.finishedAt) {
    return snapshot;
  }
  const pathEntries = new Map(snapshot.pathEntries).set(lesson.id, {
    ...entry,
    finishedAt: mutation.occurredAt,
  });
  const result = createSystemWin({...snapshot, pathEntries}, mutation, {
    type: 'lesson',
    refId: lesson.id,
    text: lesson.title,
  });
  const section = findSectionFinishedBy(lesson.id, snapshot, content);
  return section ? finishSection(result, mutation, section) : result;
}
