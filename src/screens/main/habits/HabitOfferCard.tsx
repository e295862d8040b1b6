import {useNavigation} from '@react-navigation/native';
import {View} from 'react-native';
import {Button} from '../../../components/Button';
import {Card} from '../../../components/Card';
import {Text} from '../../../components/Text';
import {useMemberData} from '../../../context/MemberDataContext';
import {useTheme} from '../../../context/ThemeContext';
import {useTime} from '../../../context/TimeContext';
import {getWeekStart} from '../../../domain/dates';
import {findPreviousHabit} from '../../../domain/habits';
import {hasNewLessonThisWeek} from '../../../domain/lessonSuggestions';
import type {MemberNavigation} from '../../../navigation/types';
import type {WeeklyHabit} from '../../../types/api';
import {useHabitChoices} from './useHabitChoices';

/** Returns the previous habit while no new lesson has brought another. */
function useRepeatableHabit(): WeeklyHabit | undefined {
  const {path, weeklyHabits} = useMemberData();
  const {today, timezone} = useTime();
  const choices = useHabitChoices();
  const habit = findPreviousHabit(weeklyHabits, getWeekStart(today));
  const choice = choices.find(({id}) => id === habit?.lessonId);
  return choice?.isDownloaded && !hasNewLessonThisWeek(path, today, timezone)
    ? habit
    : undefined;
}

/** The habit card while neither planning week has a habit. */
export function HabitOfferCard() {
  const {tw} = useTheme();
  const navigation = useNavigation<MemberNavigation>();
  const habit = useRepeatableHabit();

  return (
    <Card style={tw`gap-1`}>
      <Text role="heading" variant="label" color="textSecondary">
        This week’s habit
      </Text>
      <Text variant="headline">
        {habit ? habit.goal : 'One small thing is plenty'}
      </Text>
      <Text variant="caption" color="textSecondary">
        {habit
          ? 'Your last habit, if you’d like it again.'
          : 'Pick one from a lesson and give it a time.'}
      </Text>
      <View style={tw`mt-2 flex-row flex-wrap gap-2`}>
        {habit && (
          <Button
            title="Plan it again"
            icon="repeat"
            variant="tinted"
            size="small"
            onPress={() =>
              navigation.navigate('HabitSetup', {
                lessonId: habit.lessonId,
                goal: habit.goal,
              })
            }
            style={tw`max-w-full grow`}
          />
        )}
        <Button
          title={habit ? 'Choose another' : 'Choose a habit'}
          variant={habit ? 'text' : 'tinted'}
          size="small"
          onPress={() => navigation.navigate('HabitPicker')}
          style={tw`max-w-full grow`}
        />
      </View>
    </Card>
  );
}
