import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Dialog, Text } from '@/components/ui';
import { useCompany, useMembership } from '@/hooks/useAccount';

interface UpgradePromptProps {
  reason: 'workerLimit' | 'history' | 'places' | 'routes' | 'timesheets';
  visible: boolean;
  onDismiss: () => void;
}

/** Explains why the plan blocks an action, and leads an admin to the Plan screen. */
export function UpgradePrompt({ reason, visible, onDismiss }: UpgradePromptProps): ReactElement {
  const { t } = useTranslation('plan');
  const navigation = useNavigation();
  const { plan, limits } = useCompany();
  const { role } = useMembership();

  function openPlans(): void {
    onDismiss();
    navigation.navigate('Plan');
  }

  return (
    <Dialog
      visible={visible}
      onDismiss={onDismiss}
      icon="rocket"
      title={t(`prompt.${reason}.title`)}
      message={t(`prompt.${reason}.message`, { plan: t(`names.${plan}`), limit: limits.maxWorkers })}
    >
      {role === 'admin' ? (
        <Button label={t('seePlans')} onPress={openPlans} />
      ) : (
        <Text align="center">{t('askAdmin')}</Text>
      )}
      <Button variant="secondary" label={t('notNow')} onPress={onDismiss} />
    </Dialog>
  );
}
