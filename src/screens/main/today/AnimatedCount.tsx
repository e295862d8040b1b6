import Animated, {
  clamp,
  Easing,
  useAnimatedStyle,
  useDerivedValue,
  withTiming,
} from 'react-native-reanimated';
import {Text} from '../../../components/Text';

const SLIDE_DISTANCE = 22;
const SLIDE_TIMING = {duration: 700, easing: Easing.inOut(Easing.cubic)};

/** A numeral that slides up into position when `count` increases. */
export function AnimatedCount({count}: {count: number}) {
  const animatedCount = useDerivedValue(() => withTiming(count, SLIDE_TIMING));
  const slideStyle = useAnimatedStyle(() => {
    const remainingFraction = clamp(count - animatedCount.get(), 0, 1);
    return {
      opacity: 1 - remainingFraction,
      transform: [{translateY: remainingFraction * SLIDE_DISTANCE}],
    };
  });

  return (
    <Animated.View style={slideStyle}>
      <Text variant="numeral" color="onHero">
        {count}
      </Text>
    </Animated.View>
  );
}
