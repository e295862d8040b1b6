import {TimePickerSheet} from '../../../components/TimePickerSheet';

const DEFAULT_REMINDER_TIME = '20:00';

interface DailyReminderSheetProps {
  isOpen: boolean;
  /** `HH:mm`, or null while the reminder is off. */
  reminderTime: string | null;
  onChange(time: string): void;
  onClose(): void;
}

export function DailyReminderSheet({
  reminderTime,
  ...sheetProps
}: DailyReminderSheetProps) {
  return (
    <TimePickerSheet
      {...sheetProps}
      title="When suits you?"
      subtitle="The reminder skips days when you’ve already checked in, and it never mentions money."
      value={reminderTime ?? DEFAULT_REMINDER_TIME}
    />
  );
}
