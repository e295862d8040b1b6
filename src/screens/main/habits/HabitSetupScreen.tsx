import {useRef} from 'react';
import {View, type TextInput} from 'react-native';
import type {KeyboardAwareScrollViewRef} from 'react-native-keyboard-controller';
import * as v from 'valibot';
import {Button} from '../../../components/Button';
import {StackScreen} from '../../../components/StackScreen';
import {showToast} from '../../../components/Toast';
import {useServices} from '../../../context/ServicesContext';
import {useTheme} from '../../../context/ThemeContext';
import {goalSchema} from '../../../domain/validation';
import type {MemberScreenProps} from '../../../navigation/types';
import {useLesson} from '../path/useLesson';
import {DateFields} from './DateFields';
import {GoalField} from './GoalField';
import {HabitCallout} from './HabitCallout';
import {HabitSetupFooter} from './HabitSetupFooter';
import {ReminderField} from './ReminderField';
import {TimeRow} from './TimeRow';
import {useHabitForm} from './useHabitForm';

export function HabitSetupScreen({
  navigation,
  route: {params},
}: MemberScreenProps<'HabitSetup'>) {
  const {tw} = useTheme();
  const {haptics} = useServices();
  const {lesson} = useLesson(params.lessonId);
  const goalInputRef = useRef<TextInput>(null);
  const scrollRef = useRef<KeyboardAwareScrollViewRef>(null);
  const form = useHabitForm(params, () => {
    haptics.playFeedback('light');
    showToast(
      form.reminder.restriction === 'permissionDenied'
        ? 'Habit saved, with the reminder off.'
        : 'Habit saved.',
    );
    navigation.popTo('Tabs', {screen: 'Today'});
  });
  const {formik, schedule} = form;
  const isEditing = params.weekStart !== undefined;

  function handleSave() {
    // Focusing scrolls the field and its error into view.
    if (!v.is(goalSchema, formik.values.goal)) {
      goalInputRef.current?.focus();
    }
    form.submitForm();
  }

  return (
    <StackScreen
      onBack={navigation.goBack}
      headerRight={
        !isEditing && (
          <Button
            title="Not now"
            variant="text"
            size="small"
            onPress={navigation.popToTop}
            style={tw`-mr-3.5`}
          />
        )
      }
      title={isEditing ? 'Edit your habit' : 'Make it yours'}
      footer={<HabitSetupFooter form={form} onSave={handleSave} />}
      scrollRef={scrollRef}
      contentStyle={tw`gap-3 pb-0`}>
      {lesson?.habitText ? <HabitCallout text={lesson.habitText} /> : null}
      <GoalField
        form={formik}
        suggestedGoals={lesson?.suggestedGoals ?? []}
        inputRef={goalInputRef}
      />
      <DateFields
        schedule={schedule}
        canChangeWeek={!isEditing}
        onChange={form.setSchedule}
      />
      <View style={tw`-mt-3`}>
        <TimeRow
          value={schedule.time}
          onChange={time => form.setSchedule({...schedule, time})}
        />
        <ReminderField
          reminder={form.reminder}
          onHintShown={() => scrollRef.current?.scrollToEnd()}
        />
      </View>
    </StackScreen>
  );
}
