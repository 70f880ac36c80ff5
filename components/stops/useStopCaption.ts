import { useTranslation } from 'react-i18next';

import { useFormatters } from '@/hooks/useFormatters';
import { useServerNow } from '@/hooks/useServerNow';
import type { Stop } from '@/types/api.gen';
import { joinCaption } from '@/utils/format';
import { getStopStatus } from '@/utils/stops';

import { getArrivalEstimate } from './getArrivalEstimate';

/** Returns the due time of `stop` followed by its latest event or its arrival estimate. */
export function useStopCaption(stop: Stop): string {
  const { t } = useTranslation('routes');
  const { formatTime } = useFormatters();
  const nowMs = useServerNow(60_000);

  function describeProgress(): string | undefined {
    if (stop.doneAt) {
      return t(stop.state === 'failed' ? 'stopCaption.failed' : 'stopCaption.done', { time: formatTime(stop.doneAt) });
    }
    if (getStopStatus(stop) === 'leftUnfinished') return t('stopCaption.leftUnfinished');
    if (stop.arrivedAt) return t('stopCaption.arrived', { time: formatTime(stop.arrivedAt) });
    const estimate = getArrivalEstimate(stop, nowMs);
    return estimate && t('stopCaption.estimate', { time: formatTime(estimate) });
  }

  return joinCaption(t('stopCaption.due', { time: formatTime(stop.dueAt) }), describeProgress());
}
