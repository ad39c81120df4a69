import { getAttendeeDisplayName, getItemDisplayName } from '@/domain/displayNames';
import type { EventView } from '@/domain/eventView';
import { generateId, type GetRandomBytes } from '@/domain/ids';
import type { Operation } from '@/domain/writes';

import type { NewWrite } from './writeQueue';

function listReferencedIds(operation: Operation): string[] {
  if (operation.kind !== 'createLoanEntries') {
    return 'recordId' in operation ? [operation.recordId] : [];
  }
  return operation.records
    .flatMap((entry) => [entry.itemId, entry.attendeeId, entry.fromAttendeeId])
    .filter((id) => id !== null);
}

function collectRecordNames(operation: Operation, view?: EventView): Record<string, string> {
  if (operation.kind === 'createItems' || operation.kind === 'createAttendees') {
    return Object.fromEntries(operation.records.map(({ id, name }) => [id, name]));
  }
  if (!view) return {};
  const getName = (id: string): string =>
    getItemDisplayName(view, id) || getAttendeeDisplayName(view, id);
  return Object.fromEntries(listReferencedIds(operation).map((id) => [id, getName(id)]));
}

/** `view` supplies the names of the existing records that `operation` refers to. */
export function buildNewWrite(
  event: { id: string; name: string },
  operation: Operation,
  getRandomBytes: GetRandomBytes,
  view?: EventView,
): NewWrite {
  return {
    id: generateId(getRandomBytes),
    queuedAt: new Date().toISOString(),
    eventId: event.id,
    operation,
    eventName: event.name,
    recordNames: collectRecordNames(operation, view),
  };
}
