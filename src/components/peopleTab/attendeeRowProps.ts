import { getSyncFlags, type SyncFlags } from '@/components/sync/SyncChips';
import { getAttendeeDisplayName, getItemDisplayName } from '@/domain/displayNames';
import { type EventView, getHeldItems } from '@/domain/eventView';
import type { Attendee } from '@/types/models';
import { isShallowEqual, reuseIfEqual } from '@/utils/collections';

/** What a row or a card shows of an attendee. */
export interface AttendeeRowProps extends SyncFlags {
  attendee: Attendee;
  displayName: string;
  itemNames: string[];
}

export function getHeldItemNames(view: EventView, attendee: Attendee): string[] {
  const heldItems = getHeldItems(view, attendee.id);
  return heldItems.map((item) => getItemDisplayName(view, item.id));
}

export function getAttendeeRowProps(
  view: EventView,
  attendee: Attendee,
  refusedIds: ReadonlySet<string>,
): AttendeeRowProps {
  return {
    attendee,
    displayName: getAttendeeDisplayName(view, attendee.id),
    itemNames: getHeldItemNames(view, attendee),
    ...getSyncFlags(view, attendee.id, refusedIds),
  };
}

/** The comparison for `memo`: `itemNames` is rebuilt on each render, so it is compared by value. */
export function areRowPropsEqual(previous: AttendeeRowProps, next: AttendeeRowProps): boolean {
  const itemNames = reuseIfEqual(previous.itemNames, next.itemNames);
  return isShallowEqual(previous, { ...next, itemNames });
}
