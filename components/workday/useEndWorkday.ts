import { useTranslation } from 'react-i18next';

import { playHaptic, useConfirm } from '@/components/ui';
import { useServices } from '@/hooks/useServices';
import type { Stop } from '@/types/api.gen';
import { isStopOpen } from '@/utils/stops';

/** Returns the action of End workday, which asks first. */
export function useEndWorkday(stops: Stop[]): () => void {
  const { t } = useTranslation('workday', { keyPrefix: 'endConfirmation' });
  const { tracker } = useServices();
  const confirmAction = useConfirm();

  async function endWorkday(): Promise<void> {
    const workday = tracker.getWorkday();
    const openCount = stops.filter(isStopOpen).length;
    const isConfirmed = await confirmAction({
      icon: 'stop-circle',
      title: t('title'),
      message: openCount > 0 ? t('openStops', { count: openCount }) : t('message'),
      confirmLabel: t('confirm'),
      cancelLabel: t('cancel'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    playHaptic('warning');
    await workday.endShift();
    await workday.endRemoteShift();
  }

  return () => void endWorkday();
}
