import {View, type StyleProp, type ViewStyle} from 'react-native';
import {useTheme} from '../context/ThemeContext';
import {Icon, type IconName} from './Icon';
import {Text} from './Text';
import {Touchable} from './Touchable';
import {useAnnouncement} from './useAnnouncement';

interface BannerProps {
  message: string;
  icon?: IconName;
  actionLabel?: string;
  onAction?(): void;
  style?: StyleProp<ViewStyle>;
}

/** A dark, announced status line with an optional action. Its parent positions it. */
export function Banner({
  message,
  icon,
  actionLabel,
  onAction,
  style,
}: BannerProps) {
  const {tw} = useTheme();
  useAnnouncement(message);
  return (
    <View
      style={[
        tw`flex-row items-center gap-2.5 rounded-field bg-banner px-3.5`,
        style,
      ]}>
      {icon && <Icon name={icon} size={20} color="onBanner" />}
      <Text
        role="status"
        variant="caption"
        color="onBanner"
        style={tw`shrink grow py-3`}>
        {message}
      </Text>
      {onAction && (
        <Touchable
          onPress={() => onAction()}
          style={tw`items-end justify-center`}>
          <Text variant="label" color="bannerAction">
            {actionLabel}
          </Text>
        </Touchable>
      )}
    </View>
  );
}
