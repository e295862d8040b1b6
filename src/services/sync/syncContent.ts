import {buildPath} from '../../domain/path';
import {upsertRecords} from '../../domain/snapshot';
import type {MemberApi} from '../api/memberApi';
import type {MemberState} from '../storage/memberState';
import type {MemberStore} from '../storage/MemberStore';

const CONCURRENT_DOWNLOAD_COUNT = 6;

/** Lists unlocked lessons with no current body, most recently unlocked first. */
function listStaleLessonIds({
  snapshot,
  content,
  cachedLessons,
}: MemberState): string[] {
  if (!snapshot || !content || snapshot.user.entitlement === 'expired') {
    return [];
  }
  return buildPath(snapshot, content, Date.parse(snapshot.serverTime))
    .filter(lesson => lesson.status !== 'locked')
    .map(lesson => lesson.id)
    .filter(
      id => cachedLessons.get(id)?.contentVersion !== content.contentVersion,
    )
    .reverse();
}

async function downloadLessons(
  store: MemberStore,
  api: MemberApi,
  contentVersion: number,
): Promise<void> {
  const lessonIds = listStaleLessonIds(store.getState());
  while (lessonIds.length > 0) {
    const batch = lessonIds.splice(0, CONCURRENT_DOWNLOAD_COUNT);
    const lessons = await Promise.all(batch.map(api.content.getLesson));
    await store.updateState(state => ({
      cachedLessons: upsertRecords(
        state.cachedLessons,
        lessons.map(({id, body}) => ({lessonId: id, body, contentVersion})),
        lesson => lesson.lessonId,
      ),
    }));
  }
}

/** Downloads the current content and every unlocked lesson's body. */
export async function syncContent(
  store: MemberStore,
  api: MemberApi,
): Promise<void> {
  const {snapshot, content: storedContent} = store.getState();
  const isCurrent =
    storedContent !== null &&
    storedContent.contentVersion === snapshot?.contentVersion;
  const content = isCurrent ? storedContent : await api.content.getContent();
  if (!isCurrent) {
    await store.updateState(() => ({content}));
  }
  await downloadLessons(store, api, content.contentVersion);
}
