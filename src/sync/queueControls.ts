import type { GetRandomBytes } from '@/domain/ids';
import type { Operation, QueuedWrite } from '@/domain/writes';
import { getIds } from '@/utils/collections';

import type { LocalStore } from './localStore';
import { buildNewWrite } from './newWrites';

const REOPEN_OPERATION: Operation = { kind: 'updateEvent', fields: { status: 'active' } };

export interface QueueControls {
  /** Sends an event's refused writes again in their original order, after any reopening. */
  resendRefused: (eventId: string, options?: { reopen?: boolean }) => Promise<void>;
  /** Removes a pending or refused write for good. */
  discardWrite: (writeId: string) => Promise<void>;
}

function isReopening({ operation }: QueuedWrite): boolean {
  return operation.kind === 'updateEvent' && operation.fields.status === 'active';
}

export function createQueueControls(
  store: LocalStore,
  getRandomBytes: GetRandomBytes,
): QueueControls {
  const { queue } = store;

  async function resendRefused(eventId: string, reopen: boolean): Promise<void> {
    const isOfEvent = (write: QueuedWrite): boolean => write.eventId === eventId;
    const refusedWrites = queue.snapshot.refused.filter(isOfEvent);
    if (!refusedWrites[0]) return;
    // A reopening that is still pending comes after the refused writes, which is too late.
    if (reopen || queue.snapshot.pending.filter(isOfEvent).some(isReopening)) {
      const event = { id: eventId, name: refusedWrites[0].eventName };
      const write = buildNewWrite(event, REOPEN_OPERATION, getRandomBytes);
      await store.addToQueue(eventId, () => queue.prepend(write));
    }
    await store.cache.events.load(eventId);
    await queue.clearRefusals(getIds(refusedWrites));
    store.announceQueueChange();
  }

  async function discardWrite(writeId: string): Promise<void> {
    await queue.remove([writeId]);
    store.announceQueueChange();
  }

  return {
    resendRefused: (eventId, { reopen = false } = {}) =>
      store.runExclusive(() => resendRefused(eventId, reopen)),
    discardWrite: (writeId) => store.runExclusive(() => discardWrite(writeId)),
  };
}
