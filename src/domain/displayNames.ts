import { i18n } from '@/i18n/i18n';
import type { Attendee, Item } from '@/types/models';
import { groupBy } from '@/utils/collections';
import { joinDetails, normalizeForSearch } from '@/utils/text';

import type { EventView } from './eventView';

/** What tells an attendee from others with the same name. */
interface NameQualifier {
  /** The order of creation, from 1. */
  ordinal: number;
  /** Null if the contact note is empty or shared too. */
  uniqueContact: string | null;
}

const qualifierCache = new WeakMap<readonly Attendee[], Map<string | null, NameQualifier>>();

function buildQualifiers(attendees: readonly Attendee[]): Map<string | null, NameQualifier> {
  const qualifiers = new Map<string | null, NameQualifier>();
  for (const duplicates of groupBy(attendees, ({ name }) => normalizeForSearch(name)).values()) {
    if (duplicates.length === 1) continue;
    duplicates.sort((left, right) => Date.parse(left.createdAt) - Date.parse(right.createdAt));
    const duplicatesByContact = groupBy(duplicates, ({ contact }) => contact || null);
    duplicates.forEach(({ id, contact }, index) => {
      const isContactUnique = duplicatesByContact.get(contact)?.length === 1;
      qualifiers.set(id, { ordinal: index + 1, uniqueContact: isContactUnique ? contact : null });
    });
  }
  return qualifiers;
}

function findQualifier(view: EventView, attendeeId: string | null): NameQualifier | undefined {
  const qualifiers = qualifierCache.get(view.attendees) ?? buildQualifiers(view.attendees);
  qualifierCache.set(view.attendees, qualifiers);
  return qualifiers.get(attendeeId);
}

/** Returns an empty string for a null or unknown `attendeeId`. */
export function getAttendeeName(view: EventView, attendeeId: string | null): string {
  return attendeeId === null ? '' : (view.attendeesById.get(attendeeId)?.name ?? '');
}

/** Returns the name, with a qualifier where two attendees share it: "Dana Reyes (Room 12)". */
export function getAttendeeDisplayName(view: EventView, attendeeId: string | null): string {
  const name = getAttendeeName(view, attendeeId);
  const qualifier = findQualifier(view, attendeeId);
  return qualifier ? `${name} (${qualifier.uniqueContact ?? qualifier.ordinal})` : name;
}

/** Like `getAttendeeDisplayName`, for files, which contain no contact note: "Dana Reyes (2)". */
export function getAttendeeExportName(view: EventView, attendeeId: string | null): string {
  const name = getAttendeeName(view, attendeeId);
  const qualifier = findQualifier(view, attendeeId);
  return qualifier ? `${name} (${qualifier.ordinal})` : name;
}

/** Returns an empty string for an unknown `itemId`. */
export function getItemDisplayName(view: EventView, itemId: string): string {
  return view.itemDisplayNames.get(itemId) ?? '';
}

/** "Canon RF · 7KQ2M9XD". */
export function formatModelAndCode({ makeModel, labelCode }: Item): string {
  return joinDetails(makeModel, labelCode);
}

/** The display name of a single item, or the count of several. */
export function describeItems(view: EventView, itemIds: readonly string[]): string {
  const [firstId] = itemIds;
  return firstId && itemIds.length === 1
    ? getItemDisplayName(view, firstId)
    : i18n.t('common.itemCount', { count: itemIds.length });
}

/** The display name of the only holder of `items`, or the count of several. */
export function describeHolders(view: EventView, items: readonly Item[]): string {
  const [firstId = null, ...otherIds] = new Set(items.map((item) => item.holderId));
  return otherIds.length === 0
    ? getAttendeeDisplayName(view, firstId)
    : i18n.t('common.personCount', { count: otherIds.length + 1 });
}
