import type { Shift, ShiftBreak } from '@/types/api.gen';

function getDurationSeconds({ startedAt, endedAt }: ShiftBreak, nowMs: number): number {
  return Math.max(0, (endedAt ? Date.parse(endedAt) : nowMs) - Date.parse(startedAt)) / 1000;
}

function getWorkedSeconds(shift: Shift, nowMs: number): number {
  if (shift.state !== 'active') return shift.workedSeconds;
  return shift.breaks.reduce(
    (seconds, shiftBreak) => seconds - getDurationSeconds(shiftBreak, nowMs),
    getDurationSeconds(shift, nowMs),
  );
}

/** An active shift counts up to `nowMs`. */
export function sumShifts(shifts: readonly Shift[], nowMs: number): Pick<Shift, 'workedSeconds' | 'distanceM'> {
  return {
    workedSeconds: shifts.reduce((seconds, shift) => seconds + getWorkedSeconds(shift, nowMs), 0),
    distanceM: shifts.reduce((distanceM, shift) => distanceM + shift.distanceM, 0),
  };
}
