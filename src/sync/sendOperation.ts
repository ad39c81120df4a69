import type { ApiClient } from '@/services/apiClient';
import { getErrorCode } from '@/services/apiProblem';
import { createAttendees, deleteAttendee, updateAttendee } from '@/services/attendeeService';
import { createEvent, deleteEvent, updateEvent } from '@/services/eventService';
import { createItems, deleteItem, updateItem } from '@/services/itemService';
import { createLoanEntries } from '@/services/loanService';
import type { Changes } from '@/types/models';

import type { Batch } from './batching';

/** Resolves to null instead of rejecting when the server answers 404. */
export async function ignoreNotFound<Result>(request: Promise<Result>): Promise<Result | null> {
  try {
    return await request;
  } catch (error) {
    if (getErrorCode(error) === 'not_found') return null;
    throw error;
  }
}

/** Resolves to null for a deleted event, and for the deletion of a record that is already gone. */
export function sendOperation(
  api: ApiClient,
  { eventId, operation, writes }: Batch,
): Promise<Changes | null> {
  // An edit or a deletion is never merged, so it is the only one of `writes`.
  const idempotencyKey = writes[0].id;
  switch (operation.kind) {
    case 'createEvent':
      return createEvent(api, { id: eventId, ...operation.fields });
    case 'updateEvent':
      return updateEvent(api, eventId, operation.fields, idempotencyKey);
    case 'deleteEvent':
      return ignoreNotFound(deleteEvent(api, eventId)).then(() => null);
    case 'createItems':
      return createItems(api, eventId, operation.records);
    case 'updateItem':
      return updateItem(api, eventId, operation.recordId, operation.fields, idempotencyKey);
    case 'deleteItem':
      return ignoreNotFound(deleteItem(api, eventId, operation.recordId, idempotencyKey));
    case 'createAttendees':
      return createAttendees(api, eventId, operation.records);
    case 'updateAttendee':
      return updateAttendee(api, eventId, operation.recordId, operation.fields, idempotencyKey);
    case 'deleteAttendee':
      return ignoreNotFound(deleteAttendee(api, eventId, operation.recordId, idempotencyKey));
    case 'createLoanEntries':
      return createLoanEntries(api, eventId, operation.records);
  }
}
