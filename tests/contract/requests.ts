import type { ApiClient } from '@/services/apiClient';
import { createAttendees } from '@/services/attendeeService';
import { createEvent } from '@/services/eventService';
import { createItems } from '@/services/itemService';
import type { ItemCreate, LoanEntryCreate } from '@/types/models';
import { buildId, buildLabelCode, buildLoanEntry } from '@tests/support/factories';

export function buildItemRequest(fields: Partial<ItemCreate> = {}): ItemCreate {
  return {
    id: buildId(),
    name: '50mm f/1.8',
    category: 'lens',
    labelCode: buildLabelCode(),
    creationId: buildId(),
    ...fields,
  };
}

export function buildLoanRequest(fields: Partial<LoanEntryCreate>): LoanEntryCreate {
  const { eventId, recordedAt, revision, ...request } = buildLoanEntry(fields);
  return request;
}

export async function createEmptyEvent(api: ApiClient) {
  const { event } = await createEvent(api, { id: buildId(), name: 'Spring Coast Workshop' });
  return event.id;
}

/** Creates an event at revision 3, with one available item and two attendees. */
export async function createPopulatedEvent(api: ApiClient) {
  const eventId = await createEmptyEvent(api);
  const item = buildItemRequest();
  const dana = { id: buildId(), name: 'Dana', contact: 'Room 12' };
  const lee = { id: buildId(), name: 'Lee' };
  await createItems(api, eventId, [item]);
  await createAttendees(api, eventId, [dana, lee]);
  const checkout = buildLoanRequest({ itemId: item.id, attendeeId: dana.id });
  return { eventId, item, dana, lee, checkout };
}
