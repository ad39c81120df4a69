import type { Item } from '@/types/models';

import { type EventView, findLastEntry } from './eventView';

/** Lists the items on loan, to `holderId` or else to anyone, with the latest handover first. */
export function listLoanedItems(view: EventView, holderId?: string): Item[] {
  return view.items
    .filter((item) => (holderId ? item.holderId === holderId : item.state === 'on_loan'))
    .map((item) => {
      const lastEntry = findLastEntry(view, item.id);
      return { item, handoverMs: Date.parse(lastEntry?.at ?? item.updatedAt) };
    })
    .sort((left, right) => right.handoverMs - left.handoverMs)
    .map(({ item }) => item);
}

/** Counts how many of `loanedItems`, listed from an earlier view, are no longer on loan. */
export function countReturnedItems(view: EventView, loanedItems: readonly Item[]): number {
  return loanedItems.filter(({ id }) => view.itemsById.get(id)?.state !== 'on_loan').length;
}
