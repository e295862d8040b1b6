import {View} from 'react-native';
import {EmptyState} from '../../../components/EmptyState';
import {IconTile} from '../../../components/IconTile';
import {ProgressBar} from '../../../components/ProgressBar';
import {StackScreen} from '../../../components/StackScreen';
import {Text} from '../../../components/Text';
import {useStoredValue} from '../../../context/MemberSessionContext';
import {useTheme} from '../../../context/ThemeContext';
import type {MemberScreenProps} from '../../../navigation/types';
import {HabitCallout} from '../habits/HabitCallout';
import {LessonBody} from './LessonBody';
import {LessonDownload} from './LessonDownload';
import {LessonFooter} from './LessonFooter';
import {useLesson} from './useLesson';
import {useScrollProgress} from './useScrollProgress';

const PROGRESS_ANIMATION_MS = 120;

export function LessonScreen({navigation, route}: MemberScreenProps<'Lesson'>) {
  const {tw} = useTheme();
  const {lessonId} = route.params;
  const {lesson, section} = useLesson(lessonId);
  const body = useStoredValue('cachedLessons').get(lessonId)?.body;
  const {progress, onScroll, onOverflowChange} = useScrollProgress();

  if (!lesson || lesson.status === 'locked') {
    return (
      <StackScreen onBack={navigation.goBack}>
        <EmptyState
          illustration={<IconTile icon="lock-outline" size="large" />}
          title="This lesson isn’t open"
          message="Your path shows what is ready to read and what comes next."
        />
      </StackScreen>
    );
  }

  return (
    <StackScreen
      onBack={navigation.goBack}
      onScroll={onScroll}
      onOverflowChange={onOverflowChange}
      headerCenter={
        <ProgressBar
          label="Reading progress"
          progress={body ? progress : 0}
          durationMs={PROGRESS_ANIMATION_MS}
        />
      }
      headerRight={
        <Text
          variant="caption"
          color="textSecondary"
          aria-label={`${lesson.readingMinutes} minute read`}>
          {`${lesson.readingMinutes} min`}
        </Text>
      }
      footer={body && <LessonFooter lesson={lesson} />}>
      <View style={tw`gap-1`}>
        <Text variant="label" color="primary">
          {section?.title}
        </Text>
        <Text variant="title">{lesson.title}</Text>
      </View>
      {body ? <LessonBody blocks={body} /> : <LessonDownload />}
      {body && lesson.habitText ? (
        <View style={tw`py-2`}>
          <HabitCallout label="This lesson’s habit" text={lesson.habitText} />
        </View>
      ) : null}
    </StackScreen>
  );
}
