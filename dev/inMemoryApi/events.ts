import type { Changes, Event, EventCreate, EventUpdate } from '@/types/models';

import { getOwnedEvents, getTimestamp, type OwnerScope } from './database';
import {
  getStoredEvent,
  hasChanges,
  notifyEventChange,
  runEventTransaction,
} from './eventTransaction';
import { Refusal } from './refusal';

function assertDateOrder({ startDate, endDate }: EventUpdate): void {
  if (startDate && endDate && endDate < startDate) {
    throw new Refusal('validation_error', { fields: { endDate: 'must not be before startDate' } });
  }
}

export function listEvents(scope: OwnerScope): Event[] {
  return getOwnedEvents(scope)
    .map(({ event }) => event)
    .reverse();
}

function insertEvent(scope: OwnerScope, fields: EventCreate): void {
  const timestamp = getTimestamp();
  const event: Event = {
    startDate: null,
    endDate: null,
    notes: '',
    ...fields,
    ownerId: scope.ownerId,
    status: 'active',
    createdAt: timestamp,
    updatedAt: timestamp,
    revision: 1,
    onLoanCount: 0,
    itemCount: 0,
    attendeeCount: 0,
  };
  scope.database.events.set(event.id, {
    event,
    items: new Map(),
    attendees: new Map(),
    loans: new Map(),
    itemCreationIds: new Set(),
    idempotencyKeys: new Set(),
  });
  notifyEventChange(scope, event.id, event.revision);
}

export function createEvent(scope: OwnerScope, fields: EventCreate): Changes {
  const { events, deletedEventIds } = scope.database;
  assertDateOrder(fields);
  if (!events.has(fields.id) && !deletedEventIds.has(fields.id)) insertEvent(scope, fields);
  return { event: getStoredEvent(scope, fields.id).event, items: [], attendees: [], loans: [] };
}

export function updateEvent(scope: OwnerScope, eventId: string, fields: EventUpdate): Changes {
  return runEventTransaction(scope, eventId, (draft) => {
    if (hasChanges(draft.event, fields)) draft.event = { ...draft.event, ...fields };
    assertDateOrder(draft.event);
    return {};
  });
}

export function deleteEvent(scope: OwnerScope, eventId: string): void {
  const { event } = getStoredEvent(scope, eventId);
  scope.database.events.delete(event.id);
  scope.database.deletedEventIds.add(event.id);
  notifyEventChange(scope, event.id, null);
}

export function getChanges(scope: OwnerScope, eventId: string, since: number): Changes {
  const { event, items, attendees, loans } = getStoredEvent(scope, eventId);
  const isNewer = ({ revision }: { revision: number }): boolean => revision > since;
  return {
    event,
    items: [...items.values()].filter(isNewer),
    attendees: [...attendees.values()].filter(isNewer),
    loans: [...loans.values()].filter(isNewer),
  };
}
