import { i18n } from '@/i18n/i18n';
import type { Event, Item } from '@/types/models';
import { indexById } from '@/utils/collections';
import { compareNames } from '@/utils/text';

import { getAttendeeName } from './displayNames';
import type { EventView } from './eventView';
import type { NewItem } from './rules/itemRules';

/** A reason why the gear with some label code may not be usable. */
export interface ReuseWarning {
  state: 'on_loan' | 'retired';
  eventName: string;
  /** Empty if the item is retired, or its event's records are not on this device. */
  holderName: string;
}

/** Returns the input of `addItems` that brings `item` into another event under the same label. */
export function buildReusedItem(item: Item): NewItem {
  const { name, category, makeModel, serial, notes, photoId, labelCode } = item;
  return { name, category, makeModel, serial, notes, photoId, labelCode, reusesLabel: true };
}

/** Returns the inventory items whose label code is not in `view` yet, by name. */
export function selectReusableItems(view: EventView, inventory: readonly Item[]): Item[] {
  return inventory
    .filter((item) => !view.itemsByLabelCode.has(item.labelCode))
    .sort((left, right) => compareNames(left.name, right.name));
}

/**
 * Returns those of the inventory `items` that event `eventId` used. Without that event's `view`,
 * the result lacks the items that a later event has used as well.
 */
export function selectItemsOfEvent(items: Item[], eventId: string, view?: EventView): Item[] {
  return items.filter(
    (item) => item.eventId === eventId || view?.itemsByLabelCode.has(item.labelCode),
  );
}

/** Adding a retired item to a later event puts it back in service. An open loan never expires. */
function needsWarning(item: Item, newestItem: Item = item): boolean {
  if (item.state !== 'retired') return item.state === 'on_loan';
  return item.id === newestItem.id || Date.parse(item.updatedAt) > Date.parse(newestItem.createdAt);
}

/**
 * Returns the warnings by label code; a loan takes precedence over a retirement. `inventory` holds
 * only the newest item of each code, so the older ones are read from `otherViews`.
 */
export function findReuseWarnings(
  inventory: readonly Item[],
  otherEvents: readonly Event[],
  otherViews: readonly EventView[],
): Map<string, ReuseWarning> {
  const eventsById = indexById(otherEvents);
  const viewsByEventId = new Map(otherViews.map((view) => [view.event.id, view]));
  const newestItems = new Map(inventory.map((item) => [item.labelCode, item]));
  const warnings = new Map<string, ReuseWarning>();

  for (const item of [...inventory, ...otherViews.flatMap((view) => view.items)]) {
    const event = eventsById.get(item.eventId);
    if (!event || !needsWarning(item, newestItems.get(item.labelCode))) continue;
    if (warnings.get(item.labelCode)?.state === 'on_loan') continue;
    const view = viewsByEventId.get(event.id);
    warnings.set(item.labelCode, {
      state: item.state === 'retired' ? 'retired' : 'on_loan',
      eventName: event.name,
      holderName: view ? getAttendeeName(view, item.holderId) : '',
    });
  }
  return warnings;
}

export function describeReuseWarning({ state, eventName, holderName }: ReuseWarning): string {
  return i18n.t(`myGear.warning.${holderName ? 'onLoanTo' : state}`, { eventName, holderName });
}
