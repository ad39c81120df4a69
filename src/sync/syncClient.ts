import type { GetRandomBytes } from '@/domain/ids';
import type { Connectivity } from '@/platform/connectivity/types';
import type { CrashReporter } from '@/platform/crashReporting/types';
import type { KeyValueStorage } from '@/platform/storage/types';
import type { TabCoordinator } from '@/platform/tabs/types';
import type { ApiClient } from '@/services/apiClient';

import { type Commands, createCommands } from './commands';
import { createFailureReporter, type ReportFailure } from './failureReporter';
import { LiveClient } from './liveClient';
import { Loader } from './loader';
import { LocalStore } from './localStore';
import { Puller } from './puller';
import { createQueueControls, type QueueControls } from './queueControls';
import { QueueSender } from './queueSender';
import { SyncEngine } from './syncEngine';
import { StatusTracker, type SyncStatus } from './syncStatus';
import { Views } from './views';
import type { QueuedWrites } from './writeQueue';

/** Long enough for the Events screen to appear first. */
const PRELOAD_DELAY_MS = 500;

interface SyncClientOptions {
  userId: string;
  token: string;
  apiUrl: string;
  api: ApiClient;
  storage: KeyValueStorage;
  tabCoordinator: TabCoordinator;
  connectivity: Connectivity;
  crashReporter: CrashReporter;
  openSocket: (url: string) => WebSocket;
  getRandomBytes: GetRandomBytes;
  /** Another tab has signed out and removed the user's data. */
  onSignedOutElsewhere: () => void;
}

export interface SyncControls extends QueueControls {
  /** Sends the queue and pulls everything. Resolves when done or failed; see the status. */
  syncNow: () => Promise<void>;
  /** Stops syncing in every tab, and removes all of the user's keys. */
  clearLocalData: () => Promise<void>;
}

/** The sync layer of one signed-in user. This class connects its parts. */
export class SyncClient {
  readonly views: Views;
  readonly loader: Loader;
  readonly commands: Commands;
  readonly controls: SyncControls;
  private readonly reportFailure: ReportFailure;
  private readonly store: LocalStore;
  private readonly statusTracker: StatusTracker;
  private readonly puller: Puller;
  private readonly engine: SyncEngine;
  private readonly liveClient: LiveClient;
  private cleanups: (() => void)[] = [];

  constructor(private readonly options: SyncClientOptions) {
    const { api, connectivity } = options;
    const reportFailure = createFailureReporter(options.crashReporter, connectivity);
    const statusTracker = new StatusTracker(connectivity.isOnline());
    const store = new LocalStore({
      ...options,
      onQueueChanged: () => this.handleQueueChange(),
      onClearedElsewhere: () => {
        this.stop();
        options.onSignedOutElsewhere();
      },
      onError: reportFailure,
    });
    const puller = new Puller(api, store);
    this.reportFailure = reportFailure;
    this.store = store;
    this.statusTracker = statusTracker;
    this.puller = puller;
    this.engine = new SyncEngine({
      store,
      sender: new QueueSender(api, store, puller, reportFailure),
      puller,
      statusTracker,
      reportFailure,
      // The API client tells the session about the 401; the queue stays stored.
      onUnauthorized: () => this.stop(),
    });
    this.liveClient = new LiveClient({
      ...options,
      onLiveChange: (isLive) => this.handleLiveChange(isLive),
      onRevision: (eventId, revision) => this.handleRevision(eventId, revision),
      onPoll: () => this.pollEventList(),
    });
    this.views = new Views(store, options.userId);
    this.loader = new Loader(store, this.views, puller, this.engine);
    this.commands = createCommands({ ...options, store, views: this.views });
    this.controls = {
      ...createQueueControls(store, options.getRandomBytes),
      syncNow: () => this.syncNow(),
      clearLocalData: () => this.clearLocalData(),
    };
  }

  start(): void {
    const { connectivity } = this.options;
    const preloadTimer = setTimeout(() => {
      this.loader.preloadRecentEvent().catch(this.reportFailure);
    }, PRELOAD_DELAY_MS);
    this.cleanups = [
      () => clearTimeout(preloadTimer),
      this.store.subscribe(() => this.handleStoreChange()),
      connectivity.onForeground(() => this.reconnect()),
      connectivity.onOnlineChange((isOnline) => {
        if (isOnline) this.reconnect();
        else this.statusTracker.update({ isOnline, isLive: false });
      }),
    ];
    this.store.connectTabs();
    this.engine.start();
    this.reconnect();
  }

  stop(): void {
    this.cleanups.splice(0).forEach((cleanup) => cleanup());
    this.store.disconnectTabs();
    this.engine.stop();
    this.liveClient.disconnect();
    this.statusTracker.stopOverdueTimer();
  }

  /** Calls `listener` when the views, the queue or the status may have changed. */
  readonly subscribe = (listener: () => void): (() => void) => {
    const subscriptions = [this.store.subscribe(listener), this.statusTracker.subscribe(listener)];
    return () => subscriptions.forEach((unsubscribe) => unsubscribe());
  };

  getStatus(): SyncStatus {
    return this.statusTracker.status;
  }

  getQueuedWrites(): QueuedWrites {
    return this.store.queue.snapshot;
  }

  private syncNow(): Promise<void> {
    this.puller.requestEventList();
    this.puller.requestInventory();
    return this.engine.run();
  }

  private async clearLocalData(): Promise<void> {
    await this.store.clear();
    this.stop();
  }

  private reconnect(): void {
    this.liveClient.connect();
    this.handleLiveChange(false);
  }

  private pollEventList(): void {
    this.puller.requestEventList();
    if (!this.engine.isBusy()) void this.engine.run();
  }

  private handleLiveChange(isLive: boolean): void {
    this.statusTracker.update({ isLive });
    void this.syncNow();
  }

  private handleRevision(eventId: string, revision: number | null): void {
    this.puller.requestRevision(eventId, revision);
    void this.engine.run();
  }

  private handleQueueChange(): void {
    // Without a network, the scheduled retry is enough: an attempt per handover only costs time.
    if (this.options.connectivity.isOnline() || !this.engine.isBusy()) void this.engine.run();
  }

  private handleStoreChange(): void {
    const { queue, cache } = this.store;
    this.statusTracker.trackQueue(queue.snapshot);
    const lastSyncedAt = this.getStatus().lastSyncedAt ?? cache.eventList.pulledAt;
    this.statusTracker.update({ lastSyncedAt });
  }
}
