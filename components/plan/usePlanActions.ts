import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useErrorToast } from '@/components/connection/useErrorToast';
import { playHaptic, useToast } from '@/components/ui';
import { useServices } from '@/hooks/useServices';
import { useAppDispatch } from '@/hooks/useStore';
import { isRetryableError } from '@/services/api/apiError';
import type { PaidPlan, Purchase } from '@/services/billing';
import { baseApi } from '@/store/baseApi';
import { useRecordPurchaseMutation, useRequestUpgradeMutation } from '@/store/billingApi';

export interface PlanActions {
  /** The plan being bought or requested, or `restore`. */
  pendingAction?: PaidPlan | 'restore';
  /** The plan that was requested from the operator. */
  requestedPlan?: PaidPlan;
  purchasePlan: (plan: PaidPlan) => void;
  requestPlan: (plan: PaidPlan) => void;
  restorePurchases: () => void;
}

/** The actions of the Plan screen. Each one tells the user how it ended. */
export function usePlanActions(): PlanActions {
  const { t } = useTranslation('plan');
  const { billing } = useServices();
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const showErrorToast = useErrorToast();
  const [recordPurchase] = useRecordPurchaseMutation();
  const [requestUpgrade] = useRequestUpgradeMutation();
  const [pendingAction, setPendingAction] = useState<PlanActions['pendingAction']>();
  const [requestedPlan, setRequestedPlan] = useState<PaidPlan>();

  async function applyPurchase(purchase: Purchase): Promise<void> {
    const { data: company, error } = await recordPurchase(purchase);
    if (company) {
      playHaptic('success');
      showToast({ message: t('upgraded', { plan: t(`names.${company.plan}`) }) });
    } else if (isRetryableError(error)) {
      // The account is retried until it loads, and synchronizeSubscription then sends the receipt again.
      dispatch(baseApi.util.invalidateTags(['Account']));
      showToast({ message: t('notRecorded'), tone: 'warning' });
    } else {
      showErrorToast(error);
    }
  }

  async function handleStoreResult(storeResult: Promise<Purchase | null>, noPurchaseMessage: string): Promise<void> {
    try {
      const purchase = await storeResult;
      if (purchase) await applyPurchase(purchase);
      else showToast({ message: noPurchaseMessage, tone: 'neutral' });
    } catch {
      showToast({ message: t('storeFailed'), tone: 'danger' });
    }
  }

  async function sendUpgradeRequest(plan: PaidPlan): Promise<void> {
    const { error } = await requestUpgrade({ plan });
    if (error) showErrorToast(error);
    else setRequestedPlan(plan);
  }

  function trackAction(action: PlanActions['pendingAction'], completion: Promise<void>): void {
    setPendingAction(action);
    void completion.finally(() => setPendingAction(undefined));
  }

  return {
    pendingAction,
    requestedPlan,
    purchasePlan: (plan) => trackAction(plan, handleStoreResult(billing.purchasePlan(plan), t('cancelled'))),
    requestPlan: (plan) => trackAction(plan, sendUpgradeRequest(plan)),
    restorePurchases: () =>
      trackAction('restore', handleStoreResult(billing.restorePurchases(), t('nothingToRestore'))),
  };
}
