import type { Billing } from '@/platform/billing/types';
import { readStoredSession } from '@/platform/secrets/storedSession';
import type { SecretStore } from '@/platform/secrets/types';
import type { KeyValueStorage } from '@/platform/storage/types';
import { getAccount } from '@/services/accountService';
import type { ApiClient } from '@/services/apiClient';
import { getUserKeyPrefix } from '@/sync/storageKeys';
import type { Entitlement, Plan } from '@/types/models';

import { createFakeBilling, FAKE_BILLING_STATES } from './fakeBilling';

interface Stores {
  storage: KeyValueStorage;
  secretStore: SecretStore;
}

/** `web_app` is `from_account` without a store, as in the production web app. */
export const BILLING_OVERRIDE_STATES = ['from_account', 'web_app', ...FAKE_BILLING_STATES] as const;

export interface BillingOverride {
  state: (typeof BILLING_OVERRIDE_STATES)[number];
  plan?: Plan;
}

async function getOverrideKey({ secretStore }: Stores): Promise<string> {
  const session = await readStoredSession(secretStore);
  if (!session) throw new Error('The billing override requires a stored session.');
  return `${getUserKeyPrefix(session.user.id)}billing-override`;
}

export async function readBillingOverride(stores: Stores): Promise<BillingOverride> {
  const json = await stores.storage.getItem(await getOverrideKey(stores));
  return json === null ? { state: 'from_account' } : JSON.parse(json);
}

export async function writeBillingOverride(
  stores: Stores,
  override: BillingOverride,
): Promise<void> {
  await stores.storage.setItem(await getOverrideKey(stores), JSON.stringify(override));
}

/**
 * The fake store of the running development app. It reports the account's entitlement until a
 * purchase or the dev menu sets a state, which is stored for the user and survives a reload.
 */
export function createDevBilling(api: ApiClient, stores: Stores): Billing {
  const defaultBilling = createFakeBilling('never_subscribed');
  let canPurchase = true;

  async function loadOverriddenBilling(): Promise<Billing | null> {
    const { state, plan } = await readBillingOverride(stores);
    canPurchase = state !== 'web_app';
    return state === 'from_account' || state === 'web_app' ? null : createFakeBilling(state, plan);
  }

  async function getEntitlement(): Promise<Entitlement> {
    const billing = await loadOverriddenBilling();
    return billing ? billing.getEntitlement() : (await getAccount(api)).entitlement;
  }

  return {
    get canPurchase() {
      return canPurchase;
    },
    managementUrl: defaultBilling.managementUrl,
    getEntitlement,
    restore: getEntitlement,
    async getPlans() {
      const billing = (await loadOverriddenBilling()) ?? defaultBilling;
      return billing.getPlans();
    },
    async purchase(plan) {
      const billing = (await loadOverriddenBilling()) ?? defaultBilling;
      const entitlement = await billing.purchase(plan);
      await writeBillingOverride(stores, { state: 'active', plan });
      return entitlement;
    },
  };
}
