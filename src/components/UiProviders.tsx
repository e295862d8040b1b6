import type {PropsWithChildren} from 'react';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {KeyboardProvider} from 'react-native-keyboard-controller';
import {SafeAreaProvider} from 'react-native-safe-area-context';
import {useTheme} from '../context/ThemeContext';
import {SheetVisibilityProvider} from './SheetVisibility';
import {ToastHost} from './Toast';

/** The providers that shared components need. Goes inside `ThemeProvider`. */
export function UiProviders({children}: PropsWithChildren) {
  const {tw} = useTheme();
  return (
    <GestureHandlerRootView style={tw`flex-1 bg-background`}>
      <SafeAreaProvider>
        <KeyboardProvider>
          <SheetVisibilityProvider>{children}</SheetVisibilityProvider>
          <ToastHost />
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
