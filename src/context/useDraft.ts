import {useMemo} from 'react';
import {useMemberSession} from './MemberSessionContext';

export interface Draft<Value> {
  readDraft(): Value | undefined;
  saveDraft(value: Value): void;
  clearDraft(): void;
}

/** Keeps unsaved input under `key`, across dismissals and restarts. */
export function useDraft<Value extends object>(key: string): Draft<Value> {
  const {store} = useMemberSession();
  return useMemo(
    () => ({
      readDraft: () => store.getDraft(key) as Value | undefined,
      saveDraft: value => store.setDraft(key, value),
      clearDraft: () => store.setDraft(key, undefined),
    }),
    [key, store],
  );
}
