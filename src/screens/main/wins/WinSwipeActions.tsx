import Animated, {
  useAnimatedStyle,
  type SharedValue,
} from 'react-native-reanimated';
import {Icon} from '../../../components/Icon';
import {Text} from '../../../components/Text';
import {Touchable} from '../../../components/Touchable';
import {useTheme} from '../../../context/ThemeContext';

const ACTIONS = [
  {
    type: 'edit',
    label: 'Edit',
    icon: 'pencil-outline',
    background: 'primary',
    foreground: 'onPrimary',
  },
  {
    type: 'delete',
    label: 'Delete',
    icon: 'trash-can-outline',
    background: 'danger',
    foreground: 'onDanger',
  },
] as const;

interface WinSwipeActionsProps {
  /** 0 while the row is closed. */
  progress: SharedValue<number>;
  onPress(type: 'edit' | 'delete'): void;
}

/** The buttons behind a row. Screen readers use the row's own button instead. */
export function WinSwipeActions({progress, onPress}: WinSwipeActionsProps) {
  const {tw} = useTheme();
  // The colours would otherwise show at the antialiased corners of a closed row.
  const visibilityStyle = useAnimatedStyle(() => ({
    opacity: progress.get() > 0 ? 1 : 0,
  }));

  return (
    <Animated.View aria-hidden style={[tw`flex-row`, visibilityStyle]}>
      {ACTIONS.map(({type, label, icon, background, foreground}) => (
        <Touchable
          key={type}
          tabIndex={-1}
          onPress={() => onPress(type)}
          style={tw`min-w-18 items-center justify-center gap-0.5 px-2 bg-${background}`}>
          <Icon name={icon} size={22} color={foreground} />
          <Text variant="tag" color={foreground}>
            {label}
          </Text>
        </Touchable>
      ))}
    </Animated.View>
  );
}
