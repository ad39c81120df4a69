import { useCallback, useMemo, useState } from 'react';

import type { EventView } from '@/domain/eventView';
import { filterItems, type GearFilter, getItemSearchText } from '@/domain/gearList';
import type { Item } from '@/types/models';

import { useSearch } from './useSearch';

export interface GearSearch {
  query: string;
  setQuery: (query: string) => void;
  filter: GearFilter;
  setFilter: (filter: GearFilter) => void;
  /** The items that match both `query` and `filter`, by name. */
  matches: readonly Item[];
}

export function useGearSearch(view: EventView): GearSearch {
  const [filter, setFilter] = useState<GearFilter>('all');
  const getSearchText = useCallback((item: Item) => getItemSearchText(view, item), [view]);
  const filteredItems = useMemo(() => filterItems(view.items, filter), [view.items, filter]);
  return { ...useSearch(filteredItems, getSearchText), filter, setFilter };
}
