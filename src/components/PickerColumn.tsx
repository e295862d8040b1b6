import {Picker} from '@react-native-picker/picker';
import {View} from 'react-native';
import {useTheme} from '../context/ThemeContext';
import {FONTS} from '../theme/tokens';
import {Text} from './Text';

/** The largest scale at which a label fits a third of a 320-point screen. */
const MAX_LABEL_SCALE = 1.5;

interface PickerColumnProps {
  label: string;
  options: string[];
  selectedIndex: number;
  onChange(selectedIndex: number): void;
}

/** A labelled system picker: a wheel on iOS, a dropdown on Android. */
export function PickerColumn({
  label,
  options,
  selectedIndex,
  onChange,
}: PickerColumnProps) {
  const {tw, colors} = useTheme();
  const itemStyle = tw.style('bg-background text-[20px] text-text', {
    fontFamily: FONTS.medium,
  });
  return (
    <View style={tw`flex-1 gap-1.5`}>
      <Text variant="label" maxFontSizeMultiplier={MAX_LABEL_SCALE}>
        {label}
      </Text>
      <View style={tw`overflow-hidden rounded-field bg-background pr-1`}>
        <Picker
          accessibilityLabel={label}
          mode="dropdown"
          selectedValue={options[selectedIndex]}
          onValueChange={(_option, index) => onChange(index)}
          dropdownIconColor={colors.textSecondary}
          itemStyle={itemStyle}
          style={[tw`min-h-14 border-0 pl-3 ios:pl-0 android:pl-0`, itemStyle]}>
          {options.map(option => (
            <Picker.Item
              key={option}
              label={option}
              value={option}
              // Android ignores the picker's `itemStyle`.
              style={itemStyle}
            />
          ))}
        </Picker>
      </View>
    </View>
  );
}
