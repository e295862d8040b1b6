import {useDeferredValue, type PropsWithChildren} from 'react';

/** Mounts off-screen `children` in a later, interruptible render. */
export function DeferredContent({children}: PropsWithChildren) {
  const isMounted = useDeferredValue(true, false);
  return isMounted ? children : null;
}
