import type {Win} from '../../../types/api';

/** Selects the sheet or dialog that is open over the Wins screen. */
export type WinAction =
  {type: 'add'} | {type: 'menu' | 'edit' | 'delete'; winId: Win['id']};

export type WinActionHandler = (action: WinAction) => void;
