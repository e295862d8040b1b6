import {useNavigation} from '@react-navigation/native';
import {memo} from 'react';
import {View} from 'react-native';
import {Button} from '../../../components/Button';
import {useTheme} from '../../../context/ThemeContext';
import type {MemberNavigation} from '../../../navigation/types';
import type {WeeklyHabit} from '../../../types/api';

/** The ways to change an undone habit. */
export const HabitActions = memo(({habit}: {habit: WeeklyHabit}) => {
  const {tw} = useTheme();
  const navigation = useNavigation<MemberNavigation>();
  const {lessonId, weekStart} = habit;
  return (
    <View style={tw`border-t border-border`}>
      <View style={tw`-mx-3.5 flex-row flex-wrap justify-between`}>
        <Button
          title="Edit"
          aria-label="Edit habit"
          icon="pencil-outline"
          variant="text"
          size="small"
          onPress={() =>
            navigation.navigate('HabitSetup', {lessonId, weekStart})
          }
        />
        <Button
          title="Choose another"
          aria-label="Choose another habit"
          icon="swap-horizontal"
          variant="text"
          size="small"
          onPress={() => navigation.navigate('HabitPicker')}
          style={tw`max-w-full`}
        />
      </View>
    </View>
  );
});
