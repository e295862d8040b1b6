import {
  useEffect,
  useState,
  type PropsWithChildren,
  type ReactNode,
  type Ref,
} from 'react';
import {View, type ScrollViewProps} from 'react-native';
import {
  KeyboardAwareScrollView,
  KeyboardStickyView,
  type KeyboardAwareScrollViewRef,
} from 'react-native-keyboard-controller';
import {useTheme} from '../context/ThemeContext';
import type {Surface} from './Screen';
import {ScreenFooter} from './ScreenFooter';
import {useBottomPadding} from './useBottomPadding';
import {useIsLargeText} from './useIsLargeText';
import {useLayoutSize} from './useLayoutSize';

/** The height kept visible below the caret for the field's edge and caption. */
const CAPTION_CLEARANCE = 56;
/** The height kept visible for a button that follows the field. */
const BUTTON_CLEARANCE = 72;
const KEYBOARD_GAP = 12;

export interface ScreenBodyProps extends PropsWithChildren {
  surface?: Surface;
  /** Pinned above the keyboard. With large text it scrolls after the content. */
  footer?: ReactNode;
  onScroll?: ScrollViewProps['onScroll'];
  /** Called after the first layout, and whenever `isOverflowing` changes. */
  onOverflowChange?(isOverflowing: boolean): void;
  scrollRef?: Ref<KeyboardAwareScrollViewRef>;
}

/** Scrolling content and a footer, both kept clear of the keyboard. */
export function ScreenBody({
  surface,
  footer,
  onScroll,
  onOverflowChange,
  scrollRef,
  children,
}: ScreenBodyProps) {
  const {tw} = useTheme();
  const isLargeText = useIsLargeText();
  const bottomPadding = useBottomPadding();
  const viewportSize = useLayoutSize();
  const footerSize = useLayoutSize();
  const [contentHeight, setContentHeight] = useState(0);

  const isFooterPinned = Boolean(footer) && !isLargeText;
  const isMeasured = contentHeight > 0 && viewportSize.height > 0;
  const isOverflowing = contentHeight > viewportSize.height + 1;
  // The keyboard covers the safe area, so the footer's padding can go behind it.
  const footerOffset = bottomPadding - KEYBOARD_GAP;
  const actionClearance = isFooterPinned
    ? footerSize.height - footerOffset
    : BUTTON_CLEARANCE;

  useEffect(() => {
    if (isMeasured) {
      onOverflowChange?.(isOverflowing);
    }
  }, [isMeasured, isOverflowing, onOverflowChange]);

  return (
    <>
      <KeyboardAwareScrollView
        ref={scrollRef}
        bottomOffset={CAPTION_CLEARANCE + actionClearance}
        keyboardShouldPersistTaps="handled"
        onScroll={onScroll}
        onLayout={viewportSize.onLayout}
        onContentSizeChange={(_width, height) => setContentHeight(height)}
        style={tw`flex-1`}
        contentContainerStyle={tw`grow`}>
        {children}
        {!footer && <View style={{height: bottomPadding}} />}
        {footer && !isFooterPinned && (
          <ScreenFooter surface={surface}>{footer}</ScreenFooter>
        )}
      </KeyboardAwareScrollView>
      {isFooterPinned && (
        <KeyboardStickyView
          offset={{opened: footerOffset}}
          onLayout={footerSize.onLayout}>
          <ScreenFooter surface={surface} hasDivider={isOverflowing}>
            {footer}
          </ScreenFooter>
        </KeyboardStickyView>
      )}
    </>
  );
}
