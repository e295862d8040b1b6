import {useRef, type RefObject} from 'react';
import {useWindowDimensions, type ScrollView, type View} from 'react-native';

const CARD_TOP_MARGIN = 8;

export interface ScrollAnchor {
  cardRef: RefObject<View | null>;
  rowRef: RefObject<View | null>;
  onRowLayout(): void;
}

/**
 * Scrolls to a row once for each `anchorKey`, showing its card from the top if
 * the row is then visible. `contentRef` must be the scroll view's only child.
 */
export function useScrollAnchor(anchorKey: string) {
  const maxRowOffset = useWindowDimensions().height / 2;
  const scrollRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const cardRef = useRef<View>(null);
  const rowRef = useRef<View>(null);
  const scrolledKeyRef = useRef<string>(null);

  function measureTop(view: View | null): Promise<number> {
    return new Promise(resolve => {
      if (view && contentRef.current) {
        view.measureLayout(contentRef.current, (_left, top) => resolve(top));
      } else {
        resolve(0);
      }
    });
  }

  async function scrollToRow(): Promise<void> {
    if (scrolledKeyRef.current === anchorKey) {
      return;
    }
    scrolledKeyRef.current = anchorKey;
    const cardTop = await measureTop(cardRef.current);
    const minOffset = (await measureTop(rowRef.current)) - maxRowOffset;
    const y =
      minOffset > 0 ? Math.max(cardTop - CARD_TOP_MARGIN, minOffset) : 0;
    scrollRef.current?.scrollTo({y, animated: false});
  }

  const anchor: ScrollAnchor = {cardRef, rowRef, onRowLayout: scrollToRow};
  return {scrollRef, contentRef, anchor};
}
