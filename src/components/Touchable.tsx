import {
  Pressable,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import {useTheme} from '../context/ThemeContext';

export const PRESSED_STYLE = {opacity: 0.7};

interface TouchableProps extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>;
}

/** The base of every control: a 44-point minimum target with pressed feedback. */
export function Touchable({
  role = 'button',
  style,
  ...pressableProps
}: TouchableProps) {
  const {tw} = useTheme();
  return (
    <Pressable
      role={role}
      style={({pressed}) => [
        tw`min-h-11 min-w-11`,
        style,
        pressed && PRESSED_STYLE,
      ]}
      {...pressableProps}
    />
  );
}
