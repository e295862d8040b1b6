import {
  BottomSheetBackdrop,
  useBottomSheetModal,
  type BottomSheetBackdropProps,
  type BottomSheetBackgroundProps,
} from '@gorhom/bottom-sheet';
import type {PropsWithChildren} from 'react';
import {StyleSheet, View} from 'react-native';
import {useTheme} from '../context/ThemeContext';
import {useSheetRegistration} from './SheetVisibility';

/** Confines screen readers to the sheet and its backdrop. */
export function SheetContainer({children}: PropsWithChildren) {
  const {dismiss} = useBottomSheetModal();
  useSheetRegistration();
  return (
    <View
      accessibilityViewIsModal
      onAccessibilityEscape={() => dismiss()}
      pointerEvents="box-none"
      style={StyleSheet.absoluteFill}>
      {children}
    </View>
  );
}

export function SheetBackdrop({
  style,
  ...backdropProps
}: BottomSheetBackdropProps) {
  const {tw} = useTheme();
  return (
    <BottomSheetBackdrop
      {...backdropProps}
      accessibilityLabel="Close"
      accessibilityHint="Returns to the screen behind"
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      opacity={1}
      style={[style, tw`bg-scrim`]}
    />
  );
}

export function SheetBackground({style}: BottomSheetBackgroundProps) {
  const {tw} = useTheme();
  return (
    <View pointerEvents="none" style={style}>
      <View style={tw`content-column flex-1 rounded-t-sheet bg-card`} />
    </View>
  );
}

export function SheetHandle() {
  const {tw} = useTheme();
  return (
    <View style={tw`items-center pb-3 pt-2.5`}>
      <View style={tw`h-1.25 w-10 rounded-full bg-border`} />
    </View>
  );
}
