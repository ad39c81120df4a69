import type { Changes, Item, ItemCreate, ItemUpdate } from '@/types/models';

import { type ApiClient, sendRequest } from './apiClient';
import { isChanges, isList } from './responseValidators';

export function createItems(api: ApiClient, eventId: string, data: ItemCreate[]): Promise<Changes> {
  return sendRequest(api, { method: 'post', url: `/events/${eventId}/items`, data }, isChanges);
}

export function updateItem(
  api: ApiClient,
  eventId: string,
  itemId: string,
  data: ItemUpdate,
): Promise<Changes> {
  const url = `/events/${eventId}/items/${itemId}`;
  return sendRequest(api, { method: 'patch', url, data }, isChanges);
}

export function deleteItem(api: ApiClient, eventId: string, itemId: string): Promise<Changes> {
  const url = `/events/${eventId}/items/${itemId}`;
  return sendRequest(api, { method: 'delete', url }, isChanges);
}

/** Returns the newest item for each of the owner's label codes. */
export function getInventory(api: ApiClient): Promise<Item[]> {
  return sendRequest(api, { url: '/inventory' }, isList);
}
