import type {PropsWithChildren} from 'react';
import {View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useTheme} from '../context/ThemeContext';
import {useIsSheetVisible} from './SheetVisibility';

/** `background` is the grey behind cards; `card` is for forms and reading. */
export type Surface = 'background' | 'card';

/** The horizontal margin of a screen's content on each surface. */
export const MARGIN_CLASSES: Record<Surface, string> = {
  background: 'px-4',
  card: 'px-6',
};

interface ScreenProps extends PropsWithChildren {
  surface?: Surface;
  /** Lets the content extend under the status bar. */
  isFullBleed?: boolean;
}

/** The root of every screen: its colour, and the top and side safe areas. */
export function Screen({
  surface = 'background',
  isFullBleed = false,
  children,
}: ScreenProps) {
  const {tw} = useTheme();
  const insets = useSafeAreaInsets();
  const isSheetVisible = useIsSheetVisible();
  return (
    <View
      aria-hidden={isSheetVisible}
      collapsable={false}
      style={[
        tw`flex-1 bg-${surface}`,
        {paddingLeft: insets.left, paddingRight: insets.right},
        !isFullBleed && {paddingTop: insets.top},
      ]}>
      {children}
    </View>
  );
}
