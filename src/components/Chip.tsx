import {View} from 'react-native';
import {useTheme} from '../context/ThemeContext';
import {Icon, type IconName} from './Icon';
import {Text} from './Text';
import {Touchable} from './Touchable';

interface ChipProps {
  title: string;
  onPress(): void;
  icon?: IconName;
  /** When defined, the chip is a radio button instead of a button. */
  isSelected?: boolean;
  /** Defaults to `title`. */
  'aria-label'?: string;
}

/** A small pill button: a header action, a suggestion or one of a few choices. */
export function Chip({
  title,
  onPress,
  icon,
  isSelected,
  'aria-label': accessibleName = title,
}: ChipProps) {
  const {tw} = useTheme();
  const color = isSelected ? 'onPrimary' : 'primary';
  return (
    <Touchable
      role={isSelected === undefined ? 'button' : 'radio'}
      aria-label={accessibleName}
      aria-checked={isSelected}
      onPress={() => onPress()}
      style={tw`max-w-full justify-center`}>
      <View
        style={tw.style(
          'min-h-9 flex-row items-center justify-center gap-1.5 rounded-full border px-3.5 py-1.5',
          isSelected ? 'border-primary bg-primary' : 'border-border bg-card',
        )}>
        {icon && <Icon name={icon} size={18} color={color} />}
        <Text variant="label" color={color} style={tw`shrink`}>
          {title}
        </Text>
      </View>
    </Touchable>
  );
}
