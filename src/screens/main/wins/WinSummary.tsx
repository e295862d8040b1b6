import {View} from 'react-native';
import type {IconName} from '../../../components/Icon';
import {IconTile} from '../../../components/IconTile';
import {Text} from '../../../components/Text';
import {useIsLargeText} from '../../../components/useIsLargeText';
import {useTheme} from '../../../context/ThemeContext';
import {useFormatters} from '../../../context/TimeContext';
import type {Tone} from '../../../theme/tokens';
import type {Win} from '../../../types/api';

interface WinTypeStyle {
  label: string;
  icon: IconName;
  tone: Tone;
}

const WIN_TYPES: Record<Win['type'], WinTypeStyle> = {
  manual: {label: 'Your win', icon: 'star-outline', tone: 'accent'},
  habit: {label: 'Habit done', icon: 'target', tone: 'success'},
  lesson: {
    label: 'Lesson finished',
    icon: 'book-open-page-variant-outline',
    tone: 'primary',
  },
  section: {
    label: 'Section finished',
    icon: 'flag-variant-outline',
    tone: 'primary',
  },
  stageUp: {label: 'New stage', icon: 'stairs-up', tone: 'accent'},
};

/** A win's icon, text, type and date. */
export function WinSummary({win}: {win: Win}) {
  const {tw} = useTheme();
  const {formatDate, formatDayAndMonth} = useFormatters();
  const isLargeText = useIsLargeText();
  const {label, icon, tone} = WIN_TYPES[win.type];

  return (
    <View
      accessible
      aria-label={`${label}, ${formatDate(win.date)}: ${win.text}`}
      style={tw.style('shrink grow gap-3', !isLargeText && 'flex-row')}>
      <IconTile icon={icon} tone={tone} />
      <View style={tw`shrink gap-0.5`}>
        <Text variant="bodyStrong">{win.text}</Text>
        <Text variant="caption" color="textSecondary">
          {`${label} · ${formatDayAndMonth(win.date)}`}
        </Text>
      </View>
    </View>
  );
}
