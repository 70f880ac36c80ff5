import { differenceInDays } from 'date-fns/differenceInDays';

import { getErrorCode, isRetryableError } from '@/services/api/apiError';
import type { PaidPlan, Purchase } from '@/services/billing';
import type { Company, Plan } from '@/types/api.gen';

import { billingApi } from './billingApi';
import type { AppThunk } from './rootReducer';

export const PLANS_BY_RANK: Plan[] = ['free', 'pro', 'enterprise'];

/** The stores renew a subscription up to a day before it expires. */
const RENEWAL_WINDOW_DAYS = 2;

function recordPurchase(purchase: Purchase): AppThunk<Promise<Company>> {
  return (dispatch) => dispatch(billingApi.endpoints.recordPurchase.initiate(purchase, { track: false })).unwrap();
}

/** Returns the updated company, or null if the user cancels. */
export function purchasePlan(plan: PaidPlan): AppThunk<Promise<Company | null>> {
  return async (dispatch, _, { billing }) => {
    const purchase = await billing.purchasePlan(plan);
    return purchase && dispatch(recordPurchase(purchase));
  };
}

/** Returns the updated company, or null if the store account has no subscription. */
export function restorePurchases(): AppThunk<Promise<Company | null>> {
  return async (dispatch, _, { billing }) => {
    const purchase = await billing.restorePurchases();
    return purchase && dispatch(recordPurchase(purchase));
  };
}

/** Sends the store's receipt when the plan is about to expire, or when a purchase never reached the server. */
export function synchronizeSubscription(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { billing, crashReporter }) => {
    try {
      const purchase = await billing.getStatus();
      const { account } = getState().session;
      if (purchase && account?.company && needsRecording(purchase, account.company, account.serverTime)) {
        await dispatch(recordPurchase(purchase));
      }
    } catch (error) {
      // The next reload of the account tries again. A subscription of another company is not a fault.
      const isExpected = isRetryableError(error) || getErrorCode(error) === 'receiptAlreadyUsed';
      if (!isExpected) crashReporter.recordError(error, 'synchronizeSubscription');
    }
  };
}

function needsRecording(purchase: Purchase, { plan, planExpiresAt }: Company, serverTime: string): boolean {
  if (purchase.plan !== plan) return PLANS_BY_RANK.indexOf(purchase.plan) > PLANS_BY_RANK.indexOf(plan);
  return planExpiresAt !== undefined && differenceInDays(planExpiresAt, serverTime) < RENEWAL_WINDOW_DAYS;
}
