import type { Attendee, Event, Item, LoanEntry } from '@/types/models';
import { groupBy, reuseIfEqual } from '@/utils/collections';
import { updateSortedList } from '@/utils/sortedList';
import { compareNames } from '@/utils/text';

import type { EventRecords } from './eventRecords';

/** A late sync overwrote a newer handover: the item's latest entry disagrees with its holder. */
export interface HolderConflict {
  itemId: string;
  recordedHolderId: string | null;
  latestEntry: LoanEntry;
}

export interface EventSummary extends Event {
  /** Whether any queued write belongs to the event. */
  isPending: boolean;
}

/** What screens show of an event: the cached records with the queued writes applied. */
export interface EventView extends EventRecords {
  /** Without tombstones, by name. */
  items: Item[];
  /** Without tombstones, by name. */
  attendees: Attendee[];
  /** By `at`, oldest first. */
  entries: LoanEntry[];
  itemsByLabelCode: ReadonlyMap<string, Item>;
  itemsByHolderId: ReadonlyMap<string, Item[]>;
  entriesByItemId: ReadonlyMap<string, LoanEntry[]>;
  /** Names by item id, with the label code added where two items share a name. */
  itemDisplayNames: ReadonlyMap<string, string>;
  /** The event, item, attendee and entry ids that have a queued write. */
  pendingIds: ReadonlySet<string>;
  conflictsByItemId: ReadonlyMap<string, HolderConflict>;
}

function compareIds(left: string, right: string): number {
  return Number(left > right) - Number(left < right);
}

function compareItems(left: Item, right: Item): number {
  return compareNames(left.name, right.name) || compareIds(left.labelCode, right.labelCode);
}

function compareAttendees(left: Attendee, right: Attendee): number {
  return compareNames(left.name, right.name) || compareIds(left.id, right.id);
}

function compareEntries(left: LoanEntry, right: LoanEntry): number {
  return (
    Date.parse(left.at) - Date.parse(right.at) ||
    left.revision - right.revision ||
    compareIds(left.id, right.id)
  );
}

function omitTombstones<Value extends Item | Attendee>(list: Value[], previous?: Value[]): Value[] {
  const liveRecords = list.filter((record) => record.deletedAt === null);
  return reuseIfEqual(previous, liveRecords);
}

function groupEntries(entries: LoanEntry[], previous?: EventView): EventView['entriesByItemId'] {
  if (entries === previous?.entries) return previous.entriesByItemId;
  const groups = groupBy(entries, (entry) => entry.itemId);
  return reuseEqualGroups(groups, previous?.entriesByItemId);
}

function reuseEqualGroups<Value>(
  groups: Map<string, Value[]>,
  previous?: ReadonlyMap<string, Value[]>,
): Map<string, Value[]> {
  groups.forEach((group, key) => groups.set(key, reuseIfEqual(previous?.get(key), group)));
  return groups;
}

/** A deleted item counts as a namesake only while the history still mentions it. */
function buildDisplayNames(
  itemsById: EventView['itemsById'],
  entriesByItemId: EventView['entriesByItemId'],
): Map<string, string> {
  const items = [...itemsById.values()];
  const visibleItems = items.filter((item) => !item.deletedAt || entriesByItemId.has(item.id));
  const displayNames = new Map(items.map((item) => [item.id, item.name]));
  for (const namesakes of groupBy(visibleItems, (item) => item.name.toLowerCase()).values()) {
    if (namesakes.length === 1) continue;
    for (const item of namesakes) displayNames.set(item.id, `${item.name} (${item.labelCode})`);
  }
  return displayNames;
}

function findConflicts(
  items: Item[],
  entriesByItemId: EventView['entriesByItemId'],
): Map<string, HolderConflict> {
  const conflicts = new Map<string, HolderConflict>();
  for (const { id: itemId, holderId, state } of items) {
    const latestEntry = entriesByItemId.get(itemId)?.at(-1);
    if (latestEntry && latestEntry.attendeeId !== holderId && state !== 'retired') {
      conflicts.set(itemId, { itemId, recordedHolderId: holderId, latestEntry });
    }
  }
  return conflicts;
}

/** Sorts and indexes `records`. Lists that equal those of `previous` keep their identity. */
export function deriveEventView(
  records: EventRecords,
  pendingIds: ReadonlySet<string>,
  previous?: EventView,
): EventView {
  const { itemsById, attendeesById, entriesById } = records;
  const items = omitTombstones(
    updateSortedList(itemsById, compareItems, previous?.itemsById, previous?.items),
    previous?.items,
  );
  const attendees = omitTombstones(
    updateSortedList(attendeesById, compareAttendees, previous?.attendeesById, previous?.attendees),
    previous?.attendees,
  );
  const entries = updateSortedList(
    entriesById,
    compareEntries,
    previous?.entriesById,
    previous?.entries,
  );
  const entriesByItemId = groupEntries(entries, previous);
  const itemsByHolderId = groupBy(items, (item) => item.holderId);
  return {
    event: reuseIfEqual(previous?.event, {
      ...records.event,
      itemCount: items.length,
      attendeeCount: attendees.length,
      onLoanCount: items.filter((item) => item.state === 'on_loan').length,
    }),
    items,
    attendees,
    entries,
    itemsById,
    attendeesById,
    entriesById,
    itemsByLabelCode: new Map(items.map((item) => [item.labelCode, item])),
    itemsByHolderId: reuseEqualGroups(itemsByHolderId, previous?.itemsByHolderId),
    entriesByItemId,
    itemDisplayNames: buildDisplayNames(itemsById, entriesByItemId),
    pendingIds,
    conflictsByItemId: findConflicts(items, entriesByItemId),
  };
}

/** Returns an empty string for a null or unknown `attendeeId`. */
export function getAttendeeName(view: EventView, attendeeId: string | null): string {
  return attendeeId === null ? '' : (view.attendeesById.get(attendeeId)?.name ?? '');
}

/** Returns an empty string for an unknown `itemId`. */
export function getItemDisplayName(view: EventView, itemId: string): string {
  return view.itemDisplayNames.get(itemId) ?? '';
}
