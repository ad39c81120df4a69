import type { EventSummary, EventView } from '@/domain/eventView';
import { selectNewestPerLabel } from '@/domain/inventory';
import { applyEventWrites } from '@/domain/projection/applyWrites';
import { type EventProjection, projectEvent } from '@/domain/projection/eventProjection';
import type { QueuedWrite } from '@/domain/writes';
import type { Item } from '@/types/models';
import { groupBy, indexById, reuseIfEqual } from '@/utils/collections';
import { createMemo } from '@/utils/createMemo';

import type { LocalStore } from './localStore';

const NO_WRITES: QueuedWrite[] = [];

/**
 * What screens show: the cache with the pending writes applied. Each result is derived on demand,
 * and keeps its identity until its inputs change.
 */
export class Views {
  private readonly projections = new Map<string, EventProjection>();
  private readonly memoizeWrites = createMemo<Map<string, QueuedWrite[]>>();
  private readonly memoizeEvents = createMemo<EventSummary[]>();
  private readonly memoizeInventory = createMemo<Item[]>();

  constructor(
    private readonly store: LocalStore,
    private readonly userId: string,
  ) {}

  /** Returns undefined if the event does not exist, or its records are not in memory. */
  getEventView(eventId: string): EventView | undefined {
    const records = this.store.cache.events.get(eventId)?.records;
    const writes = this.getWritesByEventId().get(eventId) ?? NO_WRITES;
    const previous = this.projections.get(eventId);
    if (previous?.writes === writes && previous.cachedRecords === records) return previous.view;
    const projection = projectEvent(records, writes, this.userId, previous);
    this.projections.set(eventId, projection);
    return projection.view;
  }

  /** Newest first. Returns undefined while it is unknown whether the user has any event. */
  getEvents(): EventSummary[] | undefined {
    if (!this.store.isLoaded) return undefined;
    const { eventsById, pulledAt } = this.store.cache.eventList;
    const writesByEventId = this.getWritesByEventId();
    const inputs = [eventsById, writesByEventId, ...this.getPendingViews()];
    const events = this.memoizeEvents(inputs, (previous) => {
      const previousById = indexById(previous ?? []);
      const summaries = [...new Set([...eventsById.keys(), ...writesByEventId.keys()])]
        .flatMap((eventId) => this.summarizeEvent(eventId) ?? [])
        .map((summary) => reuseIfEqual(previousById.get(summary.id), summary))
        .sort((left, right) => Date.parse(right.createdAt) - Date.parse(left.createdAt));
      return reuseIfEqual(previous, summaries);
    });
    return events.length > 0 || pulledAt ? events : undefined;
  }

  getInventory(): Item[] {
    const cachedItems = this.store.cache.inventory.items;
    const events = this.getEvents();
    const views = this.getPendingViews();
    return this.memoizeInventory([cachedItems, events, ...views], (previous) => {
      const settledEventIds = new Set(events?.map((event) => event.id));
      views.forEach((view) => settledEventIds.delete(view.event.id));
      const items = [
        ...views.flatMap((view) => view.items),
        ...cachedItems.filter((item) => settledEventIds.has(item.eventId)),
      ];
      return reuseIfEqual(previous, selectNewestPerLabel(items));
    });
  }

  private summarizeEvent(eventId: string): EventSummary | undefined {
    const listedEvent = this.store.cache.eventList.eventsById.get(eventId);
    const writes = this.getWritesByEventId().get(eventId);
    if (!writes) return listedEvent && { ...listedEvent, isPending: false };
    // Without the event's records, its counts stay as the server last reported them.
    const event =
      this.getEventView(eventId)?.event ?? applyEventWrites(listedEvent, writes, this.userId);
    return event && { ...event, isPending: true };
  }

  private getPendingViews(): EventView[] {
    return [...this.getWritesByEventId().keys()].flatMap((id) => this.getEventView(id) ?? []);
  }

  private getWritesByEventId(): Map<string, QueuedWrite[]> {
    const { pending } = this.store.queue.snapshot;
    return this.memoizeWrites([pending], () => groupBy(pending, (write) => write.eventId));
  }
}
