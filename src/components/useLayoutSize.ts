import {useState} from 'react';
import type {LayoutChangeEvent} from 'react-native';

/** Returns the size of the view given `onLayout`; 0 by 0 before its first layout. */
export function useLayoutSize() {
  const [{width, height}, setSize] = useState({width: 0, height: 0});
  const onLayout = (event: LayoutChangeEvent) =>
    setSize(event.nativeEvent.layout);
  return {width, height, onLayout};
}
