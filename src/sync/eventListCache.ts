import { mergeByRevision } from '@/domain/projection/eventRecords';
import type { KeyValueStorage } from '@/platform/storage/types';
import type { Event } from '@/types/models';
import { indexById, reuseIfEqual } from '@/utils/collections';

import { CACHE_FORMAT_VERSION, StorageTable } from './storageTable';

const PULLED_AT_ID = 'pulledAt';

/** The server's event list, with one key for each event. */
export class EventListCache {
  eventsById: ReadonlyMap<string, Event> = new Map();
  /** Null until the whole list has been pulled once. */
  pulledAt: string | null = null;
  private storedEvents = new Map<string, Event>();
  private readonly eventTable: StorageTable<Event>;
  private readonly metadataTable: StorageTable<string>;

  constructor(storage: KeyValueStorage, keyPrefix: string) {
    this.eventTable = new StorageTable(storage, `${keyPrefix}events/`, CACHE_FORMAT_VERSION);
    this.metadataTable = new StorageTable(storage, `${keyPrefix}metadata/`, CACHE_FORMAT_VERSION);
  }

  async load(): Promise<void> {
    this.pulledAt = (await this.metadataTable.get(PULLED_AT_ID)) ?? null;
    this.storedEvents = indexById(await this.eventTable.getAll());
    this.eventsById = new Map(this.storedEvents);
  }

  /** Reads an event that another tab has changed. Returns whether that tab removed it. */
  async reloadEvent(eventId: string): Promise<{ isRemoved: boolean }> {
    const event = await this.eventTable.get(eventId);
    if (!event) return { isRemoved: this.storedEvents.has(eventId) };
    this.storedEvents.set(eventId, event);
    this.merge(event);
    return { isRemoved: false };
  }

  merge(event: Event): void {
    this.eventsById = mergeByRevision(this.eventsById, [event]);
  }

  replace(events: readonly Event[]): void {
    const previous = this.eventsById;
    this.eventsById = indexById(events.map((event) => reuseIfEqual(previous.get(event.id), event)));
    this.pulledAt = new Date().toISOString();
  }

  async remove(eventId: string): Promise<void> {
    this.eventsById = new Map([...this.eventsById].filter(([id]) => id !== eventId));
    this.storedEvents.delete(eventId);
    await this.eventTable.remove([eventId]);
  }

  async storeChangedEvents(): Promise<void> {
    for (const event of this.eventsById.values()) {
      if (this.storedEvents.get(event.id) === event) continue;
      await this.eventTable.set(event.id, event);
      this.storedEvents.set(event.id, event);
    }
  }

  async storePulledAt(): Promise<void> {
    if (this.pulledAt) await this.metadataTable.set(PULLED_AT_ID, this.pulledAt);
  }
}
