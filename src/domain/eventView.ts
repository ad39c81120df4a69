import type { Attendee, Event, Item, LoanEntry } from '@/types/models';
import { groupBy, reuseIfEqual } from '@/utils/collections';
import { compareCodeUnits, insertSorted } from '@/utils/sortedList';
import { compareNames, normalizeForSearch } from '@/utils/text';

import { findLastEffectiveEntry } from './loanHistory';
import type { EntryIndex } from './projection/entryIndex';

/** A late sync overwrote a newer handover: the item's latest entry disagrees with its holder. */
export interface HolderConflict {
  itemId: string;
  recordedHolderId: string | null;
  /** The latest entry that is not part of an undone pair. */
  latestEntry: LoanEntry;
}

export interface EventSummary extends Event {
  /** Whether any queued write belongs to the event. */
  isPending: boolean;
}

/** An event's records. The two maps include tombstones. */
export interface EventState extends EntryIndex {
  event: Event;
  itemsById: ReadonlyMap<string, Item>;
  attendeesById: ReadonlyMap<string, Attendee>;
}

/** What screens show of an event: the cached records with the queued writes applied. */
export interface EventView extends EventState {
  /** Without tombstones, by name. */
  items: Item[];
  /** Without tombstones, by name. */
  attendees: Attendee[];
  itemsByLabelCode: ReadonlyMap<string, Item>;
  itemsByHolderId: ReadonlyMap<string, Item[]>;
  /** Names by item id, with the label code added where two items share a name. */
  itemDisplayNames: ReadonlyMap<string, string>;
  /** The event, item, attendee and entry ids that have a queued write. */
  pendingIds: ReadonlySet<string>;
  conflictsByItemId: ReadonlyMap<string, HolderConflict>;
}

function compareItems(left: Item, right: Item): number {
  return compareNames(left.name, right.name) || compareCodeUnits(left.labelCode, right.labelCode);
}

function compareAttendees(left: Attendee, right: Attendee): number {
  return compareNames(left.name, right.name) || compareCodeUnits(left.id, right.id);
}

/** Sorts the records that are not tombstones, comparing only those that have changed. */
function sortRecords<Value extends Item | Attendee>(
  recordsById: ReadonlyMap<string, Value>,
  compare: (left: Value, right: Value) => number,
  previousById?: ReadonlyMap<string, Value>,
  previousList: Value[] = [],
): Value[] {
  if (recordsById === previousById) return previousList;
  const unchanged = previousList.filter((record) => recordsById.get(record.id) === record);
  const changed = [...recordsById.values()].filter(
    (record) => previousById?.get(record.id) !== record && !record.deletedAt,
  );
  return reuseIfEqual(previousList, insertSorted(unchanged, changed, compare));
}

function groupByHolder(items: Item[], previous?: EventView): Map<string, Item[]> {
  const groups = groupBy(items, (item) => item.holderId);
  groups.forEach((group, holderId) => {
    groups.set(holderId, reuseIfEqual(previous?.itemsByHolderId.get(holderId), group));
  });
  return groups;
}

function hasSameItemNames({ itemsById }: EventState, previous: EventState): boolean {
  const isUnchanged = ({ id, name, deletedAt }: Item): boolean => {
    const previousItem = previous.itemsById.get(id);
    return previousItem?.name === name && previousItem.deletedAt === deletedAt;
  };
  return itemsById.size === previous.itemsById.size && [...itemsById.values()].every(isUnchanged);
}

/** A deleted item counts as a duplicate only while it has entries. */
function buildDisplayNames({ itemsById, entriesByItemId }: EventState): Map<string, string> {
  const items = [...itemsById.values()];
  const visibleItems = items.filter((item) => !item.deletedAt || entriesByItemId.has(item.id));
  const displayNames = new Map(items.map((item) => [item.id, item.name]));
  for (const duplicates of groupBy(visibleItems, ({ name }) => normalizeForSearch(name)).values()) {
    if (duplicates.length === 1) continue;
    for (const item of duplicates) displayNames.set(item.id, `${item.name} (${item.labelCode})`);
  }
  return displayNames;
}

function findConflicts(
  items: Item[],
  entriesByItemId: EventView['entriesByItemId'],
): Map<string, HolderConflict> {
  const conflicts = new Map<string, HolderConflict>();
  for (const { id: itemId, holderId, state } of items) {
    const latestEntry = findLastEffectiveEntry(entriesByItemId.get(itemId));
    if (latestEntry && latestEntry.attendeeId !== holderId && state !== 'retired') {
      conflicts.set(itemId, { itemId, recordedHolderId: holderId, latestEntry });
    }
  }
  return conflicts;
}

/** Sorts and indexes `state`. Lists that equal those of `previous` keep their identity. */
export function deriveEventView(
  state: EventState,
  pendingIds: ReadonlySet<string>,
  previous?: EventView,
): EventView {
  const { itemsById, attendeesById, entries, entriesByItemId } = state;
  const items = sortRecords(itemsById, compareItems, previous?.itemsById, previous?.items);
  const attendees = sortRecords(
    attendeesById,
    compareAttendees,
    previous?.attendeesById,
    previous?.attendees,
  );
  return {
    event: reuseIfEqual(previous?.event, {
      ...state.event,
      itemCount: items.length,
      attendeeCount: attendees.length,
      onLoanCount: items.filter((item) => item.state === 'on_loan').length,
    }),
    items,
    attendees,
    entries,
    itemsById,
    attendeesById,
    itemsByLabelCode: new Map(items.map((item) => [item.labelCode, item])),
    itemsByHolderId: groupByHolder(items, previous),
    entriesByItemId,
    itemDisplayNames:
      previous && hasSameItemNames(state, previous)
        ? previous.itemDisplayNames
        : buildDisplayNames(state),
    pendingIds,
    conflictsByItemId: findConflicts(items, entriesByItemId),
  };
}

/** By name. */
export function getHeldItems(view: EventView, attendeeId: string): Item[] {
  return view.itemsByHolderId.get(attendeeId) ?? [];
}

export function findLastEntry(view: EventView, itemId: string): LoanEntry | undefined {
  return view.entriesByItemId.get(itemId)?.at(-1);
}
