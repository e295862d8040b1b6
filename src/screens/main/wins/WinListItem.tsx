import {memo} from 'react';
import {View} from 'react-native';
import {useTheme} from '../../../context/ThemeContext';
import {ManualWinRow, type ManualWinRowProps} from './ManualWinRow';
import {WinSummary} from './WinSummary';

interface WinListItemProps extends ManualWinRowProps {
  isFirst: boolean;
  isLast: boolean;
}

/** One row of a month's card. The first and last rows draw its corners. */
export const WinListItem = memo(
  ({isFirst, isLast, ...rowProps}: WinListItemProps) => {
    const {tw} = useTheme();
    return (
      <View
        style={tw.style(
          'overflow-hidden bg-card',
          isFirst && 'rounded-t-card',
          isLast && 'rounded-b-card',
        )}>
        {!isFirst && <View style={tw`mx-4 h-px bg-border`} />}
        {rowProps.win.type === 'manual' ? (
          <ManualWinRow {...rowProps} />
        ) : (
          <View style={tw`px-4 py-3`}>
            <WinSummary win={rowProps.win} />
          </View>
        )}
      </View>
    );
  },
);
