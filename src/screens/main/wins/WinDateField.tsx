import {memo, useState} from 'react';
import {View} from 'react-native';
import {Chip} from '../../../components/Chip';
import {Sheet} from '../../../components/Sheet';
import {Text} from '../../../components/Text';
import {useTheme} from '../../../context/ThemeContext';
import {useFormatters, useTime} from '../../../context/TimeContext';
import {addDays, type LocalDate} from '../../../domain/dates';
import {WinDatePicker, type WinDatePickerProps} from './WinDatePicker';

const LABEL = 'When was it?';

/** Offers today and yesterday, and a calendar for any earlier date. */
export const WinDateField = memo(({date, onChange}: WinDatePickerProps) => {
  const {tw} = useTheme();
  const {today} = useTime();
  const {formatFullDate, formatShortDate} = useFormatters();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const yesterday = addDays(today, -1);
  const isOtherDate = date !== today && date !== yesterday;

  function handlePickerChange(pickedDate: LocalDate) {
    onChange(pickedDate);
    setIsPickerOpen(false);
  }

  return (
    <View style={tw`gap-0.5`}>
      <Text variant="label">{LABEL}</Text>
      <View
        role="radiogroup"
        aria-label={LABEL}
        style={tw`flex-row flex-wrap gap-1.5`}>
        <Chip
          title="Today"
          isSelected={date === today}
          onPress={() => onChange(today)}
        />
        <Chip
          title="Yesterday"
          isSelected={date === yesterday}
          onPress={() => onChange(yesterday)}
        />
        <Chip
          title={isOtherDate ? formatShortDate(date) : 'Earlier'}
          aria-label={
            isOtherDate ? `Earlier: ${formatFullDate(date)}` : undefined
          }
          icon="calendar-blank-outline"
          isSelected={isOtherDate}
          onPress={() => setIsPickerOpen(true)}
        />
      </View>
      <Sheet
        isOpen={isPickerOpen}
        onClose={() => setIsPickerOpen(false)}
        hasDraggableContent
        title="Choose a date">
        <WinDatePicker date={date} onChange={handlePickerChange} />
      </Sheet>
    </View>
  );
});
