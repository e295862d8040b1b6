import {Overlay} from '@rneui/themed';
import {useContext} from 'react';
import {ScrollView, View} from 'react-native';
import {IsAppCoveredContext} from '../context/AppCoverContext';
import {useTheme} from '../context/ThemeContext';
import {Button} from './Button';
import {Text} from './Text';

interface ConfirmDialogProps {
  isOpen: boolean;
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel: string;
  onConfirm(): void;
  /** Also called on a backdrop press and on Android's back button. */
  onCancel(): void;
}

/** A modal question that confirms a destructive action. */
export function ConfirmDialog({
  isOpen,
  title,
  message,
  confirmLabel,
  cancelLabel,
  onConfirm,
  onCancel,
}: ConfirmDialogProps) {
  const {tw} = useTheme();
  const isAppCovered = useContext(IsAppCoveredContext);
  if (!isOpen || isAppCovered) {
    return null;
  }
  return (
    <Overlay
      isVisible
      animationType="fade"
      statusBarTranslucent
      navigationBarTranslucent
      onBackdropPress={onCancel}
      pressableProps={{accessible: false, tabIndex: -1}}
      backdropStyle={tw`bg-scrim`}
      overlayStyle={tw`max-h-5/6 w-7/8 max-w-90 overflow-hidden rounded-sheet bg-card p-0`}>
      <ScrollView alwaysBounceVertical={false}>
        <View
          role="alertdialog"
          aria-label={title}
          onAccessibilityEscape={onCancel}
          style={tw`gap-2 p-6`}>
          <Text variant="heading">{title}</Text>
          <Text color="textSecondary" style={tw`mb-3`}>
            {message}
          </Text>
          <Button title={confirmLabel} variant="danger" onPress={onConfirm} />
          <Button title={cancelLabel} variant="tinted" onPress={onCancel} />
        </View>
      </ScrollView>
    </Overlay>
  );
}
