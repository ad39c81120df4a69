import type {
  Attendee,
  AttendeeCreate,
  Event,
  EventCreate,
  Item,
  ItemCreate,
  LoanEntry,
  LoanEntryCreate,
} from '@/types/models';

/** The revision of a record that only exists in the queue. It sorts after any real revision. */
const PENDING_REVISION = Number.MAX_SAFE_INTEGER;

const pendingEntries = new WeakMap<LoanEntryCreate, LoanEntry>();

export function buildPendingEvent(fields: EventCreate, ownerId: string, queuedAt: string): Event {
  return {
    startDate: null,
    endDate: null,
    notes: '',
    ...fields,
    ownerId,
    status: 'active',
    createdAt: queuedAt,
    updatedAt: queuedAt,
    revision: PENDING_REVISION,
    onLoanCount: 0,
    itemCount: 0,
    attendeeCount: 0,
  };
}

export function buildPendingItem(fields: ItemCreate, event: Event, queuedAt: string): Item {
  return {
    id: fields.id,
    eventId: event.id,
    ownerId: event.ownerId,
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
  };
}

export function buildPendingAttendee(
  fields: AttendeeCreate,
  event: Event,
  queuedAt: string,
): Attendee {
  return {
    contact: '',
    ...fields,
    eventId: event.id,
    ownerId: event.ownerId,
    createdAt: queuedAt,
    revision: PENDING_REVISION,
    deletedAt: null,
  };
}

/** Returns the same object for the same `fields`, however often the queue is replayed. */
export function getPendingEntry(
  fields: LoanEntryCreate,
  event: Event,
  queuedAt: string,
): LoanEntry {
  const entry = pendingEntries.get(fields) ?? {
    revertsId: null,
    note: '',
    ...fields,
    eventId: event.id,
    recordedAt: queuedAt,
    revision: PENDING_REVISION,
  };
  pendingEntries.set(fields, entry);
  return entry;
}
