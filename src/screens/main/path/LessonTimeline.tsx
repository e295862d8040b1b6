import {View} from 'react-native';
import {Card} from '../../../components/Card';
import {FOCUS_AREAS} from '../../../components/focusAreas';
import {Text} from '../../../components/Text';
import {useTheme} from '../../../context/ThemeContext';
import type {PathLesson} from '../../../domain/path';
import {LessonRow} from './LessonRow';
import {useLessonStatusFormatter} from './useLessonStatusFormatter';
import type {ScrollAnchorProps} from './useScrollAnchor';
import {useUnlockCondition} from './useUnlockCondition';

export interface NextLessonProps {
  nextLessonId: string | undefined;
  /** Attached to the row of `nextLessonId`. */
  anchorProps: ScrollAnchorProps;
}

interface LessonTimelineProps extends NextLessonProps {
  lessons: PathLesson[];
  hasAreaLabels?: boolean;
}

/** Lesson rows joined by a vertical line. */
export function LessonTimeline({
  lessons,
  hasAreaLabels = false,
  nextLessonId,
  anchorProps,
}: LessonTimelineProps) {
  const {tw} = useTheme();
  const formatLessonStatus = useLessonStatusFormatter();
  const unlockCondition = useUnlockCondition(lessons);

  function formatCaption(lesson: PathLesson): string {
    return hasAreaLabels && lesson.area
      ? `${FOCUS_AREAS[lesson.area].label} · ${formatLessonStatus(lesson)}`
      : formatLessonStatus(lesson);
  }

  return (
    <View style={tw`pb-2`}>
      {lessons.map((lesson, index) => (
        <View key={lesson.id}>
          {lesson.id === nextLessonId && (
            <View {...anchorProps} style={tw`absolute inset-0`} />
          )}
          <LessonRow
            lessonId={lesson.id}
            title={lesson.title}
            caption={formatCaption(lesson)}
            status={lesson.status}
            isNext={lesson.id === nextLessonId}
            isFirst={index === 0}
            isLast={index === lessons.length - 1}
          />
        </View>
      ))}
      {unlockCondition && (
        <Card variant="inset" style={tw`my-2`}>
          <Text variant="caption" color="textSecondary">
            {unlockCondition}
          </Text>
        </Card>
      )}
    </View>
  );
}
