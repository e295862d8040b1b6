/** Defines the React Native methods that react-native-web lacks. */
import {Appearance, TextInput} from 'react-native';

// BottomSheetTextInput calls this on blur.
Object.assign(TextInput.State, {
  currentlyFocusedInput: () => document.activeElement,
});

// This only themes native dialogs, and the preview has none.
Object.assign(Appearance, {setColorScheme() {}});
