import {FlatList} from 'react-native';
import {EmptyState} from '../../components/EmptyState';
import {Screen} from '../../components/Screen';
import {StackHeader} from '../../components/StackHeader';
import {Text} from '../../components/Text';
import {useBottomPadding} from '../../components/useBottomPadding';
import {useTheme} from '../../context/ThemeContext';
import type {MemberScreenProps} from '../../navigation/types';
import {FramedStageIllustration} from './FramedStageIllustration';
import {ReportListItem} from './report/ReportListItem';
import {useReports} from './useReports';

export function PastReportsScreen({
  navigation,
}: MemberScreenProps<'PastReports'>) {
  const {tw} = useTheme();
  const paddingBottom = useBottomPadding();
  const reports = useReports();

  function openReport(assessmentId: string) {
    navigation.navigate('Report', {assessmentId, isNew: false});
  }

  return (
    <Screen>
      <StackHeader surface="background" onBack={navigation.goBack} />
      <FlatList
        data={reports}
        keyExtractor={report => report.assessmentId}
        renderItem={({item}) => (
          <ReportListItem
            report={item}
            onPress={() => openReport(item.assessmentId)}
          />
        )}
        ListHeaderComponent={<Text variant="title">Past reports</Text>}
        ListEmptyComponent={
          <EmptyState
            illustration={<FramedStageIllustration stage={1} />}
            title="No reports yet"
            message="A membership starts with a short assessment. Its report will be kept here."
          />
        }
        contentContainerStyle={[
          tw`content-column grow gap-3 px-4 pt-3`,
          {paddingBottom},
        ]}
      />
    </Screen>
  );
}
