import type { ApiClient } from '@/services/apiClient';
import { getChanges, listEvents } from '@/services/eventService';
import { getInventory } from '@/services/itemService';
import type { Event } from '@/types/models';

import type { LocalStore } from './localStore';
import { ignoreNotFound } from './sendOperation';

/** Keeps the list of what is out of date, and pulls it into the cache. */
export class Puller {
  private readonly requestedPulls = new Map<string, () => Promise<void>>();

  constructor(
    private readonly api: ApiClient,
    private readonly store: LocalStore,
  ) {}

  requestEventList(): void {
    this.requestedPulls.set('eventList', () => this.pullEventList());
  }

  requestInventory(): void {
    this.requestedPulls.set('inventory', () => this.pullInventory());
  }

  requestEvent(eventId: string): void {
    this.requestedPulls.set(eventId, () => this.pullEvent(eventId));
  }

  /** Handles the news that an event is at `revision`, which is null if it was deleted. */
  requestRevision(eventId: string, revision: number | null): void {
    const { eventList, events } = this.store.cache;
    const cached = events.get(eventId);
    const isClosed = eventList.eventsById.get(eventId)?.status === 'closed';
    // The list decides whether a closed event that is not in use is worth downloading.
    if (revision === null || (isClosed && !cached)) this.requestEventList();
    else if (cached?.cursor !== revision) this.requestEvent(eventId);
  }

  hasWork(): boolean {
    return this.requestedPulls.size > 0;
  }

  /** Runs the oldest requested pull. One that fails goes last, so that it blocks no other. */
  async pullNext(): Promise<void> {
    const [next] = this.requestedPulls;
    if (!next) return;
    const [key, pull] = next;
    this.requestedPulls.delete(key);
    try {
      await pull();
    } catch (error) {
      this.requestedPulls.set(key, pull);
      throw error;
    }
  }

  pullEventList(): Promise<void> {
    const { store } = this;
    return store.runRequest(async () => {
      const events = await listEvents(this.api);
      await store.runExclusive(async () => {
        const deletedIds = await store.cache.replaceEventList(events);
        const staleEvents = await store.cache.events.findStale(events);
        staleEvents.forEach((event) => this.requestEvent(event.id));
        if (deletedIds.length > 0) this.requestInventory();
      });
    });
  }

  pullEvent(eventId: string): Promise<void> {
    const { store } = this;
    return store.runRequest(async () => {
      const cached = await store.loadEvent(eventId);
      await this.pullChanges(eventId, cached?.cursor ?? 0);
    });
  }

  /**
   * Needs the network lock. A revision below the cached one means that the server was restored
   * from a backup, so the cached records are replaced. Returns whether that happened.
   */
  async rebuildIfRolledBack({ id, revision }: Event): Promise<boolean> {
    const { store } = this;
    const cached = await store.loadEvent(id);
    const isRolledBack = cached !== undefined && revision < cached.records.event.revision;
    if (isRolledBack) await this.pullChanges(id, 0);
    return isRolledBack;
  }

  private async pullChanges(eventId: string, since: number): Promise<void> {
    const { store } = this;
    const changes = await ignoreNotFound(getChanges(this.api, eventId, since));
    if (!changes) {
      await store.runExclusive(() => store.cache.removeEvent(eventId));
    } else if (since === 0) {
      await store.runExclusive(() => store.cache.applyChanges(changes, 'snapshot'));
    } else if (!(await this.rebuildIfRolledBack(changes.event))) {
      await store.applyDelta(changes);
    }
    // After a deletion, an earlier event's item can be the newest of its label code.
    if (!changes || changes.items.some((item) => item.deletedAt)) this.requestInventory();
  }

  private pullInventory(): Promise<void> {
    const { store } = this;
    return store.runRequest(async () => {
      const items = await getInventory(this.api);
      await store.runExclusive(() => store.cache.replaceInventory(items));
    });
  }
}
