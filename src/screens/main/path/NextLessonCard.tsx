import {useNavigation} from '@react-navigation/native';
import {useMemberData} from '../../../context/MemberDataContext';
import {useTime} from '../../../context/TimeContext';
import {
  findLessonToReread,
  findNextLesson,
  hasNewLessonThisWeek,
} from '../../../domain/lessonSuggestions';
import type {PathLesson} from '../../../domain/path';
import type {MemberNavigation} from '../../../navigation/types';
import {LessonPreview} from './LessonPreview';
import {useLessonStatusFormatter} from './useLessonStatusFormatter';
import {useUnlockCondition} from './useUnlockCondition';

function LockedLessonPreview({lesson}: {lesson: PathLesson}) {
  const formatLessonStatus = useLessonStatusFormatter();
  const unlockCondition = useUnlockCondition();
  return (
    <LessonPreview
      icon="lock-outline"
      tone="neutral"
      overline={`Next lesson · ${formatLessonStatus(lesson)}`}
      title={lesson.title}
      caption={
        unlockCondition?.lessonId === lesson.id ? unlockCondition.message : null
      }
    />
  );
}

/** Shows the lesson to read next, or else what comes next and one to reread. */
export function NextLessonCard() {
  const navigation = useNavigation<MemberNavigation>();
  const {path, latestAssessment} = useMemberData();
  const {today, timezone} = useTime();
  const nextLesson = findNextLesson(path);

  function openLesson({id}: PathLesson) {
    navigation.navigate('Lesson', {lessonId: id});
  }

  if (nextLesson?.status === 'open') {
    return (
      <LessonPreview
        icon="book-open-page-variant-outline"
        tone="accent"
        overline={`Next lesson · ${nextLesson.readingMinutes} min`}
        title={nextLesson.title}
        onPress={() => openLesson(nextLesson)}
      />
    );
  }

  const lessonToReread =
    nextLesson && hasNewLessonThisWeek(path, today, timezone)
      ? undefined
      : findLessonToReread(path, latestAssessment?.areaScores ?? [], today);
  return (
    <>
      {nextLesson ? (
        <LockedLessonPreview lesson={nextLesson} />
      ) : (
        <LessonPreview
          icon="flag-checkered"
          tone="success"
          overline="Path finished"
          title="You’ve read every lesson"
        />
      )}
      {lessonToReread && (
        <LessonPreview
          icon="book-refresh-outline"
          tone="accent"
          overline={`Worth another read · ${lessonToReread.readingMinutes} min`}
          title={lessonToReread.title}
          onPress={() => openLesson(lessonToReread)}
        />
      )}
    </>
  );
}
