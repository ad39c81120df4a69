import type { ReactElement } from 'react';
import { type Control, type Path, useFormState, useWatch } from 'react-hook-form';

import { findNamesake } from '@/domain/namesakes';

import { Banner } from './Banner';

interface NamesakeWarningProps<Values extends { name: string }> {
  control: Control<Values>;
  otherRecords: readonly { name: string }[];
  getMessage: (name: string) => string;
}

/** Warns while the form's `name` field repeats the name of one of `otherRecords`. */
export function NamesakeWarning<Values extends { name: string }>({
  control,
  otherRecords,
  getMessage,
}: NamesakeWarningProps<Values>): ReactElement | null {
  const name: string = useWatch({ control, name: 'name' as Path<Values> });
  const { isSubmitting } = useFormState({ control });
  // During a save, the new record is in `otherRecords` before the form is reset.
  const namesake = isSubmitting ? undefined : findNamesake(otherRecords, name);
  return namesake ? <Banner tone="warning" message={getMessage(namesake.name)} /> : null;
}
