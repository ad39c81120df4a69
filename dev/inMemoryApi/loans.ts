import type { Changes, Item, LoanEntry, LoanEntryCreate } from '@/types/models';

import { putAttendee } from './attendees';
import type { OwnerScope } from './database';
import { assertIdUnused, type EventDraft, runEventTransaction } from './eventTransaction';
import { putItem } from './items';
import { Refusal } from './refusal';

function hasValidReferences(draft: EventDraft, request: LoanEntryCreate): boolean {
  const { itemId, attendeeId, fromAttendeeId, revertsId } = request;
  return (
    [attendeeId, fromAttendeeId].every((id) => id === null || draft.attendees.has(id)) &&
    (!revertsId || draft.loans.get(revertsId)?.itemId === itemId)
  );
}

/** A late entry from an offline device restores a deleted item and a deleted new holder. */
function setHolder(draft: EventDraft, item: Item, holderId: string | null): void {
  const holder = holderId === null ? undefined : draft.attendees.get(holderId);
  if (holder?.deletedAt) putAttendee(draft, { ...holder, deletedAt: null });
  const stateWithoutHolder = item.state === 'retired' ? 'retired' : 'available';
  const state = holder ? 'on_loan' : stateWithoutHolder;
  putItem(draft, { ...item, holderId, state, deletedAt: null });
}

function createLoanEntry(
  scope: OwnerScope,
  draft: EventDraft,
  request: LoanEntryCreate,
): LoanEntry {
  const recordId = request.id;
  const item = draft.items.get(request.itemId);
  assertIdUnused(scope, 'loans', recordId);
  if (!item || !hasValidReferences(draft, request)) throw new Refusal('not_found', { recordId });
  if (item.state === 'retired' && request.action !== 'in')
    throw new Refusal('item_retired', { recordId });
  setHolder(draft, item, request.attendeeId);
  const entry = {
    revertsId: null,
    note: '',
    ...request,
    eventId: draft.event.id,
    recordedAt: draft.timestamp,
    revision: draft.revision,
  };
  draft.loans.set(entry.id, entry);
  return entry;
}

export function createLoanEntries(
  scope: OwnerScope,
  eventId: string,
  requests: LoanEntryCreate[],
): Changes {
  return runEventTransaction(scope, eventId, (draft) => {
    const loans = requests.map(
      (request) => draft.loans.get(request.id) ?? createLoanEntry(scope, draft, request),
    );
    return {
      loans,
      items: loans.flatMap(({ itemId }) => draft.items.get(itemId) ?? []),
      attendees: [...draft.attendees.values()].filter(
        ({ revision }) => revision === draft.revision,
      ),
    };
  });
}
