import type { Changes, Item, ItemCreate, ItemUpdate } from '@/types/models';

import { type ApiClient, sendRequest } from './apiClient';
import { isChanges, isList } from './responseValidators';

export function createItems(
  client: ApiClient,
  eventId: string,
  data: ItemCreate[],
): Promise<Changes> {
  return sendRequest(client, { method: 'post', url: `/events/${eventId}/items`, data }, isChanges);
}

export function updateItem(
  client: ApiClient,
  eventId: string,
  itemId: string,
  data: ItemUpdate,
): Promise<Changes> {
  const url = `/events/${eventId}/items/${itemId}`;
  return sendRequest(client, { method: 'patch', url, data }, isChanges);
}

export function deleteItem(client: ApiClient, eventId: string, itemId: string): Promise<Changes> {
  const url = `/events/${eventId}/items/${itemId}`;
  return sendRequest(client, { method: 'delete', url }, isChanges);
}

/** Returns the newest item for each of the owner's label codes. */
export function getInventory(client: ApiClient): Promise<Item[]> {
  return sendRequest(client, { url: '/inventory' }, isList);
}
