import {View} from 'react-native';
import Animated, {useAnimatedStyle, withTiming} from 'react-native-reanimated';
import {useTheme} from '../context/ThemeContext';
import {ListRow, type ListRowProps} from './ListRow';

const THUMB_OFFSET = 20;
const OFF_THUMB_SCALE = 0.7;
const THUMB_TIMING = {duration: 160};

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
      {translateX: withTiming(isOn ? THUMB_OFFSET : 0, THUMB_TIMING)},
      {scale: withTiming(isOn ? 1 : OFF_THUMB_SCALE, THUMB_TIMING)},
    ],
  }));
  return (
    <View
      style={tw.style(
        '-my-1 w-12.5 rounded-full border p-0.5',
        isOn ? 'border-primary bg-primary' : 'border-outline bg-background',
        isDisabled && 'opacity-40',
      )}>
      <Animated.View
        style={[
          tw.style('size-6 rounded-full', isOn ? 'bg-onPrimary' : 'bg-outline'),
          thumbStyle,
        ]}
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
