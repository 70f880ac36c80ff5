import { useTranslation } from 'react-i18next';

import { getArrivalEstimate } from '@/components/stops/getArrivalEstimate';
import { useFormatters } from '@/hooks/useFormatters';
import { useServerNow } from '@/hooks/useServerNow';
import { useTrackerSelector } from '@/hooks/useTrackerSelector';
import type { Stop } from '@/types/api.gen';
import { joinCaption } from '@/utils/format';
import { calculateDistanceM } from '@/utils/geo';
import { getStopStatus } from '@/utils/stops';

/** Returns the distance from the worker's last point to `stop` and, for a stop on schedule, the arrival estimate. */
export function useTravelCaption(stop: Stop): string | undefined {
  const { t } = useTranslation('workday', { keyPrefix: 'stops' });
  const { formatDistance, formatTime } = useFormatters();
  const nowMs = useServerNow(60_000);
  const position = useTrackerSelector(({ shift }) => shift?.lastPoint);
  if (!position) return undefined;

  const { place } = stop;
  const distanceM = calculateDistanceM(position, place);
  if (distanceM <= place.radiusM) return t('nearby');

  const estimate = getArrivalEstimate(stop, nowMs);
  return joinCaption(
    formatDistance(distanceM),
    estimate && getStopStatus(stop) === 'pending' && t('estimate', { time: formatTime(estimate) }),
  );
}
