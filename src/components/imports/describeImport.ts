import { TEXT_LIMITS } from '@/domain/limits';
import { i18n } from '@/i18n/i18n';
import type { ImportColumn, ImportField, SkippedRow } from '@/types/models';

const FIELD_LIMITS: Partial<Record<ImportField, number>> = TEXT_LIMITS;
const EXPECTED_SKIP_REASONS: SkippedRow['reason'][] = [
  'heading',
  'total',
  'not_attending',
  'duplicate',
];

/** Whether the row was meant to be imported, so that the file needs a correction. */
export function isProblemRow({ reason }: SkippedRow): boolean {
  return !EXPECTED_SKIP_REASONS.includes(reason);
}

export function describeSkipReason({ reason, field }: SkippedRow): string {
  return i18n.t(`imports.skipReasons.${reason}`, {
    field: field && i18n.t(`imports.fields.${field}`),
    limit: field && FIELD_LIMITS[field],
  });
}

export function getColumnName({ header, index }: ImportColumn): string {
  return header || i18n.t('imports.columns.unnamed', { number: index + 1 });
}
