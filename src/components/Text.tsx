import {memo} from 'react';
import {
  Text as NativeText,
  type TextProps as NativeTextProps,
} from 'react-native';
import {useTheme} from '../context/ThemeContext';
import {
  MAX_FONT_SCALE,
  TYPE_SCALE,
  type ColorName,
  type TextVariant,
} from '../theme/tokens';

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
  align?: 'left' | 'center' | 'right';
}

const HEADING_VARIANTS: TextVariant[] = [
  'display',
  'title',
  'heading',
  'subheading',
];

/** The largest variants scale less, so that one word still fits a line. */
const FONT_SCALE_LIMITS: Partial<Record<TextVariant, number>> = {
  numeral: 1.25,
  display: 1.4,
  title: 1.5,
};

/** Text in the type scale. Title and heading variants have the heading role. */
export const Text = memo(
  ({
    variant = 'body',
    color = 'text',
    align,
    style,
    ...textProps
  }: TextProps) => {
    const {colors} = useTheme();
    return (
      <NativeText
        role={HEADING_VARIANTS.includes(variant) ? 'heading' : undefined}
        maxFontSizeMultiplier={FONT_SCALE_LIMITS[variant] ?? MAX_FONT_SCALE}
        style={[
          TYPE_SCALE[variant],
          {color: colors[color], textAlign: align},
          style,
        ]}
        {...textProps}
      />
    );
  },
);
