import type { Item } from '@/types/models';

import type { Borrower } from '../attendeeChoices';
import type { EventView } from '../eventView';

export const SCANNER_MODES = ['standard', 'quick_lend', 'quick_check_in'] as const;
export type ScannerMode = (typeof SCANNER_MODES)[number];

export interface ScanSettings {
  mode: ScannerMode | 'gear_check';
  /** Used by `quick_lend`, which behaves like `standard` without it. */
  borrower?: Borrower | null;
}

/** Outcomes that need a decision from the user. */
export type ScanPrompt =
  | { kind: 'pick_borrower'; item: Item }
  | { kind: 'return_or_swap'; item: Item }
  | { kind: 'confirm_swap'; item: Item; borrower: Borrower }
  | { kind: 'other_event'; item: Item }
  | { kind: 'unknown_code'; labelCode: string };

/** Outcomes that are applied without a prompt. */
type ScanCommand =
  | { kind: 'lend'; item: Item; borrower: Borrower }
  | { kind: 'check_in'; item: Item }
  | { kind: 'mark_seen'; item: Item };

/** Outcomes that change nothing. */
type ScanRejection =
  | { kind: 'invalid_payload' }
  | { kind: 'event_closed' }
  | { kind: 'item_retired'; item: Item }
  | { kind: 'already_available'; item: Item }
  | { kind: 'already_held'; item: Item };

export type ScanOutcome = ScanPrompt | ScanCommand | ScanRejection;

const HANDOVER_KINDS: ReadonlySet<ScanOutcome['kind']> = new Set([
  'pick_borrower',
  'return_or_swap',
  'confirm_swap',
  'lend',
  'check_in',
]);

export function startsHandover(outcome: ScanOutcome): boolean {
  return HANDOVER_KINDS.has(outcome.kind);
}

function resolveItemScan(item: Item, { mode, borrower }: ScanSettings): ScanOutcome {
  const isOnLoan = item.state === 'on_loan';
  if (mode === 'gear_check') return { kind: isOnLoan ? 'check_in' : 'mark_seen', item };
  if (item.state === 'retired') return { kind: 'item_retired', item };
  if (mode === 'quick_check_in') return { kind: isOnLoan ? 'check_in' : 'already_available', item };
  if (mode === 'quick_lend' && borrower) {
    if (item.holderId === borrower.id) return { kind: 'already_held', item };
    return { kind: isOnLoan ? 'confirm_swap' : 'lend', item, borrower };
  }
  return { kind: isOnLoan ? 'return_or_swap' : 'pick_borrower', item };
}

/** Decides what a scan does. `labelCode` is null for a payload that is not a gear label. */
export function resolveScan(
  labelCode: string | null,
  view: EventView,
  getInventory: () => readonly Item[],
  settings: ScanSettings,
): ScanOutcome {
  if (labelCode === null) return { kind: 'invalid_payload' };

  const isClosed = view.event.status === 'closed';
  const item = view.itemsByLabelCode.get(labelCode);
  if (item) return isClosed ? { kind: 'event_closed' } : resolveItemScan(item, settings);

  const otherItem = getInventory().find(
    (candidate) => candidate.labelCode === labelCode && candidate.eventId !== view.event.id,
  );
  if (otherItem) return { kind: 'other_event', item: otherItem };
  return isClosed ? { kind: 'event_closed' } : { kind: 'unknown_code', labelCode };
}
