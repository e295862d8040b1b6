import {getErrorMessage} from '../utils/errorMessages';
import {showToast} from './Toast';

/** Reports the failure of an action that has no form to show it in. */
export function showErrorToast(error: unknown): void {
  showToast(getErrorMessage(error), 'alert-circle-outline');
}
