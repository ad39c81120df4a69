import type { Account, Entitlement } from '@/types/models';

import { type ApiClient, sendRequest } from './apiClient';
import { hasFields, isNoContent } from './responseValidators';

const isAccount = hasFields('id', 'entitlement');

export function getAccount(client: ApiClient): Promise<Account> {
  return sendRequest(client, { url: '/account' }, isAccount);
}

/** Copies an entitlement to the account, where the later `expiresAt` stands. */
export function updateEntitlement(client: ApiClient, data: Entitlement): Promise<Account> {
  return sendRequest(client, { method: 'put', url: '/account/entitlement', data }, isAccount);
}

export async function deleteAccount(client: ApiClient): Promise<void> {
  await sendRequest(client, { method: 'delete', url: '/account' }, isNoContent);
}
