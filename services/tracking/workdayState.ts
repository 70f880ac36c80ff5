import { millisecondsInHour } from 'date-fns/constants';

import type { ShiftEndReason } from '@/types/api.gen';
import { calculateDistanceM } from '@/utils/geo';

import type { OutboxEntry, PointEvent, ShiftCommand } from './outboxEntry';
import { initialSamplerState, type SampledPoint, type SamplerState, type TimeInterval } from './sampleFixes';

// The server enforces these limits. The phone repeats them because it must also stop while offline.
const MAX_SHIFT_DURATION_MS = 14 * millisecondsInHour;
const MAX_INACTIVITY_MS = 3 * millisecondsInHour;

/** The shift that this phone records. */
export interface LocalShift {
  id: string;
  startedAtMs: number;
  autoEndAtMs: number;
  /** The start of the shift, or the end of its last break. */
  resumedAtMs: number;
  breakStartedAtMs: number | null;
  completedBreakMs: number;
  distanceM: number;
  /** The newest point since `resumedAtMs`. */
  lastPoint: SampledPoint | null;
  sampler: SamplerState;
}

/** `endedHere` is the worker's End on this phone, and `rejected` a shift that the server does not accept. */
export type WorkdayEndReason = ShiftEndReason | 'endedHere' | 'rejected';

export interface EndedShift {
  id: string;
  endedAtMs: number;
  reason: WorkdayEndReason;
  workedMs: number;
  distanceM: number;
  /** Whether the phone applied a time limit that the server has not confirmed. */
  isUnconfirmedAutoEnd: boolean;
}

export interface WorkdayState {
  /** The last outbox entry that this state includes. */
  sequence: number;
  latestRecordedAtMs: number;
  /** `latestRecordedAtMs` when the outbox was last empty. */
  lastSentTimeMs: number;
  /** The offset of the server clock when the last entry was recorded. */
  clockOffsetMs: number;
  shift: LocalShift | null;
  endedShift: EndedShift | null;
  hasAcceptedDisclosure: boolean;
}

export const initialWorkdayState: WorkdayState = {
  sequence: 0,
  latestRecordedAtMs: 0,
  lastSentTimeMs: 0,
  clockOffsetMs: 0,
  shift: null,
  endedShift: null,
  hasAcceptedDisclosure: false,
};

export function isRecording(shift: LocalShift | null): shift is LocalShift & { breakStartedAtMs: null } {
  return shift !== null && shift.breakStartedAtMs === null;
}

export function getWorkedMs(shift: LocalShift, nowMs: number): number {
  return Math.max(0, Math.min(nowMs, shift.breakStartedAtMs ?? nowMs) - shift.startedAtMs - shift.completedBreakMs);
}

export function getLastActivityMs(shift: LocalShift): number {
  return shift.lastPoint?.recordedAtMs ?? shift.resumedAtMs;
}

/** Returns the times that the shift's next points may have. */
export function getRecordingInterval(shift: LocalShift): TimeInterval {
  return {
    fromMs: shift.lastPoint ? shift.lastPoint.recordedAtMs + 1 : shift.resumedAtMs,
    toMs: Math.min(shift.autoEndAtMs, getLastActivityMs(shift) + MAX_INACTIVITY_MS - 1),
  };
}

export function updateShift(state: WorkdayState, changes: Partial<LocalShift>): WorkdayState {
  return state.shift ? { ...state, shift: { ...state.shift, ...changes } } : state;
}

export function endShift(state: WorkdayState, endedAtMs: number, reason: WorkdayEndReason): WorkdayState {
  const { shift } = state;
  if (!shift) return state;
  const workedMs = getWorkedMs(shift, endedAtMs);
  const isUnconfirmedAutoEnd = reason === 'inactivity' || reason === 'maxDuration';
  return {
    ...state,
    shift: null,
    endedShift: { id: shift.id, endedAtMs, reason, workedMs, distanceM: shift.distanceM, isUnconfirmedAutoEnd },
  };
}

function createShift({ shiftId, recordedAtMs }: ShiftCommand): LocalShift {
  return {
    id: shiftId,
    startedAtMs: recordedAtMs,
    autoEndAtMs: recordedAtMs + MAX_SHIFT_DURATION_MS,
    resumedAtMs: recordedAtMs,
    breakStartedAtMs: null,
    completedBreakMs: 0,
    distanceM: 0,
    lastPoint: null,
    sampler: initialSamplerState,
  };
}

function applyShiftEvent(state: WorkdayState, event: PointEvent | ShiftCommand): WorkdayState {
  if (event.type === 'startShift') return { ...state, shift: createShift(event), endedShift: null };
  const { shift } = state;
  if (shift?.id !== event.shiftId) return state;

  switch (event.type) {
    case 'point': {
      const { recordedAtMs, lat, lon, accuracyM, speedMps } = event;
      const distanceM = shift.distanceM + calculateDistanceM(shift.lastPoint ?? event, event);
      return updateShift(state, { distanceM, lastPoint: { recordedAtMs, lat, lon, accuracyM, speedMps } });
    }
    case 'pauseShift':
      return updateShift(state, {
        breakStartedAtMs: event.recordedAtMs,
        lastPoint: null,
        sampler: initialSamplerState,
      });
    case 'resumeShift':
      return updateShift(state, {
        completedBreakMs: shift.completedBreakMs + event.recordedAtMs - (shift.breakStartedAtMs ?? event.recordedAtMs),
        breakStartedAtMs: null,
        resumedAtMs: event.recordedAtMs,
      });
    case 'endShift':
      return endShift(state, event.recordedAtMs, 'endedHere');
  }
}

export function applyEntry(state: WorkdayState, entry: OutboxEntry): WorkdayState {
  const latestRecordedAtMs = Math.max(state.latestRecordedAtMs, entry.recordedAtMs);
  const nextState = { ...state, sequence: entry.sequence, latestRecordedAtMs };
  return 'shiftId' in entry ? applyShiftEvent(nextState, entry) : nextState;
}

/** Applies the 14-hour and inactivity limits. Returns `state` itself while the shift is within both. */
export function applyAutoEnd(state: WorkdayState, nowMs: number): WorkdayState {
  const { shift } = state;
  if (!shift) return state;
  // A break has no inactivity limit here: if the server auto-ended it, resuming starts a new shift.
  const lastActivityMs = getLastActivityMs(shift);
  if (isRecording(shift) && Math.min(nowMs, shift.autoEndAtMs) - lastActivityMs >= MAX_INACTIVITY_MS) {
    return endShift(state, lastActivityMs, 'inactivity');
  }
  return nowMs >= shift.autoEndAtMs ? endShift(state, shift.autoEndAtMs, 'maxDuration') : state;
}
