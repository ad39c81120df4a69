import type { Attendee, Entitlement, Event, Item, LoanEntry, User } from '@/types/models';

export interface StoredAccount {
  user: User;
  password: string | null;
  appleSubject: string | null;
  entitlement: Entitlement;
}

export interface StoredEvent {
  event: Event;
  items: Map<string, Item>;
  attendees: Map<string, Attendee>;
  loans: Map<string, LoanEntry>;
  itemCreationIds: Set<string>;
  idempotencyKeys: Set<string>;
}

export interface ChangeListener {
  /** `revision` is null for a deleted event. */
  onEventChange(ownerId: string, eventId: string, revision: number | null): void;
  onSessionRevoked(token: string): void;
}

export interface Database {
  accounts: Map<string, StoredAccount>;
  userIdsByToken: Map<string, string>;
  failedLoginCounts: Map<string, number>;
  resetCodes: Map<string, { code: string; attemptCount: number }>;
  events: Map<string, StoredEvent>;
  deletedEventIds: Set<string>;
  listeners: Set<ChangeListener>;
  /** The source of user ids, tokens and reset codes, which are therefore reproducible. */
  sequenceNumber: number;
}

/** The database as one signed-in user sees it. */
export interface OwnerScope {
  database: Database;
  ownerId: string;
}

export function createDatabase(): Database {
  return {
    accounts: new Map(),
    userIdsByToken: new Map(),
    failedLoginCounts: new Map(),
    resetCodes: new Map(),
    events: new Map(),
    deletedEventIds: new Set(),
    listeners: new Set(),
    sequenceNumber: 0,
  };
}

export function generateDigits(database: Database, length: number): string {
  database.sequenceNumber += 1;
  return String(database.sequenceNumber).padStart(length, '0');
}

export function getTimestamp(): string {
  return new Date().toISOString();
}

export function omitTombstones<T extends Item | Attendee>(records: Map<string, T>): T[] {
  return [...records.values()].filter((record) => record.deletedAt === null);
}

export function getOwnedEvents({ database, ownerId }: OwnerScope): StoredEvent[] {
  return [...database.events.values()].filter(({ event }) => event.ownerId === ownerId);
}
