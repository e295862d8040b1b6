import {View} from 'react-native';
import Animated, {useAnimatedStyle, withTiming} from 'react-native-reanimated';
import {useTheme} from '../context/ThemeContext';
import {ListRow, type ListRowProps} from './ListRow';

const THUMB_OFFSET = 20;

function SwitchIndicator({
  isOn,
  isDisabled,
}: {
  isOn: boolean;
  isDisabled?: boolean;
}) {
  const {tw} = useTheme();
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [
      {translateX: withTiming(isOn ? THUMB_OFFSET : 0, {duration: 160})},
    ],
  }));
  return (
    <View
      style={tw.style(
        '-my-1 w-12.5 rounded-full p-0.75',
        isOn ? 'bg-primary' : 'bg-outline',
        isDisabled && 'opacity-40',
      )}>
      <Animated.View
        style={[tw`size-6 rounded-full bg-onPrimary`, thumbStyle]}
      />
    </View>
  );
}

interface SwitchRowProps extends Pick<
  ListRowProps,
  'title' | 'subtitle' | 'icon' | 'hasIconTile' | 'isDisabled'
> {
  isOn: boolean;
  onChange(isOn: boolean): void;
}

/** A labelled switch. The whole row is the touch target and the accessible element. */
export function SwitchRow({isOn, onChange, ...rowProps}: SwitchRowProps) {
  return (
    <ListRow
      {...rowProps}
      role="switch"
      aria-checked={isOn}
      aria-label={rowProps.title}
      accessibilityHint={rowProps.subtitle}
      onPress={() => onChange(!isOn)}
      trailing={
        <SwitchIndicator isOn={isOn} isDisabled={rowProps.isDisabled} />
      }
    />
  );
}
