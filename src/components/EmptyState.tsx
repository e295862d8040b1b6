import type {PropsWithChildren, ReactNode} from 'react';
import {View} from 'react-native';
import {useTheme} from '../context/ThemeContext';
import {Text} from './Text';

interface EmptyStateProps extends PropsWithChildren {
  /** Artwork, or a large `IconTile`. */
  illustration: ReactNode;
  title: string;
  message: string;
}

/** Centres an explanation in the free space. `children` are its actions. */
export function EmptyState({
  illustration,
  title,
  message,
  children,
}: EmptyStateProps) {
  const {tw} = useTheme();
  return (
    <View style={tw`grow items-center justify-center gap-5 px-4 py-8`}>
      {illustration}
      <View style={tw`w-full max-w-90 gap-1.5`}>
        <Text variant="heading" align="center">
          {title}
        </Text>
        <Text color="textSecondary" align="center">
          {message}
        </Text>
      </View>
      {children && (
        <View style={tw`min-w-50 max-w-full gap-2`}>{children}</View>
      )}
    </View>
  );
}
