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

/** Ranks the attendees who have a handover, from 0 for the latest recipient. */
function rankByRecency({ entries, attendeesById }: EventView): Map<string, number> {
  const ranksById = new Map<string, number>();
  for (let index = entries.length - 1; index >= 0 && ranksById.size < attendeesById.size; index--) {
    for (const id of [entries[index]?.attendeeId, entries[index]?.fromAttendeeId]) {
      if (id && !ranksById.has(id)) ranksById.set(id, ranksById.size);
    }
  }
  return ranksById;
}

/** Lists attendees by their latest handover, newest first, and then those without one by name. */
export function listAttendeeChoices(view: EventView): AttendeeChoice[] {
  const ranksById = rankByRecency(view);
  const getRank = ({ id }: Attendee): number => ranksById.get(id) ?? ranksById.size;
  return [...view.attendees]
    .sort((left, right) => getRank(left) - getRank(right))
    .map((attendee) => ({
      id: attendee.id,
      name: getAttendeeDisplayName(view, attendee.id),
      attendee,
      heldItemCount: getHeldItems(view, attendee.id).length,
    }));
}
