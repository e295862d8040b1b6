import {useState} from 'react';
import {
  useReminderPermission,
  type ReminderRestriction,
} from '../reminders/useReminderPermission';

export interface HabitReminder {
  isOn: boolean;
  restriction: ReminderRestriction | null;
  /** Requests notification permission before turning the reminder on. */
  setIsOn(isOn: boolean): Promise<void>;
}

/** A requested reminder is off for as long as permission is denied. */
export function useHabitReminder(isInitiallyOn: boolean): HabitReminder {
  const [isRequested, setIsRequested] = useState(isInitiallyOn);
  const {requestPermission, restriction} = useReminderPermission(isRequested);
  return {
    isOn: isRequested && restriction !== 'permissionDenied',
    restriction,
    async setIsOn(isOn) {
      if (isOn) {
        await requestPermission();
      }
      setIsRequested(isOn);
    },
  };
}
