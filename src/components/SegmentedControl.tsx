import {View} from 'react-native';
import {useTheme} from '../context/ThemeContext';
import {Text} from './Text';
import {Touchable} from './Touchable';
import {useIsLargeText} from './useIsLargeText';

interface SegmentedControlProps<Value extends string> {
  /** The accessible name of the group. */
  label: string;
  options: readonly {value: Value; label: string; isDisabled?: boolean}[];
  value: Value;
  onChange(value: Value): void;
}

/** A radio group of two or three pills, stacked when text is large. */
export function SegmentedControl<Value extends string>({
  label,
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>) {
  const {tw} = useTheme();
  const isLargeText = useIsLargeText();
  return (
    <View
      role="radiogroup"
      aria-label={label}
      style={tw.style(
        'rounded-3xl border border-border bg-card',
        !isLargeText && 'flex-row',
      )}>
      {options.map(option => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            disabled={option.isDisabled}
            onPress={() => onChange(option.value)}
            style={tw.style(
              'p-1',
              !isLargeText && 'flex-1',
              option.isDisabled && 'opacity-50',
            )}>
            <View
              style={tw.style(
                'grow justify-center rounded-hero px-2 py-1',
                isSelected ? 'bg-primary' : 'bg-card',
              )}>
              <Text
                variant="label"
                align="center"
                color={isSelected ? 'onPrimary' : 'textSecondary'}>
                {option.label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}
