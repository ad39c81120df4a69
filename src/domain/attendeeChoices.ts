import type { Attendee } from '@/types/models';
import { groupBy } from '@/utils/collections';
import { normalizeForSearch } from '@/utils/text';

import { type EventView, getAttendeeName } from './eventView';

/** An attendee as the recipient of a handover. `name` is the display name. */
export interface Borrower {
  id: string;
  name: string;
}

export interface AttendeeChoice extends Borrower {
  attendee: Attendee;
  heldItemCount: number;
}

const qualifierCache = new WeakMap<readonly Attendee[], Map<string, string>>();

/** Gives each namesake its contact note or, if that is empty or shared too, its order of creation. */
function buildQualifiers(attendees: readonly Attendee[]): Map<string, string> {
  const qualifiers = new Map<string, string>();
  for (const namesakes of groupBy(attendees, ({ name }) => normalizeForSearch(name)).values()) {
    if (namesakes.length === 1) continue;
    namesakes.sort((left, right) => Date.parse(left.createdAt) - Date.parse(right.createdAt));
    const namesakesByContact = groupBy(namesakes, ({ contact }) => contact || null);
    namesakes.forEach(({ id, contact }, index) => {
      const isContactUnique = namesakesByContact.get(contact)?.length === 1;
      qualifiers.set(id, isContactUnique ? contact : String(index + 1));
    });
  }
  return qualifiers;
}

/** Returns the name, with a qualifier where two attendees share it: "Dana Reyes (Room 12)". */
export function getAttendeeDisplayName(view: EventView, attendeeId: string | null): string {
  const qualifiers = qualifierCache.get(view.attendees) ?? buildQualifiers(view.attendees);
  qualifierCache.set(view.attendees, qualifiers);
  const name = getAttendeeName(view, attendeeId);
  const qualifier = attendeeId && qualifiers.get(attendeeId);
  return qualifier ? `${name} (${qualifier})` : name;
}

/** Lists attendees by their latest handover, newest first, and then those without one by name. */
export function listAttendeeChoices(
  view: EventView,
  excludedId: string | null = null,
): AttendeeChoice[] {
  const recencyById = new Map<string | null, number>();
  view.entries.forEach(({ attendeeId, fromAttendeeId }, index) => {
    recencyById.set(fromAttendeeId, 2 * index + 1).set(attendeeId, 2 * index + 2);
  });
  return view.attendees
    .filter(({ id }) => id !== excludedId)
    .sort((left, right) => (recencyById.get(right.id) ?? 0) - (recencyById.get(left.id) ?? 0))
    .map((attendee) => ({
      id: attendee.id,
      name: getAttendeeDisplayName(view, attendee.id),
      attendee,
      heldItemCount: view.itemsByHolderId.get(attendee.id)?.length ?? 0,
    }));
}
