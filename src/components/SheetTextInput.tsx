import {BottomSheetTextInput} from '@gorhom/bottom-sheet';
import {useState, type ComponentType, type Ref} from 'react';
import type {TextInput, TextInputProps} from 'react-native';

export type InputProps = TextInputProps & {ref?: Ref<TextInput>};

// The library declares its ref as gesture-handler's wrapper; it is a TextInput.
const Input = BottomSheetTextInput as ComponentType<InputProps>;

/**
 * A controlled input for use in a sheet. `value` crosses the sheet's portal one
 * render after each keystroke, which would move the caret to the end, so the
 * input renders a local copy of it.
 */
export function SheetTextInput({
  value,
  onChangeText,
  ...inputProps
}: InputProps) {
  const [localValue, setLocalValue] = useState(value);
  const [previousValue, setPreviousValue] = useState(value);
  if (value !== previousValue) {
    setPreviousValue(value);
    setLocalValue(value);
  }

  return (
    <Input
      {...inputProps}
      value={localValue}
      onChangeText={text => {
        setLocalValue(text);
        onChangeText?.(text);
      }}
    />
  );
}
