import {InlineMessage} from '../../../components/InlineMessage';
import {showErrorToast} from '../../../components/showErrorToast';
import {useServices} from '../../../context/ServicesContext';
import type {ReminderRestriction} from './useReminderPermission';

interface ReminderPermissionHintProps {
  restriction: ReminderRestriction | null;
}

/** Explains `restriction` and links to the system setting that removes it. */
export function ReminderPermissionHint({
  restriction,
}: ReminderPermissionHintProps) {
  const {push} = useServices();
  switch (restriction) {
    case 'permissionDenied':
      return (
        <InlineMessage
          variant="info"
          icon="bell-off-outline"
          message="Notifications are off for Footing. Allow them in your phone’s settings to get reminders."
          actionLabel="Open settings"
          onAction={() => push.openNotificationSettings().catch(showErrorToast)}
        />
      );
    case 'inexactAlarms':
      return (
        <InlineMessage
          variant="info"
          icon="clock-outline"
          message="Reminders may arrive late on this phone. Allow alarms for Footing to get them on time."
          actionLabel="Open alarm settings"
          onAction={() => push.openAlarmSettings().catch(showErrorToast)}
        />
      );
    case null:
      return null;
  }
}
