import type { Shift, ShiftCorrection, TimesheetRow } from '@/types/api.gen';

import { WORKER_MEMBERSHIP_ID } from './accountFixtures';

const MAX_SHIFT_DURATION_MS = 14 * 3_600_000;

/** Builds an active shift, or one that the worker ended if `endedAt` is given. */
export function buildShift({ startedAt = new Date().toISOString(), ...overrides }: Partial<Shift> = {}): Shift {
  return {
    id: 'shift-1',
    membershipId: WORKER_MEMBERSHIP_ID,
    startedAt,
    state: 'active',
    distanceM: 0,
    workedSeconds: 0,
    breaks: [],
    autoEndAt: new Date(Date.parse(startedAt) + MAX_SHIFT_DURATION_MS).toISOString(),
    ...(overrides.endedAt && { state: 'ended', endReason: 'worker' }),
    ...overrides,
  };
}

export function buildTimesheetRow(overrides: Partial<TimesheetRow> = {}): TimesheetRow {
  return {
    membershipId: WORKER_MEMBERSHIP_ID,
    displayName: 'Mateo Silva',
    shiftCount: 0,
    workedSeconds: 0,
    breakSeconds: 0,
    distanceM: 0,
    stopCount: 0,
    doneStopCount: 0,
    failedStopCount: 0,
    onTimeStopCount: 0,
    autoEndedShiftCount: 0,
    correctedShiftCount: 0,
    hasActiveShift: false,
    ...overrides,
  };
}

export function buildShiftCorrection(overrides: Partial<ShiftCorrection> = {}): ShiftCorrection {
  return {
    id: 'correction-1',
    shiftId: 'shift-1',
    authorName: 'Ana Torres',
    authorRole: 'admin',
    previousStartedAt: '2027-01-11T11:00:00Z',
    previousEndedAt: '2027-01-12T01:00:00Z',
    startedAt: '2027-01-11T11:00:00Z',
    endedAt: '2027-01-11T19:00:00Z',
    reason: 'Forgot to end the workday',
    createdAt: '2027-01-12T12:00:00Z',
    ...overrides,
  };
}
