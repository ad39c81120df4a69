import type { KeyValueStorage } from '@/platform/storage/types';
import type { Changes, Event, Item } from '@/types/models';
import { getIds } from '@/utils/collections';

import { type ChangeSource, EventCache, isNeededOffline } from './eventCache';
import { EventListCache } from './eventListCache';
import { InventoryCache } from './inventoryCache';

const MAX_CLOSED_EVENTS = 10;

/**
 * The device's copy of the server's records. Memory is always updated; storing is best effort,
 * because whatever does not fit can be pulled again.
 */
export class RecordCache {
  readonly eventList: EventListCache;
  readonly events: EventCache;
  readonly inventory: InventoryCache;

  constructor(
    storage: KeyValueStorage,
    keyPrefix: string,
    private readonly hasPendingWrites: (eventId: string) => boolean,
  ) {
    this.eventList = new EventListCache(storage, `${keyPrefix}list/`);
    this.events = new EventCache(storage, `${keyPrefix}log/`);
    this.inventory = new InventoryCache(storage, `${keyPrefix}inventory/`);
  }

  /** Updates the event's records in memory synchronously, and resolves once they are stored. */
  async applyChanges(changes: Changes, source: ChangeSource): Promise<void> {
    const storeChanges = this.events.merge(changes, source);
    // A stored copy without these changes would hide a confirmed handover after a restart.
    if (!(await this.tryStoring(storeChanges))) await this.events.evict(changes.event.id);
    await this.applyToIndexes(changes);
  }

  /** Updates the event list and the inventory. */
  async applyToIndexes({ event, items }: Changes): Promise<void> {
    this.eventList.merge(event);
    await this.inventory.merge(items);
    await this.tryStoring(() => this.eventList.storeChangedEvents());
    await this.tryStoring(() => this.inventory.storeChangedBuckets());
  }

  /** Reads what another tab has stored about an event. */
  async reloadEvent(eventId: string): Promise<void> {
    const { isRemoved } = await this.eventList.reloadEvent(eventId);
    if (isRemoved) return this.removeEvent(eventId);
    const stored = await this.events.reload(eventId);
    if (stored) await this.inventory.merge([...stored.records.itemsById.values()]);
  }

  /** Returns the ids of the events that the server no longer has. */
  async replaceEventList(events: readonly Event[]): Promise<string[]> {
    const storedEvents = await this.events.listInEvictionOrder();
    const deletedIds = new Set([
      ...this.eventList.eventsById.keys(),
      ...this.events.listLoadedIds(),
      ...getIds(storedEvents),
    ]);
    events.forEach((event) => deletedIds.delete(event.id));
    for (const eventId of deletedIds) await this.removeEvent(eventId);

    this.eventList.replace(events);
    await this.tryStoring(async () => {
      await this.eventList.storeChangedEvents();
      await this.eventList.storePulledAt();
    });
    await this.evictOldClosedEvents();
    return [...deletedIds];
  }

  async replaceInventory(items: readonly Item[]): Promise<void> {
    await this.inventory.replace(items);
    await this.tryStoring(() => this.inventory.storeChangedBuckets());
  }

  async removeEvent(eventId: string): Promise<void> {
    await this.events.remove(eventId);
    await this.eventList.remove(eventId);
  }

  async markEventOpened(eventId: string): Promise<void> {
    await this.tryStoring(() => this.events.markUsed(eventId));
  }

  /** Runs `store`, evicting one more event after each failure. Rethrows when none is left. */
  async storeWithEviction(
    store: () => Promise<void>,
    canEvict: (event: Event) => boolean,
  ): Promise<void> {
    try {
      await store();
    } catch (error) {
      const evictedEvent = (await this.events.listInEvictionOrder()).find(canEvict);
      if (!evictedEvent) throw error;
      await this.events.evict(evictedEvent.id);
      await this.storeWithEviction(store, canEvict);
    }
  }

  private tryStoring(store: () => Promise<void>): Promise<boolean> {
    return this.storeWithEviction(store, (event) => this.isEvictable(event)).then(
      () => true,
      () => false,
    );
  }

  private async evictOldClosedEvents(): Promise<void> {
    const storedEvents = await this.events.listInEvictionOrder();
    const closedEvents = storedEvents.filter((event) => this.isEvictable(event));
    for (const { id } of closedEvents.slice(0, -MAX_CLOSED_EVENTS)) await this.events.evict(id);
  }

  /** A closed event with pending writes has been reopened on this device. */
  private isEvictable(event: Event): boolean {
    return !isNeededOffline(event) && !this.hasPendingWrites(event.id);
  }
}
