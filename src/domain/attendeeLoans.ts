import type { Item } from '@/types/models';

import { type EventView, getHeldItems } from './eventView';
import { findCurrentPeriod, getAttendeePeriods, type HoldingPeriod } from './loanHistory';

export interface HeldItem {
  item: Item;
  /** When the holder received the item; null while that entry has not reached this device. */
  heldSince: string | null;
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

export function buildHeldItem(view: EventView, item: Item): HeldItem {
  const period = findCurrentPeriod(item, view.entriesByItemId.get(item.id));
  return { item, heldSince: period?.startedAt ?? null };
}

export function getAttendeeLoans(view: EventView, attendeeId: string): AttendeeLoans {
  const heldItems = getHeldItems(view, attendeeId).map((item) => buildHeldItem(view, item));
  const earlierLoans = getAttendeePeriods(view.entriesByItemId, attendeeId)
    .flatMap((period) => {
      const item = view.itemsById.get(period.itemId);
      return item && period.endedAt ? { item, period } : [];
    })
    .reverse();
  return { heldItems, earlierLoans };
}
