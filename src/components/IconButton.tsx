import type {StyleProp, ViewStyle} from 'react-native';
import {useTheme} from '../context/ThemeContext';
import type {ColorName} from '../theme/tokens';
import {Icon, type IconName} from './Icon';
import {Touchable} from './Touchable';

interface IconButtonProps {
  icon: IconName;
  /** The accessible name. */
  label: string;
  onPress(): void;
  color?: ColorName;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** An action shown as an icon alone. */
export function IconButton({
  icon,
  label,
  onPress,
  color = 'textSecondary',
  isDisabled = false,
  style,
}: IconButtonProps) {
  const {tw} = useTheme();
  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[tw`items-center justify-center`, style]}>
      <Icon name={icon} color={isDisabled ? 'outline' : color} />
    </Touchable>
  );
}
