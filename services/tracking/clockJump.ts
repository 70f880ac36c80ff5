import { initialSamplerState } from './sampleFixes';
import type { WorkdayState } from './workdayState';

/** The server rejects a point that is further in the future. */
export const MAX_FUTURE_TIME_MS = 120_000;

/** A lead is the difference of two offsets, and each can be wrong by a request's timeout. */
const MAX_LEAD_ERROR_MS = 30_000;

type TimeCorrection = (timeMs: number) => number;

export function hasFutureTimes({ latestRecordedAtMs }: WorkdayState, nowMs: number): boolean {
  return latestRecordedAtMs > nowMs + MAX_FUTURE_TIME_MS;
}

/**
 * Returns the correction for a clock that jumped forward by `leadMs`. The jump left a gap of that length in
 * `queuedTimesMs`, or precedes them all, so every time after the last such gap is ahead. The order is preserved.
 */
export function createJumpCorrection(queuedTimesMs: number[], leadMs: number, nowMs: number): TimeCorrection {
  if (queuedTimesMs.every((timeMs) => timeMs <= nowMs)) return (timeMs) => Math.min(timeMs, nowMs);

  const gapsMs = queuedTimesMs.map((timeMs, index) => (index === 0 ? Infinity : timeMs - queuedTimesMs[index - 1]));
  const firstFutureIndex = queuedTimesMs.findIndex((timeMs) => timeMs > nowMs);
  const jumpIndex = gapsMs.slice(0, firstFutureIndex + 1).findLastIndex((gapMs) => gapMs >= leadMs - MAX_LEAD_ERROR_MS);
  const jumpMs = Math.min(leadMs, gapsMs[jumpIndex] - 1);
  return (timeMs) => (timeMs >= queuedTimesMs[jumpIndex] ? timeMs - jumpMs : Math.min(timeMs, nowMs));
}

export function correctStateTimes(state: WorkdayState, correctTime: TimeCorrection): WorkdayState {
  const { shift, endedShift } = state;
  return {
    ...state,
    latestRecordedAtMs: correctTime(state.latestRecordedAtMs),
    endedShift: endedShift && { ...endedShift, endedAtMs: correctTime(endedShift.endedAtMs) },
    shift: shift && {
      ...shift,
      startedAtMs: correctTime(shift.startedAtMs),
      autoEndAtMs: correctTime(shift.startedAtMs) + shift.autoEndAtMs - shift.startedAtMs,
      resumedAtMs: correctTime(shift.resumedAtMs),
      breakStartedAtMs: shift.breakStartedAtMs && correctTime(shift.breakStartedAtMs),
      lastPoint: shift.lastPoint && { ...shift.lastPoint, recordedAtMs: correctTime(shift.lastPoint.recordedAtMs) },
      sampler: initialSamplerState,
    },
  };
}
