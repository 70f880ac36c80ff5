import { useTranslation } from 'react-i18next';

import { useWorkers } from '@/hooks/useWorkers';

/** Returns the display name of the worker with `membershipId`, or a generic word until the workers are loaded. */
export function useWorkerName(membershipId: string): string {
  const { t } = useTranslation('routes');
  return useWorkers().find((worker) => worker.membershipId === membershipId)?.displayName ?? t('reuse.worker');
}
