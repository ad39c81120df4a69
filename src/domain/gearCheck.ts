import { z } from 'zod';

import type { Item } from '@/types/models';

import { type EventView, getHeldItems } from './eventView';
import { findLastPeriod } from './loanHistory';

const progressSchema = z.object({
  /** When the first item was seen. */
  startedAt: z.iso.datetime().nullable(),
  /** By item id, the item's last checkout or swap entry at the time when it was seen. */
  seenItems: z.record(z.string(), z.string().nullable()),
});

export type GearCheckProgress = z.infer<typeof progressSchema>;

export const EMPTY_PROGRESS: GearCheckProgress = { startedAt: null, seenItems: {} };

/** The groups in display order. Retired items can be ticked, but a check is complete without them. */
export const GEAR_CHECK_GROUPS = ['unseen', 'loaned', 'present', 'retired'] as const;
export type GearCheckGroup = (typeof GEAR_CHECK_GROUPS)[number];
export type GearCheckGroups = Record<GearCheckGroup, Item[]>;

/** Throws if `json` is not stored progress. */
export function parseProgress(json: string): GearCheckProgress {
  return progressSchema.parse(JSON.parse(json));
}

function getLastLoanEntryId(view: EventView, itemId: string): string | null {
  return findLastPeriod(view.entriesByItemId.get(itemId))?.startEntryId ?? null;
}

/** A later loan makes an item unseen. Entry ids are compared because clocks can differ. */
export function isItemSeen(progress: GearCheckProgress, view: EventView, itemId: string): boolean {
  const entryId = progress.seenItems[itemId];
  return entryId !== undefined && entryId === getLastLoanEntryId(view, itemId);
}

export function markItemSeen(
  progress: GearCheckProgress,
  view: EventView,
  itemId: string,
  now: Date,
): GearCheckProgress {
  return {
    startedAt: progress.startedAt ?? now.toISOString(),
    seenItems: { ...progress.seenItems, [itemId]: getLastLoanEntryId(view, itemId) },
  };
}

export function markItemUnseen(progress: GearCheckProgress, itemId: string): GearCheckProgress {
  const seenItems = { ...progress.seenItems };
  delete seenItems[itemId];
  return { ...progress, seenItems };
}

/** Loaned items are ordered by holder, and the other groups by name. */
export function groupGearCheckItems(progress: GearCheckProgress, view: EventView): GearCheckGroups {
  const loaned = view.attendees.flatMap(({ id }) => getHeldItems(view, id));
  const groups: GearCheckGroups = { unseen: [], loaned, present: [], retired: [] };
  for (const item of view.items) {
    if (item.state === 'retired') groups.retired.push(item);
    if (item.state !== 'available') continue;
    groups[isItemSeen(progress, view, item.id) ? 'present' : 'unseen'].push(item);
  }
  return groups;
}
