import type {ReactNode} from 'react';
import {View} from 'react-native';
import {useTheme} from '../context/ThemeContext';
import {TYPE_SCALE} from '../theme/tokens';
import {Text} from './Text';

export interface TabHeaderProps {
  title: string;
  /** Multiplies the title's font size. */
  titleScale?: number;
  /** A small line above the title. */
  overline?: string;
  /** Wraps below the title when the two do not fit one row. */
  headerRight?: ReactNode;
}

/** The title row of a tab. Its parent supplies horizontal padding. */
export function TabHeader({
  title,
  titleScale = 1,
  overline,
  headerRight,
}: TabHeaderProps) {
  const {tw} = useTheme();
  return (
    <View
      style={tw`min-h-13 flex-row flex-wrap content-center items-center justify-between gap-x-2 gap-y-1 pt-2`}>
      <View style={tw`max-w-full`}>
        {overline ? (
          <Text variant="caption" color="textSecondary">
            {overline}
          </Text>
        ) : null}
        <Text
          variant="title"
          style={{fontSize: TYPE_SCALE.title.fontSize * titleScale}}>
          {title}
        </Text>
      </View>
      {headerRight}
    </View>
  );
}
