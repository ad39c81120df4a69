import type { Changes, Event, EventCreate, EventUpdate } from '@/types/models';

import { type ApiClient, sendRequest } from './apiClient';
import { isChanges, isList, isNoContent } from './responseValidators';

export function listEvents(client: ApiClient): Promise<Event[]> {
  return sendRequest(client, { url: '/events' }, isList);
}

export function createEvent(client: ApiClient, data: EventCreate): Promise<Changes> {
  return sendRequest(client, { method: 'post', url: '/events', data }, isChanges);
}

export function updateEvent(
  client: ApiClient,
  eventId: string,
  data: EventUpdate,
): Promise<Changes> {
  return sendRequest(client, { method: 'patch', url: `/events/${eventId}`, data }, isChanges);
}

export async function deleteEvent(client: ApiClient, eventId: string): Promise<void> {
  await sendRequest(client, { method: 'delete', url: `/events/${eventId}` }, isNoContent);
}

/** Returns the event and its records, tombstones included, whose revision is above `since`. */
export function getChanges(client: ApiClient, eventId: string, since: number): Promise<Changes> {
  return sendRequest(client, { url: `/events/${eventId}/changes`, params: { since } }, isChanges);
}
