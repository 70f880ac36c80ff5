import type { Plan } from '@/types/api.gen';

export type PaidPlan = Exclude<Plan, 'free'>;

export interface PlanOffer {
  plan: PaidPlan;
  /** The monthly price, formatted by the store in the buyer's currency. */
  price: string;
}

/** An active subscription. The server verifies `receipt` before it changes the plan. */
export interface Purchase {
  plan: PaidPlan;
  receipt: string;
}

/** The app store's subscriptions. Each method rejects when the store fails or refuses. */
export interface Billing {
  /** Returns the plans on sale. A plan without an offer can only be requested from the operator. */
  getPlans(): Promise<PlanOffer[]>;
  /** Returns null if the user cancels. */
  purchasePlan(plan: PaidPlan): Promise<Purchase | null>;
  /** Asks the store for the account's subscription, and may prompt for its password. Returns null if there is none. */
  restorePurchases(): Promise<Purchase | null>;
  /** Returns the subscription known to this phone with its latest receipt, without a prompt. */
  getStatus(): Promise<Purchase | null>;
}
