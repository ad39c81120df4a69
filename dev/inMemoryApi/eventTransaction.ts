import { EVENT_LIMITS } from '@/domain/limits';
import type { Attendee, Changes, Item, LoanEntry } from '@/types/models';
import { indexById } from '@/utils/collections';

import { getTimestamp, omitTombstones, type OwnerScope, type StoredEvent } from './database';
import { Refusal } from './refusal';

/** A copy of an event's records, which replaces them only if the whole write is accepted. */
export interface EventDraft extends StoredEvent {
  /** The revision that the write gives to each record that it changes. */
  revision: number;
  timestamp: string;
}

export function getStoredEvent({ database, ownerId }: OwnerScope, eventId: string): StoredEvent {
  const stored = database.events.get(eventId);
  if (stored?.event.ownerId !== ownerId) throw new Refusal('not_found', { recordId: eventId });
  return stored;
}

export function getLiveRecord<T extends Item | Attendee>(records: Map<string, T>, id: string): T {
  const record = records.get(id);
  if (record?.deletedAt !== null) throw new Refusal('not_found', { recordId: id });
  return record;
}

export function assertIdUnused(
  { database }: OwnerScope,
  table: 'items' | 'attendees' | 'loans',
  id: string,
): void {
  database.events.forEach((stored) => {
    if (stored[table].has(id)) throw new Refusal('not_found', { recordId: id });
  });
}

export function hasChanges<T extends object>(record: T, fields: Partial<T>): boolean {
  return Object.entries(fields).some(([name, value]) => record[name as keyof T] !== value);
}

export function notifyEventChange(
  { database, ownerId }: OwnerScope,
  eventId: string,
  revision: number | null,
): void {
  database.listeners.forEach((listener) => listener.onEventChange(ownerId, eventId, revision));
}

function keepLastVersions<T extends Item | Attendee | LoanEntry>(records: T[] = []): T[] {
  return [...indexById(records).values()];
}

function commitDraft(scope: OwnerScope, { revision, timestamp, ...stored }: EventDraft): void {
  const items = omitTombstones(stored.items);
  const attendeeCount = omitTombstones(stored.attendees).length;
  if (
    items.length > EVENT_LIMITS.items ||
    attendeeCount > EVENT_LIMITS.attendees ||
    stored.loans.size > EVENT_LIMITS.entries
  ) {
    throw new Refusal('limit_exceeded');
  }
  const event = {
    ...stored.event,
    revision,
    updatedAt: timestamp,
    attendeeCount,
    itemCount: items.length,
    onLoanCount: items.filter((item) => item.state === 'on_loan').length,
  };
  scope.database.events.set(event.id, { ...stored, event });
  notifyEventChange(scope, event.id, revision);
}

/**
 * Runs one write, where `applyWrite` changes the draft and returns the records that it touched.
 * A write that changes nothing keeps the revision, and is accepted even by a closed event.
 */
export function runEventTransaction(
  scope: OwnerScope,
  eventId: string,
  applyWrite: (draft: EventDraft) => Partial<Omit<Changes, 'event'>>,
): Changes {
  const stored = getStoredEvent(scope, eventId);
  const draft: EventDraft = {
    ...stored,
    items: new Map(stored.items),
    attendees: new Map(stored.attendees),
    loans: new Map(stored.loans),
    itemCreationIds: new Set(stored.itemCreationIds),
    revision: stored.event.revision + 1,
    timestamp: getTimestamp(),
  };
  const touched = applyWrite(draft);
  const items = keepLastVersions(touched.items);
  const attendees = keepLastVersions(touched.attendees);
  const loans = keepLastVersions(touched.loans);
  const changedRecord = [...loans, ...items, ...attendees].find(
    (record) => record.revision === draft.revision,
  );
  if (changedRecord || draft.event !== stored.event) {
    if (stored.event.status === 'closed' && draft.event.status === 'closed') {
      throw new Refusal('event_closed', { recordId: changedRecord?.id });
    }
    commitDraft(scope, draft);
  }
  return { event: getStoredEvent(scope, eventId).event, items, attendees, loans };
}
