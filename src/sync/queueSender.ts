import { getAffectedIds, type Refusal } from '@/domain/writes';
import type { ApiClient } from '@/services/apiClient';
import { ApiRequestError } from '@/services/apiProblem';
import { getIds } from '@/utils/collections';

import { type Batch, buildBatch } from './batching';
import type { ReportFailure } from './failureReporter';
import type { LocalStore } from './localStore';
import type { Puller } from './puller';
import { sendOperation } from './sendOperation';

/** Sends the head of the queue, and records the server's answer. */
export class QueueSender {
  private canMergeWrites = true;

  constructor(
    private readonly api: ApiClient,
    private readonly store: LocalStore,
    private readonly puller: Puller,
    private readonly reportFailure: ReportFailure,
  ) {}

  hasWork(): boolean {
    return this.store.queue.snapshot.pending.length > 0;
  }

  /** Rejects, leaving the queue unchanged, unless the server accepts or refuses the request. */
  sendNext(): Promise<void> {
    const { store } = this;
    return store.runRequest(async () => {
      // Another tab may have sent these writes while this one waited for the lock.
      if (!(await store.queue.matchesStorage()))
        await store.runExclusive(() => store.reloadQueue());
      const [first, ...following] = store.queue.snapshot.pending;
      if (!first) return;
      const batch = buildBatch(first, this.canMergeWrites ? following : []);
      try {
        await this.sendBatch(batch);
      } catch (error) {
        if (!(error instanceof ApiRequestError) || error.problem.kind !== 'refused') throw error;
        this.reportFailure(error);
        const { code, recordId } = error.problem;
        await this.handleRefusal(batch, { code, recordId });
      }
    });
  }

  private async sendBatch(batch: Batch): Promise<void> {
    const { eventId, operation, writes } = batch;
    const { kind } = operation;
    const changes = await sendOperation(this.api, batch);
    if (changes) await this.puller.rebuildIfRolledBack(changes.event);
    await this.store.acknowledge({ eventId, kind, changes, writeIds: getIds(writes) });
    this.canMergeWrites = true;
    if (kind === 'deleteEvent' || kind === 'deleteItem') this.puller.requestInventory();
  }

  private async handleRefusal({ eventId, writes }: Batch, refusal: Refusal): Promise<void> {
    const { store } = this;
    const refusedWrite = writes.find(
      (write) => writes.length === 1 || getAffectedIds(write).some((id) => id === refusal.recordId),
    );
    // Writes go singly until one is accepted. That finds the refused write if the server named no
    // record, and avoids uploading a closed event's whole queue again for each of its writes.
    this.canMergeWrites = false;
    if (!refusedWrite) return;
    await store.runExclusive(() =>
      store.addToQueue(eventId, () => store.queue.markRefused(refusedWrite.id, refusal)),
    );
    // The device's rules allowed the write, so its copy of the event is probably out of date.
    this.puller.requestEvent(eventId);
  }
}
