import type { AttendeeCreate, AttendeeUpdate, Changes } from '@/types/models';

import { type ApiClient, buildIdempotencyHeaders, sendRequest } from './apiClient';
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
  idempotencyKey?: string,
): Promise<Changes> {
  const url = `/events/${eventId}/attendees/${attendeeId}`;
  const headers = buildIdempotencyHeaders(idempotencyKey);
  return sendRequest(api, { method: 'patch', url, data, headers }, isChanges);
}

export function deleteAttendee(
  api: ApiClient,
  eventId: string,
  attendeeId: string,
  idempotencyKey?: string,
): Promise<Changes> {
  const url = `/events/${eventId}/attendees/${attendeeId}`;
  const headers = buildIdempotencyHeaders(idempotencyKey);
  return sendRequest(api, { method: 'delete', url, headers }, isChanges);
}
