import type { AttendeeCreate, AttendeeUpdate, Changes } from '@/types/models';

import { type ApiClient, sendRequest } from './apiClient';
import { isChanges } from './responseValidators';

export function createAttendees(
  client: ApiClient,
  eventId: string,
  data: AttendeeCreate[],
): Promise<Changes> {
  const url = `/events/${eventId}/attendees`;
  return sendRequest(client, { method: 'post', url, data }, isChanges);
}

export function updateAttendee(
  client: ApiClient,
  eventId: string,
  attendeeId: string,
  data: AttendeeUpdate,
): Promise<Changes> {
  const url = `/events/${eventId}/attendees/${attendeeId}`;
  return sendRequest(client, { method: 'patch', url, data }, isChanges);
}

export function deleteAttendee(
  client: ApiClient,
  eventId: string,
  attendeeId: string,
): Promise<Changes> {
  const url = `/events/${eventId}/attendees/${attendeeId}`;
  return sendRequest(client, { method: 'delete', url }, isChanges);
}
