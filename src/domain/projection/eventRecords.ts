import type { Attendee, Changes, Event, Item, LoanEntry } from '@/types/models';

/** An event and its records, tombstones included. */
export interface EventRecords {
  event: Event;
  itemsById: ReadonlyMap<string, Item>;
  attendeesById: ReadonlyMap<string, Attendee>;
  entriesById: ReadonlyMap<string, LoanEntry>;
}

export function mergeByRevision<Value extends { id: string; revision: number }>(
  current: ReadonlyMap<string, Value> = new Map(),
  incoming: readonly Value[],
): ReadonlyMap<string, Value> {
  let merged: Map<string, Value> | undefined;
  for (const record of incoming) {
    const known = (merged ?? current).get(record.id);
    if (known && known.revision >= record.revision) continue;
    merged ??= new Map(current);
    merged.set(record.id, record);
  }
  return merged ?? current;
}

/** The higher revision of each record wins. Whatever did not change keeps its identity. */
export function mergeChanges(records: EventRecords | undefined, changes: Changes): EventRecords {
  const hasNewestEvent = records && records.event.revision >= changes.event.revision;
  return {
    event: hasNewestEvent ? records.event : changes.event,
    itemsById: mergeByRevision(records?.itemsById, changes.items),
    attendeesById: mergeByRevision(records?.attendeesById, changes.attendees),
    entriesById: mergeByRevision(records?.entriesById, changes.loans),
  };
}
