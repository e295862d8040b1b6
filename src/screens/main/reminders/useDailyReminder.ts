import {showErrorToast} from '../../../components/showErrorToast';
import {showToast} from '../../../components/Toast';
import {usePreferences} from '../../../context/MemberSessionContext';
import {useFormatters} from '../../../context/TimeContext';
import {useReminderPermission} from './useReminderPermission';

/** Turning the reminder on or off also answers the offer on Today. */
export function useDailyReminder() {
  const {preferences, updatePreferences} = usePreferences();
  const {formatTime} = useFormatters();
  const reminderTime = preferences.dailyReminderTime;
  const {requestPermission, restriction} = useReminderPermission(
    reminderTime !== null,
  );

  function saveReminderTime(time: string | null): Promise<void> {
    return updatePreferences({
      dailyReminderTime: time,
      hasAnsweredReminderOffer: true,
    });
  }

  async function enableReminder(time: string): Promise<void> {
    if (await requestPermission()) {
      await saveReminderTime(time);
      showToast(`Daily reminder set for ${formatTime(time)}.`, 'bell-outline');
    }
  }

  return {
    /** `HH:mm`, or null while the reminder is off. */
    reminderTime,
    restriction,
    enableReminder: (time: string) =>
      enableReminder(time).catch(showErrorToast),
    disableReminder: () => saveReminderTime(null).catch(showErrorToast),
  };
}
