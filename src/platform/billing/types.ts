import type { Entitlement, Plan } from '@/types/models';

export interface StorePlan {
  plan: Plan;
  /** In the store's currency. Used only to compare plans. */
  price: number;
  /** The price as the store formats it, such as "$39.99". */
  displayPrice: string;
}

/** The app store's subscriptions. Each method rejects with a `BillingError`. */
export interface Billing {
  /** False in the web app, which can read a subscription but cannot sell one. */
  canPurchase: boolean;
  /** The store's page for changing or cancelling a subscription, where this device has one. */
  managementUrl: string | null;
  getPlans(): Promise<StorePlan[]>;
  purchase(plan: Plan): Promise<Entitlement>;
  restore(): Promise<Entitlement>;
  getEntitlement(): Promise<Entitlement>;
}
