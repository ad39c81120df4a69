import type { Attendee, AttendeeCreate, AttendeeUpdate, Changes } from '@/types/models';

import type { OwnerScope } from './database';
import {
  assertIdUnused,
  type EventDraft,
  getLiveRecord,
  hasChanges,
  runEventTransaction,
} from './eventTransaction';
import { Refusal } from './refusal';

export function putAttendee(draft: EventDraft, fields: Omit<Attendee, 'revision'>): Attendee {
  const attendee = { ...fields, revision: draft.revision };
  draft.attendees.set(attendee.id, attendee);
  return attendee;
}

function createAttendee(scope: OwnerScope, draft: EventDraft, fields: AttendeeCreate): Attendee {
  assertIdUnused(scope, 'attendees', fields.id);
  return putAttendee(draft, {
    contact: '',
    ...fields,
    eventId: draft.event.id,
    ownerId: scope.ownerId,
    createdAt: draft.timestamp,
    deletedAt: null,
  });
}

export function createAttendees(
  scope: OwnerScope,
  eventId: string,
  requests: AttendeeCreate[],
): Changes {
  return runEventTransaction(scope, eventId, (draft) => ({
    attendees: requests.map(
      (fields) => draft.attendees.get(fields.id) ?? createAttendee(scope, draft, fields),
    ),
  }));
}

export function updateAttendee(
  scope: OwnerScope,
  eventId: string,
  attendeeId: string,
  fields: AttendeeUpdate,
): Changes {
  return runEventTransaction(scope, eventId, (draft) => {
    const attendee = getLiveRecord(draft.attendees, attendeeId);
    if (!hasChanges(attendee, fields)) return { attendees: [attendee] };
    return { attendees: [putAttendee(draft, { ...attendee, ...fields })] };
  });
}

export function deleteAttendee(scope: OwnerScope, eventId: string, attendeeId: string): Changes {
  return runEventTransaction(scope, eventId, (draft) => {
    const attendee = draft.attendees.get(attendeeId);
    if (!attendee) throw new Refusal('not_found', { recordId: attendeeId });
    if (attendee.deletedAt) return { attendees: [attendee] };
    if ([...draft.items.values()].some((item) => item.holderId === attendeeId)) {
      throw new Refusal('attendee_holds_items', { recordId: attendeeId });
    }
    const tombstone = { ...attendee, contact: '', deletedAt: draft.timestamp };
    return { attendees: [putAttendee(draft, tombstone)] };
  });
}
