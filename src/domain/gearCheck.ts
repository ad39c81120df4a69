import { z } from 'zod';

import type { Item } from '@/types/models';

import type { EventView } from './eventView';
import { findLastPeriod } from './loanHistory';

const progressSchema = z.object({
  /** The time of the first sighting. */
  startedAt: z.iso.datetime().nullable(),
  /** By item id, the item's last checkout or swap entry at the time when it was seen. */
  sightings: z.record(z.string(), z.string().nullable()),
});

export type GearCheckProgress = z.infer<typeof progressSchema>;

export const EMPTY_PROGRESS: GearCheckProgress = { startedAt: null, sightings: {} };

/** The groups in display order. Retired items can be ticked, but a check is complete without them. */
export const GEAR_CHECK_GROUPS = ['unseen', 'loaned', 'present', 'retired'] as const;
export type GearCheckGroup = (typeof GEAR_CHECK_GROUPS)[number];
export type GearCheckGroups = Record<GearCheckGroup, Item[]>;

/** Throws if `json` is not stored progress. */
export function parseProgress(json: string): GearCheckProgress {
  return progressSchema.parse(JSON.parse(json));
}

function getLastLendingId(view: EventView, itemId: string): string | null {
  return findLastPeriod(view.entriesByItemId.get(itemId))?.startEntryId ?? null;
}

/** A later loan voids a sighting. Entry ids are compared because devices' clocks can differ. */
export function isItemSeen(progress: GearCheckProgress, view: EventView, itemId: string): boolean {
  const lendingId = progress.sightings[itemId];
  return lendingId !== undefined && lendingId === getLastLendingId(view, itemId);
}

export function addSighting(
  progress: GearCheckProgress,
  view: EventView,
  itemId: string,
  now: Date,
): GearCheckProgress {
  return {
    startedAt: progress.startedAt ?? now.toISOString(),
    sightings: { ...progress.sightings, [itemId]: getLastLendingId(view, itemId) },
  };
}

export function removeSighting(progress: GearCheckProgress, itemId: string): GearCheckProgress {
  const sightings = { ...progress.sightings };
  delete sightings[itemId];
  return { ...progress, sightings };
}

/** Loaned items are ordered by holder, and the other groups by name. */
export function groupGearCheckItems(progress: GearCheckProgress, view: EventView): GearCheckGroups {
  const loaned = view.attendees.flatMap(({ id }) => view.itemsByHolderId.get(id) ?? []);
  const groups: GearCheckGroups = { unseen: [], loaned, present: [], retired: [] };
  for (const item of view.items) {
    if (item.state === 'retired') groups.retired.push(item);
    if (item.state !== 'available') continue;
    groups[isItemSeen(progress, view, item.id) ? 'present' : 'unseen'].push(item);
  }
  return groups;
}
