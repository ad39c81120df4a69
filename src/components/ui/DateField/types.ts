import type { FieldProps } from '../Field';

/** Dates are `YYYY-MM-DD` strings. */
export interface DateFieldProps extends FieldProps {
  value: string | null;
  onChange: (value: string | null) => void;
  minimumDate?: string | null;
}
