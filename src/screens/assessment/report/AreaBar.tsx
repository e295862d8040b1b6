import {View} from 'react-native';
import {Badge} from '../../../components/Badge';
import {FOCUS_AREAS} from '../../../components/focusAreas';
import {Icon} from '../../../components/Icon';
import {ProgressBar} from '../../../components/ProgressBar';
import {Text} from '../../../components/Text';
import {useTheme} from '../../../context/ThemeContext';
import {MAX_SCORE, type ReportArea} from '../../../domain/reports';

/** A score of 0 still draws a dot in the bar's colour. */
const MIN_PROGRESS = 0.03;

interface AreaBarProps extends ReportArea {
  isFocus: boolean;
  delayMs: number;
}

/** One row of the chart. Screen readers get it as one labelled image. */
export function AreaBar({
  area,
  score,
  previousScore,
  isFocus,
  delayMs,
}: AreaBarProps) {
  const {tw} = useTheme();
  const {label, icon} = FOCUS_AREAS[area];
  const hasPreviousScore = previousScore !== undefined;
  const description = [
    `${label} is ${score} out of ${MAX_SCORE}.`,
    hasPreviousScore && `It was ${previousScore}.`,
    isFocus && 'This is your focus.',
  ]
    .filter(Boolean)
    .join(' ');

  return (
    <View accessible role="img" aria-label={description} style={tw`gap-1`}>
      <View style={tw`flex-row flex-wrap items-center gap-x-1.5`}>
        <Icon name={icon} size={20} />
        <Text variant="bodyMedium">{label}</Text>
        {isFocus && <Badge title="Focus" />}
        <View style={tw`ml-auto flex-row items-baseline gap-2`}>
          {hasPreviousScore && (
            <Text variant="caption" color="textSecondary">
              {`was ${previousScore}`}
            </Text>
          )}
          <Text variant="value" align="right" style={tw`min-w-5`}>
            {score}
          </Text>
        </View>
      </View>
      <ProgressBar
        progress={Math.max(score / MAX_SCORE, MIN_PROGRESS)}
        marker={hasPreviousScore ? previousScore / MAX_SCORE : undefined}
        color={isFocus ? 'highlight' : 'primary'}
        delayMs={delayMs}
      />
    </View>
  );
}
