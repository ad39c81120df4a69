import { getProblemKind } from '@/services/apiProblem';

import { Backoff } from './backoff';
import type { ReportFailure } from './failureReporter';
import type { LocalStore } from './localStore';
import type { Puller } from './puller';
import type { QueueSender } from './queueSender';
import type { StatusTracker } from './syncStatus';

interface SyncEngineOptions {
  store: LocalStore;
  sender: QueueSender;
  puller: Puller;
  statusTracker: StatusTracker;
  reportFailure: ReportFailure;
  onUnauthorized: () => void;
}

/** Runs one request at a time, writes before pulls, and retries with backoff after a failure. */
export class SyncEngine {
  private isStarted = false;
  private currentRun: Promise<void> | undefined;
  private isRerunRequested = false;
  private readonly backoff = new Backoff();

  constructor(private readonly options: SyncEngineOptions) {}

  start(): void {
    this.isStarted = true;
  }

  stop(): void {
    this.isStarted = false;
    this.backoff.reset();
  }

  /** Whether a run is in progress or a retry is scheduled. */
  isBusy(): boolean {
    return this.currentRun !== undefined || this.backoff.isWaiting();
  }

  /** Resolves when no work is left or a request has failed. It never rejects. */
  run(): Promise<void> {
    if (!this.isStarted) return Promise.resolve();
    this.isRerunRequested = true;
    this.currentRun ??= this.runUntilIdle();
    return this.currentRun;
  }

  /** Records the outcome of `request` in the status, and passes a failure on. */
  async trackRequest(request: Promise<void>): Promise<void> {
    try {
      await request;
      this.options.statusTracker.update({ isOnline: true });
    } catch (error) {
      this.handleFailure(error);
      throw error;
    }
  }

  private async runUntilIdle(): Promise<void> {
    const { statusTracker } = this.options;
    this.backoff.cancel();
    let hasSucceeded: boolean;
    do {
      this.isRerunRequested = false;
      hasSucceeded = await this.drainWork().catch((error: unknown) => {
        this.handleFailure(error);
        return false;
      });
    } while (this.isRerunRequested && this.isStarted);

    this.currentRun = undefined;
    if (hasSucceeded) this.backoff.reset();
    else if (this.isStarted) this.backoff.schedule(() => void this.run());
    statusTracker.update({ isSyncing: false });
  }

  /** Resolves to false if the server failed on a write, and rejects on any other failure. */
  private async drainWork(): Promise<boolean> {
    const { store, sender, puller, statusTracker } = this.options;
    await store.load();
    let canSend = true;
    while (this.isStarted && ((canSend && sender.hasWork()) || puller.hasWork())) {
      const isSending: boolean = canSend && sender.hasWork();
      statusTracker.update({ isSyncing: true });
      try {
        await (isSending ? sender.sendNext() : puller.pullNext());
        statusTracker.update({ isOnline: true, lastSyncedAt: new Date().toISOString() });
      } catch (error) {
        // A write that the server keeps failing on must not hold up other devices' changes.
        if (!isSending || getProblemKind(error) !== 'temporary') throw error;
        this.handleFailure(error);
        canSend = false;
      }
    }
    return canSend;
  }

  private handleFailure(error: unknown): void {
    if (!this.isStarted) return;
    const { statusTracker, reportFailure, onUnauthorized } = this.options;
    const problemKind = getProblemKind(error);
    if (problemKind === 'unauthorized') return onUnauthorized();
    if (problemKind) statusTracker.update({ isOnline: problemKind !== 'unreachable' });
    reportFailure(error);
  }
}
