import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { playHaptic, useToast } from '@/components/ui';
import { useServices } from '@/hooks/useServices';

/** Returns the action of Start workday. The disclosure precedes the first shift and every system prompt. */
export function useStartWorkday(): () => void {
  const { t } = useTranslation('workday');
  const navigation = useNavigation();
  const showToast = useToast();
  const { tracker } = useServices();

  async function startWorkday(): Promise<void> {
    const isStarted = tracker.getSnapshot().hasAcceptedDisclosure && (await tracker.getWorkday().startShift());
    const { access, hasAcceptedDisclosure } = tracker.getSnapshot();
    if (isStarted) playHaptic('success');
    else if (!hasAcceptedDisclosure || access?.canAskAgain) navigation.navigate('LocationDisclosure');
    else showToast({ message: t('permissionMissing.toast'), tone: 'warning' });
  }

  return () => void startWorkday();
}
