import type { Attendee } from '@/types/models';

import { getAttendeeDisplayName } from './displayNames';
import { type EventView, getHeldItems } from './eventView';

/** An attendee as the recipient of a handover. `name` is the display name. */
export interface Borrower {
  id: string;
  name: string;
}

export interface AttendeeChoice extends Borrower {
  attendee: Attendee;
  heldItemCount: number;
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
      heldItemCount: getHeldItems(view, attendee.id).length,
    }));
}
