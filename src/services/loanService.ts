import type { Changes, LoanEntryCreate } from '@/types/models';

import { type ApiClient, sendRequest } from './apiClient';
import { isChanges } from './responseValidators';

export function createLoanEntries(
  api: ApiClient,
  eventId: string,
  data: LoanEntryCreate[],
): Promise<Changes> {
  return sendRequest(api, { method: 'post', url: `/events/${eventId}/loans`, data }, isChanges);
}
