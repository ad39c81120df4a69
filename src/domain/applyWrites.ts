import type {
  Attendee,
  AttendeeCreate,
  Event,
  EventCreate,
  Item,
  ItemCreate,
  ItemUpdate,
  LoanEntry,
  LoanEntryCreate,
} from '@/types/models';

import type { EventRecords } from './eventRecords';
import type { QueuedWrite } from './writes';

/** The revision of a record that only exists in the queue. It sorts after any real revision. */
const PENDING_REVISION = Number.MAX_SAFE_INTEGER;

interface Draft {
  event: Event;
  itemsById: Map<string, Item>;
  attendeesById: Map<string, Attendee>;
  entriesById: Map<string, LoanEntry>;
}

function buildPendingEvent(fields: EventCreate, ownerId: string, queuedAt: string): Event {
  return {
    id: fields.id,
    ownerId,
    name: fields.name,
    startDate: fields.startDate ?? null,
    endDate: fields.endDate ?? null,
    notes: fields.notes ?? '',
    status: 'active',
    createdAt: queuedAt,
    updatedAt: queuedAt,
    revision: PENDING_REVISION,
    onLoanCount: 0,
    itemCount: 0,
    attendeeCount: 0,
  };
}

function createItem(draft: Draft, fields: ItemCreate, queuedAt: string): void {
  if (draft.itemsById.get(fields.id)?.deletedAt === null) return;
  draft.itemsById.set(fields.id, {
    id: fields.id,
    eventId: draft.event.id,
    ownerId: draft.event.ownerId,
    name: fields.name,
    category: fields.category,
    makeModel: fields.makeModel ?? '',
    serial: fields.serial ?? '',
    notes: fields.notes ?? '',
    labelCode: fields.labelCode,
    state: 'available',
    holderId: null,
    photoId: fields.photoId ?? null,
    createdAt: queuedAt,
    updatedAt: queuedAt,
    revision: PENDING_REVISION,
    deletedAt: null,
  });
}

function updateItem(draft: Draft, itemId: string, update: ItemUpdate, queuedAt: string): void {
  const { isRetired, ...fields } = update;
  const item = draft.itemsById.get(itemId);
  if (!item || item.deletedAt || (isRetired && item.holderId)) return;
  const updatedItem = { ...item, ...fields, updatedAt: queuedAt };
  if (isRetired !== undefined && !item.holderId) {
    updatedItem.state = isRetired ? 'retired' : 'available';
  }
  draft.itemsById.set(itemId, updatedItem);
}

function deleteItem(draft: Draft, itemId: string, queuedAt: string): void {
  const item = draft.itemsById.get(itemId);
  if (item && !item.holderId) draft.itemsById.set(itemId, { ...item, deletedAt: queuedAt });
}

function createAttendee(draft: Draft, fields: AttendeeCreate, queuedAt: string): void {
  if (draft.attendeesById.has(fields.id)) return;
  draft.attendeesById.set(fields.id, {
    id: fields.id,
    eventId: draft.event.id,
    ownerId: draft.event.ownerId,
    name: fields.name,
    contact: fields.contact ?? '',
    createdAt: queuedAt,
    revision: PENDING_REVISION,
    deletedAt: null,
  });
}

function updateAttendee(draft: Draft, attendeeId: string, fields: Partial<Attendee>): void {
  const attendee = draft.attendeesById.get(attendeeId);
  if (attendee) draft.attendeesById.set(attendeeId, { ...attendee, ...fields });
}

function deleteAttendee(draft: Draft, attendeeId: string, queuedAt: string): void {
  const holdsItems = [...draft.itemsById.values()].some((item) => item.holderId === attendeeId);
  if (!holdsItems) updateAttendee(draft, attendeeId, { contact: '', deletedAt: queuedAt });
}

function hasUnknownReference(draft: Draft, entry: LoanEntryCreate): boolean {
  const attendeeIds = [entry.attendeeId, entry.fromAttendeeId];
  return (
    attendeeIds.some((id) => id !== null && !draft.attendeesById.has(id)) ||
    Boolean(entry.revertsId && !draft.entriesById.has(entry.revertsId))
  );
}

function createLoanEntry(draft: Draft, entry: LoanEntryCreate, queuedAt: string): void {
  // After a lost response the cache can hold the entry already, and newer handovers too.
  if (draft.entriesById.has(entry.id)) return;
  const holderId = entry.attendeeId;
  const item = draft.itemsById.get(entry.itemId);
  if (!item || hasUnknownReference(draft, entry) || (item.state === 'retired' && holderId)) return;

  const returnedState = item.state === 'retired' ? 'retired' : 'available';
  const state = holderId ? 'on_loan' : returnedState;
  draft.itemsById.set(item.id, { ...item, state, holderId, updatedAt: queuedAt, deletedAt: null });
  if (holderId && draft.attendeesById.get(holderId)?.deletedAt) {
    updateAttendee(draft, holderId, { deletedAt: null });
  }
  draft.entriesById.set(entry.id, {
    ...entry,
    eventId: draft.event.id,
    revertsId: entry.revertsId ?? null,
    note: entry.note ?? '',
    recordedAt: queuedAt,
    revision: PENDING_REVISION,
  });
}

function applyRecordWrite(draft: Draft, { operation, queuedAt }: QueuedWrite): void {
  switch (operation.kind) {
    case 'createItems':
      return operation.records.forEach((item) => createItem(draft, item, queuedAt));
    case 'updateItem':
      return updateItem(draft, operation.recordId, operation.fields, queuedAt);
    case 'deleteItem':
      return deleteItem(draft, operation.recordId, queuedAt);
    case 'createAttendees':
      return operation.records.forEach((attendee) => createAttendee(draft, attendee, queuedAt));
    case 'updateAttendee':
      return updateAttendee(draft, operation.recordId, operation.fields);
    case 'deleteAttendee':
      return deleteAttendee(draft, operation.recordId, queuedAt);
    case 'createLoanEntries':
      return operation.records.forEach((entry) => createLoanEntry(draft, entry, queuedAt));
  }
}

/** Applies the writes to the event itself. Returns undefined if it does not exist afterwards. */
export function applyEventWrites(
  cachedEvent: Event | undefined,
  writes: readonly QueuedWrite[],
  ownerId: string,
): Event | undefined {
  let event = cachedEvent;
  for (const { eventId, operation, queuedAt } of writes) {
    if (operation.kind === 'deleteEvent') return undefined;
    if (operation.kind === 'createEvent') {
      event ??= buildPendingEvent({ id: eventId, ...operation.fields }, ownerId, queuedAt);
    } else if (operation.kind === 'updateEvent') {
      event &&= { ...event, ...operation.fields, updatedAt: queuedAt };
    }
  }
  return event;
}

/**
 * Predicts one event's records once the server has received `writes`. As on the server, a create
 * that is already stored changes nothing, and neither does a write that its records now rule out.
 */
export function applyWrites(
  records: EventRecords | undefined,
  writes: readonly QueuedWrite[],
  ownerId: string,
): EventRecords | undefined {
  if (writes.length === 0) return records;
  const event = applyEventWrites(records?.event, writes, ownerId);
  if (!event) return undefined;
  const draft: Draft = {
    event,
    itemsById: new Map(records?.itemsById),
    attendeesById: new Map(records?.attendeesById),
    entriesById: new Map(records?.entriesById),
  };
  for (const write of writes) applyRecordWrite(draft, write);
  return draft;
}
