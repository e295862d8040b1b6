import type {PropsWithChildren} from 'react';
import Animated, {useAnimatedStyle} from 'react-native-reanimated';
import {useAnimatedProgress} from '../../../components/useAnimatedProgress';
import {useTheme} from '../../../context/ThemeContext';

const SLIDE_DISTANCE = 16;

/** The content column of one step, which fades and slides in on mount. */
export function StepTransition({children}: PropsWithChildren) {
  const {tw} = useTheme();
  const progress = useAnimatedProgress(1, {durationMs: 240});
  const animatedStyle = useAnimatedStyle(() => ({
    opacity: progress.get(),
    transform: [{translateX: (1 - progress.get()) * SLIDE_DISTANCE}],
  }));

  return (
    <Animated.View style={[tw`content-column grow px-6`, animatedStyle]}>
      {children}
    </Animated.View>
  );
}
