import {TextInput} from 'react-native';

// BottomSheetTextInput calls this method, which react-native-web lacks.
Object.assign(TextInput.State, {
  currentlyFocusedInput: () => document.activeElement,
});
