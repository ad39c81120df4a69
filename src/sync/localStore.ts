import { DomainError } from '@/domain/domainError';
import type { Operation, QueuedWrite } from '@/domain/writes';
import type { KeyValueStorage } from '@/platform/storage/types';
import type { TabChannel, TabCoordinator } from '@/platform/tabs/types';
import type { Changes } from '@/types/models';
import { getIds } from '@/utils/collections';
import { createEmitter } from '@/utils/emitter';

import type { CachedEvent } from './eventLog';
import { RecordCache } from './recordCache';
import { getUserKeyPrefix } from './storageKeys';
import { WriteQueue } from './writeQueue';

/** The server's acceptance of one request. `changes` is null if it had none to return. */
interface Acknowledgement {
  eventId: string;
  kind: Operation['kind'];
  writeIds: string[];
  changes: Changes | null;
}

interface LocalStoreOptions {
  userId: string;
  storage: KeyValueStorage;
  tabCoordinator: TabCoordinator;
  /** Called after this tab or another one has changed the queue. */
  onQueueChanged: () => void;
  onClearedElsewhere: () => void;
  onError: (error: unknown) => void;
}

function collectEventIds(writes: readonly QueuedWrite[]): Set<string> {
  return new Set(writes.map((write) => write.eventId));
}

/** One user's queue and cache. All access is serialised, also across the tabs that share them. */
export class LocalStore {
  readonly queue: WriteQueue;
  readonly cache: RecordCache;
  isLoaded = false;
  private isCleared = false;
  private isMarkerStored = false;
  private channel: TabChannel | undefined;
  private readonly keyPrefix: string;
  private readonly changeEvents = createEmitter();
  readonly subscribe = this.changeEvents.subscribe;

  constructor(private readonly options: LocalStoreOptions) {
    const { storage, userId } = options;
    this.keyPrefix = getUserKeyPrefix(userId);
    this.queue = new WriteQueue(storage, `${this.keyPrefix}queue/`);
    this.cache = new RecordCache(storage, `${this.keyPrefix}cache/`, (eventId) =>
      this.queue.snapshot.pending.some((write) => write.eventId === eventId),
    );
  }

  connectTabs(): void {
    const { tabCoordinator, onQueueChanged, onError } = this.options;
    this.channel = tabCoordinator.openChannel(this.keyPrefix, () => {
      this.runExclusive(() => this.reloadQueue()).then(onQueueChanged, (error: unknown) => {
        if (!this.isCleared) onError(error);
      });
    });
  }

  disconnectTabs(): void {
    this.channel?.close();
    this.channel = undefined;
  }

  /** Reads the event list and the queue, unless they are in memory. */
  async load(): Promise<void> {
    if (!this.isLoaded) await this.runExclusive(async () => {});
  }

  /** Reads an event from storage, unless it is in memory. */
  async loadEvent(eventId: string): Promise<CachedEvent | undefined> {
    const { events } = this.cache;
    return events.get(eventId) ?? this.runExclusive(() => events.load(eventId));
  }

  /** Runs `task` on the loaded store under the storage lock, then notifies subscribers. */
  runExclusive<Result>(task: () => Promise<Result>): Promise<Result> {
    return this.options.tabCoordinator.runExclusive(`${this.keyPrefix}storage`, async () => {
      await this.assertNotCleared();
      try {
        if (!this.isLoaded) {
          await this.cache.eventList.load();
          await this.reloadQueue();
          this.isLoaded = true;
        }
        return await task();
      } finally {
        this.changeEvents.emit();
      }
    });
  }

  /**
   * Runs a request and the handling of its response. One runs at a time across tabs, so no
   * response is older than the cache: an event list cannot miss an event that was just created.
   */
  runRequest<Result>(task: () => Promise<Result>): Promise<Result> {
    return this.options.tabCoordinator.runExclusive(`${this.keyPrefix}network`, task);
  }

  /** Needs the storage lock. Also loads the events with pending writes, for their counts. */
  async reloadQueue(): Promise<void> {
    await this.queue.reload(async (removedWrites) => {
      for (const eventId of collectEventIds(removedWrites)) await this.cache.reloadEvent(eventId);
    });
    const { pending } = this.queue.snapshot;
    for (const eventId of collectEventIds(pending)) await this.cache.events.load(eventId);
  }

  /**
   * Needs the storage lock. Runs `add`, evicting cached events to make room. The event `eventId`
   * is kept, since without it the organiser could not go on after a restart.
   */
  async addToQueue(eventId: string, add: () => Promise<void>): Promise<void> {
    try {
      await this.cache.storeWithEviction(add, (event) => event.id !== eventId);
    } catch (cause) {
      throw new DomainError('storage_full', `No room to queue a write for event ${eventId}`, {
        cause,
      });
    }
    this.announceQueueChange();
  }

  announceQueueChange(): void {
    this.channel?.notify();
    this.options.onQueueChanged();
  }

  /** Stores the response first: after a crash in between, the writes are merely sent again. */
  acknowledge(acknowledgement: Acknowledgement): Promise<void> {
    const { eventId, kind, writeIds, changes } = acknowledgement;
    return this.runExclusive(async () => {
      const isCached = kind === 'createEvent' || (await this.cache.events.load(eventId));
      if (kind === 'deleteEvent') await this.removeDeletedEvent(eventId);
      else if (changes && isCached) await this.cache.applyChanges(changes, 'response');
      else if (changes) await this.cache.applyToIndexes(changes);
      await this.queue.remove(writeIds);
      this.channel?.notify();
    });
  }

  /** Notifies subscribers before the changes are stored, since they can be pulled again. */
  applyDelta(changes: Changes): Promise<void> {
    return this.runExclusive(() => {
      const storagePromise = this.cache.applyChanges(changes, 'delta');
      this.changeEvents.emit();
      return storagePromise;
    });
  }

  /** Removes every key of the user. The store is unusable afterwards, in all tabs. */
  clear(): Promise<void> {
    const { storage, tabCoordinator } = this.options;
    return tabCoordinator.runExclusive(`${this.keyPrefix}storage`, async () => {
      await storage.removeItems(await storage.listKeys(this.keyPrefix));
      this.isCleared = true;
      this.channel?.notify();
    });
  }

  /**
   * A response that arrives after sign-out must not store the user's data again. Another tab's
   * notification can come too late for that, so a marker key shows whether the data is still there.
   */
  private async assertNotCleared(): Promise<void> {
    const { storage, onClearedElsewhere } = this.options;
    const markerKey = `${this.keyPrefix}marker`;
    if (!this.isCleared && this.isMarkerStored && (await storage.getItem(markerKey)) === null) {
      this.isCleared = true;
      onClearedElsewhere();
    }
    if (this.isCleared) throw new Error('The local store has been cleared by a sign-out');
    // Full storage must not prevent reading the cache or sending the queue.
    this.isMarkerStored ||= await storage.setItem(markerKey, '1').then(
      () => true,
      () => false,
    );
  }

  private async removeDeletedEvent(eventId: string): Promise<void> {
    const refusedWrites = this.queue.snapshot.refused.filter((write) => write.eventId === eventId);
    await this.cache.removeEvent(eventId);
    await this.queue.remove(getIds(refusedWrites));
  }
}
