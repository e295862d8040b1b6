import {View} from 'react-native';
import {useTheme} from '../context/ThemeContext';
import {Icon} from './Icon';
import {Text} from './Text';
import {Touchable} from './Touchable';
import {useIsLargeText} from './useIsLargeText';

interface OptionCardProps {
  title: string;
  subtitle?: string;
  /** Shown at the end, such as a price. Moves the indicator to the start. */
  value?: string;
  isSelected: boolean;
  isDisabled?: boolean;
  /** Reduces the minimum height, for a long list in a short window. */
  isCompact?: boolean;
  onPress(): void;
}

/** A radio button drawn as a card. Its parent has the `radiogroup` role. */
export function OptionCard({
  title,
  subtitle,
  value,
  isSelected,
  isDisabled,
  isCompact = false,
  onPress,
}: OptionCardProps) {
  const {tw} = useTheme();
  const isLargeText = useIsLargeText();
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={tw.style(
        'items-center gap-3 rounded-button',
        isCompact ? 'min-h-11' : 'min-h-14.5',
        value ? 'flex-row' : 'flex-row-reverse',
        // The padding offsets the border width, so selection moves no content.
        isSelected
          ? 'border-2 border-primary bg-primaryTint px-3.75 py-2.75'
          : 'border border-border bg-card px-4 py-3',
        isCompact && (isSelected ? 'py-1.75' : 'py-2'),
      )}>
      <Icon
        name={isSelected ? 'check-circle' : 'circle-outline'}
        color={isSelected ? 'primary' : 'outline'}
      />
      <View
        style={tw.style(
          'flex-1',
          !isLargeText && 'flex-row items-center gap-2',
        )}>
        <View style={tw`shrink grow`}>
          <Text variant="option">{title}</Text>
          {subtitle ? (
            <Text variant="caption" color="textSecondary">
              {subtitle}
            </Text>
          ) : null}
        </View>
        {value ? <Text variant="value">{value}</Text> : null}
      </View>
    </Touchable>
  );
}
