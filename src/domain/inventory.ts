import type { Item } from '@/types/models';

/**
 * Returns the most recently added item of each label code, without tombstones.
 * Of two items with the same `createdAt`, the earlier one in `items` is selected.
 */
export function selectNewestPerLabel(items: readonly Item[]): Item[] {
  const itemsByLabelCode = new Map<string, Item>();
  for (const item of items) {
    const selected = itemsByLabelCode.get(item.labelCode);
    const isNewest = !selected || Date.parse(item.createdAt) > Date.parse(selected.createdAt);
    if (isNewest && !item.deletedAt) itemsByLabelCode.set(item.labelCode, item);
  }
  return [...itemsByLabelCode.values()];
}
