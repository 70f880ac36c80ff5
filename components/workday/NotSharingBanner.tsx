import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui';
import { useServices } from '@/hooks/useServices';
import { useTrackerSelector } from '@/hooks/useTrackerSelector';
import { isRecording } from '@/services/tracking/workdayState';

import { useStartWorkday } from './useStartWorkday';

/** Warns a worker who is off shift or on a break that their time does not count, and offers to start or resume. */
export function NotSharingBanner(): ReactElement | null {
  const { t } = useTranslation('workday');
  const { tracker } = useServices();
  const startWorkday = useStartWorkday();
  const hasShift = useTrackerSelector(({ shift }) => shift !== null);
  const isSharing = useTrackerSelector(({ shift, remoteShift }) => isRecording(shift) || remoteShift !== null);
  if (isSharing) return null;

  const action = hasShift
    ? { label: t('resume'), onPress: () => void tracker.getWorkday().resumeShift() }
    : { label: t('start'), onPress: startWorkday };
  return (
    <Banner
      tone="accent"
      icon="eye-off-outline"
      message={t(hasShift ? 'stop.onBreak' : 'stop.offShift')}
      action={action}
    />
  );
}
