import type { Changes, Item, ItemCreate, ItemUpdate } from '@/types/models';

import { type ApiClient, buildIdempotencyHeaders, sendRequest } from './apiClient';
import { isChanges, isList } from './responseValidators';

export function createItems(api: ApiClient, eventId: string, data: ItemCreate[]): Promise<Changes> {
  return sendRequest(api, { method: 'post', url: `/events/${eventId}/items`, data }, isChanges);
}

export function updateItem(
  api: ApiClient,
  eventId: string,
  itemId: string,
  data: ItemUpdate,
  idempotencyKey?: string,
): Promise<Changes> {
  const url = `/events/${eventId}/items/${itemId}`;
  const headers = buildIdempotencyHeaders(idempotencyKey);
  return sendRequest(api, { method: 'patch', url, data, headers }, isChanges);
}

export function deleteItem(
  api: ApiClient,
  eventId: string,
  itemId: string,
  idempotencyKey?: string,
): Promise<Changes> {
  const url = `/events/${eventId}/items/${itemId}`;
  const headers = buildIdempotencyHeaders(idempotencyKey);
  return sendRequest(api, { method: 'delete', url, headers }, isChanges);
}

/** Returns the newest item for each of the owner's label codes. */
export function getInventory(api: ApiClient): Promise<Item[]> {
  return sendRequest(api, { url: '/inventory' }, isList);
}
