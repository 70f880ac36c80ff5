import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Statistics } from '@/components/ui';
import { useFormatters } from '@/hooks/useFormatters';
import type { WorkerDay } from '@/hooks/useWorkerDay';
import type { MapWorker } from '@/types/api.gen';
import { sumShifts } from '@/utils/shiftTotals';

const UNKNOWN_VALUE = '–';

interface WorkerStatisticsProps {
  worker: MapWorker;
  day: WorkerDay;
  nowMs: number;
}

export function WorkerStatistics({ worker, day: { history, stops = [] }, nowMs }: WorkerStatisticsProps): ReactElement {
  const { t } = useTranslation('map');
  const { formatDistance, formatDuration } = useFormatters();
  const totals = history && sumShifts(history.shifts, nowMs);

  const items: { label: string; value: string }[] = [
    { label: t('detail.worked'), value: totals ? formatDuration(totals.workedSeconds) : UNKNOWN_VALUE },
    { label: t('detail.distance'), value: totals ? formatDistance(totals.distanceM) : UNKNOWN_VALUE },
  ];
  if (stops.length > 0) {
    const doneCount = stops.filter(({ state }) => state === 'done').length;
    items.push({ label: t('detail.stops'), value: `${doneCount} / ${stops.length}` });
  }
  if (worker.batteryPercent !== undefined)
    items.push({ label: t('detail.battery'), value: `${worker.batteryPercent}%` });
  return <Statistics items={items} />;
}
