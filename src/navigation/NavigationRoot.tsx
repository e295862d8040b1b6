import {BottomSheetModalProvider} from '@gorhom/bottom-sheet';
import {NavigationContainer} from '@react-navigation/native';
import type {PropsWithChildren} from 'react';
import {useTheme} from '../context/ThemeContext';

/** Sheets render here, so they can use every provider above the navigator. */
export function NavigationRoot({children}: PropsWithChildren) {
  const {navigationTheme} = useTheme();
  return (
    <NavigationContainer theme={navigationTheme}>
      <BottomSheetModalProvider>{children}</BottomSheetModalProvider>
    </NavigationContainer>
  );
}
