import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Dialog } from '@/components/ui';
import { useCompany } from '@/hooks/useAccount';

/** Explains why the plan blocks an invite, and leads to the Plan screen. */
export function WorkerLimitPrompt({ onDismiss }: { onDismiss: () => void }): ReactElement {
  const { t } = useTranslation('plan');
  const navigation = useNavigation();
  const { plan, limits } = useCompany();

  function openPlans(): void {
    onDismiss();
    navigation.navigate('Plan');
  }

  return (
    <Dialog
      visible
      onDismiss={onDismiss}
      icon="rocket"
      title={t('workerLimit.title')}
      message={t('workerLimit.message', { plan: t(`names.${plan}`), limit: limits.maxWorkers })}
    >
      <Button label={t('seePlans')} onPress={openPlans} />
      <Button variant="secondary" label={t('notNow')} onPress={onDismiss} />
    </Dialog>
  );
}
