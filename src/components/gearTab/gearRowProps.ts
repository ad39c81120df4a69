import { getSyncFlags, type SyncFlags } from '@/components/sync/SyncChips';
import { getAttendeeDisplayName, getItemDisplayName } from '@/domain/displayNames';
import type { EventView } from '@/domain/eventView';
import type { Item } from '@/types/models';

/** What a list or table row shows of an item. Each value is stable, so rows can be memoised. */
export interface GearRowProps extends SyncFlags {
  item: Item;
  displayName: string;
  holderName: string;
}

export function getGearRowProps(
  view: EventView,
  item: Item,
  refusedIds: ReadonlySet<string>,
): GearRowProps {
  return {
    item,
    displayName: getItemDisplayName(view, item.id),
    holderName: getAttendeeDisplayName(view, item.holderId),
    ...getSyncFlags(view, item.id, refusedIds),
  };
}
