import { differenceInDays } from 'date-fns/differenceInDays';

import { isRetryableError } from '@/services/api/apiError';
import type { Purchase } from '@/services/billing';
import { isUpgrade } from '@/utils/plans';

import { billingApi } from './billingApi';
import type { AppThunk, RootState } from './rootReducer';

const { recordPurchase } = billingApi.endpoints;

const MUTATION_KEY = 'synchronizeSubscription';

/** The stores renew a subscription up to a day before it expires. */
const RENEWAL_WINDOW_DAYS = 2;

/** A recorded receipt makes the app reload the account, which would otherwise send the same receipt again. */
const MIN_RESEND_INTERVAL_MS = 60 * 60_000;

/** Sends the store's receipt when the plan is about to expire, or when a purchase never reached the server. */
export function synchronizeSubscription(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { billing }) => {
    // If the store is unreachable, the next reload of the account asks again.
    const purchase = await billing.getStatus().catch(() => null);
    if (purchase && needsRecording(getState(), purchase) && !wasSentRecently(getState())) {
      await dispatch(recordPurchase.initiate(purchase, { fixedCacheKey: MUTATION_KEY }));
    }
  };
}

function needsRecording({ session: { account } }: RootState, purchase: Purchase): boolean {
  if (!account?.company) return false;
  const { plan, planExpiresAt } = account.company;
  if (purchase.plan !== plan) return isUpgrade(plan, purchase.plan);
  return planExpiresAt !== undefined && differenceInDays(planExpiresAt, account.serverTime) < RENEWAL_WINDOW_DAYS;
}

function wasSentRecently(state: RootState): boolean {
  const { error, startedTimeStamp = 0 } = recordPurchase.select(MUTATION_KEY)(state);
  return !isRetryableError(error) && Date.now() - startedTimeStamp < MIN_RESEND_INTERVAL_MS;
}
