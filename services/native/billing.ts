import type { Billing } from '@/services/billing';

/** The app sells nothing through the stores, so the Plan screen offers Request upgrade in place of a purchase. */
export function createUnavailableBilling(): Billing {
  return {
    getPlans: async () => [],
    purchasePlan: (plan) => Promise.reject(new Error(`Store billing is unavailable, cannot purchase plan ${plan}`)),
    restorePurchases: async () => null,
    getStatus: async () => null,
  };
}
