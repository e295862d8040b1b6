import HapticFeedback from 'react-native-haptic-feedback';
import type {Haptics} from '../device';

const NATIVE_FEEDBACK_TYPES = {
  selection: 'selection',
  light: 'impactLight',
  success: 'notificationSuccess',
} as const;

export const haptics: Haptics = {
  playFeedback: type => HapticFeedback.trigger(NATIVE_FEEDBACK_TYPES[type]),
};
