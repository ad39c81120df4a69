import type { Changes, Event, EventCreate, EventUpdate } from '@/types/models';

import { type ApiClient, buildIdempotencyHeaders, sendRequest } from './apiClient';
import { isChanges, isList, isNoContent } from './responseValidators';

export function listEvents(api: ApiClient): Promise<Event[]> {
  return sendRequest(api, { url: '/events' }, isList);
}

export function createEvent(api: ApiClient, data: EventCreate): Promise<Changes> {
  return sendRequest(api, { method: 'post', url: '/events', data }, isChanges);
}

export function updateEvent(
  api: ApiClient,
  eventId: string,
  data: EventUpdate,
  idempotencyKey?: string,
): Promise<Changes> {
  const headers = buildIdempotencyHeaders(idempotencyKey);
  return sendRequest(api, { method: 'patch', url: `/events/${eventId}`, data, headers }, isChanges);
}

export async function deleteEvent(api: ApiClient, eventId: string): Promise<void> {
  await sendRequest(api, { method: 'delete', url: `/events/${eventId}` }, isNoContent);
}

/** Returns the event and its records, tombstones included, whose revision is above `since`. */
export function getChanges(api: ApiClient, eventId: string, since: number): Promise<Changes> {
  return sendRequest(api, { url: `/events/${eventId}/changes`, params: { since } }, isChanges);
}
