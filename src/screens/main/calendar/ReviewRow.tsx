import type {ReactNode} from 'react';
import {View} from 'react-native';
import {Card} from '../../../components/Card';
import {Icon, type IconName} from '../../../components/Icon';
import {Text} from '../../../components/Text';
import {useIsLargeText} from '../../../components/useIsLargeText';
import {useTheme} from '../../../context/ThemeContext';
import type {ColorName} from '../../../theme/tokens';

interface ReviewRowProps {
  icon: IconName;
  label: string;
  value: string;
  valueColor?: ColorName;
  caption?: string;
  /** A button shown instead of `value`, which screen readers still speak. */
  action?: ReactNode;
}

/** One figure of the weekly review. */
export function ReviewRow({
  icon,
  label,
  value,
  valueColor,
  caption,
  action,
}: ReviewRowProps) {
  const {tw} = useTheme();
  const isLargeText = useIsLargeText();
  return (
    <Card variant="inset" style={tw`flex-row gap-2.5`}>
      <Icon isInline name={icon} size={20} color="primary" />
      <View style={tw`flex-1 gap-0.5`}>
        <View style={isLargeText ? tw`items-start` : tw`flex-row`}>
          <View
            accessible
            aria-label={`${label}: ${value}`}
            style={
              !isLargeText &&
              tw`flex-1 flex-row flex-wrap justify-between gap-x-2`
            }>
            <Text>{label}</Text>
            {!action && (
              <Text variant="value" color={valueColor}>
                {value}
              </Text>
            )}
          </View>
          {action && (
            <View style={tw.style('-mx-3.5', !isLargeText && '-my-2.75')}>
              {action}
            </View>
          )}
        </View>
        {caption ? (
          // The touch target of `action` extends behind the caption.
          <View style={tw`pointer-events-none`}>
            <Text variant="caption" color="textSecondary">
              {caption}
            </Text>
          </View>
        ) : null}
      </View>
    </Card>
  );
}
