import {Fragment, type ReactNode} from 'react';
import {View} from 'react-native';
import {Card} from '../../../components/Card';
import {FOCUS_AREAS} from '../../../components/focusAreas';
import {Text} from '../../../components/Text';
import {useTheme} from '../../../context/ThemeContext';
import type {PathLesson} from '../../../domain/path';
import {LessonRow} from './LessonRow';
import {useLessonStatusFormatter} from './useLessonStatusFormatter';
import type {ScrollAnchor} from './useScrollAnchor';
import {useUnlockCondition} from './useUnlockCondition';

export interface NextLessonProps {
  nextLessonId: string | undefined;
  /** Attached to the row of `nextLessonId` and to its card. */
  anchor: ScrollAnchor;
}

interface TimelineCardProps extends NextLessonProps {
  header: ReactNode;
  lessons: PathLesson[];
  hasAreaLabels?: boolean;
}

/** A card of lesson rows joined by a vertical line. */
export function TimelineCard({
  header,
  lessons,
  hasAreaLabels = false,
  nextLessonId,
  anchor,
}: TimelineCardProps) {
  const {tw} = useTheme();
  const formatLessonStatus = useLessonStatusFormatter();
  const unlockCondition = useUnlockCondition();

  function formatCaption(lesson: PathLesson): string {
    return hasAreaLabels && lesson.area
      ? `${FOCUS_AREAS[lesson.area].label} · ${formatLessonStatus(lesson)}`
      : formatLessonStatus(lesson);
  }

  return (
    <Card style={tw.style('py-0', lessons.length > 0 && 'pb-2')}>
      <View
        ref={
          lessons.some(({id}) => id === nextLessonId) ? anchor.cardRef : null
        }
        collapsable={false}>
        {header}
      </View>
      {lessons.map((lesson, index) => (
        <Fragment key={lesson.id}>
          {lesson.id === unlockCondition?.lessonId && (
            <Card variant="inset" style={tw`my-1`}>
              <Text variant="caption" color="textSecondary">
                {unlockCondition.message}
              </Text>
            </Card>
          )}
          {lesson.id === nextLessonId && (
            <View ref={anchor.rowRef} onLayout={anchor.onRowLayout} />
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
        </Fragment>
      ))}
    </Card>
  );
}
