import {useRef, type RefObject} from 'react';
import ReanimatedSwipeable, {
  type SwipeableMethods,
} from 'react-native-gesture-handler/ReanimatedSwipeable';
import {DeferredContent} from '../../../components/DeferredContent';
import {IconButton} from '../../../components/IconButton';
import {useTheme} from '../../../context/ThemeContext';
import type {Win} from '../../../types/api';
import type {WinActionHandler} from './winActions';
import {WinSummary} from './WinSummary';
import {WinSwipeActions} from './WinSwipeActions';

export interface ManualWinRowProps {
  win: Win;
  /** Shared by a list's rows, so that opening one closes the previous one. */
  openRowRef: RefObject<SwipeableMethods | null>;
  onAction: WinActionHandler;
}

/** A win whose actions open by a swipe or by its button. */
export function ManualWinRow({win, openRowRef, onAction}: ManualWinRowProps) {
  const {tw} = useTheme();
  const rowRef = useRef<SwipeableMethods>(null);

  function closeOtherRow() {
    if (openRowRef.current !== rowRef.current) {
      openRowRef.current?.close();
      openRowRef.current = rowRef.current;
    }
  }

  function startAction(type: 'menu' | 'edit' | 'delete') {
    openRowRef.current?.close();
    onAction({type, winId: win.id});
  }

  return (
    <ReanimatedSwipeable
      ref={rowRef}
      overshootRight={false}
      onSwipeableOpenStartDrag={closeOtherRow}
      renderRightActions={progress => (
        <DeferredContent>
          <WinSwipeActions progress={progress} onPress={startAction} />
        </DeferredContent>
      )}
      childrenContainerStyle={tw`flex-row items-start bg-card py-3 pl-4 pr-1`}>
      <WinSummary win={win} />
      <IconButton
        icon="dots-horizontal"
        label={`Edit or delete: ${win.text}`}
        onPress={() => startAction('menu')}
      />
    </ReanimatedSwipeable>
  );
}
