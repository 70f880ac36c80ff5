import type { TFunction } from 'i18next';

import type { Formatters } from '@/hooks/useFormatters';
import type { ItineraryProgress, MapWorker } from '@/types/api.gen';
import { formatDuration, formatFixAge, joinCaption } from '@/utils/format';
import { getWorkerBadge } from '@/utils/workerStatus';

function describeProgress(progress: ItineraryProgress, isWorking: boolean, t: TFunction<'map'>): string {
  const { stopCount: total, doneCount, failedCount, missedCount } = progress;
  const closedCount = doneCount + failedCount + missedCount;
  if (isWorking && closedCount < total) return t('caption.stopNumber', { number: closedCount + 1, total });
  if (closedCount === 0) return t('caption.stopsPlanned', { count: total });
  return t('caption.stopsDone', { done: doneCount, total });
}

export function describeLastSeen(
  { lastPoint, shiftStartedAt }: MapWorker,
  nowMs: number,
  t: TFunction<'map'>,
  { formatTime }: Formatters,
): string {
  if (lastPoint) return t('caption.seen', { age: formatFixAge(nowMs - Date.parse(lastPoint.recordedAt)) });
  return t('caption.noPositionSince', { time: formatTime(shiftStartedAt ?? nowMs) });
}

/** Returns "Started 08:02 · updated 5 s ago". */
export function describeShift(
  { lastPoint, shiftStartedAt, breakStartedAt }: MapWorker,
  nowMs: number,
  t: TFunction<'map'>,
  { formatTime }: Formatters,
): string {
  return joinCaption(
    shiftStartedAt && t('caption.started', { time: formatTime(shiftStartedAt) }),
    lastPoint && t('caption.updated', { age: formatFixAge(nowMs - Date.parse(lastPoint.recordedAt)) }),
    breakStartedAt && t('caption.breakStarted', { time: formatTime(breakStartedAt) }),
    !lastPoint && !breakStartedAt && t('caption.noPosition'),
  );
}

/** Returns the caption of a worker's row: the fact that matters most in their current state. */
export function describeWorker(worker: MapWorker, nowMs: number, t: TFunction<'map'>, formatters: Formatters): string {
  const { progress, currentVisit, interruptionCause, batteryPercent } = worker;
  const progressText = progress && describeProgress(progress, worker.status !== 'offShift', t);

  switch (getWorkerBadge(worker, nowMs)) {
    case 'offShift':
      if (!progress) return t('caption.notSharing');
      return joinCaption(progressText, progress.lateCount > 0 && t('caption.lateStops', { count: progress.lateCount }));
    case 'onBreak':
      return t('caption.breakSince', { time: formatters.formatTime(worker.breakStartedAt ?? nowMs) });
    case 'stale':
      return joinCaption(
        describeLastSeen(worker, nowMs, t, formatters),
        interruptionCause === 'lowBattery' && batteryPercent !== undefined
          ? t('caption.battery', { percent: batteryPercent })
          : interruptionCause && t(`cause.${interruptionCause}`),
      );
    case 'late':
      return joinCaption(progressText, t('caption.lateStops', { count: progress?.lateCount ?? 0 }));
    case 'atRisk':
      return joinCaption(
        progressText,
        t('caption.behind', { duration: formatDuration(progress?.predictedDelaySeconds ?? 0) }),
      );
    case 'onShift':
      if (currentVisit) {
        const duration = formatFixAge(nowMs - Date.parse(currentVisit.arrivedAt));
        return t('caption.atPlace', { place: currentVisit.placeName, duration });
      }
      return progress ? joinCaption(progressText, progress.nextPlaceName) : describeShift(worker, nowMs, t, formatters);
  }
}
