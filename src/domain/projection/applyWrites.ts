import type {
  Attendee,
  AttendeeCreate,
  Event,
  Item,
  ItemCreate,
  ItemUpdate,
  LoanEntry,
  LoanEntryCreate,
} from '@/types/models';

import type { EventState } from '../eventView';
import type { QueuedWrite } from '../writes';
import { EMPTY_ENTRY_INDEX, type EntryIndex, insertEntries } from './entryIndex';
import {
  buildPendingAttendee,
  buildPendingEvent,
  buildPendingItem,
  getPendingEntry,
} from './pendingRecords';

interface Draft {
  event: Event;
  itemsById: Map<string, Item>;
  attendeesById: Map<string, Attendee>;
  entryIndex: EntryIndex;
  newEntriesById: Map<string, LoanEntry>;
}

function createItem(draft: Draft, fields: ItemCreate, queuedAt: string): void {
  if (draft.itemsById.get(fields.id)?.deletedAt === null) return;
  draft.itemsById.set(fields.id, buildPendingItem(fields, draft.event, queuedAt));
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
  draft.attendeesById.set(fields.id, buildPendingAttendee(fields, draft.event, queuedAt));
}

function updateAttendee(draft: Draft, attendeeId: string, fields: Partial<Attendee>): void {
  const attendee = draft.attendeesById.get(attendeeId);
  if (attendee) draft.attendeesById.set(attendeeId, { ...attendee, ...fields });
}

function deleteAttendee(draft: Draft, attendeeId: string, queuedAt: string): void {
  const holdsItems = [...draft.itemsById.values()].some((item) => item.holderId === attendeeId);
  if (!holdsItems) updateAttendee(draft, attendeeId, { contact: '', deletedAt: queuedAt });
}

function hasEntry(draft: Draft, itemId: string, entryId: string): boolean {
  const itemEntries = draft.entryIndex.entriesByItemId.get(itemId) ?? [];
  return draft.newEntriesById.has(entryId) || itemEntries.some((entry) => entry.id === entryId);
}

function hasUnknownReference(draft: Draft, entry: LoanEntryCreate): boolean {
  const attendeeIds = [entry.attendeeId, entry.fromAttendeeId];
  return (
    attendeeIds.some((id) => id !== null && !draft.attendeesById.has(id)) ||
    Boolean(entry.revertsId && !hasEntry(draft, entry.itemId, entry.revertsId))
  );
}

function createLoanEntry(draft: Draft, entry: LoanEntryCreate, queuedAt: string): void {
  // After a lost response the cache can hold the entry already, and newer handovers too.
  if (hasEntry(draft, entry.itemId, entry.id)) return;
  const holderId = entry.attendeeId;
  const item = draft.itemsById.get(entry.itemId);
  if (!item || hasUnknownReference(draft, entry) || (item.state === 'retired' && holderId)) return;

  const returnedState = item.state === 'retired' ? 'retired' : 'available';
  const state = holderId ? 'on_loan' : returnedState;
  draft.itemsById.set(item.id, { ...item, state, holderId, updatedAt: queuedAt, deletedAt: null });
  if (holderId && draft.attendeesById.get(holderId)?.deletedAt) {
    updateAttendee(draft, holderId, { deletedAt: null });
  }
  draft.newEntriesById.set(entry.id, getPendingEntry(entry, draft.event, queuedAt));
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
  state: EventState | undefined,
  writes: readonly QueuedWrite[],
  ownerId: string,
): EventState | undefined {
  if (writes.length === 0) return state;
  const event = applyEventWrites(state?.event, writes, ownerId);
  if (!event) return undefined;
  const itemsById = new Map(state?.itemsById);
  const attendeesById = new Map(state?.attendeesById);
  const entryIndex = state ?? EMPTY_ENTRY_INDEX;
  const draft: Draft = { event, itemsById, attendeesById, entryIndex, newEntriesById: new Map() };
  for (const write of writes) applyRecordWrite(draft, write);
  const newEntries = [...draft.newEntriesById.values()];
  return { event, itemsById, attendeesById, ...insertEntries(entryIndex, newEntries) };
}
