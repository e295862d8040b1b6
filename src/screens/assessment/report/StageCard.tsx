import {useWindowDimensions, View} from 'react-native';
import {Card} from '../../../components/Card';
import {StageIllustration} from '../../../components/illustrations/StageIllustration';
import {Text} from '../../../components/Text';
import {useIsLargeText} from '../../../components/useIsLargeText';
import {useTheme} from '../../../context/ThemeContext';
import {STAGE_COUNT, type Report} from '../../../domain/reports';

const MAX_ILLUSTRATION_SIZE = 116;
const ILLUSTRATION_WIDTH_RATIO = 0.29;

export function StageCard({stage}: Pick<Report, 'stage'>) {
  const {tw} = useTheme();
  const isLargeText = useIsLargeText();
  const illustrationSize = Math.min(
    MAX_ILLUSTRATION_SIZE,
    useWindowDimensions().width * ILLUSTRATION_WIDTH_RATIO,
  );

  return (
    <Card variant="hero" style={tw`gap-3`}>
      <View
        style={tw.style(
          'gap-3',
          isLargeText ? 'flex-col-reverse' : 'flex-row items-center',
        )}>
        <View style={tw`shrink grow gap-0.5`}>
          <Text variant="label" color="highlight">
            {`Stage ${stage.number} of ${STAGE_COUNT}`}
          </Text>
          <Text variant="title" color="onHero">
            {stage.title}
          </Text>
        </View>
        <StageIllustration
          isOnHero
          stage={stage.number}
          size={illustrationSize}
        />
      </View>
      <Text color="onHeroSecondary">{stage.summary}</Text>
    </Card>
  );
}
