import type { StopFailureReason } from '@/types/api.gen';

import type { SampledPoint } from './sampleFixes';

export interface PointEvent extends SampledPoint {
  type: 'point';
  shiftId: string;
}

export interface ShiftCommand {
  type: 'startShift' | 'pauseShift' | 'resumeShift' | 'endShift';
  shiftId: string;
  recordedAtMs: number;
}

export type StopAction =
  | { type: 'completeStop'; stopId: string }
  | { type: 'failStop'; stopId: string; reason: StopFailureReason; note?: string }
  | { type: 'reopenStop'; stopId: string }
  | { type: 'setStopNote'; stopId: string; note: string };

export type StopCommand = StopAction & { recordedAtMs: number };

/** `recordedAtMs` is in server time. */
export type OutboxEvent = PointEvent | ShiftCommand | StopCommand;

/** `sequence` increases by one with each entry of a membership and is never reused. */
export type OutboxEntry = OutboxEvent & { sequence: number };

export type PointEntry = Extract<OutboxEntry, { type: 'point' }>;
export type CommandEntry = Exclude<OutboxEntry, PointEntry>;
