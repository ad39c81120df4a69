import type {
  AttendeeCreate,
  AttendeeUpdate,
  ErrorCode,
  EventCreate,
  EventUpdate,
  ItemCreate,
  ItemUpdate,
  LoanEntryCreate,
} from '@/types/models';
import { getIds } from '@/utils/collections';

/** An operation on a list route. Neighbours of one kind can share a request. */
export type ListOperation =
  | { kind: 'createItems'; records: ItemCreate[] }
  | { kind: 'createAttendees'; records: AttendeeCreate[] }
  | { kind: 'createLoanEntries'; records: LoanEntryCreate[] };

/** One API call within an event. */
export type Operation =
  | ListOperation
  | { kind: 'createEvent'; fields: Omit<EventCreate, 'id'> }
  | { kind: 'updateEvent'; fields: EventUpdate }
  | { kind: 'deleteEvent' }
  | { kind: 'updateItem'; recordId: string; fields: ItemUpdate }
  | { kind: 'deleteItem'; recordId: string }
  | { kind: 'updateAttendee'; recordId: string; fields: AttendeeUpdate }
  | { kind: 'deleteAttendee'; recordId: string };

/** An action that was confirmed to the user and that the server has not acknowledged. */
export interface QueuedWrite {
  id: string;
  /** The position in the queue. It is a counter, because the device's clock can go backwards. */
  sequence: number;
  queuedAt: string;
  eventId: string;
  operation: Operation;
  /** With `recordNames`, describes the write after its event has left the cache. */
  eventName: string;
  /** The name of each item and attendee that `operation` refers to, by id. */
  recordNames: Record<string, string>;
}

export interface Refusal {
  code: ErrorCode;
  recordId?: string;
}

export interface RefusedWrite extends QueuedWrite {
  refusal: Refusal;
}

export function isListOperation(operation: Operation): operation is ListOperation {
  return 'records' in operation;
}

/** Returns the ids of the event, items, attendees or entries that a write creates or changes. */
export function getAffectedIds({ eventId, operation }: QueuedWrite): string[] {
  if (operation.kind === 'createLoanEntries') {
    return operation.records.flatMap((entry) => [entry.id, entry.itemId]);
  }
  if (isListOperation(operation)) return getIds(operation.records);
  return ['recordId' in operation ? operation.recordId : eventId];
}
