import {View} from 'react-native';
import {useTheme} from '../context/ThemeContext';
import {TONES, type Tone} from '../theme/tokens';
import {Icon, type IconName} from './Icon';
import {Text} from './Text';

const SIZES = {
  small: {classes: 'gap-1 px-2.5 py-0.75', textVariant: 'tag', iconSize: 14},
  large: {classes: 'gap-1.5 px-3.5 py-2', textVariant: 'label', iconSize: 18},
} as const;

interface BadgeProps {
  title: string;
  icon?: IconName;
  tone?: Tone;
  size?: keyof typeof SIZES;
}

/** A non-interactive status pill. */
export function Badge({
  title,
  icon,
  tone = 'accent',
  size = 'small',
}: BadgeProps) {
  const {tw} = useTheme();
  const {foreground, background} = TONES[tone];
  const {classes, textVariant, iconSize} = SIZES[size];
  return (
    <View
      style={tw`max-w-full flex-row items-center rounded-full bg-${background} ${classes}`}>
      {icon && <Icon name={icon} size={iconSize} color={foreground} />}
      <Text variant={textVariant} color={foreground} style={tw`shrink`}>
        {title}
      </Text>
    </View>
  );
}
