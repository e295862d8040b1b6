import {useState} from 'react';
import type {NativeScrollEvent, NativeSyntheticEvent} from 'react-native';

/** Rounding to steps limits how often scrolling causes a render. */
const STEP_COUNT = 50;

/** Returns the scrolled fraction of a `ScreenBody`, or 1 when its content fits. */
export function useScrollProgress() {
  const [progress, setProgress] = useState(0);
  const [isOverflowing, setIsOverflowing] = useState(true);

  function onScroll({nativeEvent}: NativeSyntheticEvent<NativeScrollEvent>) {
    const {contentOffset, contentSize, layoutMeasurement} = nativeEvent;
    const maxOffset = contentSize.height - layoutMeasurement.height;
    const fraction = maxOffset > 0 ? contentOffset.y / maxOffset : 1;
    setProgress(Math.round(fraction * STEP_COUNT) / STEP_COUNT);
  }

  return {
    progress: isOverflowing ? progress : 1,
    onScroll,
    onOverflowChange: setIsOverflowing,
  };
}
