import {useContext, useState} from 'react';
import {TextInput, View} from 'react-native';
import {useTheme} from '../context/ThemeContext';
import {MAX_FONT_SCALE, TYPE_SCALE} from '../theme/tokens';
import {FieldCaption, type FieldCaptionProps} from './FieldCaption';
import {IconButton} from './IconButton';
import {IsInsideSheetContext} from './Sheet';
import {SheetTextInput, type InputProps} from './SheetTextInput';
import {Text} from './Text';

export interface TextFieldProps
  extends
    Omit<InputProps, 'value' | 'style' | 'maxLength' | 'secureTextEntry'>,
    FieldCaptionProps {
  label: string;
  /** Masks the value and adds a button that reveals it. */
  isPassword?: boolean;
  /** The minimum height of a `multiline` field, in lines. */
  minLineCount?: number;
}

const PASSWORD_PROPS = {autoCapitalize: 'none', autoCorrect: false} as const;
const VERTICAL_PADDING = 12;
const {fontFamily, fontSize, lineHeight} = TYPE_SCALE.body;

/** A labelled text input with its error, hint and character counter. */
export function TextField({
  label,
  value,
  error,
  hint,
  hintIcon,
  characterLimit,
  isPassword = false,
  minLineCount = 3,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps) {
  const {tw, colors, isDark} = useTheme();
  const Input = useContext(IsInsideSheetContext) ? SheetTextInput : TextInput;
  const [isFocused, setIsFocused] = useState(false);
  const [isRevealed, setIsRevealed] = useState(false);
  const minHeight = minLineCount * lineHeight + 2 * VERTICAL_PADDING;

  return (
    <View style={tw`gap-1.5`}>
      <Text variant="label">{label}</Text>
      <View
        style={tw.style(
          'flex-row items-center rounded-field bg-card',
          // The padding offsets the border width, so focus moves no content.
          isFocused || error ? 'border-2' : 'border p-px',
          isFocused ? 'border-primary' : 'border-outline',
          Boolean(error) && 'border-danger',
        )}>
        <Input
          aria-label={label}
          accessibilityHint={error ?? hint}
          value={value}
          secureTextEntry={isPassword && !isRevealed}
          keyboardAppearance={isDark ? 'dark' : 'light'}
          placeholderTextColor={colors.textSecondary}
          cursorColor={colors.primary}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          textAlignVertical={inputProps.multiline ? 'top' : 'center'}
          onFocus={event => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={event => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[
            tw`max-h-48 min-h-12 min-w-0 flex-1 px-3.5 text-text`,
            {fontFamily, fontSize, paddingVertical: VERTICAL_PADDING},
            inputProps.multiline && {lineHeight, minHeight},
          ]}
          {...(isPassword && PASSWORD_PROPS)}
          {...inputProps}
        />
        {isPassword && (
          <IconButton
            icon={isRevealed ? 'eye-off-outline' : 'eye-outline'}
            label={isRevealed ? 'Hide password' : 'Show password'}
            onPress={() => setIsRevealed(!isRevealed)}
            style={tw`mr-1`}
          />
        )}
      </View>
      <FieldCaption
        value={value}
        error={error}
        hint={hint}
        hintIcon={hintIcon}
        characterLimit={characterLimit}
      />
    </View>
  );
}
