import { useTranslation } from 'react-i18next';

import { useFormatters } from '@/hooks/useFormatters';
import type { Stop } from '@/types/api.gen';
import { joinCaption } from '@/utils/format';
import { getStopStatus } from '@/utils/stops';

/** Returns the due time of `stop` followed by its latest event or its arrival estimate. */
export function useStopCaption(stop: Stop): string {
  const { t } = useTranslation('routes');
  const { formatTime } = useFormatters();

  function describeProgress(): string | undefined {
    if (stop.doneAt) {
      return t(stop.state === 'failed' ? 'stopCaption.failed' : 'stopCaption.done', { time: formatTime(stop.doneAt) });
    }
    if (getStopStatus(stop) === 'leftUnfinished') return t('stopCaption.leftUnfinished');
    if (stop.arrivedAt) return t('stopCaption.arrived', { time: formatTime(stop.arrivedAt) });
    if (stop.estimatedArrivalAt) return t('stopCaption.estimate', { time: formatTime(stop.estimatedArrivalAt) });
    return undefined;
  }

  return joinCaption(t('stopCaption.due', { time: formatTime(stop.dueAt) }), describeProgress());
}
