import { countCodePoints, normalizeForSearch } from '@/utils/text';

import { EVENT_LIMITS, TEXT_LIMITS } from '../limits';
import { parsePastedNames } from './parsePastedNames';
import { COMMAS, SEMICOLONS } from './splitFields';
import type { PastedEntry } from './types';
import type { AttendeeFields } from '../schemas/attendeeSchema';

const MAX_TEXT_LENGTH = EVENT_LIMITS.attendees * (TEXT_LIMITS.name + TEXT_LIMITS.contact);
const MAX_FIELD_COUNT = EVENT_LIMITS.attendees * 10;
const FIELD_SEPARATOR = new RegExp(`[\\t\\n\\r${COMMAS}${SEMICOLONS}]`);

export interface PreviewRow extends AttendeeFields {
  /** Stays the same while other lines are edited. */
  key: string;
  /** Why the row cannot be added. */
  error: 'name_missing' | 'name_too_long' | 'contact_too_long' | null;
  /** Why the row is not added unless the user selects it. */
  warning: 'heading' | 'in_event' | 'repeated' | null;
}

function findError({ name, contact }: PastedEntry): PreviewRow['error'] {
  if (!name) return 'name_missing';
  if (countCodePoints(name) > TEXT_LIMITS.name) return 'name_too_long';
  return countCodePoints(contact) > TEXT_LIMITS.contact ? 'contact_too_long' : null;
}

/** Returns a row for every entry in `text`, or null if it is longer than any event's list. */
export function buildPreviewRows(
  text: string,
  attendees: readonly { name: string }[],
): PreviewRow[] | null {
  if (text.length > MAX_TEXT_LENGTH) return null;
  if (text.split(FIELD_SEPARATOR).length > MAX_FIELD_COUNT) return null;
  const namesInEvent = new Set(attendees.map(({ name }) => normalizeForSearch(name)));
  const countsByName = new Map<string, number>();

  function findWarning(entry: PastedEntry, normalizedName: string): PreviewRow['warning'] {
    if (entry.isHeading) return 'heading';
    if (namesInEvent.has(normalizedName)) return 'in_event';
    return countsByName.has(normalizedName) ? 'repeated' : null;
  }

  return parsePastedNames(text).map((entry) => {
    const normalizedName = normalizeForSearch(entry.name);
    const warning = findWarning(entry, normalizedName);
    const occurrence = (countsByName.get(normalizedName) ?? 0) + 1;
    countsByName.set(normalizedName, occurrence);
    const key = `${normalizedName}/${occurrence}/${warning}`;
    return { key, name: entry.name, contact: entry.contact, error: findError(entry), warning };
  });
}

/** `toggledKeys` holds the rows whose default selection the user has reversed. */
export function isRowSelected(row: PreviewRow, toggledKeys: ReadonlySet<string>): boolean {
  if (row.error) return false;
  return row.warning ? toggledKeys.has(row.key) : !toggledKeys.has(row.key);
}
