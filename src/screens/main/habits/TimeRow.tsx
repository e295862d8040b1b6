import {useState} from 'react';
import {View} from 'react-native';
import {ListRow} from '../../../components/ListRow';
import {Text} from '../../../components/Text';
import {TimePickerSheet} from '../../../components/TimePickerSheet';
import {useTheme} from '../../../context/ThemeContext';
import {useFormatters} from '../../../context/TimeContext';

interface TimeRowProps {
  /** `HH:mm`. */
  value: string;
  onChange(time: string): void;
}

/** A row that shows a time and opens the time picker. */
export function TimeRow({value, onChange}: TimeRowProps) {
  const {tw} = useTheme();
  const timeText = useFormatters().formatTime(value);
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  return (
    <>
      <ListRow
        title="Time"
        aria-label={`Time, ${timeText}`}
        icon="clock-outline"
        hasIconTile
        trailing={
          <View style={tw`rounded-full border border-border px-3.5 py-1.5`}>
            <Text variant="bodyStrong" color="primary">
              {timeText}
            </Text>
          </View>
        }
        onPress={() => setIsPickerOpen(true)}
      />
      <TimePickerSheet
        isOpen={isPickerOpen}
        value={value}
        onChange={onChange}
        onClose={() => setIsPickerOpen(false)}
      />
    </>
  );
}
