import type { Account, Entitlement } from '@/types/models';

import { type ApiClient, CACHE_CLEARING_CONFIG, sendRequest } from './apiClient';
import { hasFields, isNoContent } from './responseValidators';

const isAccount = hasFields('id', 'entitlement');

export function getAccount(api: ApiClient): Promise<Account> {
  return sendRequest(api, { url: '/account' }, isAccount);
}

/** Copies an entitlement to the account, where the later `expiresAt` stands. */
export function updateEntitlement(api: ApiClient, data: Entitlement): Promise<Account> {
  return sendRequest(api, { method: 'put', url: '/account/entitlement', data }, isAccount);
}

export async function deleteAccount(api: ApiClient): Promise<void> {
  await sendRequest(
    api,
    { method: 'delete', url: '/account', ...CACHE_CLEARING_CONFIG },
    isNoContent,
  );
}
