import { selectNewestPerLabel } from '@/domain/inventory';
import { mergeByRevision } from '@/domain/projection/eventRecords';
import type { KeyValueStorage } from '@/platform/storage/types';
import type { Item } from '@/types/models';
import { groupBy, indexById, isShallowEqual, reuseIfEqual } from '@/utils/collections';

import { CACHE_FORMAT_VERSION, StorageTable } from './storageTable';

/** Label codes are random, so their first character spreads the items evenly over 32 keys. */
function groupIntoBuckets(items: readonly Item[]): Map<string, Item[]> {
  return groupBy(items, (item) => item.labelCode.charAt(0));
}

/** The newest item of each of the owner's label codes. It is read from storage on first use. */
export class InventoryCache {
  items: Item[] = [];
  private storedBuckets: Map<string, Item[]> | undefined;
  private readonly bucketTable: StorageTable<Item[]>;

  constructor(storage: KeyValueStorage, keyPrefix: string) {
    this.bucketTable = new StorageTable(storage, keyPrefix, CACHE_FORMAT_VERSION);
  }

  async load(): Promise<void> {
    if (this.storedBuckets) return;
    this.items = (await this.bucketTable.getAll()).flat();
    this.storedBuckets = groupIntoBuckets(this.items);
  }

  async merge(changedItems: readonly Item[]): Promise<void> {
    if (changedItems.length === 0) return;
    await this.load();
    const itemsById = mergeByRevision(indexById(this.items), changedItems);
    this.items = reuseIfEqual(this.items, selectNewestPerLabel([...itemsById.values()]));
  }

  async replace(items: readonly Item[]): Promise<void> {
    await this.load();
    const previous = indexById(this.items);
    const reusedItems = items.map((item) => reuseIfEqual(previous.get(item.id), item));
    this.items = reuseIfEqual(this.items, reusedItems);
  }

  async storeChangedBuckets(): Promise<void> {
    const { storedBuckets } = this;
    if (!storedBuckets) return;
    const buckets = groupIntoBuckets(this.items);
    for (const bucketId of new Set([...storedBuckets.keys(), ...buckets.keys()])) {
      const items = buckets.get(bucketId) ?? [];
      if (isShallowEqual(items, storedBuckets.get(bucketId) ?? [])) continue;
      await this.bucketTable.set(bucketId, items);
      storedBuckets.set(bucketId, items);
    }
  }
}
