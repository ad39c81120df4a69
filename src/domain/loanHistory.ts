import type { Item, LoanEntry } from '@/types/models';

/** The interval during which one attendee held one item. The `end` fields are null while open. */
export interface HoldingPeriod {
  itemId: string;
  holderId: string;
  startEntryId: string;
  startedAt: string;
  /** `startedAt`, parsed once so that sorting thousands of periods is cheap. */
  startedAtMs: number;
  /** The attendee who handed the item over; null if the period starts a loan. */
  previousHolderId: string | null;
  endEntryId: string | null;
  endedAt: string | null;
  endAction: 'in' | 'swap' | null;
  nextHolderId: string | null;
  notes: string[];
}

/** The interval from a checkout to its check-in. Each swap adds a period. */
interface Loan {
  startedAt: string;
  endedAt: string | null;
  periods: HoldingPeriod[];
}

type Interval = Pick<Loan, 'startedAt' | 'endedAt'>;

/** One item's entries by `at`, oldest first, as `view.entriesByItemId.get(itemId)` returns them. */
type ItemEntries = readonly LoanEntry[] | undefined;

/** Removes each entry that the next entry reverts, together with that reverting entry. */
function omitUndonePairs(entries: ItemEntries): LoanEntry[] {
  const effectiveEntries: LoanEntry[] = [];
  for (const entry of entries ?? []) {
    if (entry.revertsId && entry.revertsId === effectiveEntries.at(-1)?.id) {
      effectiveEntries.pop();
    } else {
      effectiveEntries.push(entry);
    }
  }
  return effectiveEntries;
}

/**
 * Returns the last entry that is neither an undo nor undone. An undo is no evidence of the holder:
 * it restores the one that its device saw, which another device may have changed.
 */
export function findLastEffectiveEntry(entries: ItemEntries): LoanEntry | undefined {
  // Every handover calls this for every item.
  const lastEntry = entries?.at(-1);
  if (!lastEntry?.revertsId) return lastEntry;

  const revertedIds = new Set<string>();
  return entries?.findLast(({ id, revertsId }) => {
    if (revertedIds.has(id)) return false;
    if (revertsId) revertedIds.add(revertsId);
    return !revertsId;
  });
}

/**
 * Returns an item's holding periods, oldest first. Only `attendeeId` decides a transition, because
 * `action` and `fromAttendeeId` are stale when two devices recorded entries concurrently.
 */
export function getHoldingPeriods(entries: ItemEntries): HoldingPeriod[] {
  const periods: HoldingPeriod[] = [];
  for (const entry of omitUndonePairs(entries)) {
    const lastPeriod = periods.at(-1);
    const openPeriod = lastPeriod?.endedAt === null ? lastPeriod : undefined;
    const holderId = openPeriod?.holderId ?? null;
    if (entry.attendeeId !== holderId) {
      if (openPeriod) closePeriod(openPeriod, entry);
      if (entry.attendeeId) periods.push(createPeriod(entry, entry.attendeeId, holderId));
    }
    if (entry.note) (openPeriod ?? periods.at(-1))?.notes.push(entry.note);
  }
  return periods;
}

/** Groups one item's holding periods into loans, oldest first. */
export function groupIntoLoans(periods: readonly HoldingPeriod[]): Loan[] {
  const loans: Loan[] = [];
  for (const period of periods) {
    const continuedLoan = period.previousHolderId ? loans.at(-1) : undefined;
    if (continuedLoan) {
      continuedLoan.periods.push(period);
      continuedLoan.endedAt = period.endedAt;
    } else {
      loans.push({ startedAt: period.startedAt, endedAt: period.endedAt, periods: [period] });
    }
  }
  return loans;
}

/** Returns the periods in which an attendee held any item, oldest first. */
export function getAttendeePeriods(
  entriesByItemId: ReadonlyMap<string, readonly LoanEntry[]>,
  attendeeId: string,
): HoldingPeriod[] {
  return [...entriesByItemId.values()]
    .filter((entries) => entries.some((entry) => entry.attendeeId === attendeeId))
    .flatMap(getHoldingPeriods)
    .filter((period) => period.holderId === attendeeId)
    .sort(compareStartTimes);
}

/**
 * Returns the latest period of the item's recorded holder, or null if it has no holder. In a holder
 * conflict, a later entry has ended that period.
 */
export function findCurrentPeriod(
  item: Pick<Item, 'holderId'>,
  entries: ItemEntries,
): HoldingPeriod | null {
  if (!item.holderId) return null;
  return getHoldingPeriods(entries).findLast(({ holderId }) => holderId === item.holderId) ?? null;
}

/** Returns the item's latest period, open or ended; its `holderId` is the last holder. */
export function findLastPeriod(entries: ItemEntries): HoldingPeriod | null {
  return getHoldingPeriods(entries).at(-1) ?? null;
}

/** Returns the period that the check-in or swap `entryId` ended; null if undone or redundant. */
export function findPeriodEndedBy(entries: ItemEntries, entryId: string): HoldingPeriod | null {
  return getHoldingPeriods(entries).find(({ endEntryId }) => endEntryId === entryId) ?? null;
}

/** Returns the length of a period or loan. An open one is measured up to `nowMs`. */
export function getDurationMs({ startedAt, endedAt }: Interval, nowMs: number): number {
  // Another device's clock can be ahead of `nowMs`.
  return Math.max(0, (endedAt ? Date.parse(endedAt) : nowMs) - Date.parse(startedAt));
}

export function getTotalDurationMs(intervals: readonly Interval[], nowMs: number): number {
  return intervals.reduce((totalMs, interval) => totalMs + getDurationMs(interval, nowMs), 0);
}

export function compareStartTimes(left: HoldingPeriod, right: HoldingPeriod): number {
  return left.startedAtMs - right.startedAtMs;
}

function createPeriod(
  entry: LoanEntry,
  holderId: string,
  previousHolderId: string | null,
): HoldingPeriod {
  return {
    itemId: entry.itemId,
    holderId,
    startEntryId: entry.id,
    startedAt: entry.at,
    startedAtMs: Date.parse(entry.at),
    previousHolderId,
    endEntryId: null,
    endedAt: null,
    endAction: null,
    nextHolderId: null,
    notes: [],
  };
}

function closePeriod(period: HoldingPeriod, entry: LoanEntry): void {
  period.endEntryId = entry.id;
  period.endedAt = entry.at;
  period.endAction = entry.attendeeId ? 'swap' : 'in';
  period.nextHolderId = entry.attendeeId;
}
