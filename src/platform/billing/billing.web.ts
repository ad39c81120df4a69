import { getAccount } from '@/services/accountService';
import type { ApiClient } from '@/services/apiClient';
import type { Entitlement } from '@/types/models';

import { BillingError } from './billingError';
import type { Billing } from './types';

/** Reads the copy of the entitlement that the phone stored in the account. */
export function createBilling(api: ApiClient): Billing {
  async function getEntitlement(): Promise<Entitlement> {
    try {
      return (await getAccount(api)).entitlement;
    } catch {
      throw new BillingError('unreachable');
    }
  }

  return {
    canPurchase: false,
    managementUrl: null,
    getPlans: () => Promise.resolve([]),
    purchase: () => Promise.reject(new BillingError('failed')),
    restore: getEntitlement,
    getEntitlement,
  };
}
