import {View} from 'react-native';
import {Card} from '../../../components/Card';
import {Text} from '../../../components/Text';
import {useTheme} from '../../../context/ThemeContext';
import {useFormatters} from '../../../context/TimeContext';
import {isStageUp, type Report} from '../../../domain/reports';
import {ActivitySummary} from './ActivitySummary';

function describeStageChange(report: Report, previousStage: number): string {
  const stage = report.stage.number;
  if (isStageUp(report)) {
    return `You moved up from stage ${previousStage} to stage ${stage}. Small things add up.`;
  }
  if (stage === previousStage) {
    return `You’re at stage ${stage}, as you were last time. A lot can happen within one stage.`;
  }
  return `Last time, your answers matched stage ${previousStage}. Answers shift with life, and with noticing more. Everything you did still counts.`;
}

/** Compares `report` with the one before it. A first report renders nothing. */
export function ComparisonCard({report}: {report: Report}) {
  const {tw} = useTheme();
  const {formatInstantDate} = useFormatters();
  const {previous} = report;

  if (!previous) {
    return null;
  }
  return (
    <Card style={tw`gap-3`}>
      <View style={tw`gap-1`}>
        <Text role="heading" variant="headline">
          {`Since ${formatInstantDate(previous.takenAt)}`}
        </Text>
        <Text color="textSecondary">
          {describeStageChange(report, previous.stage)}
        </Text>
      </View>
      <ActivitySummary start={previous.takenAt} end={report.takenAt} />
    </Card>
  );
}
