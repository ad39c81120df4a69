import type { Item } from '@/types/models';

import type { EventView } from './eventView';
import { findCurrentPeriod, getAttendeePeriods, type HoldingPeriod } from './loanHistory';

export interface HeldItem {
  item: Item;
  /** Null while the entry that lent the item has not reached this device. */
  startedAt: string | null;
}

export interface EarlierLoan {
  item: Item;
  period: HoldingPeriod;
}

export interface AttendeeLoans {
  /** By name. */
  heldItems: HeldItem[];
  /** Newest first. */
  earlierLoans: EarlierLoan[];
}

export function getAttendeeLoans(view: EventView, attendeeId: string): AttendeeLoans {
  const heldItems = (view.itemsByHolderId.get(attendeeId) ?? []).map((item) => ({
    item,
    startedAt: findCurrentPeriod(item, view.entriesByItemId.get(item.id))?.startedAt ?? null,
  }));
  const earlierLoans = getAttendeePeriods(view.entriesByItemId, attendeeId)
    .flatMap((period) => {
      const item = view.itemsById.get(period.itemId);
      return item && period.endedAt ? { item, period } : [];
    })
    .reverse();
  return { heldItems, earlierLoans };
}
