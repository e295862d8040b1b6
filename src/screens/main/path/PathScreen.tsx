import {useScrollToTop} from '@react-navigation/native';
import {useState} from 'react';
import {ScrollView, View} from 'react-native';
import {PullToRefresh} from '../../../components/PullToRefresh';
import {Screen} from '../../../components/Screen';
import {SegmentedControl} from '../../../components/SegmentedControl';
import {TabHeader} from '../../../components/TabHeader';
import {Text} from '../../../components/Text';
import {useIsLargeText} from '../../../components/useIsLargeText';
import {useMemberData} from '../../../context/MemberDataContext';
import {useRefresh} from '../../../context/MemberSessionContext';
import {useTheme} from '../../../context/ThemeContext';
import {findNextLesson} from '../../../domain/lessonSuggestions';
import {countFinishedLessons} from '../../../domain/pathGroups';
import {PathBySection} from './PathBySection';
import {PathByWeek} from './PathByWeek';
import {useScrollAnchor} from './useScrollAnchor';

const GROUPINGS = [
  {value: 'section', label: 'By section'},
  {value: 'week', label: 'By week'},
] as const;

export function PathScreen() {
  const {tw} = useTheme();
  const {path} = useMemberData();
  const refreshData = useRefresh();
  const isLargeText = useIsLargeText();
  const [grouping, setGrouping] = useState<'section' | 'week'>('section');
  const nextLessonId = findNextLesson(path)?.id;
  const {scrollRef, contentRef, anchor} = useScrollAnchor(
    `${grouping}/${nextLessonId}`,
  );
  useScrollToTop(scrollRef);

  const LessonGroups = grouping === 'section' ? PathBySection : PathByWeek;
  const header = (
    <View style={tw`content-column gap-1 border-b border-border px-4 pb-3`}>
      <TabHeader
        title="Your path"
        headerRight={
          <Text variant="caption" color="textSecondary">
            {`${countFinishedLessons(path)} of ${path.length} finished`}
          </Text>
        }
      />
      <SegmentedControl
        label="Show lessons"
        options={GROUPINGS}
        value={grouping}
        onChange={value => setGrouping(value)}
      />
    </View>
  );

  return (
    <Screen>
      {!isLargeText && header}
      <ScrollView
        key={grouping}
        ref={scrollRef}
        refreshControl={<PullToRefresh onRefresh={refreshData} />}>
        <View ref={contentRef} collapsable={false}>
          {isLargeText && header}
          <View style={tw`content-column gap-3 px-4 pb-6 pt-3`}>
            <LessonGroups nextLessonId={nextLessonId} anchor={anchor} />
          </View>
        </View>
      </ScrollView>
    </Screen>
  );
}
