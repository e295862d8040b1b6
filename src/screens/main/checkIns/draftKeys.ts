import type {LocalDate} from '../../../domain/dates';

/** Has no date, so that an unsaved note is still there after midnight. */
export const NEW_CHECK_IN_DRAFT_KEY = 'check-in/new';

export function getEditDraftKey(localDate: LocalDate): string {
  return `check-in/${localDate}`;
}
