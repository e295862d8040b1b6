import {useEffect, useState} from 'react';
import {showErrorToast} from '../../../components/showErrorToast';
import {useMemberSession} from '../../../context/MemberSessionContext';
import {useServices} from '../../../context/ServicesContext';
import {useLifecycleState} from '../../../context/useLifecycle';
import type {Push} from '../../../services/Push';

/** The system setting that blocks or delays reminders. */
export type ReminderRestriction = 'permissionDenied' | 'inexactAlarms';

async function findRestriction(
  push: Push,
): Promise<ReminderRestriction | null> {
  if (!(await push.hasPermission())) {
    return 'permissionDenied';
  }
  return (await push.canScheduleExactAlarms()) ? null : 'inexactAlarms';
}

/**
 * Requests notification permission for one reminder switch. `restriction` is
 * null while that switch is off, unless a request has just been denied.
 */
export function useReminderPermission(isReminderOn: boolean) {
  const {push} = useServices();
  const {api} = useMemberSession();
  const [restriction, setRestriction] = useState<ReminderRestriction | null>(
    null,
  );
  const [hasRequested, setHasRequested] = useState(false);
  // The member can change either setting while the app is in the background.
  const lifecycleState = useLifecycleState();

  useEffect(() => {
    findRestriction(push).then(setRestriction, showErrorToast);
  }, [lifecycleState, push]);

  /** Resolves to whether permission is granted, and never rejects. */
  async function requestPermission(): Promise<boolean> {
    try {
      const isGranted = await push.requestPermission();
      if (isGranted) {
        // Reminders are local, so they work even if registration fails.
        push
          .registerDevice()
          .then(api.devices.registerDevice)
          .catch(() => undefined);
      }
      setRestriction(await findRestriction(push));
      setHasRequested(true);
      return isGranted;
    } catch (error) {
      showErrorToast(error);
      return false;
    }
  }

  const isRequestDenied = hasRequested && restriction === 'permissionDenied';
  return {
    requestPermission,
    restriction: isReminderOn || isRequestDenied ? restriction : null,
  };
}
