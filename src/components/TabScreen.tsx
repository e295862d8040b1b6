import {useScrollToTop} from '@react-navigation/native';
import {useRef, type PropsWithChildren} from 'react';
import {ScrollView} from 'react-native';
import {useTheme} from '../context/ThemeContext';
import {PullToRefresh} from './PullToRefresh';
import {Screen} from './Screen';
import {TabHeader, type TabHeaderProps} from './TabHeader';

interface TabScreenProps extends TabHeaderProps, PropsWithChildren {
  /** Enables pull to refresh. */
  onRefresh?(): Promise<unknown>;
}

/** A tab's scrolling column of cards. Pressing the selected tab scrolls to the top. */
export function TabScreen({
  onRefresh,
  children,
  ...headerProps
}: TabScreenProps) {
  const {tw} = useTheme();
  const scrollRef = useRef<ScrollView>(null);
  useScrollToTop(scrollRef);

  return (
    <Screen>
      <ScrollView
        ref={scrollRef}
        refreshControl={onRefresh && <PullToRefresh onRefresh={onRefresh} />}
        contentContainerStyle={tw`content-column grow gap-3 px-4 pb-6`}>
        <TabHeader {...headerProps} />
        {children}
      </ScrollView>
    </Screen>
  );
}
