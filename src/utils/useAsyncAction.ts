import {useRef, useState} from 'react';

/**
 * Tracks an asynchronous `action` that has no form. `runAction` never rejects,
 * and ignores calls made while `action` is running.
 */
export function useAsyncAction(action: () => Promise<void>) {
  const [isPending, setIsPending] = useState(false);
  const [error, setError] = useState<Error | null>(null);
  const isPendingRef = useRef(false);

  async function runAction(): Promise<void> {
    if (isPendingRef.current) {
      return;
    }
    isPendingRef.current = true;
    setIsPending(true);
    setError(null);
    await action().catch(setError);
    isPendingRef.current = false;
    setIsPending(false);
  }

  return {runAction, isPending, error, clearError: () => setError(null)};
}
