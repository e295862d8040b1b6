import {View} from 'react-native';
import {Button} from '../../../components/Button';
import {InlineMessage} from '../../../components/InlineMessage';
import {Text} from '../../../components/Text';
import {useAnnouncement} from '../../../components/useAnnouncement';
import {useFormatters} from '../../../context/TimeContext';
import {getHabitDate, type ScheduleError} from '../../../domain/habits';
import type {HabitForm} from './useHabitForm';

const SCHEDULE_ERROR_MESSAGES: Record<ScheduleError, string> = {
  time_passed: 'That time has passed. Choose a later time or another day.',
  week_done: 'That week’s habit is already done, so it stays as it is.',
};

interface HabitSetupFooterProps {
  form: HabitForm;
  onSave(): void;
}

/** States what saving does, or why it is unavailable, above the button. */
export function HabitSetupFooter({form, onSave}: HabitSetupFooterProps) {
  const {formatFullDate, formatTime} = useFormatters();
  const {schedule, scheduleError, replacedHabit} = form;
  const replacementText = replacedHabit && `Replaces “${replacedHabit.goal}”`;
  useAnnouncement(replacementText);

  return (
    <>
      <InlineMessage message={form.submitError} />
      {scheduleError ? (
        <InlineMessage message={SCHEDULE_ERROR_MESSAGES[scheduleError]} />
      ) : (
        <View>
          <Text variant="caption" color="textSecondary" align="center">
            {`${formatFullDate(getHabitDate(schedule))} at ${formatTime(schedule.time)}`}
          </Text>
          {replacedHabit && (
            <Text
              variant="label"
              color="accent"
              align="center"
              numberOfLines={2}>
              {replacementText}
            </Text>
          )}
        </View>
      )}
      <Button
        title={replacedHabit ? 'Replace habit' : 'Save habit'}
        isDisabled={scheduleError !== undefined}
        isLoading={form.formik.isSubmitting}
        onPress={onSave}
      />
    </>
  );
}
