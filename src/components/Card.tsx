import {View, type ViewProps} from 'react-native';
import {useTheme} from '../context/ThemeContext';
import {Touchable} from './Touchable';

const VARIANT_CLASSES = {
  plain: 'rounded-card bg-card p-4 card-shadow',
  hero: 'overflow-hidden rounded-hero bg-hero p-5',
  accent: 'rounded-card bg-accentTint p-4',
  inset: 'rounded-field bg-background px-3 py-2.5',
};

interface CardProps extends ViewProps {
  /** `inset` is a grey block for use on the card colour. */
  variant?: keyof typeof VARIANT_CLASSES;
  /** Makes the whole card one button. */
  onPress?(): void;
}

/** A rounded, padded surface. */
export function Card({
  variant = 'plain',
  onPress,
  style,
  ...viewProps
}: CardProps) {
  const {tw} = useTheme();
  const cardStyle = [tw.style(VARIANT_CLASSES[variant]), style];
  return onPress ? (
    <Touchable onPress={() => onPress()} style={cardStyle} {...viewProps} />
  ) : (
    <View style={cardStyle} {...viewProps} />
  );
}
