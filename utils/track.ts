import type { Coordinate, History, PositionEvent, TrackPoint, TrackSegment } from '@/types/api.gen';

import { interpolateCoordinate } from './geo';

/** Reports whether `position` adds exactly one point to the last segment of `history`, with no gap or break between. */
export function canAppendPosition(
  history: History,
  { shiftId, lastPoint, acceptedCount, staleAt }: PositionEvent,
): boolean {
  const segment = history.segments.at(-1);
  const shift = history.shifts.find(({ id }) => id === shiftId);
  if (acceptedCount !== 1 || !shift || segment?.shiftId !== shiftId) return false;

  const previousMs = Date.parse(segment.points[segment.points.length - 1].recordedAt);
  const recordedMs = Date.parse(lastPoint.recordedAt);
  const maxIntervalMs = Date.parse(staleAt) - recordedMs;
  const hasBreak = shift.breaks.some(({ startedAt }) => Date.parse(startedAt) >= previousMs);
  return recordedMs > previousMs && recordedMs - previousMs <= maxIntervalMs && !hasBreak;
}

/** Returns the number of `points` recorded up to `timeMs`, by binary search. */
function countPointsUntil(points: readonly TrackPoint[], timeMs: number): number {
  let [low, high] = [0, points.length];
  while (low < high) {
    const middle = Math.floor((low + high) / 2);
    if (Date.parse(points[middle].recordedAt) <= timeMs) low = middle + 1;
    else high = middle;
  }
  return low;
}

interface ReplayFrame {
  /** The track up to the frame's time. */
  segments: TrackSegment[];
  /** Absent only when the track has no point. */
  coordinate?: Coordinate;
  /** False during a gap or a break, when `coordinate` is the nearest known position. */
  isRecorded: boolean;
}

export function getReplayFrame(segments: readonly TrackSegment[], timeMs: number): ReplayFrame {
  const frame: ReplayFrame = { segments: [], coordinate: segments.at(0)?.points.at(0), isRecorded: false };
  for (const segment of segments) {
    const count = countPointsUntil(segment.points, timeMs);
    if (count === 0) break;

    const previous = segment.points[count - 1];
    const previousMs = Date.parse(previous.recordedAt);
    if (count === segment.points.length) {
      frame.segments.push(segment);
      frame.coordinate = previous;
      frame.isRecorded = previousMs === timeMs;
      continue;
    }

    const next = segment.points[count];
    const coordinate = interpolateCoordinate(
      previous,
      next,
      (timeMs - previousMs) / (Date.parse(next.recordedAt) - previousMs),
    );
    const points = [...segment.points.slice(0, count), { ...coordinate, recordedAt: new Date(timeMs).toISOString() }];
    return { segments: [...frame.segments, { ...segment, points }], coordinate, isRecorded: true };
  }
  return frame;
}

export function getDayCoordinates({ segments, stops }: Pick<History, 'segments' | 'stops'>): Coordinate[] {
  return [...segments.flatMap(({ points }) => points), ...stops.map(({ place }) => place)];
}
