import { Platform } from 'react-native';

import type { ApiClient } from '@/services/apiClient';

import { BillingError } from './billingError';
import type { Billing } from './types';

const MANAGEMENT_URL = Platform.select({
  ios: 'https://apps.apple.com/account/subscriptions',
  default: 'https://play.google.com/store/account/subscriptions',
});

function rejectAsUnreachable(): Promise<never> {
  return Promise.reject(new BillingError('unreachable'));
}

/** No store billing is integrated, so the store is always unreachable. */
export function createBilling(_api: ApiClient): Billing {
  return {
    canPurchase: true,
    managementUrl: MANAGEMENT_URL,
    getPlans: rejectAsUnreachable,
    purchase: rejectAsUnreachable,
    restore: rejectAsUnreachable,
    getEntitlement: rejectAsUnreachable,
  };
}
