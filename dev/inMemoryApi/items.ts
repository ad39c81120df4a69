import type { Changes, Item, ItemCreate, ItemState, ItemUpdate } from '@/types/models';

import { getOwnedEvents, omitTombstones, type OwnerScope } from './database';
import {
  assertIdUnused,
  type EventDraft,
  getLiveRecord,
  hasChanges,
  runEventTransaction,
} from './eventTransaction';
import { Refusal } from './refusal';

function assertLabelCodeFree(scope: OwnerScope, draft: EventDraft, request: ItemCreate): void {
  const isDuplicate = (item: Item): boolean =>
    item.labelCode === request.labelCode && item.id !== request.id;
  const isTaken =
    [...draft.items.values()].some(isDuplicate) ||
    (!request.reusesLabel &&
      getOwnedEvents(scope).some(({ items }) => omitTombstones(items).some(isDuplicate)));
  if (isTaken) throw new Refusal('label_code_taken', { recordId: request.id });
}

function assertNotOnLoan(item: Item): void {
  if (item.state === 'on_loan') throw new Refusal('item_on_loan', { recordId: item.id });
}

export function putItem(draft: EventDraft, fields: Omit<Item, 'revision' | 'updatedAt'>): Item {
  const item = { ...fields, revision: draft.revision, updatedAt: draft.timestamp };
  draft.items.set(item.id, item);
  return item;
}

function createItem(scope: OwnerScope, draft: EventDraft, request: ItemCreate): Item {
  const { reusesLabel, creationId, ...fields } = request;
  const stored = draft.items.get(fields.id);
  const isResend = creationId ? draft.itemCreationIds.has(creationId) : false;
  if (creationId) draft.itemCreationIds.add(creationId);
  if (stored && (stored.deletedAt === null || isResend)) return stored;
  if (!stored) assertIdUnused(scope, 'items', fields.id);
  assertLabelCodeFree(scope, draft, request);
  return putItem(draft, {
    makeModel: '',
    serial: '',
    notes: '',
    photoId: null,
    ...fields,
    eventId: draft.event.id,
    ownerId: scope.ownerId,
    state: 'available',
    holderId: null,
    createdAt: stored?.createdAt ?? draft.timestamp,
    deletedAt: null,
  });
}

export function createItems(scope: OwnerScope, eventId: string, requests: ItemCreate[]): Changes {
  return runEventTransaction(scope, eventId, (draft) => ({
    items: requests.map((request) => createItem(scope, draft, request)),
  }));
}

function getUpdatedState(item: Item, isRetired: boolean | undefined): ItemState {
  if (isRetired) {
    assertNotOnLoan(item);
    return 'retired';
  }
  return isRetired === false && item.state === 'retired' ? 'available' : item.state;
}

export function updateItem(
  scope: OwnerScope,
  eventId: string,
  itemId: string,
  { isRetired, ...textFields }: ItemUpdate,
): Changes {
  return runEventTransaction(scope, eventId, (draft) => {
    const item = getLiveRecord(draft.items, itemId);
    const fields = { ...textFields, state: getUpdatedState(item, isRetired) };
    return { items: [hasChanges(item, fields) ? putItem(draft, { ...item, ...fields }) : item] };
  });
}

export function deleteItem(scope: OwnerScope, eventId: string, itemId: string): Changes {
  return runEventTransaction(scope, eventId, (draft) => {
    const item = draft.items.get(itemId);
    if (!item) throw new Refusal('not_found', { recordId: itemId });
    if (item.deletedAt) return { items: [item] };
    assertNotOnLoan(item);
    return { items: [putItem(draft, { ...item, deletedAt: draft.timestamp })] };
  });
}

export function getInventory(scope: OwnerScope): Item[] {
  const itemsOldestFirst = getOwnedEvents(scope)
    .flatMap(({ items }) => omitTombstones(items))
    .sort((left, right) => Date.parse(left.createdAt) - Date.parse(right.createdAt));
  return [...new Map(itemsOldestFirst.map((item) => [item.labelCode, item])).values()];
}
