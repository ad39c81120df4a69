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

/** Returns the gear of `inventory` whose label is on none of `eventItems`. */
export function excludeEventItems(inventory: readonly Item[], eventItems: readonly Item[]): Item[] {
  const eventLabelCodes = new Set(eventItems.map(({ labelCode }) => labelCode));
  return inventory.filter(({ labelCode }) => !eventLabelCodes.has(labelCode));
}
