import type { GetRandomBytes } from '@/domain/ids';
import type { Operation, QueuedWrite } from '@/domain/writes';

import type { LocalStore } from './localStore';
import { buildNewWrite } from './newWrites';

const REOPEN_OPERATION: Operation = { kind: 'updateEvent', fields: { status: 'active' } };

export interface QueueControls {
  /** Sends an event's refused writes again in their original order, after any reopening. */
  resendRefused: (eventId: string, options?: { reopen?: boolean }) => Promise<void>;
  dismissRefused: (writeId: string) => Promise<void>;
  discardPending: (writeId: string) => Promise<void>;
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
      await store.changeQueue(eventId, () => queue.prepend(write));
    }
    await store.cache.events.load(eventId);
    await store.changeQueue(eventId, () => queue.clearRefusals(refusedWrites.map(({ id }) => id)));
  }

  function removeWrite(writeId: string): Promise<void> {
    return store.runExclusive(() => store.changeQueue(null, () => queue.remove([writeId])));
  }

  return {
    resendRefused: (eventId, { reopen = false } = {}) =>
      store.runExclusive(() => resendRefused(eventId, reopen)),
    dismissRefused: removeWrite,
    discardPending: removeWrite,
  };
}
