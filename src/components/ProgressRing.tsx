import {useWindowDimensions, View} from 'react-native';
import Animated, {useAnimatedProps} from 'react-native-reanimated';
import Svg, {Circle, G} from 'react-native-svg';
import {useTheme} from '../context/ThemeContext';
import {MAX_FONT_SCALE} from '../theme/tokens';
import {Text} from './Text';
import {useAnimatedProgress} from './useAnimatedProgress';

const AnimatedCircle = Animated.createAnimatedComponent(Circle);

const BASE_SIZE = 56;
const RING_SHAPE = {r: 24.5, strokeWidth: 7, fill: 'none'};
const CIRCUMFERENCE = 2 * Math.PI * RING_SHAPE.r;

interface ProgressRingProps {
  /** From 0 to 1. */
  progress: number;
  /** Shown in the centre, such as "6/7". */
  text: string;
  /** The sentence that screen readers speak instead of `text`. */
  label: string;
}

/** A ring that fills clockwise to `progress` and scales with the text size. */
export function ProgressRing({progress, text, label}: ProgressRingProps) {
  const {tw, colors} = useTheme();
  const {fontScale} = useWindowDimensions();
  const size = BASE_SIZE * Math.min(fontScale, MAX_FONT_SCALE);
  const animatedProgress = useAnimatedProgress(progress);
  const arcProps = useAnimatedProps(() => ({
    strokeDashoffset: CIRCUMFERENCE * (1 - animatedProgress.get()),
    // A round cap would draw a dot for an arc of length 0.
    strokeOpacity: animatedProgress.get() > 0 ? 1 : 0,
  }));

  return (
    <View accessible role="img" aria-label={label}>
      <Svg width={size} height={size} viewBox="-28 -28 56 56">
        <Circle {...RING_SHAPE} stroke={colors.border} />
        <G transform="rotate(-90)">
          <AnimatedCircle
            {...RING_SHAPE}
            animatedProps={arcProps}
            stroke={colors.highlight}
            strokeDasharray={[CIRCUMFERENCE, CIRCUMFERENCE]}
            strokeLinecap="round"
          />
        </G>
      </Svg>
      <View style={tw`absolute inset-0 items-center justify-center`}>
        <Text variant="value">{text}</Text>
      </View>
    </View>
  );
}
