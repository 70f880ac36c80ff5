import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { type Action, Banner } from '@/components/ui';
import { useServices } from '@/hooks/useServices';
import { useTrackerSelector } from '@/hooks/useTrackerSelector';
import { getInterruptionCause, type LocalInterruptionCause } from '@/services/tracking/interruption';

import { useAlwaysOptionLabel } from './useAlwaysOptionLabel';

/** Names what interrupts sharing, or may interrupt it, with the remedy. */
export function InterruptionBanner({ nowMs }: { nowMs: number }): ReactElement | null {
  const { t } = useTranslation('workday');
  const { linking, location, tracker } = useServices();
  const cause = useTrackerSelector((snapshot) => getInterruptionCause(snapshot, nowMs));
  const permission = useTrackerSelector(({ access }) => access?.permission);
  const option = useAlwaysOptionLabel();

  const settingsAction = { label: t('openSettings'), onPress: () => void linking.openSettings() };
  const remedyActions: Partial<Record<LocalInterruptionCause, Action>> = {
    permissionDenied: settingsAction,
    approximateLocation: settingsAction,
    backgroundPermissionMissing: settingsAction,
    locationDisabled: { label: t('turnOnLocation'), onPress: () => void location.openLocationSettings() },
    taskStopped: { label: t('tryAgain'), icon: 'refresh', onPress: () => void tracker.checkHealth() },
  };

  if (cause) {
    return (
      <Banner
        icon="location-outline"
        title={t(`interruptions.${cause}.title`)}
        message={t(`interruptions.${cause}.remedy`, { option })}
        action={remedyActions[cause]}
      />
    );
  }
  if (permission !== 'whileInUse') return null;
  return <Banner title={t('whileInUse.title')} message={t('whileInUse.message', { option })} action={settingsAction} />;
}
