import {Divider} from '@rneui/themed';
import {useState} from 'react';
import {View} from 'react-native';
import {ListRow} from '../../../components/ListRow';
import {SwitchRow} from '../../../components/SwitchRow';
import {useMembership} from '../../../context/MembershipContext';
import {useTheme} from '../../../context/ThemeContext';
import {useFormatters} from '../../../context/TimeContext';
import {DailyReminderSheet} from './DailyReminderSheet';
import {ReminderPermissionHint} from './ReminderPermissionHint';
import {useDailyReminder} from './useDailyReminder';

/** The daily reminder's switch and, while it is on, its time. */
export function DailyReminderRow() {
  const {tw} = useTheme();
  const {formatTime} = useFormatters();
  const isExpired = useMembership().status === 'expired';
  const {reminderTime, restriction, enableReminder, disableReminder} =
    useDailyReminder();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  return (
    <View style={restriction !== null && tw`pb-3`}>
      <SwitchRow
        icon="bell-outline"
        title="Daily reminder"
        subtitle={isExpired ? 'Silent without a membership' : undefined}
        isOn={reminderTime !== null}
        onChange={isOn => (isOn ? setIsSheetOpen(true) : disableReminder())}
      />
      {reminderTime !== null && (
        <>
          <Divider />
          <ListRow
            icon="clock-outline"
            title="Reminder time"
            value={formatTime(reminderTime)}
            onPress={() => setIsSheetOpen(true)}
          />
        </>
      )}
      <ReminderPermissionHint restriction={restriction} />
      <DailyReminderSheet
        isOpen={isSheetOpen}
        reminderTime={reminderTime}
        onChange={enableReminder}
        onClose={() => setIsSheetOpen(false)}
      />
    </View>
  );
}
