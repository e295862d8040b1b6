import type {PropsWithChildren} from 'react';
import {View} from 'react-native';
import {Card} from '../../../components/Card';
import {Icon, type IconName} from '../../../components/Icon';
import {Text} from '../../../components/Text';
import {useIsLargeText} from '../../../components/useIsLargeText';
import {useTheme} from '../../../context/ThemeContext';
import type {ColorName} from '../../../theme/tokens';

interface ReviewRowProps extends PropsWithChildren {
  icon: IconName;
  label: string;
  value: string;
  valueColor?: ColorName;
}

/** One figure of the weekly review. `children` appear below it. */
export function ReviewRow({
  icon,
  label,
  value,
  valueColor,
  children,
}: ReviewRowProps) {
  const {tw} = useTheme();
  const isLargeText = useIsLargeText();
  return (
    <Card variant="inset" style={tw`flex-row gap-2.5`}>
      <Icon name={icon} size={20} color="primary" />
      <View style={tw`flex-1 gap-1`}>
        <View
          accessible
          aria-label={`${label}: ${value}`}
          style={
            !isLargeText && tw`flex-row flex-wrap justify-between gap-x-2`
          }>
          <Text>{label}</Text>
          <Text variant="value" color={valueColor}>
            {value}
          </Text>
        </View>
        {children}
      </View>
    </Card>
  );
}
