import {useEffect} from 'react';
import {showToast} from '../components/Toast';
import {planReminders} from '../domain/reminders';
import {useMemberData} from './MemberDataContext';
import {useMemberSession, useStoredValue} from './MemberSessionContext';
import {useMembership} from './MembershipContext';
import {useServices} from './ServicesContext';
import {useTime} from './TimeContext';
import {useLifecycleState} from './useLifecycle';

/** Keeps the device's scheduled reminders equal to `planReminders`. */
export function useReminderScheduling(): void {
  const {clock} = useServices();
  const {reminderScheduler} = useMemberSession();
  const {checkIns, weeklyHabits} = useMemberData();
  const {dailyReminderTime} = useStoredValue('preferences');
  const {accessEndsAt, willRenew} = useMembership();
  const {timezone, today} = useTime();
  // Notification and alarm permissions can change while in the background.
  const lifecycleState = useLifecycleState();

  useEffect(() => {
    const reminders = planReminders({
      checkIns,
      weeklyHabits,
      dailyReminderTime,
      accessEndsAt: willRenew ? Infinity : accessEndsAt,
      now: clock.getTime(),
      timezone,
    });
    reminderScheduler
      .reconcileReminders(reminders)
      .catch(() =>
        showToast('This phone couldn’t set your reminder.', 'bell-off-outline'),
      );
  }, [
    accessEndsAt,
    checkIns,
    clock,
    dailyReminderTime,
    lifecycleState,
    reminderScheduler,
    timezone,
    today,
    weeklyHabits,
    willRenew,
  ]);
}
