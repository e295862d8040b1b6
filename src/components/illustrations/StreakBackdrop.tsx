import {memo} from 'react';
import {View} from 'react-native';
import Animated, {
  Easing,
  useAnimatedStyle,
  withTiming,
} from 'react-native-reanimated';
import Svg, {Circle, Path} from 'react-native-svg';
import {useTheme} from '../../context/ThemeContext';

const RISE_DISTANCE = 44;
const RISE_TIMING = {duration: 900, easing: Easing.out(Easing.cubic)};

/**
 * Decorative hills and a sun that fill a hero card. The sun covers the rightmost
 * 104 points of the upper half, and rises when `isSunRisen` becomes true.
 */
export const StreakBackdrop = memo(({isSunRisen}: {isSunRisen: boolean}) => {
  const {tw, colors, artwork} = useTheme();
  const sunStyle = useAnimatedStyle(() => ({
    transform: [
      {translateY: withTiming(isSunRisen ? -RISE_DISTANCE : 0, RISE_TIMING)},
    ],
  }));

  return (
    <View aria-hidden pointerEvents="none" style={tw`absolute inset-0`}>
      <View style={tw`flex-1 justify-end`}>
        <Animated.View style={[tw`absolute -bottom-9.5 right-0.5`, sunStyle]}>
          <Svg width={144} height={144} viewBox="-72 -72 144 144">
            <Circle r={72} fill={artwork.heroHalo} opacity={0.1} />
            <Circle r={50} fill={artwork.heroHalo} opacity={0.14} />
            <Circle r={29} fill={colors.highlight} />
          </Svg>
        </Animated.View>
        <View style={tw`-mb-px h-12.5`}>
          <Svg
            width="100%"
            height="100%"
            viewBox="0 80 358 50"
            preserveAspectRatio="none">
            <Path
              d="M0 128C90 132 170 112 232 98S330 92 358 84V130H0Z"
              fill={artwork.heroHillBack}
            />
            <Path
              d="M0 116C70 104 150 118 220 118S320 104 358 110V130H0Z"
              fill={artwork.heroHillFront}
            />
          </Svg>
        </View>
      </View>
      <View style={[tw`flex-1`, {backgroundColor: artwork.heroHillFront}]} />
    </View>
  );
});
