import {useState} from 'react';
import {View} from 'react-native';
import {Button} from '../../../components/Button';
import {Card} from '../../../components/Card';
import {ListRow} from '../../../components/ListRow';
import {useTheme} from '../../../context/ThemeContext';
import {DailyReminderSheet} from './DailyReminderSheet';
import {ReminderPermissionHint} from './ReminderPermissionHint';
import {useDailyReminder} from './useDailyReminder';

export function ReminderOfferCard() {
  const {tw} = useTheme();
  const {reminderTime, restriction, enableReminder, disableReminder} =
    useDailyReminder();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  return (
    <Card style={tw`pt-1`}>
      <ListRow
        icon="bell-outline"
        hasIconTile
        title="Would a daily reminder help?"
        subtitle="One quiet nudge at a time you pick. You can change it in Account."
      />
      <View style={tw`gap-3`}>
        <ReminderPermissionHint restriction={restriction} />
        <View style={tw`flex-row flex-wrap gap-2`}>
          <Button
            title="Choose a time"
            variant="tinted"
            size="small"
            onPress={() => setIsSheetOpen(true)}
            style={tw`max-w-full grow`}
          />
          <Button
            title="No thanks"
            variant="text"
            size="small"
            onPress={disableReminder}
            style={tw`max-w-full grow`}
          />
        </View>
      </View>
      <DailyReminderSheet
        isOpen={isSheetOpen}
        reminderTime={reminderTime}
        onChange={enableReminder}
        onClose={() => setIsSheetOpen(false)}
      />
    </Card>
  );
}
