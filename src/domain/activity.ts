import { formatDuration } from '@/i18n/formatDuration';
import { i18n } from '@/i18n/i18n';
import type { LoanEntry } from '@/types/models';
import { joinDetails } from '@/utils/text';

import { getAttendeeDisplayName } from './displayNames';
import { type EventView, findLastEntry } from './eventView';
import { findPeriodEndedBy, getDurationMs } from './loanHistory';

const NO_BREAK_SPACE = '\u00a0';

/** "Out to Dana", "In from Dana · 2 h 5 min" or "Swap: Dana → Lee". */
export function describeEntry(view: EventView, entry: LoanEntry): string {
  const names = {
    from: getAttendeeDisplayName(view, entry.fromAttendeeId),
    to: getAttendeeDisplayName(view, entry.attendeeId),
  };
  if (entry.revertsId) return i18n.t(`activity.undoEntry.${entry.action}`, names);

  const endedPeriod =
    entry.action === 'in' && findPeriodEndedBy(view.entriesByItemId.get(entry.itemId), entry.id);
  const duration = endedPeriod && formatDuration(getDurationMs(endedPeriod, Date.parse(entry.at)));
  return joinDetails(
    i18n.t(`activity.entry.${entry.action}`, names),
    duration && duration.replaceAll(' ', NO_BREAK_SPACE),
  );
}

export function isEntryUndone(view: EventView, entry: LoanEntry): boolean {
  const itemEntries = view.entriesByItemId.get(entry.itemId) ?? [];
  return itemEntries.some(({ revertsId }) => revertsId === entry.id);
}

/** Whether `entry` is its item's last handover, and the loan rules would accept its opposite. */
export function canUndoEntry(view: EventView, entry: LoanEntry): boolean {
  const item = view.itemsById.get(entry.itemId);
  if (!item || item.deletedAt || item.state === 'retired') return false;
  if (entry.fromAttendeeId && view.attendeesById.get(entry.fromAttendeeId)?.deletedAt) return false;
  return (
    view.event.status === 'active' &&
    entry.revertsId === null &&
    entry.attendeeId === item.holderId &&
    entry.id === findLastEntry(view, item.id)?.id
  );
}
