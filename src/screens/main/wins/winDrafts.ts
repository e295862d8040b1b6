const NEW_WIN_KEY = 'newWin';
const EDIT_KEY_PREFIX = 'win/';

/** Without `winId`, returns the key of the draft for a new win. */
export function getWinDraftKey(winId?: string): string {
  return winId ? EDIT_KEY_PREFIX + winId : NEW_WIN_KEY;
}

/** Returns the `id` of each win that has an unsaved edit in `draftKeys`. */
export function listEditedWinIds(draftKeys: string[]): string[] {
  return draftKeys
    .filter(key => key.startsWith(EDIT_KEY_PREFIX))
    .map(key => key.slice(EDIT_KEY_PREFIX.length));
}
