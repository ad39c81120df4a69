import { isShallowEqual, reuseIfEqual } from '@/utils/collections';

import { applyWrites } from './applyWrites';
import type { EventRecords } from './eventRecords';
import { deriveEventView, type EventView } from './eventView';
import { getAffectedIds, type QueuedWrite } from './writes';

/** An event's view, with the inputs that it was derived from. */
export interface EventProjection {
  cachedRecords: EventRecords | undefined;
  writes: readonly QueuedWrite[];
  view: EventView | undefined;
}

/** Replaying writes creates equal copies of records; this puts the previous objects back. */
function reuseEqualRecords<Value extends object>(
  records: ReadonlyMap<string, Value>,
  previous?: ReadonlyMap<string, Value>,
): ReadonlyMap<string, Value> {
  if (!previous || records === previous) return records;
  const reused = new Map<string, Value>();
  records.forEach((record, id) => reused.set(id, reuseIfEqual(previous.get(id), record)));
  return reused;
}

function extendView(view: EventView, newWrites: QueuedWrite[]): EventView | undefined {
  if (newWrites.length === 0) return view;
  const records = applyWrites(view, newWrites, view.event.ownerId);
  const pendingIds = new Set(view.pendingIds);
  newWrites.flatMap(getAffectedIds).forEach((id) => pendingIds.add(id));
  return records && deriveEventView(records, pendingIds, view);
}

function rebuildView(
  records: EventRecords,
  writes: readonly QueuedWrite[],
  previous?: EventView,
): EventView {
  const reusedRecords = {
    event: records.event,
    itemsById: reuseEqualRecords(records.itemsById, previous?.itemsById),
    attendeesById: reuseEqualRecords(records.attendeesById, previous?.attendeesById),
    entriesById: reuseEqualRecords(records.entriesById, previous?.entriesById),
  };
  return deriveEventView(reusedRecords, new Set(writes.flatMap(getAffectedIds)), previous);
}

/**
 * Applies an event's queued writes to its cached records. If the queue has only grown since
 * `previous`, just the new writes are applied, so a long offline queue does not slow a handover.
 */
export function projectEvent(
  cachedRecords: EventRecords | undefined,
  writes: readonly QueuedWrite[],
  ownerId: string,
  previous?: EventProjection,
): EventProjection {
  if (
    previous?.view &&
    previous.cachedRecords === cachedRecords &&
    isShallowEqual(previous.writes, writes.slice(0, previous.writes.length))
  ) {
    const view = extendView(previous.view, writes.slice(previous.writes.length));
    return { cachedRecords, writes, view };
  }
  const records = applyWrites(cachedRecords, writes, ownerId);
  return { cachedRecords, writes, view: records && rebuildView(records, writes, previous?.view) };
}
