import type { Item } from '@/types/models';
import { groupBy } from '@/utils/collections';
import { normalizeForSearch } from '@/utils/text';

import type { NewItem } from './rules/itemRules';

/** The stored item that each imported one describes. No stored item is matched twice. */
type ItemMatches = Map<NewItem, Item>;

/** Returns null for a missing serial number, and for a placeholder such as "n/a". */
function getSerialKey({ serial = '' }: NewItem): string | null {
  return /[1-9]/.test(serial) ? normalizeForSearch(serial) : null;
}

function isSameText(left = '', right = ''): boolean {
  return left !== '' && normalizeForSearch(left) === normalizeForSearch(right);
}

/** Gives each candidate that is not in `earlierMatches` an unmatched item with the same key. */
function matchByKey(
  candidates: NewItem[],
  items: Item[],
  earlierMatches: ItemMatches,
  getKey: (item: NewItem) => string | null,
  isCompatible: (candidate: NewItem, item: Item) => boolean = () => true,
): ItemMatches {
  const matches = new Map(earlierMatches);
  const matchedItems = new Set(matches.values());
  const itemsByKey = groupBy(items, getKey);
  for (const candidate of candidates) {
    const key = matches.has(candidate) ? null : getKey(candidate);
    const match = (key === null ? undefined : itemsByKey.get(key))?.find(
      (item) =>
        !matchedItems.has(item) &&
        (candidate.labelCode ?? item.labelCode) === item.labelCode &&
        isCompatible(candidate, item),
    );
    if (!match) continue;
    matches.set(candidate, match);
    matchedItems.add(match);
  }
  return matches;
}

/** Matches by label code, then by serial number, which is unique only within one model. */
export function matchItemsByIdentity(candidates: NewItem[], items: Item[]): ItemMatches {
  const labelMatches = matchByKey(candidates, items, new Map(), (item) => item.labelCode ?? null);
  return matchByKey(
    candidates,
    items,
    labelMatches,
    getSerialKey,
    (candidate, item) =>
      isSameText(candidate.name, item.name) || isSameText(candidate.makeModel, item.makeModel),
  );
}

/** Extends `identityMatches` by name, unless two serial numbers tell the items apart. */
export function matchItemsByName(
  candidates: NewItem[],
  items: Item[],
  identityMatches: ItemMatches,
): ItemMatches {
  return matchByKey(
    candidates,
    items,
    identityMatches,
    ({ name }) => normalizeForSearch(name),
    (candidate, item) => getSerialKey(candidate) === null || getSerialKey(item) === null,
  );
}
