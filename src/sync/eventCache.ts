import { mergeChanges } from '@/domain/projection/eventRecords';
import type { KeyValueStorage } from '@/platform/storage/types';
import type { Changes, Event } from '@/types/models';
import { reuseIfEqual } from '@/utils/collections';

import { type CachedEvent, EventLog, type LogHeader, needsCompaction } from './eventLog';

/** `snapshot` and `delta` come from pulls. A `response` to a write can skip others' changes. */
export type ChangeSource = 'snapshot' | 'delta' | 'response';

/** Gear that is still out in a closed event is needed to warn about it at the next one. */
export function isNeededOffline(event: Event): boolean {
  return event.status === 'active' || event.onLoanCount > 0;
}

function compareEvictionOrder(left: LogHeader, right: LogHeader): number {
  const getPriority = (header: LogHeader): number => Number(header.event.status === 'active');
  return getPriority(left) - getPriority(right) || left.usedAtMs - right.usedAtMs;
}

/** The server's records of each cached event. An event is read from storage on first use. */
export class EventCache {
  private readonly loadedEvents = new Map<string, CachedEvent>();
  private readonly log: EventLog;

  constructor(storage: KeyValueStorage, keyPrefix: string) {
    this.log = new EventLog(storage, keyPrefix);
  }

  get(eventId: string): CachedEvent | undefined {
    return this.loadedEvents.get(eventId);
  }

  listLoadedIds(): string[] {
    return [...this.loadedEvents.keys()];
  }

  async load(eventId: string): Promise<CachedEvent | undefined> {
    return this.get(eventId) ?? this.reload(eventId);
  }

  /** Replaces the copy in memory with the stored one, if there is one. */
  async reload(eventId: string): Promise<CachedEvent | undefined> {
    const stored = await this.log.read(eventId);
    if (stored) this.loadedEvents.set(eventId, stored);
    return stored;
  }

  /** Merges `changes` in memory, and returns the function that stores them. */
  merge(changes: Changes, source: ChangeSource): () => Promise<void> {
    const { id: eventId, revision } = changes.event;
    const previous = source === 'snapshot' ? undefined : this.loadedEvents.get(eventId);
    const records = reuseIfEqual(previous?.records, mergeChanges(previous?.records, changes));
    const cursor = source === 'response' ? (previous?.cursor ?? 0) : revision;
    this.loadedEvents.set(eventId, { records, cursor });

    return async () => {
      const header = await this.log.headers.get(eventId);
      if (previous && source === 'response') {
        // An evicted event waits for a pull, because memory can lack another tab's writes.
        if (header) await this.log.append(header, changes, header.cursor);
      } else if (
        header &&
        previous &&
        header.cursor >= previous.cursor &&
        !needsCompaction(header, records)
      ) {
        await this.log.append(header, changes, cursor);
      } else {
        await this.log.rewrite(header, { records, cursor });
      }
    };
  }

  async markUsed(eventId: string): Promise<void> {
    const header = await this.log.headers.get(eventId);
    if (header) await this.log.headers.set(eventId, { ...header, usedAtMs: Date.now() });
  }

  /** Returns the stored events: closed ones first, then least recently used first. */
  async listInEvictionOrder(): Promise<Event[]> {
    const headers = await this.log.headers.getAll();
    return headers.sort(compareEvictionOrder).map((header) => header.event);
  }

  /** Returns those of the server's `events` that are cached at another revision, or should be. */
  async findStale(events: readonly Event[]): Promise<Event[]> {
    const headers = await this.log.headers.getAll();
    const headersById = new Map(headers.map((header) => [header.event.id, header]));
    return events.filter((event) => {
      const header = headersById.get(event.id);
      if (!header && isNeededOffline(event)) return true;
      const revisions = [header?.cursor, header?.event.revision, this.get(event.id)?.cursor];
      return revisions.some((revision) => revision !== undefined && revision !== event.revision);
    });
  }

  /** Frees the event's storage. Its copy in memory stays, so that an open screen keeps working. */
  evict(eventId: string): Promise<void> {
    return this.log.remove(eventId);
  }

  remove(eventId: string): Promise<void> {
    this.loadedEvents.delete(eventId);
    return this.log.remove(eventId);
  }
}
