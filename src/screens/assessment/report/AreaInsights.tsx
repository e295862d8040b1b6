import {View} from 'react-native';
import {FOCUS_AREAS} from '../../../components/focusAreas';
import {Icon, type IconName} from '../../../components/Icon';
import {Text} from '../../../components/Text';
import {useMemberData} from '../../../context/MemberDataContext';
import {useTheme} from '../../../context/ThemeContext';
import type {Report} from '../../../domain/reports';
import type {ColorName} from '../../../theme/tokens';

interface InsightRowProps {
  icon: IconName;
  color: ColorName;
  text: string;
}

function InsightRow({icon, color, text}: InsightRowProps) {
  const {tw} = useTheme();
  return (
    <View style={tw`flex-row gap-2`}>
      <Icon isInline name={icon} size={18} color={color} />
      <Text variant="caption" color="textSecondary" style={tw`flex-1`}>
        {text}
      </Text>
    </View>
  );
}

/** Names the strongest and weakest areas, unless all scores are equal. */
export function AreaInsights({report}: {report: Report}) {
  const {tw} = useTheme();
  const {path, latestAssessment} = useMemberData();
  const {assessmentId, focusArea, strongestArea} = report;

  if (!focusArea || !strongestArea) {
    return (
      <InsightRow
        icon="equal"
        color="primary"
        text="Your six areas are level. Any of them is a good place to build."
      />
    );
  }

  const focusLabel = FOCUS_AREAS[focusArea].label;
  const affectsPath =
    assessmentId === latestAssessment?.id &&
    path.some(({area, status}) => area === focusArea && status === 'locked');
  return (
    <View style={tw`gap-1`}>
      <InsightRow
        icon="star-outline"
        color="primary"
        text={`Your strongest area is ${FOCUS_AREAS[strongestArea].label}.`}
      />
      <InsightRow
        icon="map-marker-path"
        color="accent"
        text={
          affectsPath
            ? `${focusLabel} lessons come sooner for you.`
            : `Your focus area is ${focusLabel}.`
        }
      />
    </View>
  );
}
