import {View} from 'react-native';
import {Card} from '../../../components/Card';
import {Icon, type IconName} from '../../../components/Icon';
import {IconTile} from '../../../components/IconTile';
import {Text} from '../../../components/Text';
import {useIsLargeText} from '../../../components/useIsLargeText';
import {useTheme} from '../../../context/ThemeContext';
import type {Tone} from '../../../theme/tokens';

interface LessonPreviewProps {
  icon: IconName;
  tone: Tone;
  overline: string;
  title: string;
  caption?: string | null;
  onPress?(): void;
}

/** A compact card about one lesson, or about the course as a whole. */
export function LessonPreview({
  icon,
  tone,
  overline,
  title,
  caption,
  onPress,
}: LessonPreviewProps) {
  const {tw} = useTheme();
  const isLargeText = useIsLargeText();
  return (
    <Card accessible onPress={onPress} style={tw`flex-row items-center gap-3`}>
      {!isLargeText && <IconTile icon={icon} tone={tone} />}
      <View style={tw`flex-1 gap-0.5`}>
        <Text variant="label" color="textSecondary">
          {overline}
        </Text>
        <Text variant="headline">{title}</Text>
        {caption ? (
          <Text variant="caption" color="textSecondary">
            {caption}
          </Text>
        ) : null}
      </View>
      {onPress && <Icon name="chevron-right" />}
    </Card>
  );
}
