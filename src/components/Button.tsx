import {Button as ElementsButton} from '@rneui/themed';
import type {StyleProp, ViewStyle} from 'react-native';
import {useTheme} from '../context/ThemeContext';
import {Icon, type IconName} from './Icon';
import {Text} from './Text';
import {PRESSED_STYLE} from './Touchable';

const VARIANTS = {
  primary: {background: 'primary', foreground: 'onPrimary'},
  tinted: {background: 'primaryTint', foreground: 'primary'},
  text: {background: 'transparent', foreground: 'primary'},
  danger: {background: 'danger', foreground: 'onDanger'},
  dangerText: {background: 'transparent', foreground: 'danger'},
  onHero: {background: 'onHero', foreground: 'hero'},
  onHeroTinted: {background: 'heroTint', foreground: 'onHero'},
} as const;

const SIZES = {
  large: {classes: 'min-h-13 px-5', textVariant: 'headline', iconSize: 22},
  small: {classes: 'min-h-11 px-3.5', textVariant: 'action', iconSize: 18},
} as const;

interface ButtonProps {
  title: string;
  onPress(): void;
  variant?: keyof typeof VARIANTS;
  size?: keyof typeof SIZES;
  icon?: IconName;
  iconPosition?: 'left' | 'right';
  /** Shows a spinner instead of the title and ignores presses. */
  isLoading?: boolean;
  isDisabled?: boolean;
  /** Defaults to `title`. */
  'aria-label'?: string;
  style?: StyleProp<ViewStyle>;
}

/** A labelled action. For an outlined pill, use `Chip`. */
export function Button({
  title,
  onPress,
  variant = 'primary',
  size = 'large',
  icon,
  iconPosition = 'left',
  isLoading = false,
  isDisabled = false,
  'aria-label': accessibleName = title,
  style,
}: ButtonProps) {
  const {tw, colors} = useTheme();
  const {background, foreground} = VARIANTS[variant];
  const {classes, textVariant, iconSize} = SIZES[size];
  const color = isDisabled ? 'textSecondary' : foreground;

  return (
    <ElementsButton
      type={background === 'transparent' ? 'clear' : 'solid'}
      aria-label={accessibleName}
      aria-busy={isLoading}
      onPress={() => onPress()}
      disabled={isDisabled}
      loading={isLoading}
      loadingProps={{color: colors[color]}}
      iconPosition={iconPosition}
      containerStyle={[tw`rounded-button`, style]}
      style={({pressed}) => [tw`grow`, pressed && PRESSED_STYLE]}
      android_ripple={null}
      buttonStyle={tw`grow gap-2 rounded-button py-2 bg-${background} ${classes}`}>
      {icon && <Icon name={icon} size={iconSize} color={color} />}
      <Text
        variant={textVariant}
        color={color}
        align="center"
        style={tw`shrink`}>
        {title}
      </Text>
    </ElementsButton>
  );
}
