import type { History, Shift, Stop } from '@/types/api.gen';

export type TimelineEntry = { key: string; timeMs: number } & (
  | { type: 'shiftStart' | 'shiftEnd'; shift: Shift }
  | { type: 'break'; endedAt?: string }
  | { type: 'gap'; endedAt: string }
  | { type: 'stop'; stop: Stop }
);

/** Returns the events of a day in time order. A stop that was never reached is listed at its due time. */
export function buildTimeline({ shifts, stops, gaps }: History): TimelineEntry[] {
  const entries: TimelineEntry[] = [];
  for (const shift of shifts) {
    entries.push({ type: 'shiftStart', key: `start ${shift.id}`, timeMs: Date.parse(shift.startedAt), shift });
    for (const { startedAt, endedAt } of shift.breaks) {
      entries.push({ type: 'break', key: `break ${startedAt}`, timeMs: Date.parse(startedAt), endedAt });
    }
    if (shift.endedAt)
      entries.push({ type: 'shiftEnd', key: `end ${shift.id}`, timeMs: Date.parse(shift.endedAt), shift });
  }
  for (const { startedAt, endedAt } of gaps) {
    entries.push({ type: 'gap', key: `gap ${startedAt}`, timeMs: Date.parse(startedAt), endedAt });
  }
  for (const stop of stops) {
    entries.push({ type: 'stop', key: stop.id, timeMs: Date.parse(stop.arrivedAt ?? stop.doneAt ?? stop.dueAt), stop });
  }
  return entries.sort((first, second) => first.timeMs - second.timeMs);
}

export interface TimeRange {
  startMs: number;
  endMs: number;
}

/** Returns the times of the first and last point, or undefined when there is no movement to replay. */
export function getReplayRange({ segments }: History): TimeRange | undefined {
  const firstPoint = segments.at(0)?.points.at(0);
  const lastPoint = segments.at(-1)?.points.at(-1);
  if (!firstPoint || !lastPoint || firstPoint === lastPoint) return undefined;
  return { startMs: Date.parse(firstPoint.recordedAt), endMs: Date.parse(lastPoint.recordedAt) };
}
