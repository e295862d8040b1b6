import {useRef} from 'react';
import {View, type TextInput} from 'react-native';
import * as v from 'valibot';
import {Button} from '../../../components/Button';
import {InlineMessage} from '../../../components/InlineMessage';
import {StackScreen} from '../../../components/StackScreen';
import {Text} from '../../../components/Text';
import {showToast} from '../../../components/Toast';
import {useServices} from '../../../context/ServicesContext';
import {useTheme} from '../../../context/ThemeContext';
import {useFormatters} from '../../../context/TimeContext';
import {getHabitDate, type ScheduleError} from '../../../domain/habits';
import {goalSchema} from '../../../domain/validation';
import type {MemberScreenProps} from '../../../navigation/types';
import {useLesson} from '../path/useLesson';
import {DateFields} from './DateFields';
import {GoalField} from './GoalField';
import {HabitCallout} from './HabitCallout';
import {ReminderField} from './ReminderField';
import {TimeRow} from './TimeRow';
import {useHabitForm} from './useHabitForm';

const SCHEDULE_ERROR_MESSAGES: Record<ScheduleError, string> = {
  time_passed: 'That time has passed. Choose a later time or another day.',
  week_done: 'That week’s habit is already done, so it stays as it is.',
};

export function HabitSetupScreen({
  navigation,
  route: {params},
}: MemberScreenProps<'HabitSetup'>) {
  const {tw} = useTheme();
  const {haptics} = useServices();
  const {formatFullDate, formatTime} = useFormatters();
  const {lesson} = useLesson(params.lessonId);
  const goalInputRef = useRef<TextInput>(null);
  const form = useHabitForm(params, () => {
    haptics.playFeedback('light');
    showToast('Habit saved.');
    navigation.popTo('Tabs', {screen: 'Today'});
  });
  const {formik, schedule, scheduleError, replacedHabit} = form;
  const isEditing = params.weekStart !== undefined;

  function handleSave() {
    // Focusing scrolls the field and its error into view.
    if (!v.is(goalSchema, formik.values.goal)) {
      goalInputRef.current?.focus();
    }
    form.submitForm();
  }

  const footer = (
    <>
      <InlineMessage message={form.submitError} />
      {scheduleError ? (
        <InlineMessage message={SCHEDULE_ERROR_MESSAGES[scheduleError]} />
      ) : (
        <Text variant="caption" color="textSecondary" align="center">
          {`${formatFullDate(getHabitDate(schedule))} at ${formatTime(schedule.time)}`}
        </Text>
      )}
      <Button
        title={replacedHabit ? 'Replace habit' : 'Save habit'}
        isDisabled={scheduleError !== undefined}
        isLoading={formik.isSubmitting}
        onPress={handleSave}
      />
    </>
  );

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
      footer={footer}
      contentStyle={tw`gap-3 pb-1 pt-1`}>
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
      {replacedHabit && (
        <InlineMessage
          variant="info"
          icon="swap-horizontal"
          message={`A week has one habit, so this replaces “${replacedHabit.goal}”.`}
        />
      )}
      <View style={tw`-mt-3`}>
        <TimeRow
          value={schedule.time}
          onChange={time => form.setSchedule({...schedule, time})}
        />
        <ReminderField
          isOn={form.isReminderOn}
          onChange={form.setIsReminderOn}
        />
      </View>
    </StackScreen>
  );
}
