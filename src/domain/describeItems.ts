import { i18n } from '@/i18n/i18n';

import { type EventView, getItemDisplayName } from './eventView';

/** The display name of a single item, or the count of several. */
export function describeItems(view: EventView, itemIds: readonly string[]): string {
  const [firstId] = itemIds;
  return firstId && itemIds.length === 1
    ? getItemDisplayName(view, firstId)
    : i18n.t('common.itemCount', { count: itemIds.length });
}
