import { useState } from 'react';
import useSWR from 'swr';

import { useEntitlement } from '@/contexts/EntitlementContext';
import { canLend } from '@/domain/entitlement';
import { i18n } from '@/i18n/i18n';
import { BillingError, type BillingFailure } from '@/platform/billing/billingError';
import type { Billing, StorePlan } from '@/platform/billing/types';
import type { Tone } from '@/styles/tokens/colors';
import type { Plan } from '@/types/models';

import { useAsyncAction } from './useAsyncAction';

type PaywallFailure = BillingFailure | 'not_found';

interface PaywallNotice {
  tone: Tone;
  message: string;
}

export interface PaywallState {
  canPurchase: boolean;
  /** Undefined until the store has answered. */
  plans: StorePlan[] | undefined;
  hasPlansError: boolean;
  reloadPlans: () => void;
  selectedPlan: StorePlan | undefined;
  selectPlan: (plan: Plan) => void;
  /** Buys a plan, or restores an earlier purchase. */
  submitRequest: (request: Plan | 'restore') => Promise<void>;
  runningRequest: Plan | 'restore' | null;
  notice: PaywallNotice | null;
}

function describeFailure(failure: PaywallFailure, billing: Billing): PaywallNotice {
  // Where nothing can be bought, the entitlement comes from the account rather than a store.
  const isApiFailure = failure === 'unreachable' && !billing.canPurchase;
  return {
    tone: failure === 'cancelled' ? 'warning' : 'danger',
    message: isApiFailure ? i18n.t('errors.unreachable') : i18n.t(`paywall.failures.${failure}`),
  };
}

export function usePaywall(): PaywallState {
  const { billing, saveEntitlement } = useEntitlement();
  const {
    data: plans,
    isValidating,
    mutate,
  } = useSWR('billing/plans', () => billing.getPlans(), { shouldRetryOnError: false });
  const [chosenPlan, selectPlan] = useState<Plan>('annual');
  const [lastRequest, setLastRequest] = useState<Plan | 'restore' | null>(null);
  const [failure, setFailure] = useState<PaywallFailure | null>(null);

  const { runAction, isRunning, errorMessage } = useAsyncAction(
    async (request: Plan | 'restore') => {
      setLastRequest(request);
      setFailure(null);
      try {
        const entitlement = await (request === 'restore'
          ? billing.restore()
          : billing.purchase(request));
        saveEntitlement(entitlement);
        if (!canLend(entitlement, Date.now())) setFailure('not_found');
      } catch (error) {
        if (!(error instanceof BillingError)) throw error;
        setFailure(error.reason);
      }
    },
  );

  return {
    canPurchase: billing.canPurchase,
    plans,
    hasPlansError: !isValidating && !plans?.length,
    reloadPlans: () => void mutate(),
    selectedPlan: plans?.find(({ plan }) => plan === chosenPlan) ?? plans?.[0],
    selectPlan,
    submitRequest: runAction,
    runningRequest: isRunning ? lastRequest : null,
    notice: errorMessage
      ? { tone: 'danger', message: errorMessage }
      : failure && describeFailure(failure, billing),
  };
}
