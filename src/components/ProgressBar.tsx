import {View, type StyleProp, type ViewStyle} from 'react-native';
import Animated, {clamp, useAnimatedProps} from 'react-native-reanimated';
import Svg, {Rect} from 'react-native-svg';
import {useTheme} from '../context/ThemeContext';
import type {ColorName} from '../theme/tokens';
import {useAnimatedProgress, type ProgressTiming} from './useAnimatedProgress';
import {useLayoutSize} from './useLayoutSize';

const AnimatedRect = Animated.createAnimatedComponent(Rect);

const BAR_SHAPE = {y: 3, height: 8, rx: 4};
const MARKER_SHAPE = {width: 3, height: 14, rx: 1.5};

interface ProgressBarProps extends ProgressTiming {
  /** From 0 to 1. */
  progress: number;
  /** The accessible name. Without it the bar is hidden from screen readers. */
  label?: string;
  color?: ColorName;
  /** Draws a tick at this position, from 0 to 1, such as a previous score. */
  marker?: number;
  style?: StyleProp<ViewStyle>;
}

/** A horizontal bar that grows to `progress`. */
export function ProgressBar({
  progress,
  label,
  color = 'primary',
  marker,
  style,
  ...timing
}: ProgressBarProps) {
  const {tw, colors} = useTheme();
  const {width, onLayout} = useLayoutSize();
  const animatedProgress = useAnimatedProgress(progress, timing);
  const fillProps = useAnimatedProps(() => ({
    width: animatedProgress.get() * width,
  }));

  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-hidden={label === undefined}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(clamp(progress, 0, 1) * 100)}
      onLayout={onLayout}
      style={[{height: MARKER_SHAPE.height}, style]}>
      <Svg width={width} height={MARKER_SHAPE.height} style={tw`absolute`}>
        <Rect {...BAR_SHAPE} width={width} fill={colors.border} />
        <AnimatedRect
          {...BAR_SHAPE}
          animatedProps={fillProps}
          fill={colors[color]}
        />
        {marker !== undefined && (
          <Rect
            {...MARKER_SHAPE}
            x={marker * (width - MARKER_SHAPE.width)}
            fill={colors.text}
          />
        )}
      </Svg>
    </View>
  );
}
