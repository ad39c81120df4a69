import { DomainError } from '@/domain/domainError';
import type { EventView } from '@/domain/eventView';
import { normalizeFields } from '@/domain/fields';
import { generateId, type GetRandomBytes } from '@/domain/ids';
import {
  type NewAttendee,
  planAttendeeCreation,
  planAttendeeDeletion,
  planAttendeeUpdate,
} from '@/domain/rules/attendeeRules';
import { planEventUpdate } from '@/domain/rules/eventRules';
import {
  type NewItem,
  planItemCreation,
  planItemDeletion,
  planItemUpdate,
} from '@/domain/rules/itemRules';
import {
  type Handover,
  type LoanContext,
  planConflictResolution,
  planHandovers,
  planUndo,
} from '@/domain/rules/loanRules';
import { isListOperation, type Operation } from '@/domain/writes';
import type { KeyValueStorage } from '@/platform/storage/types';
import type { AttendeeUpdate, EventCreate, EventUpdate, ItemUpdate } from '@/types/models';
import { getIds } from '@/utils/collections';

import { splitOperation } from './batching';
import { loadDeviceId } from './deviceId';
import type { LocalStore } from './localStore';
import { buildNewWrite } from './newWrites';
import type { Views } from './views';
import type { NewWrite } from './writeQueue';

/**
 * Commands run one at a time. Each checks the domain rules against the current view, resolves once
 * its write is stored and visible, and otherwise rejects with a `DomainError`.
 */
export interface Commands {
  createEvent: (fields: Omit<EventCreate, 'id'>) => Promise<string>;
  updateEvent: (eventId: string, fields: EventUpdate) => Promise<void>;
  deleteEvent: (eventId: string) => Promise<void>;
  addItems: (eventId: string, items: readonly NewItem[]) => Promise<string[]>;
  updateItem: (eventId: string, itemId: string, fields: ItemUpdate) => Promise<void>;
  deleteItem: (eventId: string, itemId: string) => Promise<void>;
  addAttendees: (eventId: string, attendees: readonly NewAttendee[]) => Promise<string[]>;
  updateAttendee: (eventId: string, attendeeId: string, fields: AttendeeUpdate) => Promise<void>;
  deleteAttendee: (eventId: string, attendeeId: string) => Promise<void>;
  recordHandovers: (eventId: string, handovers: readonly Handover[]) => Promise<string[]>;
  undoEntries: (eventId: string, entryIds: readonly string[]) => Promise<string[]>;
  resolveConflict: (eventId: string, itemId: string, holderId: string | null) => Promise<string[]>;
}

interface CommandOptions {
  store: LocalStore;
  views: Views;
  storage: KeyValueStorage;
  getRandomBytes: GetRandomBytes;
}

type Plan = (view: EventView, context: LoanContext) => Operation | null;

export function createCommands({
  store,
  views,
  storage,
  getRandomBytes,
}: CommandOptions): Commands {
  let deviceId: string | undefined;

  function appendWrites(eventId: string, writes: NewWrite[]): Promise<void> {
    return store.addToQueue(eventId, () => store.queue.append(writes));
  }

  /** Resolves to the ids of the records that the planned operation creates. */
  function runCommand(eventId: string, plan: Plan): Promise<string[]> {
    return store.runExclusive(async () => {
      deviceId ??= await loadDeviceId(storage, getRandomBytes);
      await store.cache.events.load(eventId);
      const view = views.getEventView(eventId);
      if (!view) throw new DomainError('not_found', `Event ${eventId} is not on this device`);

      const operation = plan(view, { deviceId, nowMs: Date.now(), getRandomBytes });
      if (!operation) return [];
      const writes = splitOperation(operation).map((part) =>
        buildNewWrite(view.event, part, getRandomBytes, view),
      );
      await appendWrites(eventId, writes);
      return isListOperation(operation) ? getIds(operation.records) : [];
    });
  }

  async function runUpdate(eventId: string, plan: Plan): Promise<void> {
    await runCommand(eventId, plan);
  }

  return {
    async createEvent({ name, startDate, endDate, notes }) {
      const fields = normalizeFields({ name, startDate, endDate, notes });
      const event = { id: generateId(getRandomBytes), name: fields.name };
      const write = buildNewWrite(event, { kind: 'createEvent', fields }, getRandomBytes);
      await store.runExclusive(() => appendWrites(event.id, [write]));
      return event.id;
    },
    updateEvent: (eventId, fields) => runUpdate(eventId, (view) => planEventUpdate(view, fields)),
    deleteEvent: (eventId) => runUpdate(eventId, () => ({ kind: 'deleteEvent' })),

    async addItems(eventId, items) {
      await store.runExclusive(() => store.cache.inventory.load());
      return runCommand(eventId, (view) =>
        planItemCreation(view, items, views.getInventory(), getRandomBytes),
      );
    },
    updateItem: (eventId, itemId, fields) =>
      runUpdate(eventId, (view) => planItemUpdate(view, itemId, fields)),
    deleteItem: (eventId, itemId) => runUpdate(eventId, (view) => planItemDeletion(view, itemId)),

    addAttendees: (eventId, attendees) =>
      runCommand(eventId, (view) => planAttendeeCreation(view, attendees, getRandomBytes)),
    updateAttendee: (eventId, attendeeId, fields) =>
      runUpdate(eventId, (view) => planAttendeeUpdate(view, attendeeId, fields)),
    deleteAttendee: (eventId, attendeeId) =>
      runUpdate(eventId, (view) => planAttendeeDeletion(view, attendeeId)),

    recordHandovers: (eventId, handovers) =>
      runCommand(eventId, (view, context) => planHandovers(view, handovers, context)),
    undoEntries: (eventId, entryIds) =>
      runCommand(eventId, (view, context) => planUndo(view, entryIds, context)),
    resolveConflict: (eventId, itemId, holderId) =>
      runCommand(eventId, (view, context) =>
        planConflictResolution(view, itemId, holderId, context),
      ),
  };
}
