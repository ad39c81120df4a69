import { useCallback, useState } from 'react';

import type { EventView } from '@/domain/eventView';
import type { Item } from '@/types/models';
import { getIds } from '@/utils/collections';
import { isHandlingSecondTap } from '@/utils/doubleTap';

import { useLoanActions } from './useLoanActions';
import { useLoanGate } from './useLoanGate';
import { type Selection, useSelection } from './useSelection';

export type ItemsHandler = (items: readonly Item[]) => void;

interface GearTableActions extends Selection {
  deselectItems: ItemsHandler;
  /** The items for which the attendee picker is open. */
  itemsToLend: readonly Item[] | null;
  openLendSheet: ItemsHandler;
  closeLendSheet: () => void;
  checkInItems: ItemsHandler;
  checkInAndDeselect: ItemsHandler;
}

/** `toggleId`, `openLendSheet` and `checkInItems` keep their identity, for memoised rows. */
export function useGearTableActions(view: EventView): GearTableActions {
  const selection = useSelection();
  const requireEntitlement = useLoanGate();
  const { checkInItems } = useLoanActions(view);
  const [itemsToLend, setItemsToLend] = useState<readonly Item[] | null>(null);

  const openLendSheet = useCallback(
    (items: readonly Item[]) => {
      // The second click of a double click on Check in lands on Check out.
      if (!isHandlingSecondTap() && requireEntitlement()) setItemsToLend(items);
    },
    [requireEntitlement],
  );

  function deselectItems(items: readonly Item[]): void {
    const removedIds = new Set(getIds(items));
    selection.selectIds([...selection.selectedIds].filter((id) => !removedIds.has(id)));
  }

  async function checkInAndDeselect(items: readonly Item[]): Promise<void> {
    if (await checkInItems(items)) deselectItems(items);
  }

  return {
    ...selection,
    deselectItems,
    itemsToLend,
    openLendSheet,
    closeLendSheet: () => setItemsToLend(null),
    checkInItems,
    checkInAndDeselect,
  };
}
