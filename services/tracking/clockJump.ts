import { initialSamplerState } from './sampleFixes';
import type { WorkdayState } from './workdayState';

/** The server rejects a point that is further in the future. */
export const MAX_FUTURE_TIME_MS = 120_000;

/** A lead is the difference of two offsets, and each can be wrong by a request's timeout. */
const MAX_LEAD_ERROR_MS = 30_000;

type TimeCorrection = (timeMs: number) => number;

/** The `lengthMs` milliseconds before `endMs`, in which nothing was recorded. */
interface Gap {
  endMs: number;
  lengthMs: number;
}

export function hasFutureTimes({ latestRecordedAtMs }: WorkdayState, nowMs: number): boolean {
  return latestRecordedAtMs > nowMs + MAX_FUTURE_TIME_MS;
}

/** Returns jumps that add up to `leadMs`. Each fits in one of `gaps`, so removing them preserves the order. */
function findJumps(gaps: Gap[], leadMs: number, nowMs: number): Gap[] {
  const firstFutureIndex = gaps.findIndex(({ endMs }) => endMs > nowMs);
  const singleGap = gaps.slice(0, firstFutureIndex + 1).findLast((gap) => gap.lengthMs >= leadMs - MAX_LEAD_ERROR_MS);
  if (singleGap) return [{ ...singleGap, lengthMs: Math.min(leadMs, singleGap.lengthMs) }];

  // The clock was set more than once. The longest gaps take the lead, and what remains precedes every entry.
  const longGaps = gaps.filter((gap) => gap.lengthMs > MAX_FUTURE_TIME_MS).sort((a, b) => b.lengthMs - a.lengthMs);
  const jumps: Gap[] = [];
  let remainingMs = leadMs;
  for (const gap of longGaps) {
    const lengthMs = Math.min(remainingMs, gap.lengthMs);
    jumps.push({ ...gap, lengthMs });
    remainingMs -= lengthMs;
  }
  return [...jumps, { ...gaps[0], lengthMs: remainingMs }];
}

/**
 * Returns the correction for a clock that was set forward by `leadMs`. Each jump left a gap of its length before one of
 * `queuedTimesMs`, which follow `lastSentTimeMs`.
 */
export function createJumpCorrection(
  queuedTimesMs: number[],
  { lastSentTimeMs, leadMs, nowMs }: Record<'lastSentTimeMs' | 'leadMs' | 'nowMs', number>,
): TimeCorrection {
  if (queuedTimesMs.every((timeMs) => timeMs <= nowMs)) return (timeMs) => Math.min(timeMs, nowMs);

  const gaps = queuedTimesMs.map((endMs, index) => {
    // A time that the server accepted can itself be MAX_FUTURE_TIME_MS ahead.
    const previousMs = index === 0 ? lastSentTimeMs - MAX_FUTURE_TIME_MS : queuedTimesMs[index - 1];
    return { endMs, lengthMs: endMs - previousMs - 1 };
  });
  const jumps = findJumps(gaps, leadMs, nowMs);
  return (timeMs) => {
    const jumpedMs = jumps.reduce((sumMs, { endMs, lengthMs }) => (timeMs >= endMs ? sumMs + lengthMs : sumMs), 0);
    return jumpedMs > 0 ? timeMs - jumpedMs : Math.min(timeMs, nowMs);
  };
}

export function correctStateTimes(state: WorkdayState, correctTime: TimeCorrection): WorkdayState {
  const { shift, endedShift } = state;
  return {
    ...state,
    latestRecordedAtMs: correctTime(state.latestRecordedAtMs),
    lastSentTimeMs: correctTime(state.lastSentTimeMs),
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
