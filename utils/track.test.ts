import { buildHistory, buildPoint, buildPositionEvent } from '@/dev/api/mapFixtures';
import { buildShift } from '@/dev/api/trackingFixtures';

import { canAppendPosition, getReplayFrame } from './track';

const getTimeMs = (minute: number) => Date.parse('2027-01-12T12:00:00Z') + minute * 60_000;
const buildPointAt = (minute: number) => buildPoint({ northM: minute * 100, timeMs: getTimeMs(minute) });
const buildSegment = (...minutes: number[]) => ({ shiftId: 'shift-1', points: minutes.map(buildPointAt) });

describe('getReplayFrame', () => {
  const segments = [buildSegment(0, 2, 4), buildSegment(20, 22)];

  it('interpolates between two points', () => {
    const frame = getReplayFrame(segments, getTimeMs(3));

    expect(frame).toMatchObject({ isRecorded: true, coordinate: { lat: expect.closeTo(buildPointAt(3).lat, 8) } });
  });

  it('stays at the last known point during a gap', () => {
    expect(getReplayFrame(segments, getTimeMs(12))).toEqual({
      isRecorded: false,
      coordinate: buildPointAt(4),
      segments: [segments[0]],
    });
  });

  it('contains the whole track at the time of its last point', () => {
    expect(getReplayFrame(segments, getTimeMs(22))).toEqual({
      isRecorded: true,
      coordinate: buildPointAt(22),
      segments,
    });
  });
});

describe('canAppendPosition', () => {
  const history = buildHistory({ shifts: [buildShift()], segments: [buildSegment(0, 2)] });

  it('accepts the next point', () => {
    expect(canAppendPosition(history, buildPositionEvent({ lastPoint: buildPointAt(3) }))).toBe(true);
  });

  it.each([
    ['a backlog', { lastPoint: buildPointAt(3), acceptedCount: 2 }],
    ['an older point', { lastPoint: buildPointAt(1) }],
    ['a point after a gap', { lastPoint: buildPointAt(8) }],
    ['a point of another shift', { lastPoint: buildPointAt(3), shiftId: 'shift-2' }],
  ])('rejects %s', (_, overrides) => {
    expect(canAppendPosition(history, buildPositionEvent(overrides))).toBe(false);
  });

  it('rejects the first point after a break', () => {
    const breaks = [{ startedAt: buildPointAt(3).recordedAt, endedAt: buildPointAt(4).recordedAt }];
    const position = buildPositionEvent({ lastPoint: buildPointAt(5) });

    expect(canAppendPosition({ ...history, shifts: [buildShift({ breaks })] }, position)).toBe(false);
  });
});
