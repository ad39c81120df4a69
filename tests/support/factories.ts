import type { EventView } from '@/domain/eventView';
import { LABEL_ALPHABET } from '@/domain/labelCodes';
import { projectEvent } from '@/domain/projection/eventProjection';
import { mergeChanges } from '@/domain/projection/eventRecords';
import type { Operation, QueuedWrite } from '@/domain/writes';
import type { Attendee, Event, Item, LoanEntry } from '@/types/models';

export const OWNER_ID = '00000000-0000-4000-8000-00000000aaaa';
export const EVENT_ID = '00000000-0000-4000-8000-00000000eeee';

export const DELETED_AT = '2026-04-11T08:00:00.000Z';
const CREATED_AT = '2026-04-10T08:00:00.000Z';

let sequence = 0;

export function buildId(): string {
  sequence += 1;
  return `00000000-0000-4000-8000-${String(sequence).padStart(12, '0')}`;
}

export function buildLabelCode(): string {
  sequence += 1;
  const digits = [...sequence.toString(32).padStart(6, '0')];
  return `KT${digits.map((digit) => LABEL_ALPHABET[parseInt(digit, 32)]).join('')}`;
}

/** The default id is `EVENT_ID`, to which the other factories' records belong. */
export function buildEvent(fields: Partial<Event> = {}): Event {
  return {
    id: EVENT_ID,
    ownerId: OWNER_ID,
    name: 'Spring Coast Workshop',
    startDate: null,
    endDate: null,
    notes: '',
    status: 'active',
    createdAt: CREATED_AT,
    updatedAt: CREATED_AT,
    revision: 1,
    onLoanCount: 0,
    itemCount: 0,
    attendeeCount: 0,
    ...fields,
  };
}

/** `state` follows from `holderId` unless it is given. */
export function buildItem(fields: Partial<Item> = {}): Item {
  return {
    id: buildId(),
    eventId: EVENT_ID,
    ownerId: OWNER_ID,
    name: '50mm f/1.8',
    category: 'lens',
    makeModel: '',
    serial: '',
    notes: '',
    labelCode: buildLabelCode(),
    state: fields.holderId ? 'on_loan' : 'available',
    holderId: null,
    photoId: null,
    createdAt: CREATED_AT,
    updatedAt: CREATED_AT,
    revision: 1,
    deletedAt: null,
    ...fields,
  };
}

export function buildAttendee(fields: Partial<Attendee> = {}): Attendee {
  return {
    id: buildId(),
    eventId: EVENT_ID,
    ownerId: OWNER_ID,
    name: 'Dana',
    contact: '',
    createdAt: CREATED_AT,
    revision: 1,
    deletedAt: null,
    ...fields,
  };
}

/** `action` follows from the two holders, and each entry is later than the one built before. */
export function buildLoanEntry(fields: Partial<LoanEntry> = {}): LoanEntry {
  const id = buildId();
  const at = fields.at ?? new Date(Date.parse(CREATED_AT) + sequence * 1000).toISOString();
  const lendingAction = fields.fromAttendeeId ? 'swap' : 'out';
  return {
    id,
    eventId: EVENT_ID,
    itemId: buildId(),
    action: fields.attendeeId ? lendingAction : 'in',
    attendeeId: null,
    fromAttendeeId: null,
    at,
    deviceId: 'test-device',
    revertsId: null,
    note: '',
    recordedAt: at,
    revision: 1,
    ...fields,
  };
}

interface EventViewFields {
  event?: Event;
  items?: Item[];
  attendees?: Attendee[];
  entries?: LoanEntry[];
  pendingIds?: string[];
}

/** Takes the items as given: entries do not change an item's holder. */
export function buildEventView(fields: EventViewFields = {}): EventView {
  const { event = buildEvent(), items = [], attendees = [], entries = [], pendingIds } = fields;
  const records = mergeChanges(undefined, { event, items, attendees, loans: entries });
  return { ...projectEvent(records, [], OWNER_ID).view, pendingIds: new Set(pendingIds) };
}

export function buildQueuedWrite(
  operation: Operation,
  fields: Partial<QueuedWrite> = {},
): QueuedWrite {
  return {
    id: buildId(),
    sequence,
    queuedAt: CREATED_AT,
    eventId: EVENT_ID,
    operation,
    eventName: 'Spring Coast Workshop',
    recordNames: {},
    ...fields,
  };
}
