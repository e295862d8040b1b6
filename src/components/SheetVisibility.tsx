import {
  createContext,
  useEffect,
  useMemo,
  useState,
  type Dispatch,
  type PropsWithChildren,
  type SetStateAction,
} from 'react';
import {useRequiredContext} from '../context/useRequiredContext';

interface SheetVisibility {
  sheetCount: number;
  setSheetCount: Dispatch<SetStateAction<number>>;
}

const SheetVisibilityContext = createContext<SheetVisibility | null>(null);

/**
 * Counts visible sheets. Android ignores `aria-modal`, so the content behind a
 * sheet has to hide itself from TalkBack.
 */
export function SheetVisibilityProvider({children}: PropsWithChildren) {
  const [sheetCount, setSheetCount] = useState(0);
  const value = useMemo(() => ({sheetCount, setSheetCount}), [sheetCount]);
  return (
    <SheetVisibilityContext value={value}>{children}</SheetVisibilityContext>
  );
}

function useSheetVisibility(): SheetVisibility {
  return useRequiredContext(SheetVisibilityContext, 'SheetVisibilityProvider');
}

/** Counts the calling component as a visible sheet while it is mounted. */
export function useSheetRegistration(): void {
  const {setSheetCount} = useSheetVisibility();
  useEffect(() => {
    setSheetCount(count => count + 1);
    return () => setSheetCount(count => count - 1);
  }, [setSheetCount]);
}

export function useIsSheetVisible(): boolean {
  return useSheetVisibility().sheetCount > 0;
}
