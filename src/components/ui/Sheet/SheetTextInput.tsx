import { type ReactElement, useState } from 'react';
import { TextInput, type TextInputProps } from 'react-native';

/**
 * Props cross the sheet's portal one render late, and a late `value` makes the native input drop
 * characters. Typed text is therefore mirrored in local state until `value` changes.
 */
export function SheetTextInput({
  value,
  onChangeText,
  ...inputProps
}: TextInputProps): ReactElement {
  const [mirror, setMirror] = useState({ value, text: value });
  if (mirror.value !== value) setMirror({ value, text: value });

  return (
    <TextInput
      {...inputProps}
      value={mirror.text}
      onChangeText={(text) => {
        setMirror({ value, text });
        onChangeText?.(text);
      }}
    />
  );
}
