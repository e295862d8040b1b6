import {useRef, type RefObject} from 'react';
import {useWindowDimensions, type ScrollView, type View} from 'react-native';

export interface ScrollAnchorProps {
  ref: RefObject<View | null>;
  onLayout(): void;
}

/**
 * Scrolls to the view given `anchorProps`, once for each `anchorKey`.
 * `contentRef` must be the scroll view's only child.
 */
export function useScrollAnchor(anchorKey: string) {
  const {height: windowHeight} = useWindowDimensions();
  const scrollRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const anchorRef = useRef<View>(null);
  const scrolledKeyRef = useRef<string>(null);

  function scrollToAnchor() {
    if (!contentRef.current || scrolledKeyRef.current === anchorKey) {
      return;
    }
    scrolledKeyRef.current = anchorKey;
    anchorRef.current?.measureLayout(contentRef.current, (_left, top) => {
      const isNearStart = top < windowHeight / 2;
      const y = isNearStart ? 0 : top - windowHeight / 4;
      scrollRef.current?.scrollTo({y, animated: false});
    });
  }

  const anchorProps: ScrollAnchorProps = {
    ref: anchorRef,
    onLayout: scrollToAnchor,
  };
  return {scrollRef, contentRef, anchorProps};
}
