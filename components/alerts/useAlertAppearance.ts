import { useTranslation } from 'react-i18next';

import type { IconName } from '@/components/ui';
import type { Tone } from '@/constants/theme';
import { useFormatters } from '@/hooks/useFormatters';
import { useToday } from '@/hooks/useToday';
import type { Alert } from '@/types/api.gen';
import { getSecondsBetween } from '@/utils/dates';
import { joinCaption } from '@/utils/format';

/** An alert's type, refined by what became known about its shift or stop. */
const VARIANTS = {
  shiftStart: { icon: 'play', tone: 'success' },
  shiftEnd: { icon: 'stop', tone: 'neutral' },
  shiftClosed: { icon: 'stop', tone: 'warning' },
  arrival: { icon: 'location', tone: 'accent' },
  late: { icon: 'alarm', tone: 'danger' },
  wasLate: { icon: 'alarm', tone: 'danger' },
  arrivedLate: { icon: 'alarm', tone: 'danger' },
  arrivedOnTime: { icon: 'checkmark', tone: 'success' },
  latePredicted: { icon: 'trending-down', tone: 'warning' },
  stopFailed: { icon: 'close-circle', tone: 'danger' },
  trackingInterrupted: { icon: 'cloud-offline', tone: 'warning' },
} satisfies Record<string, { icon: IconName; tone: Tone }>;

function getVariant(
  { type, shiftEndReason = 'worker', isOnTime, reachedAt }: Alert,
  isFromToday: boolean,
): keyof typeof VARIANTS {
  if (type === 'shiftEnd' && shiftEndReason !== 'worker') return 'shiftClosed';
  if (type === 'late' && isOnTime) return 'arrivedOnTime';
  if (type === 'late' && reachedAt) return 'arrivedLate';
  if (type === 'late' && !isFromToday) return 'wasLate';
  return type;
}

interface AlertAppearance {
  icon: IconName;
  tone: Tone;
  title: string;
  caption: string;
}

export function useAlertAppearance(alert: Alert, workerName: string): AlertAppearance {
  const { t } = useTranslation(['alerts', 'history', 'map', 'workday']);
  const { formatDistance, formatDuration, formatTime, getDate } = useFormatters();
  const today = useToday();
  const { placeName, dueAt, reachedAt, isOnTime, shiftEndReason = 'worker' } = alert;

  function describePunctuality(): string | undefined {
    if (!dueAt || isOnTime === undefined) return undefined;
    if (isOnTime) return t('onTime');
    return t('lateBy', { duration: formatDuration(getSecondsBetween(dueAt, reachedAt ?? alert.createdAt)) });
  }

  function getCaption(): string {
    switch (alert.type) {
      case 'shiftStart':
        return alert.plannedStopCount ? t('map:caption.stopsPlanned', { count: alert.plannedStopCount }) : '';
      case 'shiftEnd':
        return joinCaption(
          alert.workedSeconds !== undefined && formatDuration(alert.workedSeconds),
          alert.distanceM !== undefined && formatDistance(alert.distanceM),
          shiftEndReason !== 'worker' && t(`history:endReason.${shiftEndReason}`),
        );
      case 'arrival':
        return joinCaption(placeName, describePunctuality());
      case 'late':
        return joinCaption(
          placeName,
          dueAt && t('due', { time: formatTime(dueAt) }),
          reachedAt && t('arrived', { time: formatTime(reachedAt) }),
        );
      case 'latePredicted':
        return joinCaption(placeName, t('predictedDelay', { duration: formatDuration(alert.delaySeconds ?? 0) }));
      case 'stopFailed':
        return joinCaption(placeName, alert.failureReason && t(`workday:failureReasons.${alert.failureReason}`));
      case 'trackingInterrupted':
        return joinCaption(t('silence'), alert.interruptionCause && t(`map:cause.${alert.interruptionCause}`));
    }
  }

  const variant = getVariant(alert, getDate(alert.createdAt) >= today);
  return { ...VARIANTS[variant], title: t(`type.${variant}`, { name: workerName }), caption: getCaption() };
}
