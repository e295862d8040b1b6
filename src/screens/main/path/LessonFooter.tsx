import {useNavigation} from '@react-navigation/native';
import {View} from 'react-native';
import {Badge} from '../../../components/Badge';
import {Button} from '../../../components/Button';
import {useTheme} from '../../../context/ThemeContext';
import type {PathLesson} from '../../../domain/path';
import type {MemberNavigation} from '../../../navigation/types';
import {useFinishLesson} from './useFinishLesson';
import {useLessonStatusFormatter} from './useLessonStatusFormatter';

export function LessonFooter({lesson}: {lesson: PathLesson}) {
  const {tw} = useTheme();
  const navigation = useNavigation<MemberNavigation>();
  const formatLessonStatus = useLessonStatusFormatter();
  const {finishLesson, isFinishing} = useFinishLesson(lesson);

  if (lesson.status !== 'finished' || isFinishing) {
    return (
      <Button
        title="Mark finished"
        isLoading={isFinishing}
        onPress={finishLesson}
      />
    );
  }
  return (
    <View style={tw`flex-row flex-wrap items-center justify-center gap-2`}>
      <Badge
        title={formatLessonStatus(lesson)}
        icon="check-circle"
        tone="success"
        size="large"
      />
      {lesson.habitText ? (
        <Button
          title="Plan this habit"
          size="small"
          onPress={() =>
            navigation.navigate('HabitSetup', {lessonId: lesson.id})
          }
          style={tw`max-w-full grow`}
        />
      ) : null}
    </View>
  );
}
