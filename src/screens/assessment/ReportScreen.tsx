import {Button} from '../../components/Button';
import {ListRow} from '../../components/ListRow';
import {RowGroup} from '../../components/RowGroup';
import {StackScreen} from '../../components/StackScreen';
import {Text} from '../../components/Text';
import {useAnnouncement} from '../../components/useAnnouncement';
import {useFormatters} from '../../context/TimeContext';
import {isLowerResult} from '../../domain/reports';
import type {MemberScreenProps} from '../../navigation/types';
import {AreaChart} from './report/AreaChart';
import {ComparisonCard} from './report/ComparisonCard';
import {ReportNotFound} from './report/ReportNotFound';
import {StageCard} from './report/StageCard';
import {useReport} from './useReports';

export function ReportScreen({navigation, route}: MemberScreenProps<'Report'>) {
  const {assessmentId, isNew} = route.params;
  const {formatInstantDate} = useFormatters();
  const report = useReport(assessmentId);
  useAnnouncement(isNew ? 'Your report is ready.' : null);

  if (!report) {
    return <ReportNotFound onBack={navigation.goBack} />;
  }

  // A lower result shows the member's activity before the scores.
  const isComparisonFirst = isLowerResult(report);
  return (
    <StackScreen
      surface="background"
      onBack={isNew ? undefined : navigation.goBack}
      headerCenter={
        !isNew && (
          <Text role="heading" variant="headline">
            {formatInstantDate(report.takenAt)}
          </Text>
        )
      }
      footer={
        isNew && (
          <Button
            title="Go to Today"
            onPress={() => navigation.popTo('Tabs', {screen: 'Today'})}
          />
        )
      }>
      <StageCard stage={report.stage} />
      {isComparisonFirst && <ComparisonCard report={report} />}
      <AreaChart report={report} />
      {!isComparisonFirst && <ComparisonCard report={report} />}
      <RowGroup>
        <ListRow
          hasIconTile
          icon="hand-heart-outline"
          title="If money feels like too much"
          subtitle="Free, confidential help exists."
          onPress={() => navigation.navigate('Support')}
        />
      </RowGroup>
      <Text variant="footnote" color="textSecondary" align="center">
        This reflects your own answers on one day. It isn’t a test, a credit
        score or advice.
      </Text>
    </StackScreen>
  );
}
