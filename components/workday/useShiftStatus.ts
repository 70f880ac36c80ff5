import { useCallback, useSyncExternalStore } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormatters } from '@/hooks/useFormatters';
import { useServices } from '@/hooks/useServices';
import { useTrackerSelector } from '@/hooks/useTrackerSelector';
import { getInterruptionCause } from '@/services/tracking/interruption';
import type { LocalShift } from '@/services/tracking/workdayState';

import type { WorkdayStatus } from './StatusHeading';

/** Describes what the phone is doing with the worker's location during `shift`. */
export function useShiftStatus(shift: LocalShift, nowMs: number): WorkdayStatus {
  const { t } = useTranslation('workday');
  const { formatFixAge, formatTime } = useFormatters();
  const { connectivity } = useServices();
  const subscribeToConnectivity = useCallback(
    (listener: () => void) => connectivity.subscribe(listener),
    [connectivity],
  );
  const isOnline = useSyncExternalStore(subscribeToConnectivity, () => connectivity.isOnline());
  const snapshot = useTrackerSelector((value) => value);
  const { hasUploadFailed, lastPointSentAtMs, queuedPointCount } = snapshot;

  if (shift.breakStartedAtMs !== null) {
    const caption = t('status.onBreakCaption', { time: formatTime(shift.breakStartedAtMs) });
    return { icon: 'cafe', tone: 'accent', title: t('status.onBreak'), caption };
  }
  if (getInterruptionCause(snapshot, nowMs)) {
    return {
      icon: 'warning',
      tone: 'warning',
      title: t('status.interrupted'),
      caption: t('status.interruptedCaption'),
    };
  }
  if (!isOnline || hasUploadFailed) {
    const caption = queuedPointCount > 0 ? t('status.offlinePoints', { count: queuedPointCount }) : t('status.offline');
    return { icon: 'cloud-offline', tone: 'warning', title: t('status.sharing'), caption };
  }

  const time = formatTime(shift.startedAtMs);
  const caption =
    shift.lastPoint && lastPointSentAtMs !== null
      ? t('status.sentAgo', { time, age: formatFixAge(nowMs - lastPointSentAtMs) })
      : t(shift.lastPoint ? 'status.since' : 'status.locating', { time });
  return { icon: 'radio', tone: 'success', title: t('status.sharing'), caption };
}
