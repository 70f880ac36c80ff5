import { useTranslation } from 'react-i18next';

import type { Feature, PlanLimits } from '@/types/api.gen';

const ADVERTISED_FEATURES = ['routes', 'notifications', 'timesheets', 'prioritySupport', 'adFree'] satisfies Feature[];

/** Describes `limits` in the user's words. */
export function usePlanBenefits({ features, historyDays, maxWorkers }: PlanLimits): string[] {
  const { t } = useTranslation('plan', { keyPrefix: 'benefits' });
  return [
    maxWorkers === undefined ? t('noWorkerLimit') : t('workerLimit', { limit: maxWorkers }),
    t('history', { count: historyDays }),
    ...ADVERTISED_FEATURES.filter((feature) => features.includes(feature)).map((feature) => t(feature)),
  ];
}
