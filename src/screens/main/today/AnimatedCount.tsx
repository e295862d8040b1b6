import Animated, {useAnimatedStyle} from 'react-native-reanimated';
import {Text} from '../../../components/Text';
import {useAnimatedProgress} from '../../../components/useAnimatedProgress';

const SLIDE_DISTANCE = 22;

/** A numeral that slides up into position on mount. A new `key` replays it. */
export function AnimatedCount({count}: {count: number}) {
  const progress = useAnimatedProgress(1, {durationMs: 900});
  const slideStyle = useAnimatedStyle(() => ({
    opacity: progress.get(),
    transform: [{translateY: (1 - progress.get()) * SLIDE_DISTANCE}],
  }));

  return (
    <Animated.View style={slideStyle}>
      <Text variant="numeral" color="onHero">
        {count}
      </Text>
    </Animated.View>
  );
}
