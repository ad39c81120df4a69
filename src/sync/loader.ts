import { validate as isUuid } from 'uuid';

import type { LocalStore } from './localStore';
import type { Puller } from './puller';
import type { SyncEngine } from './syncEngine';
import type { Views } from './views';

/** Brings what a screen needs into memory: from storage, or from the server if not cached. */
export class Loader {
  constructor(
    private readonly store: LocalStore,
    private readonly views: Views,
    private readonly puller: Puller,
    private readonly engine: SyncEngine,
  ) {}

  async loadEvents(): Promise<void> {
    await this.store.load();
    if (this.views.getEvents()) return;
    await this.engine.trackRequest(this.puller.pullEventList());
    void this.engine.run();
  }

  /** Also resolves if the event does not exist; it then has no view. */
  async loadEvent(eventId: string): Promise<void> {
    // In the web app the id comes from the address bar.
    if (!isUuid(eventId)) return;
    const { store } = this;
    const cached = await store.loadEvent(eventId);
    if (cached) {
      await store.runExclusive(() => store.cache.markEventOpened(eventId));
    } else if (!this.views.getEventView(eventId)) {
      await this.engine.trackRequest(this.puller.pullEvent(eventId));
    }
  }

  loadInventory(): Promise<void> {
    return this.store.runExclusive(() => this.store.cache.inventory.load());
  }

  /** The organiser nearly always opens the running event, and a large one takes time to read. */
  preloadRecentEvent(): Promise<void> {
    const { events } = this.store.cache;
    return this.store.runExclusive(async () => {
      const event = (await events.listInEvictionOrder()).at(-1);
      if (event?.status !== 'active') return;
      await events.load(event.id);
      this.views.getEventView(event.id);
    });
  }
}
