import type { ReactElement } from 'react';
import { type Control, Controller, type FieldValues, type Path } from 'react-hook-form';

import { TextField, type TextFieldProps } from './TextField';

interface FormTextFieldProps<Values extends FieldValues, Output> extends TextFieldProps {
  control: Control<Values, unknown, Output>;
  name: Path<Values>;
}

/** A `TextField` bound to react-hook-form. Move to the next field with the form's `setFocus`. */
export function FormTextField<Values extends FieldValues, Output>({
  control,
  name,
  ...textFieldProps
}: FormTextFieldProps<Values, Output>): ReactElement {
  return (
    <Controller
      control={control}
      name={name}
      render={({ field, fieldState }) => (
        <TextField
          ref={field.ref}
          value={field.value}
          onChangeText={field.onChange}
          onBlur={field.onBlur}
          error={fieldState.error?.message}
          // Keeps the keyboard open between fields. react-native-web ignores `submitBehavior`.
          blurOnSubmit={false}
          {...textFieldProps}
        />
      )}
    />
  );
}
