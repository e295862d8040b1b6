import {useState} from 'react';
import {View} from 'react-native';
import {useServices} from '../context/ServicesContext';
import {useTheme} from '../context/ThemeContext';
import {Button} from './Button';
import {PickerColumn} from './PickerColumn';
import {Sheet} from './Sheet';

function formatTwoDigits(value: number): string {
  return String(value).padStart(2, '0');
}

const HOURS_24 = Array.from({length: 24}, (_, hour) => formatTwoDigits(hour));
const HOURS_12 = Array.from({length: 12}, (_, hour) => String(hour || 12));
const MINUTES = Array.from({length: 60}, (_, minute) =>
  formatTwoDigits(minute),
);
const PERIODS = ['AM', 'PM'];

interface TimeFormProps {
  /** The initial time as `HH:mm`. */
  value: string;
  /** Receives the chosen time as `HH:mm` when Done is pressed. */
  onChange(time: string): void;
}

function TimeForm({value, onChange}: TimeFormProps) {
  const {tw} = useTheme();
  const is24Hour = useServices().locale.uses24HourClock();
  const [hour, setHour] = useState(Number(value.slice(0, 2)));
  const [minute, setMinute] = useState(Number(value.slice(3)));
  const periodIndex = Math.floor(hour / 12);
  const firstHour = is24Hour ? 0 : periodIndex * 12;

  return (
    <>
      <View style={tw`flex-row items-end gap-2`}>
        <PickerColumn
          label="Hour"
          options={is24Hour ? HOURS_24 : HOURS_12}
          selectedIndex={hour - firstHour}
          onChange={index => setHour(firstHour + index)}
        />
        <PickerColumn
          label="Minute"
          options={MINUTES}
          selectedIndex={minute}
          onChange={setMinute}
        />
        {!is24Hour && (
          <PickerColumn
            label="AM or PM"
            options={PERIODS}
            selectedIndex={periodIndex}
            onChange={index => setHour(index * 12 + (hour % 12))}
          />
        )}
      </View>
      <Button
        title="Done"
        onPress={() =>
          onChange(`${formatTwoDigits(hour)}:${formatTwoDigits(minute)}`)
        }
      />
    </>
  );
}

interface TimePickerSheetProps extends TimeFormProps {
  isOpen: boolean;
  /** Called after `onChange`, and when the sheet is dismissed. */
  onClose(): void;
  title?: string;
  subtitle?: string;
}

/** Picks a time to the minute, in the device's 12 or 24 hour format. */
export function TimePickerSheet({
  value,
  onChange,
  onClose,
  title = 'Choose a time',
  ...sheetProps
}: TimePickerSheetProps) {
  function confirmTime(time: string) {
    onChange(time);
    onClose();
  }

  return (
    <Sheet {...sheetProps} hasDraggableContent title={title} onClose={onClose}>
      <TimeForm value={value} onChange={confirmTime} />
    </Sheet>
  );
}
