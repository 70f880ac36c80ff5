import { differenceInDays } from 'date-fns/differenceInDays';

import { getErrorCode, isRetryableError } from '@/services/api/apiError';
import type { Purchase } from '@/services/billing';
import type { Company } from '@/types/api.gen';
import { isUpgrade } from '@/utils/plans';

import { billingApi } from './billingApi';
import type { AppThunk } from './rootReducer';

/** The stores renew a subscription up to a day before it expires. */
const RENEWAL_WINDOW_DAYS = 2;

/** Sends the store's receipt when the plan is about to expire, or when a purchase never reached the server. */
export function synchronizeSubscription(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { billing, crashReporter }) => {
    try {
      const purchase = await billing.getStatus();
      const { account } = getState().session;
      if (purchase && account?.company && needsRecording(purchase, account.company, account.serverTime)) {
        await dispatch(billingApi.endpoints.recordPurchase.initiate(purchase, { track: false })).unwrap();
      }
    } catch (error) {
      // The next reload of the account tries again. A subscription of another company is not a fault.
      const isExpected = isRetryableError(error) || getErrorCode(error) === 'receiptAlreadyUsed';
      if (!isExpected) crashReporter.recordError(error, 'synchronizeSubscription');
    }
  };
}

function needsRecording(purchase: Purchase, { plan, planExpiresAt }: Company, serverTime: string): boolean {
  if (purchase.plan !== plan) return isUpgrade(plan, purchase.plan);
  return planExpiresAt !== undefined && differenceInDays(planExpiresAt, serverTime) < RENEWAL_WINDOW_DAYS;
}
