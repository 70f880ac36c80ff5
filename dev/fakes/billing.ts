import type { Billing, Purchase } from '@/services/billing';
import type { KeyValueStorage } from '@/services/storage';

const PURCHASE_KEY = 'dev/sandboxPurchase';
const SLOW_RESPONSE_MS = 4_000;

export const BILLING_OUTCOMES = ['success', 'failure', 'cancel', 'slow'] as const;

export interface FakeBilling extends Billing {
  /** How the next purchases and restores end. `slow` succeeds after a delay. */
  outcome: (typeof BILLING_OUTCOMES)[number];
}

/** A sandbox store. It keeps its subscription in `storage`, as a store account outlives a restart. */
export function createFakeBilling(storage: KeyValueStorage): FakeBilling {
  async function simulateStoreRequest(): Promise<void> {
    if (billing.outcome === 'failure') throw new Error('The sandbox store refused the request');
    if (billing.outcome === 'slow') await new Promise((resolve) => setTimeout(resolve, SLOW_RESPONSE_MS));
  }

  const billing: FakeBilling = {
    outcome: 'success',
    getPlans: async () => [
      { plan: 'pro', price: '$29' },
      { plan: 'enterprise', price: '$99' },
    ],
    async purchasePlan(plan) {
      await simulateStoreRequest();
      if (billing.outcome === 'cancel') return null;
      const purchase = { plan, receipt: `sandbox-${plan}-${Math.random().toString(36).slice(2)}` };
      await storage.setItem(PURCHASE_KEY, JSON.stringify(purchase));
      return purchase;
    },
    async restorePurchases() {
      await simulateStoreRequest();
      return billing.getStatus();
    },
    getStatus: async () => JSON.parse((await storage.getItem(PURCHASE_KEY)) ?? 'null') as Purchase | null,
  };
  return billing;
}
