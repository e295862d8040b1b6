import {Divider} from '@rneui/themed';
import {View} from 'react-native';
import {Card} from '../../../components/Card';
import {Text} from '../../../components/Text';
import {useTheme} from '../../../context/ThemeContext';
import type {Report} from '../../../domain/reports';
import {AreaBar} from './AreaBar';
import {AreaInsights} from './AreaInsights';

/** The bars start to grow after the screen's own transition. */
const INITIAL_DELAY_MS = 300;
const STAGGER_MS = 70;

export function AreaChart({report}: {report: Report}) {
  const {tw} = useTheme();
  const {areas, focusArea, total, previous} = report;
  return (
    <Card style={tw`gap-2`}>
      <View
        style={tw`flex-row flex-wrap items-baseline justify-between gap-x-2`}>
        <Text role="heading" variant="headline">
          Your focus areas
        </Text>
        <Text variant="caption" color="textSecondary">
          {previous
            ? `Total ${total}, was ${previous.total}`
            : `Total ${total}`}
        </Text>
      </View>
      {areas.map((reportArea, index) => (
        <AreaBar
          key={reportArea.area}
          {...reportArea}
          isFocus={reportArea.area === focusArea}
          delayMs={INITIAL_DELAY_MS + index * STAGGER_MS}
        />
      ))}
      <Divider />
      <AreaInsights report={report} />
    </Card>
  );
}
