import {View} from 'react-native';
import {Badge} from '../../../components/Badge';
import {Card} from '../../../components/Card';
import {Icon} from '../../../components/Icon';
import {StageIllustration} from '../../../components/illustrations/StageIllustration';
import {Text} from '../../../components/Text';
import {useIsLargeText} from '../../../components/useIsLargeText';
import {useTheme} from '../../../context/ThemeContext';
import {useFormatters} from '../../../context/TimeContext';
import {isStageUp, type Report} from '../../../domain/reports';

interface ReportListItemProps {
  report: Report;
  onPress(): void;
}

export function ReportListItem({report, onPress}: ReportListItemProps) {
  const {tw} = useTheme();
  const isLargeText = useIsLargeText();
  const {formatInstantDate} = useFormatters();
  const {stage, takenAt, total} = report;

  return (
    <Card onPress={onPress} style={tw`flex-row items-center gap-3 py-3 pr-3`}>
      {!isLargeText && <StageIllustration stage={stage.number} size={56} />}
      <View style={tw`flex-1 gap-0.5`}>
        <Text variant="caption" color="textSecondary">
          {formatInstantDate(takenAt)}
        </Text>
        <Text variant="headline">{stage.title}</Text>
        <View style={tw`flex-row flex-wrap items-center gap-x-2 gap-y-1`}>
          <Text variant="caption" color="textSecondary">
            {`Stage ${stage.number} · Total ${total}`}
          </Text>
          {isStageUp(report) && <Badge title="Moved up" />}
        </View>
      </View>
      <Icon name="chevron-right" />
    </Card>
  );
}
