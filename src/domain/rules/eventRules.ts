import type { EventUpdate } from '@/types/models';

import { DomainError } from '../domainError';
import type { EventView } from '../eventView';
import { pickChangedFields } from '../fields';
import { EVENT_LIMITS } from '../limits';
import type { Operation } from '../writes';

export function assertEventActive({ event }: EventView): void {
  if (event.status === 'closed') {
    throw new DomainError('event_closed', `Event ${event.id} is closed`);
  }
}

export function assertWithinLimit(
  view: EventView,
  recordType: keyof typeof EVENT_LIMITS,
  addedCount: number,
): void {
  const count = view[recordType].length + addedCount;
  const limit = EVENT_LIMITS[recordType];
  if (count > limit) {
    throw new DomainError('limit_exceeded', `${count} ${recordType} exceed the limit of ${limit}`);
  }
}

/** Returns the item or attendee, unless it is unknown or deleted. */
export function requireRecord<Value extends { deletedAt: string | null }>(
  recordsById: ReadonlyMap<string, Value>,
  recordId: string,
): Value {
  const record = recordsById.get(recordId);
  if (!record || record.deletedAt) {
    throw new DomainError('not_found', `Record ${recordId} does not exist`);
  }
  return record;
}

/** Returns null if no field changes. */
export function planEventUpdate(view: EventView, update: EventUpdate): Operation | null {
  const fields = pickChangedFields<EventUpdate>(update, view.event);
  if (!fields) return null;
  if (fields.status !== 'active') assertEventActive(view);
  return { kind: 'updateEvent', fields };
}
