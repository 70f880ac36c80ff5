import { buildMapWorker, buildPoint, buildPositionEvent } from '@/dev/api/mapFixtures';

import { applyPosition, getWorkerBadge, getWorkerRank, getWorkerStatus } from './workerStatus';

const NOW_MS = Date.parse('2027-01-12T13:00:00Z');
const MINUTE_MS = 60_000;
const worker = buildMapWorker({ lastPoint: buildPoint({ timeMs: NOW_MS }) });
const newerPosition = buildPositionEvent({ lastPoint: buildPoint({ northM: 100, timeMs: NOW_MS + MINUTE_MS }) });

describe('getWorkerStatus', () => {
  it('is onShift while the fix is 5 minutes old', () => {
    expect(getWorkerStatus(worker, NOW_MS + 5 * MINUTE_MS)).toBe('onShift');
  });

  it('is stale once the fix is older', () => {
    expect(getWorkerStatus(worker, NOW_MS + 5 * MINUTE_MS + 1)).toBe('stale');
  });
});

describe('applyPosition', () => {
  it('returns a stale worker to onShift at the new point', () => {
    expect(applyPosition({ ...worker, status: 'stale' }, newerPosition)).toMatchObject({
      status: 'onShift',
      lastPoint: newerPosition.lastPoint,
    });
  });

  it('ignores an older point', () => {
    const olderPosition = buildPositionEvent({ lastPoint: buildPoint({ northM: 100, timeMs: NOW_MS - MINUTE_MS }) });

    expect(applyPosition(worker, olderPosition)).toBe(worker);
  });

  it.each([
    ['off shift', { status: 'offShift', shiftId: undefined }],
    ['on a later shift', { shiftId: 'shift-2' }],
    ['on a break', { status: 'onBreak', staleAt: undefined }],
    ['back from a break', { staleAt: new Date(NOW_MS + 35 * MINUTE_MS).toISOString() }],
  ] as const)('shows no earlier position for a worker who is %s', (_, overrides) => {
    expect(applyPosition({ ...worker, lastPoint: undefined, ...overrides }, newerPosition).lastPoint).toBeUndefined();
  });
});

describe('getWorkerBadge', () => {
  const progress = {
    stopCount: 8,
    doneCount: 2,
    failedCount: 0,
    lateCount: 0,
    missedCount: 0,
    predictedDelaySeconds: 840,
  };

  it('prefers late to atRisk', () => {
    expect(getWorkerBadge({ ...worker, progress: { ...progress, lateCount: 1 } }, NOW_MS)).toBe('late');
  });

  it('prefers stale to atRisk', () => {
    expect(getWorkerBadge({ ...worker, progress }, NOW_MS + 6 * MINUTE_MS)).toBe('stale');
  });
});

describe('getWorkerRank', () => {
  it('ranks a worker who is off shift with a late stop as late', () => {
    const lateWorker = { ...worker, progress: { lateCount: 1 } };

    expect(getWorkerRank(lateWorker, 'offShift')).toBe(getWorkerRank(lateWorker, 'late'));
  });

  it('ranks any other worker who is off shift after those on a break', () => {
    expect(getWorkerRank(worker, 'offShift')).toBeGreaterThan(getWorkerRank(worker, 'onBreak'));
  });
});
