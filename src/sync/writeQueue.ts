import type { QueuedWrite, Refusal, RefusedWrite } from '@/domain/writes';
import type { KeyValueStorage } from '@/platform/storage/types';
import { getIds, indexById, isShallowEqual, reuseIfEqual } from '@/utils/collections';
import { compareCodeUnits } from '@/utils/sortedList';

import { StorageTable } from './storageTable';

/** Queued writes cannot be pulled again, so raising this needs a migration of the stored ones. */
const QUEUE_FORMAT_VERSION = 1;

export type NewWrite = Omit<QueuedWrite, 'sequence'>;

/** Both lists are in queue order. */
export interface QueuedWrites {
  pending: QueuedWrite[];
  refused: RefusedWrite[];
}

interface StoredRefusal extends Refusal {
  /** The id of the refused write. */
  id: string;
}

// Two tabs can assign the same sequence at the same moment; the id orders those writes.
function compareWrites(left: QueuedWrite, right: QueuedWrite): number {
  return left.sequence - right.sequence || compareCodeUnits(left.id, right.id);
}

/**
 * The durable queue. Each write has an immutable key of its own, and a refusal is a second key,
 * so no crash and no other tab can overwrite a write.
 */
export class WriteQueue {
  snapshot: QueuedWrites = { pending: [], refused: [] };
  private writes: QueuedWrite[] = [];
  private refusals = new Map<string, StoredRefusal>();
  private readonly writeTable: StorageTable<QueuedWrite>;
  private readonly refusalTable: StorageTable<StoredRefusal>;

  constructor(storage: KeyValueStorage, keyPrefix: string) {
    this.writeTable = new StorageTable(storage, `${keyPrefix}writes/`, QUEUE_FORMAT_VERSION);
    this.refusalTable = new StorageTable(storage, `${keyPrefix}refusals/`, QUEUE_FORMAT_VERSION);
  }

  /**
   * Catches up with storage, reading only the writes that are not in memory. Writes that another
   * tab has removed stay in the snapshot until `beforeRemoval` has resolved.
   */
  async reload(beforeRemoval: (writes: QueuedWrite[]) => Promise<void>): Promise<void> {
    const storedIds = new Set(await this.writeTable.listIds());
    await beforeRemoval(this.writes.filter((write) => !storedIds.has(write.id)));
    const knownWrites = this.writes.filter((write) => storedIds.has(write.id));
    knownWrites.forEach((write) => storedIds.delete(write.id));
    const newWrites = await this.writeTable.getMany([...storedIds]);
    this.refusals = indexById(await this.refusalTable.getAll());
    this.setWrites(knownWrites.concat(newWrites).sort(compareWrites));
  }

  /** Whether storage holds exactly the writes and refusals that are in memory. */
  async matchesStorage(): Promise<boolean> {
    const [writeIds, refusalIds] = await Promise.all([
      this.writeTable.listIds(),
      this.refusalTable.listIds(),
    ]);
    return (
      isShallowEqual(writeIds.sort(), getIds(this.writes).sort()) &&
      isShallowEqual(refusalIds.sort(), [...this.refusals.keys()].sort())
    );
  }

  /** Stores all of `newWrites` at the end of the queue, or none. */
  async append(newWrites: readonly NewWrite[]): Promise<void> {
    const firstSequence = (this.writes.at(-1)?.sequence ?? 0) + 1;
    const writes = newWrites.map((write, index) => ({ ...write, sequence: firstSequence + index }));
    try {
      for (const write of writes) await this.writeTable.set(write.id, write);
    } catch (error) {
      await this.writeTable.remove(getIds(writes));
      throw error;
    }
    this.writes = this.writes.concat(writes);
    this.snapshot = { ...this.snapshot, pending: this.snapshot.pending.concat(writes) };
  }

  async prepend(newWrite: NewWrite): Promise<void> {
    const write = { ...newWrite, sequence: (this.writes[0]?.sequence ?? 0) - 1 };
    await this.writeTable.set(write.id, write);
    this.setWrites([write, ...this.writes]);
  }

  async remove(writeIds: readonly string[]): Promise<void> {
    await this.writeTable.remove(writeIds);
    const removedIds = new Set(writeIds);
    this.setWrites(this.writes.filter((write) => !removedIds.has(write.id)));
    // Removed second: a write without its refusal would be sent again.
    await this.clearRefusals(writeIds.filter((id) => this.refusals.has(id)));
  }

  async markRefused(writeId: string, refusal: Refusal): Promise<void> {
    const storedRefusal = { ...refusal, id: writeId };
    await this.refusalTable.set(writeId, storedRefusal);
    this.refusals.set(writeId, storedRefusal);
    this.setWrites(this.writes);
  }

  /** Makes refused writes pending again, at their original positions. */
  async clearRefusals(writeIds: readonly string[]): Promise<void> {
    await this.refusalTable.remove(writeIds);
    writeIds.forEach((id) => this.refusals.delete(id));
    this.setWrites(this.writes);
  }

  private setWrites(writes: QueuedWrite[]): void {
    const previous = this.snapshot;
    const previouslyRefused = indexById(previous.refused);
    const pending: QueuedWrite[] = [];
    const refused: RefusedWrite[] = [];
    for (const write of writes) {
      const refusal = this.refusals.get(write.id);
      if (refusal) refused.push(previouslyRefused.get(write.id) ?? { ...write, refusal });
      else pending.push(write);
    }
    this.writes = writes;
    this.snapshot = reuseIfEqual(previous, {
      pending: reuseIfEqual(previous.pending, pending),
      refused: reuseIfEqual(previous.refused, refused),
    });
  }
}
