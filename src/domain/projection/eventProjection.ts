import type { LoanEntry } from '@/types/models';
import { getAppendedValues, reuseIfEqual } from '@/utils/collections';

import { deriveEventView, type EventState, type EventView } from '../eventView';
import { getAffectedIds, type QueuedWrite } from '../writes';
import { applyWrites } from './applyWrites';
import { EMPTY_ENTRY_INDEX, insertEntries } from './entryIndex';
import type { EventRecords } from './eventRecords';

/** An event's view, with the inputs that it was derived from. */
export interface EventProjection {
  cachedRecords: EventRecords | undefined;
  cachedState: EventState | undefined;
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

function listEntries(records: EventRecords | undefined): LoanEntry[] {
  return [...(records?.entriesById.values() ?? [])];
}

/** The cache mostly gains entries at its end, and then only those are sorted into the index. */
function indexRecords(records: EventRecords, previous?: EventProjection): EventState {
  const { event, itemsById, attendeesById } = records;
  const entries = listEntries(records);
  const newEntries = getAppendedValues(listEntries(previous?.cachedRecords), entries);
  const entryIndex =
    previous?.cachedState && newEntries
      ? insertEntries(previous.cachedState, newEntries)
      : insertEntries(EMPTY_ENTRY_INDEX, entries);
  return { event, itemsById, attendeesById, ...entryIndex };
}

function extendView(view: EventView, newWrites: QueuedWrite[]): EventView | undefined {
  if (newWrites.length === 0) return view;
  const state = applyWrites(view, newWrites, view.event.ownerId);
  const pendingIds = new Set(view.pendingIds);
  newWrites.flatMap(getAffectedIds).forEach((id) => pendingIds.add(id));
  return state && deriveEventView(state, pendingIds, view);
}

function rebuildView(
  state: EventState,
  writes: readonly QueuedWrite[],
  previous?: EventView,
): EventView {
  const itemsById = reuseEqualRecords(state.itemsById, previous?.itemsById);
  const attendeesById = reuseEqualRecords(state.attendeesById, previous?.attendeesById);
  const pendingIds = new Set(writes.flatMap(getAffectedIds));
  return deriveEventView({ ...state, itemsById, attendeesById }, pendingIds, previous);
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
  if (previous?.view && previous.cachedRecords === cachedRecords) {
    const newWrites = getAppendedValues(previous.writes, writes);
    if (newWrites) return { ...previous, writes, view: extendView(previous.view, newWrites) };
  }
  const cachedState = cachedRecords && indexRecords(cachedRecords, previous);
  const state = applyWrites(cachedState, writes, ownerId);
  const view = state && rebuildView(state, writes, previous?.view);
  return { cachedRecords, cachedState, writes, view };
}
