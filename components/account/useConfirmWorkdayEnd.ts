import { useTranslation } from 'react-i18next';

import { useConfirm } from '@/components/ui';
import { useServices } from '@/hooks/useServices';

/**
 * Returns a function that ends the workday and uploads its outbox before `action`. It resolves to false if part of the
 * outbox is left and the user chooses to stay.
 */
export function useConfirmWorkdayEnd(action: 'signOut' | 'leave'): () => Promise<boolean> {
  const { t } = useTranslation('account');
  const { tracker } = useServices();
  const confirmAction = useConfirm();

  return async () => {
    const { unsentCount } = await tracker.endWorkdayAndFlush();
    if (unsentCount === 0) return true;
    return confirmAction({
      icon: 'cloud-offline',
      title: t('unsentTitle'),
      message: t(`${action}.unsentMessage`),
      confirmLabel: t(`${action}.unsentConfirm`),
      isDestructive: true,
    });
  };
}
