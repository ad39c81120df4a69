import { addDays } from 'date-fns/addDays';

import { NO_ENTITLEMENT } from '@/domain/entitlement';
import { BillingError } from '@/platform/billing/billingError';
import type { Billing, StorePlan } from '@/platform/billing/types';
import type { Entitlement, Plan } from '@/types/models';

/**
 * `expiring` is active until tomorrow. `cancelled` and `purchase_failure` have no subscription,
 * and name the outcome of a purchase.
 */
export const FAKE_BILLING_STATES = [
  'active',
  'expiring',
  'expired',
  'never_subscribed',
  'cancelled',
  'purchase_failure',
  'unreachable',
] as const;

type FakeBillingState = (typeof FAKE_BILLING_STATES)[number];

interface FakeBilling extends Billing {
  setState(state: FakeBillingState): void;
}

const PLANS: StorePlan[] = [
  { plan: 'annual', price: 39.99, displayPrice: '$39.99' },
  { plan: 'monthly', price: 4.99, displayPrice: '$4.99' },
];

const PLAN_LENGTH_DAYS: Record<Plan, number> = { monthly: 30, annual: 365 };

function createEntitlement(plan: Plan, remainingDays: number): Entitlement {
  const expiresAt = addDays(Date.now(), remainingDays).toISOString();
  return { active: remainingDays > 0, plan, expiresAt };
}

export function createFakeBilling(
  initialState: FakeBillingState,
  initialPlan: Plan = 'annual',
): FakeBilling {
  let state = initialState;
  let currentPlan = initialPlan;

  function assertReachable(): void {
    if (state === 'unreachable') throw new BillingError('unreachable');
  }

  async function getEntitlement(): Promise<Entitlement> {
    assertReachable();
    if (state === 'active') return createEntitlement(currentPlan, PLAN_LENGTH_DAYS[currentPlan]);
    if (state === 'expiring') return createEntitlement(currentPlan, 1);
    if (state === 'expired') return createEntitlement(currentPlan, -1);
    return NO_ENTITLEMENT;
  }

  return {
    canPurchase: true,
    managementUrl: 'https://apps.apple.com/account/subscriptions',
    getEntitlement,
    restore: getEntitlement,
    async getPlans() {
      assertReachable();
      return PLANS;
    },
    async purchase(plan) {
      assertReachable();
      if (state === 'cancelled') throw new BillingError('cancelled');
      if (state === 'purchase_failure') throw new BillingError('failed');
      state = 'active';
      currentPlan = plan;
      return getEntitlement();
    },
    setState(nextState) {
      state = nextState;
    },
  };
}
