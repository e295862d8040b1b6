import type {Content, LessonSummary, PathEntry, User} from '../types/api';
import {getAccessEndsAt} from './access';
import type {Snapshot} from './snapshot';

export type LessonStatus = 'locked' | 'open' | 'finished';

export interface PathLesson
  extends
    LessonSummary,
    Pick<PathEntry, 'position' | 'unlockAt' | 'finishedAt'> {
  status: LessonStatus;
}

function getLessonStatus(
  entry: PathEntry,
  user: User,
  accessTime: number,
): LessonStatus {
  if (entry.finishedAt) {
    return 'finished';
  }
  const unlockAt = Date.parse(entry.unlockAt);
  const isUnlocked = unlockAt <= accessTime && unlockAt < getAccessEndsAt(user);
  return isUnlocked ? 'open' : 'locked';
}

/** Returns the member's lessons in their personal order. */
export function buildPath(
  {pathEntries, user}: Pick<Snapshot, 'pathEntries' | 'user'>,
  content: Content,
  accessTime: number,
): PathLesson[] {
  const path = content.lessons.flatMap(lesson => {
    // A lesson that an editor has added has no entry until the next sync.
    const entry = pathEntries.get(lesson.id);
    if (!entry) {
      return [];
    }
    const {position, unlockAt, finishedAt} = entry;
    const status = getLessonStatus(entry, user, accessTime);
    return [{...lesson, position, unlockAt, finishedAt, status}];
  });
  return path.sort((left, right) => left.position - right.position);
}
