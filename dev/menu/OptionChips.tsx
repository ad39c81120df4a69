import type { ReactElement } from 'react';

import { Field } from '@/components/ui/Field';
import { FilterChips } from '@/components/ui/FilterChips';

interface OptionChipsProps<Value extends string> {
  label: string;
  values: readonly Value[];
  value: Value;
  onChange: (value: Value) => void;
}

export function OptionChips<Value extends string>({
  values,
  ...chipProps
}: OptionChipsProps<Value>): ReactElement {
  const options = values.map((value) => ({ value, label: value.replaceAll('_', ' ') }));
  return (
    <Field label={chipProps.label}>
      <FilterChips options={options} {...chipProps} />
    </Field>
  );
}
