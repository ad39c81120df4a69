import type { Item, ItemState } from '@/types/models';
import { compareCodeUnits } from '@/utils/sortedList';
import { compareNames } from '@/utils/text';

import { getAttendeeName } from './displayNames';
import type { EventView } from './eventView';

export const GEAR_FILTERS = ['all', 'on_loan', 'available', 'retired'] as const;
export type GearFilter = (typeof GEAR_FILTERS)[number];

export const GEAR_COLUMNS = ['name', 'labelCode', 'status'] as const;
type GearColumn = (typeof GEAR_COLUMNS)[number];

export interface GearSort {
  column: GearColumn;
  direction: 'ascending' | 'descending';
}

const STATE_RANKS: Record<ItemState, number> = { on_loan: 0, available: 1, retired: 2 };

export function filterItems(items: readonly Item[], filter: GearFilter): readonly Item[] {
  return filter === 'all' ? items : items.filter((item) => item.state === filter);
}

export function getItemSearchText(view: EventView, item: Item): string {
  const holderName = getAttendeeName(view, item.holderId);
  return [item.name, item.makeModel, item.labelCode, item.serial, holderName].join(' ');
}

function compareStatuses(view: EventView, left: Item, right: Item): number {
  return (
    STATE_RANKS[left.state] - STATE_RANKS[right.state] ||
    compareNames(getAttendeeName(view, left.holderId), getAttendeeName(view, right.holderId))
  );
}

/** `items` must be in name order, as the view lists them; that order breaks ties. */
export function sortItems(view: EventView, items: readonly Item[], sort: GearSort): Item[] {
  const sortedItems = [...items];
  if (sort.column === 'labelCode') {
    sortedItems.sort((left, right) => compareCodeUnits(left.labelCode, right.labelCode));
  } else if (sort.column === 'status') {
    sortedItems.sort((left, right) => compareStatuses(view, left, right));
  }
  return sort.direction === 'ascending' ? sortedItems : sortedItems.reverse();
}

/** Sorts by `column` in ascending order, or reverses the order if it is already the sort column. */
export function toggleSort(sort: GearSort, column: GearColumn): GearSort {
  const isAscending = sort.column === column && sort.direction === 'ascending';
  return { column, direction: isAscending ? 'descending' : 'ascending' };
}
