import type { LoanEntry } from '@/types/models';
import { groupBy } from '@/utils/collections';
import { compareCodeUnits, insertSorted } from '@/utils/sortedList';

/** Every list is sorted by `at`, oldest first. */
export interface EntryIndex {
  entries: LoanEntry[];
  entriesByItemId: ReadonlyMap<string, LoanEntry[]>;
}

export const EMPTY_ENTRY_INDEX: EntryIndex = { entries: [], entriesByItemId: new Map() };

function compareTimestamps(left: string, right: string): number {
  // UTC timestamps of equal precision sort as text, which is much faster than parsing them.
  const isSameFormat = left.length === right.length && left.endsWith('Z') && right.endsWith('Z');
  return isSameFormat ? compareCodeUnits(left, right) : Date.parse(left) - Date.parse(right);
}

function compareEntries(left: LoanEntry, right: LoanEntry): number {
  return (
    compareTimestamps(left.at, right.at) ||
    left.revision - right.revision ||
    compareCodeUnits(left.id, right.id)
  );
}

/** Returns `index` with `newEntries` added. The lists of other items keep their identity. */
export function insertEntries(index: EntryIndex, newEntries: LoanEntry[]): EntryIndex {
  const { entries, entriesByItemId } = index;
  if (newEntries.length === 0) return { entries, entriesByItemId };
  const groups = new Map(entriesByItemId);
  groupBy(newEntries, (entry) => entry.itemId).forEach((group, itemId) => {
    groups.set(itemId, insertSorted(groups.get(itemId) ?? [], group, compareEntries));
  });
  return { entries: insertSorted(entries, newEntries, compareEntries), entriesByItemId: groups };
}
