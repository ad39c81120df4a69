import type { ReactElement } from 'react';
import { type Control, type Path, useFormState, useWatch } from 'react-hook-form';

import { normalizeForSearch } from '@/utils/text';

import { Banner } from './Banner';

interface NamedRecord {
  name: string;
}

interface DuplicateNameWarningProps<Values extends NamedRecord> {
  control: Control<Values>;
  otherRecords: readonly NamedRecord[];
  getMessage: (name: string) => string;
}

/** Ignores letter case, accents and spacing. */
function findRecordByName(records: readonly NamedRecord[], name: string): NamedRecord | undefined {
  const normalizedName = normalizeForSearch(name);
  if (!normalizedName) return undefined;
  return records.find((record) => normalizeForSearch(record.name) === normalizedName);
}

/** Warns while the form's `name` field repeats the name of one of `otherRecords`. */
export function DuplicateNameWarning<Values extends NamedRecord>({
  control,
  otherRecords,
  getMessage,
}: DuplicateNameWarningProps<Values>): ReactElement | null {
  const name: string = useWatch({ control, name: 'name' as Path<Values> });
  const { isSubmitting } = useFormState({ control });
  // During a save, the new record is in `otherRecords` before the form is reset.
  const duplicate = isSubmitting ? undefined : findRecordByName(otherRecords, name);
  return duplicate ? <Banner tone="warning" message={getMessage(duplicate.name)} /> : null;
}
