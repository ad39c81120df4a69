import type { LoanAction, LoanEntryCreate } from '@/types/models';

import { DomainError } from '../domainError';
import { type EventView, findLastEntry } from '../eventView';
import { normalizeFields } from '../fields';
import { generateId, type GetRandomBytes } from '../ids';
import type { Operation } from '../writes';
import { assertEventActive, assertWithinLimit, requireRecord } from './eventRules';

export interface Handover {
  itemId: string;
  /** The holder that the screen showed; null for a checkout. */
  fromAttendeeId: string | null;
  /** The holder afterwards; null for a check-in. */
  toAttendeeId: string | null;
  note?: string;
}

export interface LoanContext {
  deviceId: string;
  nowMs: number;
  getRandomBytes: GetRandomBytes;
}

interface Transition extends Handover {
  revertsId?: string;
}

export function getLoanAction({ fromAttendeeId, toAttendeeId }: Handover): LoanAction {
  if (toAttendeeId === null) return 'in';
  return fromAttendeeId === null ? 'out' : 'swap';
}

function assertCurrentHolders(view: EventView, handovers: readonly Handover[]): void {
  const movedItemIds = new Set<string>();
  for (const { itemId, fromAttendeeId, toAttendeeId } of handovers) {
    const { holderId } = requireRecord(view.itemsById, itemId);
    if (holderId !== fromAttendeeId || holderId === toAttendeeId || movedItemIds.has(itemId)) {
      throw new DomainError(
        'holder_changed',
        `Item ${itemId} with holderId=${holderId} cannot move from ${fromAttendeeId} to ${toAttendeeId}`,
      );
    }
    movedItemIds.add(itemId);
  }
}

/** The device's time, or just after the item's last entry if the clock is behind that. */
function getHandoverTime(view: EventView, itemId: string, nowMs: number): string {
  const lastEntry = findLastEntry(view, itemId);
  const earliestMs = lastEntry ? Date.parse(lastEntry.at) + 1 : nowMs;
  return new Date(Math.max(nowMs, earliestMs)).toISOString();
}

function buildEntry(
  view: EventView,
  transition: Transition,
  context: LoanContext,
): LoanEntryCreate {
  const { itemId, fromAttendeeId, toAttendeeId, revertsId, note } = transition;
  if (requireRecord(view.itemsById, itemId).state === 'retired') {
    throw new DomainError('item_retired', `Item ${itemId} is retired`);
  }
  if (toAttendeeId) requireRecord(view.attendeesById, toAttendeeId);
  return normalizeFields({
    id: generateId(context.getRandomBytes),
    itemId,
    action: getLoanAction(transition),
    attendeeId: toAttendeeId,
    fromAttendeeId,
    at: getHandoverTime(view, itemId, context.nowMs),
    deviceId: context.deviceId,
    revertsId,
    note,
  });
}

function planEntries(
  view: EventView,
  transitions: readonly Transition[],
  context: LoanContext,
): Operation {
  assertWithinLimit(view, 'entries', transitions.length);
  const records = transitions.map((transition) => buildEntry(view, transition, context));
  return { kind: 'createLoanEntries', records };
}

export function planHandovers(
  view: EventView,
  handovers: readonly Transition[],
  context: LoanContext,
): Operation {
  assertEventActive(view);
  assertCurrentHolders(view, handovers);
  return planEntries(view, handovers, context);
}

function reverseEntry(view: EventView, entryId: string): Transition {
  const entry = view.entries.find(({ id }) => id === entryId);
  if (!entry) throw new DomainError('not_found', `Entry ${entryId} does not exist`);
  const { itemId, attendeeId, fromAttendeeId } = entry;
  if (findLastEntry(view, itemId)?.id !== entryId) {
    throw new DomainError('not_last_entry', `Entry ${entryId} is not the last of item ${itemId}`);
  }
  return { itemId, fromAttendeeId: attendeeId, toAttendeeId: fromAttendeeId, revertsId: entryId };
}

export function planUndo(
  view: EventView,
  entryIds: readonly string[],
  context: LoanContext,
): Operation {
  const transitions = entryIds.map((entryId) => reverseEntry(view, entryId));
  return planHandovers(view, transitions, context);
}

/** Plans the entry that makes the item's holder and its latest entry both name `holderId`. */
export function planConflictResolution(
  view: EventView,
  itemId: string,
  holderId: string | null,
  context: LoanContext,
): Operation {
  assertEventActive(view);
  const conflict = view.conflictsByItemId.get(itemId);
  if (!conflict) throw new DomainError('holder_changed', `Item ${itemId} has no holder conflict`);
  const { recordedHolderId, latestEntry } = conflict;
  const fromAttendeeId = holderId === recordedHolderId ? latestEntry.attendeeId : recordedHolderId;
  return planEntries(view, [{ itemId, fromAttendeeId, toAttendeeId: holderId }], context);
}
