import {View} from 'react-native';
import {useTheme} from '../context/ThemeContext';
import {TONES} from '../theme/tokens';
import {Icon, type IconName} from './Icon';
import {Text} from './Text';
import {Touchable} from './Touchable';
import {useAnnouncement} from './useAnnouncement';

const VARIANTS = {
  error: {...TONES.danger, defaultIcon: 'alert-circle-outline'},
  info: {...TONES.primary, defaultIcon: 'information-outline'},
  success: {...TONES.success, defaultIcon: 'check-circle-outline'},
} as const;

interface InlineMessageProps {
  /** Nothing is rendered while `message` is empty. */
  message?: string | null;
  variant?: keyof typeof VARIANTS;
  icon?: IconName;
  actionLabel?: string;
  onAction?(): void;
}

/** A tinted notice that screen readers announce when it appears or changes. */
export function InlineMessage({
  message,
  variant = 'error',
  icon,
  actionLabel,
  onAction,
}: InlineMessageProps) {
  const {tw} = useTheme();
  useAnnouncement(message);
  const {foreground, background, defaultIcon} = VARIANTS[variant];

  if (!message) {
    return null;
  }
  return (
    <View
      style={tw`flex-row items-start gap-2.5 rounded-field px-3.5 bg-${background}`}>
      <View style={tw`pt-3`}>
        <Icon
          isInline
          name={icon ?? defaultIcon}
          size={20}
          color={foreground}
        />
      </View>
      <View style={tw.style('flex-1 pt-3', !onAction && 'pb-3')}>
        <Text role={variant === 'error' ? 'alert' : 'status'} variant="caption">
          {message}
        </Text>
        {onAction && (
          <Touchable
            onPress={() => onAction()}
            style={tw`-mt-1 self-start py-3`}>
            <Text variant="action" color={foreground}>
              {actionLabel}
            </Text>
          </Touchable>
        )}
      </View>
    </View>
  );
}
