import type { Attendee, Item } from '@/types/models';
import { groupBy } from '@/utils/collections';
import { compareNames } from '@/utils/text';

import { buildHeldItem, type HeldItem } from './attendeeLoans';
import { type EventView, getHeldItems, type HolderConflict } from './eventView';
import { filterItems } from './gearList';
import {
  compareStartTimes,
  getDurationMs,
  getHoldingPeriods,
  groupIntoLoans,
  type HoldingPeriod,
} from './loanHistory';

export interface ReportPeriod extends HoldingPeriod {
  item: Item;
  /** The position, from 1, of the period's loan among the item's loans. */
  loanNumber: number;
  durationMs: number;
}

export interface ItemReport {
  item: Item;
  periods: ReportPeriod[];
  loanCount: number;
  totalDurationMs: number;
}

export interface AttendeeReport {
  attendee: Attendee;
  periods: ReportPeriod[];
  /** Distinct items, however often each was borrowed. */
  borrowedItemCount: number;
  heldItemCount: number;
}

interface ReportConflict extends HolderConflict {
  item: Item;
}

export interface EventReport {
  view: EventView;
  generatedAtMs: number;
  loanCount: number;
  totalDurationMs: number;
  outstandingItems: HeldItem[];
  conflicts: ReportConflict[];
  periodsWithNotes: ReportPeriod[];
  /** By name, followed by the deleted items that have a history. */
  itemReports: ItemReport[];
  /** By name, followed by the deleted attendees who have a history. */
  attendeeReports: AttendeeReport[];
}

/** Summarises an event. Open loans are measured up to `nowMs`. */
export function buildReport(view: EventView, nowMs: number): EventReport {
  const itemReports = appendTombstones(view.items, view.itemsById)
    .map((item) => buildItemReport(view, item, nowMs))
    .filter(({ item, periods }) => !item.deletedAt || periods.length > 0);
  const periods = itemReports.flatMap((itemReport) => itemReport.periods);

  return {
    view,
    generatedAtMs: nowMs,
    loanCount: itemReports.reduce((total, { loanCount }) => total + loanCount, 0),
    totalDurationMs: sumDurations(periods),
    outstandingItems: filterItems(view.items, 'on_loan').map((item) => buildHeldItem(view, item)),
    conflicts: view.items.flatMap((item) => {
      const conflict = view.conflictsByItemId.get(item.id);
      return conflict ? { ...conflict, item } : [];
    }),
    periodsWithNotes: periods.filter(({ notes }) => notes.length > 0),
    itemReports,
    attendeeReports: buildAttendeeReports(view, periods),
  };
}

function appendTombstones<Value extends Item | Attendee>(
  liveRecords: readonly Value[],
  recordsById: ReadonlyMap<string, Value>,
): Value[] {
  const tombstones = [...recordsById.values()].filter((record) => record.deletedAt);
  return [...liveRecords, ...tombstones.sort((left, right) => compareNames(left.name, right.name))];
}

function sumDurations(periods: readonly ReportPeriod[]): number {
  return periods.reduce((totalMs, { durationMs }) => totalMs + durationMs, 0);
}

function buildItemReport(view: EventView, item: Item, nowMs: number): ItemReport {
  const loans = groupIntoLoans(getHoldingPeriods(view.entriesByItemId.get(item.id)));
  const periods = loans.flatMap((loan, loanIndex) =>
    loan.periods.map((period) => ({
      item,
      loanNumber: loanIndex + 1,
      durationMs: getDurationMs(period, nowMs),
      ...period,
    })),
  );
  return { item, periods, loanCount: loans.length, totalDurationMs: sumDurations(periods) };
}

function buildAttendeeReports(view: EventView, allPeriods: ReportPeriod[]): AttendeeReport[] {
  const periodsByHolderId = groupBy(allPeriods, (period) => period.holderId);
  return appendTombstones(view.attendees, view.attendeesById)
    .filter((attendee) => !attendee.deletedAt || periodsByHolderId.has(attendee.id))
    .map((attendee) => {
      const periods = (periodsByHolderId.get(attendee.id) ?? []).sort(compareStartTimes);
      return {
        attendee,
        periods,
        borrowedItemCount: new Set(periods.map((period) => period.itemId)).size,
        heldItemCount: getHeldItems(view, attendee.id).length,
      };
    });
}
