import { reuseIfEqual } from '@/utils/collections';
import { createEmitter } from '@/utils/emitter';

import type { QueuedWrites } from './writeQueue';

const PENDING_BADGE_DELAY_MS = 1000;

export interface SyncStatus {
  /** False also when the device has a network but the API does not answer. */
  isOnline: boolean;
  isLive: boolean;
  isSyncing: boolean;
  pendingCount: number;
  refusedCount: number;
  lastSyncedAt: string | null;
  /** True at once offline. Online, true only once a write has waited, so badges do not flicker. */
  isPendingVisible: boolean;
}

export class StatusTracker {
  status: SyncStatus;
  private isQueueOverdue = false;
  private oldestWriteId: string | undefined;
  private overdueTimer: ReturnType<typeof setTimeout> | undefined;
  private readonly changeEvents = createEmitter();
  readonly subscribe = this.changeEvents.subscribe;

  constructor(isOnline: boolean) {
    this.status = {
      isOnline,
      isLive: false,
      isSyncing: false,
      pendingCount: 0,
      refusedCount: 0,
      lastSyncedAt: null,
      isPendingVisible: false,
    };
  }

  update(fields: Partial<Omit<SyncStatus, 'isPendingVisible'>>): void {
    const previous = this.status;
    const next = { ...previous, ...fields };
    // Once shown, the badge stays until the queue is empty.
    next.isPendingVisible =
      next.pendingCount > 0 && (previous.isPendingVisible || !next.isOnline || this.isQueueOverdue);
    this.status = reuseIfEqual(previous, next);
    if (this.status !== previous) this.changeEvents.emit();
  }

  trackQueue({ pending, refused }: QueuedWrites): void {
    const oldestWriteId = pending[0]?.id;
    if (oldestWriteId !== this.oldestWriteId) {
      this.stopOverdueTimer();
      if (oldestWriteId) this.startOverdueTimer(oldestWriteId);
    }
    this.update({ pendingCount: pending.length, refusedCount: refused.length });
  }

  stopOverdueTimer(): void {
    clearTimeout(this.overdueTimer);
    this.oldestWriteId = undefined;
    this.isQueueOverdue = false;
  }

  private startOverdueTimer(writeId: string): void {
    this.oldestWriteId = writeId;
    this.overdueTimer = setTimeout(() => {
      this.isQueueOverdue = true;
      this.update({});
    }, PENDING_BADGE_DELAY_MS);
  }
}
