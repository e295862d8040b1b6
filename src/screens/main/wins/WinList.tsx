import {useScrollToTop} from '@react-navigation/native';
import {memo, useMemo, useRef} from 'react';
import {SectionList, View} from 'react-native';
import type {SwipeableMethods} from 'react-native-gesture-handler/ReanimatedSwipeable';
import {Button} from '../../../components/Button';
import {EmptyState} from '../../../components/EmptyState';
import {TrophyIllustration} from '../../../components/illustrations/TrophyIllustration';
import {PullToRefresh} from '../../../components/PullToRefresh';
import {Text} from '../../../components/Text';
import {useIsLargeText} from '../../../components/useIsLargeText';
import {useRefresh} from '../../../context/MemberSessionContext';
import {useTheme} from '../../../context/ThemeContext';
import {useFormatters} from '../../../context/TimeContext';
import type {LocalDate} from '../../../domain/dates';
import {getWinKey, type Snapshot} from '../../../domain/snapshot';
import {groupWinsByMonth} from '../../../domain/wins';
import type {Win} from '../../../types/api';
import {formatCount} from '../../../utils/formatters';
import type {WinActionHandler} from './winActions';
import {WinListItem} from './WinListItem';

/** The number of screen heights of rows that stay mounted. */
const WINDOW_SIZE = 7;

interface MonthSection {
  /** The first date of the month. */
  key: LocalDate;
  data: readonly Win[];
}

function MonthHeader({section}: {section: MonthSection}) {
  const {tw} = useTheme();
  const {formatMonth} = useFormatters();
  return (
    <View
      style={tw`flex-row flex-wrap items-baseline justify-between gap-x-3 bg-background px-1 pb-2.5 pt-3`}>
      <Text role="heading" variant="headline">
        {formatMonth(section.key)}
      </Text>
      <Text variant="caption" color="textSecondary">
        {formatCount(section.data.length, 'win')}
      </Text>
    </View>
  );
}

interface WinListProps {
  wins: Snapshot['wins'];
  onAction: WinActionHandler;
}

export const WinList = memo(({wins, onAction}: WinListProps) => {
  const {tw} = useTheme();
  const isLargeText = useIsLargeText();
  const refreshData = useRefresh();
  const listRef = useRef<SectionList<Win, MonthSection>>(null);
  const openRowRef = useRef<SwipeableMethods>(null);
  useScrollToTop(listRef);
  const sections = useMemo(
    () =>
      Array.from(groupWinsByMonth(wins.values()), ([key, data]) => ({
        key,
        data,
      })),
    [wins],
  );

  return (
    <SectionList<Win, MonthSection>
      ref={listRef}
      sections={sections}
      keyExtractor={getWinKey}
      windowSize={WINDOW_SIZE}
      stickySectionHeadersEnabled={!isLargeText}
      renderSectionHeader={({section}) => <MonthHeader section={section} />}
      renderSectionFooter={() => <View style={tw`h-1.5`} />}
      renderItem={({item, index, section}) => (
        <WinListItem
          win={item}
          isFirst={index === 0}
          isLast={index === section.data.length - 1}
          openRowRef={openRowRef}
          onAction={onAction}
        />
      )}
      ListEmptyComponent={
        <EmptyState
          illustration={<TrophyIllustration />}
          title="Your wins will collect here."
          message="Add one any time.">
          <Button
            title="Add a win"
            icon="plus"
            onPress={() => onAction({type: 'add'})}
          />
        </EmptyState>
      }
      refreshControl={<PullToRefresh onRefresh={refreshData} />}
      contentContainerStyle={tw`content-column grow px-4 pb-4`}
    />
  );
});
