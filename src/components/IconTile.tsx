import {View} from 'react-native';
import {useTheme} from '../context/ThemeContext';
import {TONES, type Tone} from '../theme/tokens';
import {Icon, type IconName} from './Icon';

const SIZES = {
  small: {classes: 'size-9 rounded-full', iconSize: 20},
  medium: {classes: 'size-10.5 rounded-field', iconSize: 22},
  large: {classes: 'size-22 rounded-full', iconSize: 40},
};

interface IconTileProps {
  icon: IconName;
  tone?: Tone;
  size?: keyof typeof SIZES;
}

/** A decorative icon on a tinted background. */
export function IconTile({
  icon,
  tone = 'primary',
  size = 'medium',
}: IconTileProps) {
  const {tw} = useTheme();
  const {foreground, background} = TONES[tone];
  const {classes, iconSize} = SIZES[size];
  return (
    <View style={tw`items-center justify-center bg-${background} ${classes}`}>
      <Icon name={icon} size={iconSize} color={foreground} />
    </View>
  );
}
