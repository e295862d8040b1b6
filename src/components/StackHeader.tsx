import type {ReactNode} from 'react';
import {View} from 'react-native';
import {useTheme} from '../context/ThemeContext';
import {IconButton} from './IconButton';
import {MARGIN_CLASSES, type Surface} from './Screen';

export interface StackHeaderProps {
  surface?: Surface;
  /** Adds the Back button. */
  onBack?(): void;
  headerCenter?: ReactNode;
  headerRight?: ReactNode;
}

/** The top bar of a stack screen. */
export function StackHeader({
  surface = 'card',
  onBack,
  headerCenter,
  headerRight,
}: StackHeaderProps) {
  const {tw} = useTheme();
  return (
    <View
      style={tw`content-column min-h-14 flex-row items-center gap-4 pt-1 ${MARGIN_CLASSES[surface]}`}>
      {onBack && (
        <IconButton
          icon="arrow-left"
          label="Back"
          color="text"
          onPress={onBack}
          style={tw`-mx-2.5`}
        />
      )}
      <View style={tw`flex-1`}>{headerCenter}</View>
      {headerRight}
    </View>
  );
}
