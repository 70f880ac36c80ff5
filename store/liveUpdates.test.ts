import { WORKER_MEMBERSHIP_ID } from '@/dev/api/accountFixtures';
import { buildHistory, buildMapWorker, buildPoint, buildPositionEvent } from '@/dev/api/mapFixtures';
import { ProblemError } from '@/dev/api/route';
import { buildShift } from '@/dev/api/trackingFixtures';
import { createTestServices } from '@/dev/testing/testServices';

import { createStore } from './createStore';
import { historyApi } from './historyApi';
import { startLiveUpdates } from './liveUpdates';
import { mapApi } from './mapApi';
import { selectPositions } from './positionsSlice';

const HISTORY_ARGS = { membershipId: WORKER_MEMBERSHIP_ID, date: '2027-01-12' };
const MEMBERSHIP_IDS = Array.from({ length: 500 }, (_, index) => `membership-${index}`);

async function startStore() {
  const services = createTestServices();
  const { api, events } = services;
  api.data.map.workers = MEMBERSHIP_IDS.map((membershipId) => buildMapWorker({ membershipId }));
  api.data.histories[`${WORKER_MEMBERSHIP_ID}/2027-01-12`] = buildHistory({
    shifts: [buildShift()],
    segments: [{ shiftId: 'shift-1', points: [buildPoint()] }],
  });
  const store = createStore(services);
  store.dispatch(startLiveUpdates());
  store.dispatch(mapApi.endpoints.getMap.initiate());
  store.dispatch(historyApi.endpoints.getHistory.initiate(HISTORY_ARGS));
  await jest.advanceTimersByTimeAsync(1000);
  return { api, events, store };
}

describe('position events', () => {
  it('reach the store four times a second while 500 workers move', async () => {
    const { events, store } = await startStore();
    const storeListener = jest.fn();
    store.subscribe(storeListener);

    for (const membershipId of MEMBERSHIP_IDS) {
      events.emitEvent(buildPositionEvent({ membershipId }));
      jest.advanceTimersByTime(2);
    }

    expect(storeListener).toHaveBeenCalledTimes(4);
    expect(Object.keys(selectPositions(store.getState()))).toHaveLength(500);
  });

  it.each([0, 1000])('keep the newer point when an older one arrives %i ms later', async (delayMs) => {
    const { events, store } = await startStore();
    const newerPoint = buildPoint({ northM: 500 });

    events.emitEvent(buildPositionEvent({ lastPoint: newerPoint }));
    await jest.advanceTimersByTimeAsync(delayMs);
    events.emitEvent(buildPositionEvent({ lastPoint: buildPoint({ timeMs: Date.now() - 30_000 }) }));
    await jest.advanceTimersByTimeAsync(1000);

    expect(selectPositions(store.getState())[WORKER_MEMBERSHIP_ID].lastPoint).toEqual(newerPoint);
  });

  it('extend a loaded track without a request', async () => {
    const { api, events, store } = await startStore();

    events.emitEvent(buildPositionEvent({ lastPoint: buildPoint({ northM: 50 }), distanceM: 50 }));
    await jest.advanceTimersByTimeAsync(1000);

    const { segments, shifts } = historyApi.endpoints.getHistory.select(HISTORY_ARGS)(store.getState()).data;
    expect(segments[0].points).toHaveLength(2);
    expect(shifts[0].distanceM).toBe(50);
    expect(api.getRequests('get', '/history')).toHaveLength(1);
  });

  it('reload a track when two of them are merged', async () => {
    const { api, events } = await startStore();

    events.emitEvent(buildPositionEvent({ lastPoint: buildPoint({ northM: 50, timeMs: Date.now() - 500 }) }));
    events.emitEvent(buildPositionEvent({ lastPoint: buildPoint({ northM: 100 }) }));
    await jest.advanceTimersByTimeAsync(1000);

    expect(api.getRequests('get', '/history')).toHaveLength(2);
  });
});

describe('change events', () => {
  it('about one worker reload that worker once', async () => {
    const { api, events } = await startStore();

    events.emitEvent({ type: 'workerChanged', membershipId: MEMBERSHIP_IDS[0] });
    events.emitEvent({ type: 'itineraryChanged', membershipId: MEMBERSHIP_IDS[0] });
    await jest.advanceTimersByTimeAsync(5000);

    expect(api.getRequests('get', '/map/workers/{membershipId}')).toHaveLength(1);
    expect(api.getRequests('get', '/map')).toHaveLength(1);
  });

  it('about many workers reload one snapshot', async () => {
    const { api, events } = await startStore();

    MEMBERSHIP_IDS.forEach((membershipId) => events.emitEvent({ type: 'workerChanged', membershipId }));
    await jest.advanceTimersByTimeAsync(5000);

    expect(api.getRequests('get', '/map/workers/{membershipId}')).toHaveLength(0);
    expect(api.getRequests('get', '/map')).toHaveLength(2);
  });

  it("reload the snapshot when a worker's request fails", async () => {
    const { api, events } = await startStore();
    api.failRoute('get', '/map/workers/{membershipId}', new ProblemError(503, 'serviceUnavailable'));

    events.emitEvent({ type: 'workerChanged', membershipId: MEMBERSHIP_IDS[0] });
    await jest.advanceTimersByTimeAsync(5000);

    expect(api.getRequests('get', '/map')).toHaveLength(2);
  });

  it('cause at most one reload a second', async () => {
    const { api, events } = await startStore();

    for (let elapsedMs = 0; elapsedMs < 3000; elapsedMs += 100) {
      events.emitEvent({ type: 'workerChanged', membershipId: MEMBERSHIP_IDS[0] });
      await jest.advanceTimersByTimeAsync(100);
    }

    expect(api.getRequests('get', '/map/workers/{membershipId}')).toHaveLength(3);
  });

  it('reload every query on snapshotRequired', async () => {
    const { api, events } = await startStore();

    events.emitEvent({ type: 'snapshotRequired' });
    await jest.advanceTimersByTimeAsync(1000);

    expect(api.getRequests('get', '/map')).toHaveLength(2);
    expect(api.getRequests('get', '/history')).toHaveLength(2);
  });
});
