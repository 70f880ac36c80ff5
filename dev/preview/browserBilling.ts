import { BILLING_OUTCOMES, createFakeBilling } from '@/dev/fakes/billing';
import type { Billing } from '@/services/billing';
import { createUnavailableBilling } from '@/services/native/billing';
import type { KeyValueStorage } from '@/services/storage';

import { getQueryParameter } from './browserConfig';

/** The `billing` query parameter is one of BILLING_OUTCOMES, or `unavailable` for the production adapter. */
export function createBrowserBilling(storage: KeyValueStorage): Billing {
  const mode = getQueryParameter('billing');
  if (mode === 'unavailable') return createUnavailableBilling();
  const billing = createFakeBilling(storage);
  billing.outcome = BILLING_OUTCOMES.find((outcome) => outcome === mode) ?? 'success';
  return billing;
}
