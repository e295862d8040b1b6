import {NavigationContext} from '@react-navigation/native';
import {useContext, useEffect} from 'react';
import {AccessibilityInfo} from 'react-native';

/**
 * Has the screen reader speak `message` whenever it changes to a non-empty
 * value, unless the calling screen is not focused.
 */
export function useAnnouncement(message: string | null | undefined): void {
  // Undefined outside a navigator, as in a sheet or the lock screen.
  const navigation = useContext(NavigationContext);
  useEffect(() => {
    const isFocused = navigation?.isFocused() ?? true;
    if (message && isFocused) {
      AccessibilityInfo.announceForAccessibility(message);
    }
  }, [message, navigation]);
}
