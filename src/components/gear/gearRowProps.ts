import type { SyncMarksProps } from '@/components/events/SyncMarks';
import { getAttendeeDisplayName } from '@/domain/attendeeChoices';
import { type EventView, getItemDisplayName } from '@/domain/eventView';
import type { Item } from '@/types/models';

/** What a list or table row shows of an item. Each value is stable, so rows can be memoised. */
export interface GearRowProps extends SyncMarksProps {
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
    isPending: view.pendingIds.has(item.id),
    isRefused: refusedIds.has(item.id),
    hasConflict: view.conflictsByItemId.has(item.id),
  };
}
