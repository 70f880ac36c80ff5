import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ProgressBar } from '@/components/ui';
import { useCompany } from '@/hooks/useAccount';
import { isWorkerLimitReached } from '@/utils/plans';

/** Returns "3 of 20 workers", or "3 workers" on a plan without a limit. */
export function useSeatUsageText(): string {
  const { t } = useTranslation('plan');
  const { limits, workerSeatCount } = useCompany();
  return limits.maxWorkers === undefined
    ? t('workerCount', { count: workerSeatCount })
    : t('seats', { used: workerSeatCount, limit: limits.maxWorkers });
}

export function SeatUsageBar(): ReactElement | null {
  const company = useCompany();
  const label = useSeatUsageText();
  if (company.limits.maxWorkers === undefined) return null;
  return (
    <ProgressBar
      label={label}
      progress={Math.min(1, company.workerSeatCount / company.limits.maxWorkers)}
      tone={isWorkerLimitReached(company) ? 'warning' : 'accent'}
    />
  );
}
