import type { Tone } from '@/constants/theme';
import type { Stop, StopState } from '@/types/api.gen';

/** What users see as a stop's status: its state, refined by the arrival estimate and by a departure. */
type StopStatus = StopState | 'atRisk' | 'leftUnfinished';

export type StopStatusFields = Pick<Stop, 'state' | 'isAtRisk' | 'leftAt'>;

const STATUS_TONES: Record<StopStatus, Tone> = {
  pending: 'neutral',
  atRisk: 'warning',
  late: 'danger',
  arrived: 'accent',
  leftUnfinished: 'warning',
  done: 'success',
  failed: 'danger',
  missed: 'danger',
};

/** Whether the worker has yet to arrive at `stop`. */
export function isStopUpcoming({ state }: Pick<Stop, 'state'>): boolean {
  return state === 'pending' || state === 'late';
}

/** Whether `stop` still awaits an outcome. */
export function isStopOpen(stop: Pick<Stop, 'state'>): boolean {
  return isStopUpcoming(stop) || stop.state === 'arrived';
}

export function getStopStatus({ state, isAtRisk, leftAt }: StopStatusFields): StopStatus {
  if (state === 'pending' && isAtRisk) return 'atRisk';
  if (state === 'arrived' && leftAt) return 'leftUnfinished';
  return state;
}

export function getStopTone(stop: StopStatusFields): Tone {
  return STATUS_TONES[getStopStatus(stop)];
}
