import {useNavigation, usePreventRemove} from '@react-navigation/native';

/** Android's back button dispatches `GO_BACK`; iOS's back swipe, `POP`. */
const BACK_ACTION_TYPES = ['GO_BACK', 'POP'];

/**
 * While `isEnabled`, going back calls `onBack` and keeps the screen mounted.
 * Every other action, such as a reset, still removes the screen.
 */
export function useBackOverride(isEnabled: boolean, onBack: () => void): void {
  const navigation = useNavigation();
  usePreventRemove(isEnabled, ({data: {action}}) => {
    if (BACK_ACTION_TYPES.includes(action.type)) {
      onBack();
    } else {
      navigation.dispatch(action);
    }
  });
}
