import type {PropsWithChildren} from 'react';
import {View} from 'react-native';
import {useTheme} from '../context/ThemeContext';
import {MARGIN_CLASSES, type Surface} from './Screen';
import {useBottomPadding} from './useBottomPadding';

interface ScreenFooterProps extends PropsWithChildren {
  surface?: Surface;
  hasDivider?: boolean;
}

/** The actions at the bottom of a screen, inside the safe area. */
export function ScreenFooter({
  surface = 'card',
  hasDivider = false,
  children,
}: ScreenFooterProps) {
  const {tw} = useTheme();
  const paddingBottom = useBottomPadding();
  return (
    <View
      style={tw.style(
        `border-t bg-${surface}`,
        hasDivider ? 'border-border' : 'border-transparent',
      )}>
      <View
        style={[
          tw`content-column gap-2 pt-3 ${MARGIN_CLASSES[surface]}`,
          {paddingBottom},
        ]}>
        {children}
      </View>
    </View>
  );
}
