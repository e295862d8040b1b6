import {
  BottomSheetModal,
  BottomSheetScrollView,
  type BottomSheetScrollViewMethods,
} from '@gorhom/bottom-sheet';
import {
  createContext,
  useEffect,
  useEffectEvent,
  useRef,
  type PropsWithChildren,
} from 'react';
import {BackHandler, Keyboard, View} from 'react-native';
import {Easing} from 'react-native-reanimated';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useTheme} from '../context/ThemeContext';
import {
  SheetBackdrop,
  SheetBackground,
  SheetContainer,
  SheetHandle,
} from './SheetLayers';
import {Text} from './Text';
import {useAnnouncement} from './useAnnouncement';

export const IsInsideSheetContext = createContext(false);

const ANIMATION_CONFIG = {duration: 280, easing: Easing.out(Easing.cubic)};

interface SheetProps extends PropsWithChildren {
  isOpen: boolean;
  /** Called on a swipe down, a backdrop press or Android's back button. */
  onClose(): void;
  title: string;
  subtitle?: string;
  /** Leaves drags on `children` to them. The handle still moves the sheet. */
  hasDraggableContent?: boolean;
}

function OpenSheet({
  onClose,
  title,
  subtitle,
  hasDraggableContent = false,
  children,
}: Omit<SheetProps, 'isOpen'>) {
  const {tw} = useTheme();
  const insets = useSafeAreaInsets();
  const modalRef = useRef<BottomSheetModal>(null);
  const scrollRef = useRef<BottomSheetScrollViewMethods>(null);

  const handleBackPress = useEffectEvent(() => {
    onClose();
    return true;
  });

  useEffect(() => {
    const modal = modalRef.current;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () =>
      handleBackPress(),
    );
    Keyboard.dismiss();
    modal?.present();
    return () => {
      subscription.remove();
      Keyboard.dismiss();
      modal?.dismiss();
    };
  }, []);

  function handleDismiss() {
    // After an unmount the ref is null, and `onClose` could close a newer sheet.
    if (modalRef.current) {
      onClose();
    }
  }

  /** Keeps the field and its button visible when the keyboard shrinks the sheet. */
  function handleLayout() {
    if (Keyboard.isVisible()) {
      scrollRef.current?.scrollToEnd({animated: false});
    }
  }

  return (
    <BottomSheetModal
      ref={modalRef}
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
      stackBehavior="push"
      topInset={insets.top + 8}
      animationConfigs={ANIMATION_CONFIG}
      keyboardBehavior="interactive"
      keyboardBlurBehavior="restore"
      // An edge-to-edge window is not resized, so the sheet has to move itself.
      android_keyboardInputMode="adjustPan"
      enableBlurKeyboardOnGesture
      enableContentPanningGesture={!hasDraggableContent}
      containerComponent={SheetContainer}
      backdropComponent={SheetBackdrop}
      backgroundComponent={SheetBackground}
      handleComponent={SheetHandle}
      onDismiss={handleDismiss}>
      <BottomSheetScrollView
        ref={scrollRef}
        keyboardShouldPersistTaps="handled"
        onLayout={handleLayout}>
        <View
          role="dialog"
          aria-label={title}
          style={[
            tw`content-column gap-4 px-6 pt-2`,
            {paddingBottom: insets.bottom + 16},
          ]}>
          <View style={tw`gap-1`}>
            <Text variant="heading">{title}</Text>
            {subtitle ? (
              <Text variant="caption" color="textSecondary">
                {subtitle}
              </Text>
            ) : null}
          </View>
          <IsInsideSheetContext value>{children}</IsInsideSheetContext>
        </View>
      </BottomSheetScrollView>
    </BottomSheetModal>
  );
}

/**
 * A modal bottom sheet as tall as its content. `children` are mounted only while
 * it is open, in a portal: they see the contexts above `BottomSheetModalProvider`.
 */
export function Sheet({isOpen, ...sheetProps}: SheetProps) {
  useAnnouncement(isOpen ? sheetProps.title : null);
  return isOpen ? <OpenSheet {...sheetProps} /> : null;
}
