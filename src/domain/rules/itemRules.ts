import type { Item, ItemCreate, ItemUpdate } from '@/types/models';

import { DomainError } from '../domainError';
import type { EventView } from '../eventView';
import { normalizeFields, pickChangedFields } from '../fields';
import { deriveItemId, generateId, type GetRandomBytes } from '../ids';
import { generateLabelCode } from '../labelCodes';
import type { Operation } from '../writes';
import { assertEventActive, assertWithinLimit, requireRecord } from './eventRules';

export interface NewItem extends Omit<ItemCreate, 'id' | 'labelCode' | 'creationId'> {
  /** Generated if missing. */
  labelCode?: string;
}

function assertNotOnLoan(view: EventView, item: Item): void {
  if (item.state === 'on_loan') throw new DomainError('item_on_loan', `Item ${item.id} is on loan`);
  if (view.conflictsByItemId.has(item.id)) {
    throw new DomainError('holder_conflict', `Item ${item.id} is on loan by its latest entry`);
  }
}

function assertLabelCodesFree(view: EventView, items: ItemCreate[], inventory: Item[]): void {
  const codesInEvent = new Set(view.itemsByLabelCode.keys());
  const codesOfOwner = new Set(inventory.map((item) => item.labelCode));
  for (const { labelCode, reusesLabel } of items) {
    if (codesInEvent.has(labelCode) || (codesOfOwner.has(labelCode) && !reusesLabel)) {
      throw new DomainError('label_code_taken', `labelCode=${labelCode} is in use`);
    }
    codesInEvent.add(labelCode);
  }
}

export function planItemCreation(
  view: EventView,
  newItems: readonly NewItem[],
  inventory: Item[],
  getRandomBytes: GetRandomBytes,
): Operation {
  assertEventActive(view);
  assertWithinLimit(view, 'items', newItems.length);
  const records = newItems.map((newItem) => {
    const { name, category, makeModel, serial, notes, photoId } = newItem;
    const labelCode = newItem.labelCode ?? generateLabelCode(getRandomBytes);
    const id = deriveItemId(view.event.id, labelCode);
    // Until the next pull, a tombstone hides earlier events' items of its label from the inventory.
    const reusesLabel = view.itemsById.has(id) || newItem.reusesLabel;
    return {
      ...normalizeFields({ name, category, makeModel, serial, notes, photoId, reusesLabel }),
      id,
      labelCode,
      // The server tells a resend from adding a deleted item again by this id.
      creationId: generateId(getRandomBytes),
    };
  });
  assertLabelCodesFree(view, records, inventory);
  return { kind: 'createItems', records };
}

/** Returns null if no field changes. */
export function planItemUpdate(
  view: EventView,
  itemId: string,
  update: ItemUpdate,
): Operation | null {
  assertEventActive(view);
  const item = requireRecord(view.itemsById, itemId);
  const fields = pickChangedFields(update, { ...item, isRetired: item.state === 'retired' });
  if (fields?.isRetired) assertNotOnLoan(view, item);
  return fields && { kind: 'updateItem', recordId: itemId, fields };
}

export function planItemDeletion(view: EventView, itemId: string): Operation {
  assertEventActive(view);
  assertNotOnLoan(view, requireRecord(view.itemsById, itemId));
  return { kind: 'deleteItem', recordId: itemId };
}
