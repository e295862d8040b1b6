import {BottomTabBarHeightContext} from '@react-navigation/bottom-tabs';
import {useContext} from 'react';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

const MIN_PADDING = 16;

/** Returns the padding that keeps content clear of the system's bottom bar. */
export function useBottomPadding(): number {
  const insets = useSafeAreaInsets();
  const isAboveTabBar = useContext(BottomTabBarHeightContext) !== undefined;
  return isAboveTabBar ? MIN_PADDING : Math.max(insets.bottom + 8, MIN_PADDING);
}
