import {View} from 'react-native';
import {useTheme} from '../context/ThemeContext';
import {Icon, type IconName} from './Icon';
import {Text} from './Text';
import {useAnnouncement} from './useAnnouncement';

export interface FieldCaptionProps {
  value: string;
  /** Replaces the hint, and is announced by screen readers. */
  error?: string;
  hint?: string;
  hintIcon?: IconName;
  /** Shows a counter of code points after trimming. Never truncates `value`. */
  characterLimit?: number;
}

function CharacterCounter({value, limit}: {value: string; limit: number}) {
  const {tw} = useTheme();
  const characterCount = [...value.trim()].length;
  return (
    <Text
      variant="caption"
      color={characterCount > limit ? 'danger' : 'textSecondary'}
      aria-label={`${characterCount} of ${limit} characters`}
      style={tw`ml-auto`}>
      {`${characterCount}/${limit}`}
    </Text>
  );
}

/** The line under a `TextField`. */
export function FieldCaption({
  value,
  error,
  hint,
  hintIcon,
  characterLimit,
}: FieldCaptionProps) {
  const {tw} = useTheme();
  useAnnouncement(error);
  const message = error || hint;
  const icon = error ? 'alert-circle-outline' : hintIcon;
  const color = error ? 'danger' : 'textSecondary';

  if (!message && characterLimit === undefined) {
    return null;
  }
  return (
    <View style={tw`flex-row items-start gap-1.5`}>
      {icon && (
        <View style={tw`pt-0.5`}>
          <Icon isInline name={icon} size={16} color={color} />
        </View>
      )}
      {message ? (
        <Text
          role={error ? 'alert' : undefined}
          variant="caption"
          color={color}
          style={tw`flex-1`}>
          {message}
        </Text>
      ) : null}
      {characterLimit !== undefined && (
        <CharacterCounter value={value} limit={characterLimit} />
      )}
    </View>
  );
}
