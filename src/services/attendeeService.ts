import type { AttendeeCreate, AttendeeUpdate, Changes } from '@/types/models';

import { type ApiClient, sendRequest } from './apiClient';
import { isChanges } from './responseValidators';

export function createAttendees(
  api: ApiClient,
  eventId: string,
  data: AttendeeCreate[],
): Promise<Changes> {
  const url = `/events/${eventId}/attendees`;
  return sendRequest(api, { method: 'post', url, data }, isChanges);
}

export function updateAttendee(
  api: ApiClient,
  eventId: string,
  attendeeId: string,
  data: AttendeeUpdate,
): Promise<Changes> {
  const url = `/events/${eventId}/attendees/${attendeeId}`;
  return sendRequest(api, { method: 'patch', url, data }, isChanges);
}

export function deleteAttendee(
  api: ApiClient,
  eventId: string,
  attendeeId: string,
): Promise<Changes> {
  const url = `/events/${eventId}/attendees/${attendeeId}`;
  return sendRequest(api, { method: 'delete', url }, isChanges);
}
