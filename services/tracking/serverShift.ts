import type { Shift } from '@/types/api.gen';

import type { ShiftCommand } from './outboxEntry';
import { isRecording, updateShift, type WorkdayState } from './workdayState';

function sumCompletedBreaksMs({ breaks }: Shift): number {
  return breaks.reduce(
    (sum, { startedAt, endedAt = startedAt }) => sum + Date.parse(endedAt) - Date.parse(startedAt),
    0,
  );
}

/** Merges the server's copy of a shift. `hasBacklog` says that the outbox holds entries that it has not seen. */
export function applyServerShift(state: WorkdayState, serverShift: Shift, hasBacklog: boolean): WorkdayState {
  const { id, endedAt, endReason = 'worker', distanceM, workedSeconds } = serverShift;
  const totals = endedAt && {
    id,
    endedAtMs: Date.parse(endedAt),
    workedMs: workedSeconds * 1000,
    distanceM,
    isUnconfirmedAutoEnd: false,
  };

  if (state.endedShift?.id === id && totals && !hasBacklog) {
    return { ...state, endedShift: { ...state.endedShift, ...totals } };
  }
  if (state.shift?.id !== id) return state;

  if (!totals) {
    return updateShift(state, {
      startedAtMs: Date.parse(serverShift.startedAt),
      autoEndAtMs: Date.parse(serverShift.autoEndAt),
      ...(!hasBacklog && { distanceM, completedBreakMs: sumCompletedBreaksMs(serverShift) }),
    });
  }
  const canContinue = endReason === 'inactivity' && (hasBacklog || !isRecording(state.shift));
  return canContinue ? state : { ...state, shift: null, endedShift: { ...totals, reason: endReason } };
}

/**
 * Returns the command that `serverShift` lacks although the outbox is empty: one that was lost with an unsaved or
 * corrupt chunk, or the end of a shift whose 14-hour limit is later on the server.
 */
export function findMissingCommand({ shift, endedShift }: WorkdayState, serverShift: Shift): ShiftCommand | null {
  const { id: shiftId, state, breaks } = serverShift;
  if (state !== 'active') return null;
  // The server finds inactivity by itself, and flags the shift as auto-ended.
  if (endedShift?.id === shiftId && endedShift.reason !== 'inactivity') {
    return { type: 'endShift', shiftId, recordedAtMs: endedShift.endedAtMs };
  }

  const isPausedOnServer = breaks.some(({ endedAt }) => endedAt === undefined);
  if (shift?.id !== shiftId || isPausedOnServer === (shift.breakStartedAtMs !== null)) return null;
  return shift.breakStartedAtMs === null
    ? { type: 'resumeShift', shiftId, recordedAtMs: shift.resumedAtMs }
    : { type: 'pauseShift', shiftId, recordedAtMs: shift.breakStartedAtMs };
}
