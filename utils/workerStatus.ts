import type { Tone } from '@/constants/theme';
import type { MapWorker, PositionEvent, WorkerStatus } from '@/types/api.gen';

export type WorkerBadge = WorkerStatus | 'late' | 'atRisk';

export const WORKER_TONES: Record<WorkerBadge, Tone> = {
  onShift: 'success',
  onBreak: 'accent',
  stale: 'neutral',
  offShift: 'neutral',
  late: 'danger',
  atRisk: 'warning',
};

/** The order of the worker list: those who need the admin's attention come first. */
const WORKER_BADGE_ORDER: WorkerBadge[] = ['late', 'atRisk', 'stale', 'onShift', 'onBreak', 'offShift'];

/** Returns `worker` updated with `position`, unless the position belongs to another shift, a break or the past. */
export function applyPosition(worker: MapWorker, position: PositionEvent | undefined): MapWorker {
  if (!position || position.shiftId !== worker.shiftId || worker.status === 'onBreak') return worker;
  const { lastPoint, staleAt, distanceM, batteryPercent = worker.batteryPercent } = position;
  if (worker.lastPoint && Date.parse(lastPoint.recordedAt) <= Date.parse(worker.lastPoint.recordedAt)) return worker;
  // The end of a break also moves staleAt, so an earlier staleAt marks a position from before that break.
  if (worker.staleAt && Date.parse(staleAt) < Date.parse(worker.staleAt)) return worker;
  return { ...worker, status: 'onShift', lastPoint, staleAt, distanceM, batteryPercent };
}

export function getWorkerStatus({ status, staleAt }: MapWorker, nowMs: number): WorkerStatus {
  return status === 'onShift' && staleAt !== undefined && nowMs > Date.parse(staleAt) ? 'stale' : status;
}

export function getWorkerBadge(worker: MapWorker, nowMs: number): WorkerBadge {
  const status = getWorkerStatus(worker, nowMs);
  if (status !== 'onShift' || !worker.progress) return status;
  if (worker.progress.lateCount > 0) return 'late';
  return worker.progress.predictedDelaySeconds === undefined ? status : 'atRisk';
}

export function getBadgeStatus(badge: WorkerBadge): WorkerStatus {
  return badge === 'late' || badge === 'atRisk' ? 'onShift' : badge;
}

/** Returns the sort key of the worker list. A worker who is off shift with a late stop ranks as late. */
export function getWorkerRank({ progress }: MapWorker, badge: WorkerBadge): number {
  const isLateOffShift = badge === 'offShift' && progress !== undefined && progress.lateCount > 0;
  return WORKER_BADGE_ORDER.indexOf(isLateOffShift ? 'late' : badge);
}
