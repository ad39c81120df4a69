import type { Changes, LoanEntryCreate } from '@/types/models';

import { type ApiClient, sendRequest } from './apiClient';
import { isChanges } from './responseValidators';

export function createLoanEntries(
  client: ApiClient,
  eventId: string,
  data: LoanEntryCreate[],
): Promise<Changes> {
  return sendRequest(client, { method: 'post', url: `/events/${eventId}/loans`, data }, isChanges);
}
