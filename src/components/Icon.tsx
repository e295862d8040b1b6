import {
  MaterialDesignIcons,
  type MaterialDesignIconsIconName,
} from '@react-native-vector-icons/material-design-icons/static';
import {memo} from 'react';
import {useTheme} from '../context/ThemeContext';
import {MAX_FONT_SCALE, type ColorName} from '../theme/tokens';

export type IconName = MaterialDesignIconsIconName;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
  /** Scales with the system text size, to stay level with a first line of text. */
  isInline?: boolean;
}

/** A decorative Material icon, hidden from screen readers. */
export const Icon = memo(
  ({name, size = 24, color = 'textSecondary', isInline = false}: IconProps) => {
    const {colors} = useTheme();
    return (
      <MaterialDesignIcons
        aria-hidden
        name={name}
        size={size}
        allowFontScaling={isInline}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        color={colors[color]}
      />
    );
  },
);
