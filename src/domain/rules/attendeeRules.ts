import type { AttendeeCreate, AttendeeUpdate } from '@/types/models';

import { DomainError } from '../domainError';
import type { EventView } from '../eventView';
import { normalizeFields, pickChangedFields } from '../fields';
import { generateId, type GetRandomBytes } from '../ids';
import type { Operation } from '../writes';
import { assertEventActive, assertWithinLimit, requireRecord } from './eventRules';

export type NewAttendee = Omit<AttendeeCreate, 'id'>;

export function planAttendeeCreation(
  view: EventView,
  newAttendees: readonly NewAttendee[],
  getRandomBytes: GetRandomBytes,
): Operation {
  assertEventActive(view);
  assertWithinLimit(view, 'attendees', newAttendees.length);
  const records = newAttendees.map(({ name, contact }) =>
    normalizeFields({ id: generateId(getRandomBytes), name, contact }),
  );
  return { kind: 'createAttendees', records };
}

/** Returns null if no field changes. */
export function planAttendeeUpdate(
  view: EventView,
  attendeeId: string,
  update: AttendeeUpdate,
): Operation | null {
  assertEventActive(view);
  const attendee = requireRecord(view.attendeesById, attendeeId);
  const fields = pickChangedFields<AttendeeUpdate>(update, attendee);
  return fields && { kind: 'updateAttendee', recordId: attendeeId, fields };
}

export function planAttendeeDeletion(view: EventView, attendeeId: string): Operation {
  assertEventActive(view);
  requireRecord(view.attendeesById, attendeeId);
  if (view.itemsByHolderId.has(attendeeId)) {
    throw new DomainError('attendee_holds_items', `Attendee ${attendeeId} holds items`);
  }
  return { kind: 'deleteAttendee', recordId: attendeeId };
}
