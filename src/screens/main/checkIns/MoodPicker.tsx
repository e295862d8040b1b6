import {memo} from 'react';
import {View} from 'react-native';
import {Icon} from '../../../components/Icon';
import {MOODS} from '../../../components/moods';
import {Text} from '../../../components/Text';
import {Touchable} from '../../../components/Touchable';
import {useIsLargeText} from '../../../components/useIsLargeText';
import {useServices} from '../../../context/ServicesContext';
import {useTheme} from '../../../context/ThemeContext';

interface MoodPickerProps {
  value: number | null;
  onChange(value: number | null): void;
}

/** Pressing the selected mood clears it. */
export const MoodPicker = memo(({value, onChange}: MoodPickerProps) => {
  const {tw} = useTheme();
  const {haptics} = useServices();
  const isLargeText = useIsLargeText();

  return (
    <View
      role="radiogroup"
      aria-label="Mood"
      style={tw.style('gap-1.5', !isLargeText && 'flex-row')}>
      {MOODS.map(mood => {
        const isSelected = mood.value === value;
        const color = isSelected ? 'primary' : 'textSecondary';
        return (
          <Touchable
            key={mood.value}
            role="radio"
            aria-label={mood.label}
            aria-checked={isSelected}
            accessibilityHint={isSelected ? 'Clears this mood' : undefined}
            onPress={() => {
              haptics.playFeedback('selection');
              onChange(isSelected ? null : mood.value);
            }}
            style={!isLargeText && tw`flex-1`}>
            <View
              style={tw.style(
                'absolute inset-0 rounded-button',
                isSelected
                  ? 'border-2 border-primary bg-primaryTint'
                  : 'border border-border',
              )}
            />
            <View
              style={tw.style(
                'items-center py-3',
                isLargeText ? 'flex-row gap-3 px-4' : 'gap-1.5',
              )}>
              <Icon name={mood.icon} size={28} color={color} />
              <Text variant="tag" color={color}>
                {mood.label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
});
