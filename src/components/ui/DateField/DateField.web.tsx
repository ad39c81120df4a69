import { type CSSProperties, type ReactElement, useState } from 'react';

import { useTheme } from '@/contexts/ThemeContext';
import { SPACING } from '@/styles/tokens/layout';
import { TYPOGRAPHY } from '@/styles/tokens/typography';

import { Field } from '../Field';
import { InputFrame } from '../InputFrame';
import type { DateFieldProps } from './types';

export function DateField({
  value,
  onChange,
  minimumDate,
  ...field
}: DateFieldProps): ReactElement {
  const { colors } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <Field {...field}>
      <InputFrame isFocused={isFocused} isInvalid={Boolean(field.error)}>
        <input
          type="date"
          aria-label={field.label}
          value={value ?? ''}
          min={minimumDate ?? undefined}
          // Without a maximum, browsers accept six-digit years.
          max="9999-12-31"
          onChange={(event) => onChange(event.target.value || null)}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          style={{
            ...inputStyle,
            color: value ? colors.text : colors.textSecondary,
          }}
        />
      </InputFrame>
    </Field>
  );
}

const inputStyle: CSSProperties = {
  flex: 1,
  alignSelf: 'stretch',
  minWidth: 0,
  paddingInline: SPACING.md,
  border: 0,
  outline: 0,
  background: 'transparent',
  fontFamily: '-apple-system, BlinkMacSystemFont, "Segoe UI", Roboto, sans-serif',
  fontSize: TYPOGRAPHY.body.fontSize,
};
