import {useEffect} from 'react';
import {
  clamp,
  Easing,
  useSharedValue,
  withDelay,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';

export interface ProgressTiming {
  delayMs?: number;
  durationMs?: number;
}

/**
 * Returns a shared value that starts at 0 and eases to `progress`, clamped to
 * [0, 1]. Reanimated skips the animation when Reduce Motion is on.
 */
export function useAnimatedProgress(
  progress: number,
  {delayMs = 0, durationMs = 500}: ProgressTiming = {},
): SharedValue<number> {
  const animatedProgress = useSharedValue(0);
  useEffect(() => {
    const timing = {duration: durationMs, easing: Easing.out(Easing.cubic)};
    animatedProgress.set(
      withDelay(delayMs, withTiming(clamp(progress, 0, 1), timing)),
    );
  }, [animatedProgress, progress, delayMs, durationMs]);
  return animatedProgress;
}
