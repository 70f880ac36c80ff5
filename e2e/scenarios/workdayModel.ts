import { millisecondsInHour } from 'date-fns/constants';

const MAX_SHIFT_DURATION_MS = 14 * millisecondsInHour;
const MAX_INACTIVITY_MS = 3 * millisecondsInHour;

interface WorkedInterval {
  fromMs: number;
  toMs: number;
}

/** What the server must store, derived from the worker's actions alone. It shares no code with the tracker. */
export class WorkdayModel {
  status: 'offShift' | 'working' | 'onBreak' = 'offShift';
  startedAtMs = 0;
  readonly workedIntervals: WorkedInterval[] = [];
  readonly points: { positionIndex: number; timeMs: number }[] = [];
  /** The ends for inactivity. */
  readonly inactivityTimesMs: number[] = [];

  private resumedAtMs = 0;
  private lastActivityAtMs = 0;

  startShift(nowMs: number): void {
    this.startedAtMs = nowMs;
    this.resumeWork(nowMs);
  }

  resumeWork(nowMs: number): void {
    this.status = 'working';
    this.resumedAtMs = this.lastActivityAtMs = nowMs;
  }

  stopWork(status: 'offShift' | 'onBreak', timeMs: number): void {
    if (this.status === 'working') this.workedIntervals.push({ fromMs: this.resumedAtMs, toMs: timeMs });
    this.status = status;
  }

  addFix(positionIndex: number, nowMs: number): void {
    if (this.status !== 'working') return;
    this.points.push({ positionIndex, timeMs: nowMs });
    this.lastActivityAtMs = nowMs;
  }

  applyLimits(nowMs: number): void {
    const limitMs = this.startedAtMs + MAX_SHIFT_DURATION_MS;
    if (this.status === 'working' && nowMs - this.lastActivityAtMs >= MAX_INACTIVITY_MS) {
      this.inactivityTimesMs.push(this.lastActivityAtMs);
      this.stopWork('offShift', this.lastActivityAtMs);
    } else if (nowMs >= limitMs) {
      this.stopWork('offShift', limitMs);
    }
  }
}
