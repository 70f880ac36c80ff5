import { AxiosError } from 'axios';

import { buildItinerary, buildStop } from '@/dev/api/planningFixtures';
import { defineRoute, ProblemError } from '@/dev/api/route';
import { shiftRoutes } from '@/dev/api/shiftRoutes';
import {
  advanceClock,
  buildFix,
  createPhoneOnShift,
  createWorkerPhone,
  driveNorth,
  getDrivingTimesMs,
  getStoredTimesMs,
  getUploadedBatches,
  installShiftClock,
  MINUTE_MS,
  queuePointsOffline,
  reconnectPhone,
  restartPhone,
  waitUntilIdle,
} from '@/dev/testing/testPhone';
import { createTestAdapters } from '@/dev/testing/testServices';

installShiftClock();

const INTERNAL_ERROR = new ProblemError(500, 'internalError');
const storeBatch = shiftRoutes.find(({ path }) => path === '/points/batch').handleRequest;

function overrideBatchRoute(phone, handleRequest) {
  return phone.api.overrideRoute(defineRoute('post', '/points/batch', handleRequest));
}

function getBatchSizes(phone) {
  return getUploadedBatches(phone)
    .map(({ points }) => points.length)
    .filter((size) => size > 0);
}

it('uploads each point at once while online', async () => {
  const phone = await createPhoneOnShift();
  await driveNorth(phone, 3);

  expect(getBatchSizes(phone)).toEqual([1, 1, 1]);
});

it('sends the points of the 12 s after an upload in one request', async () => {
  const phone = await createPhoneOnShift();

  for (const northM of [0, 60, 120, 180]) {
    await phone.location.emitFixes([buildFix(northM)]);
    await jest.advanceTimersByTimeAsync(3000);
  }

  expect(getBatchSizes(phone)).toEqual([1, 3]);
});

it('uploads 450 queued points, and one added meanwhile, in one pass of batches of at most 200', async () => {
  const phone = await createPhoneOnShift();
  await queuePointsOffline(phone, 450);
  const restoreRoute = overrideBatchRoute(phone, async (request) => {
    restoreRoute();
    await new Promise((resolve) => setTimeout(resolve, 1000));
    return storeBatch(request);
  });

  await reconnectPhone(phone);
  const locationTask = driveNorth(phone, 1);
  await jest.advanceTimersByTimeAsync(1000);
  await locationTask;

  expect(getBatchSizes(phone)).toEqual([200, 200, 51]);
  expect(getStoredTimesMs(phone)).toEqual(getDrivingTimesMs(451));
});

it('empties an outbox of 250 points whose third, at latitude 95, is rejected', async () => {
  const firstRun = await createPhoneOnShift();
  await queuePointsOffline(firstRun, 250);
  const [chunkKey, chunkJson] = [...firstRun.keyValueStorage.items].find(([key]) => key.endsWith('/outbox/0'));
  const chunk = JSON.parse(chunkJson);
  chunk.entries[2][3] = 95;
  firstRun.keyValueStorage.items.set(chunkKey, JSON.stringify(chunk));
  const phone = restartPhone(firstRun);
  overrideBatchRoute(phone, ({ data, body }) => ({
    ...storeBatch({ data, body: { ...body, points: body.points.filter(({ lat }) => lat <= 90) } }),
    rejectedPoints: body.points.flatMap(({ lat }, index) => (lat > 90 ? { index, reason: 'invalidCoordinates' } : [])),
  }));

  phone.connectivity.setOnline(true);
  advanceClock(MINUTE_MS);
  await phone.location.emitFixes([]);

  expect(phone.api.data.points.size).toBe(249);
  expect([...phone.keyValueStorage.items.keys()].filter((key) => key.includes('/outbox/'))).toEqual([]);
});

it('retains 20 points through a timeout, 503, an HTML page and foreign JSON, until a valid response', async () => {
  const adapters = createTestAdapters();
  let respond = adapters.httpAdapter;
  const phone = await createPhoneOnShift({ ...adapters, httpAdapter: (config) => respond(config) });
  await queuePointsOffline(phone, 20);
  const responders = [
    () => Promise.reject(new AxiosError('timeout', AxiosError.ECONNABORTED)),
    async () => ({ status: 503, headers: {}, data: new ProblemError(503, 'serviceUnavailable').problem }),
    async () => ({ status: 200, headers: { 'content-type': 'text/html' }, data: '<html>Sign in to Wi-Fi</html>' }),
    async () => ({ status: 200, headers: {}, data: { status: 'ok' } }),
    async () => ({ status: 404, headers: { 'content-type': 'text/html' }, data: '<html>Not found</html>' }),
    adapters.httpAdapter,
  ];

  const queuedCounts = [];
  for (respond of responders) {
    await reconnectPhone(phone);
    await phone.tracker.synchronizeWithServer();
    queuedCounts.push(phone.tracker.getSnapshot().queuedPointCount);
  }

  expect(queuedCounts).toEqual([20, 20, 20, 20, 20, 0]);
  expect(getStoredTimesMs(phone)).toEqual(getDrivingTimesMs(20));
});

it('sends commands and points in the order of their recording', async () => {
  const adapters = createTestAdapters();
  const postedUrls = [];
  const httpAdapter = async (config) => {
    const response = await adapters.httpAdapter(config);
    if (config.method === 'post') postedUrls.push(config.url.split('/').at(-1));
    return response;
  };
  const phone = await createWorkerPhone({ ...adapters, httpAdapter });
  phone.api.data.itineraries = [buildItinerary({ stops: [buildStop()] })];
  const workday = phone.tracker.getWorkday();

  phone.connectivity.setOnline(false);
  await workday.startShift();
  await driveNorth(phone, 2);
  await workday.recordStopAction({ type: 'completeStop', stopId: 'stop-1' });
  await workday.pauseShift();
  await workday.resumeShift();
  await driveNorth(phone, 2);
  await workday.endShift();
  await waitUntilIdle();
  await reconnectPhone(phone);

  expect(postedUrls).toEqual(['shifts', 'batch', 'complete', 'pause', 'resume', 'batch', 'end']);
});

describe('backoff', () => {
  it('retries by itself within 60 s after a long outage', async () => {
    const phone = await createPhoneOnShift();
    phone.api.isReachable = false;
    await driveNorth(phone, 1);
    await jest.advanceTimersByTimeAsync(30 * MINUTE_MS);

    phone.api.isReachable = true;
    await jest.advanceTimersByTimeAsync(MINUTE_MS);

    expect(phone.api.data.points.size).toBe(1);
  });

  it('waits at least 30 s between attempts during a long outage', async () => {
    const phone = await createPhoneOnShift();
    phone.api.failRoute('post', '/points/batch', new ProblemError(503, 'serviceUnavailable'));
    await driveNorth(phone, 1);
    await jest.advanceTimersByTimeAsync(5 * MINUTE_MS);
    const earlierAttemptCount = getBatchSizes(phone).length;

    await jest.advanceTimersByTimeAsync(10 * MINUTE_MS);

    expect(getBatchSizes(phone).length - earlierAttemptCount).toBeLessThanOrEqual(20);
  });

  it('retries from the location task while timers are paused', async () => {
    const phone = await createPhoneOnShift();
    phone.api.isReachable = false;
    await driveNorth(phone, 10);

    phone.api.isReachable = true;
    await driveNorth(phone, 2);

    expect(getStoredTimesMs(phone)).toEqual(getDrivingTimesMs(12));
  });
});

describe('a command that repeatedly gets HTTP 500', () => {
  async function deferCompletion() {
    const phone = await createPhoneOnShift();
    const stops = [buildStop({ id: 'stop-1' }), buildStop({ id: 'stop-2' })];
    phone.api.data.itineraries = [buildItinerary({ stops })];
    const restoreRoute = phone.api.failRoute('post', '/stops/{stopId}/complete', INTERNAL_ERROR);
    const workday = phone.tracker.getWorkday();
    await workday.recordStopAction({ type: 'completeStop', stopId: 'stop-1' });
    await workday.recordStopAction({ type: 'setStopNote', stopId: 'stop-1', note: 'First' });
    await workday.recordStopAction({ type: 'setStopNote', stopId: 'stop-2', note: 'Second' });
    await driveNorth(phone, 1);
    await jest.advanceTimersByTimeAsync(5 * MINUTE_MS);
    return { phone, stops, restoreRoute };
  }

  it('blocks only the later commands of its own stop', async () => {
    const { phone, stops } = await deferCompletion();

    expect(stops.map(({ note }) => note)).toEqual(['', 'Second']);
    expect(phone.api.data.points.size).toBe(1);
  });

  it('does not block points when each task runs in a new runtime', async () => {
    let phone = await createPhoneOnShift();
    phone.api.failRoute('post', '/stops/{stopId}/complete', INTERNAL_ERROR);
    await phone.tracker.getWorkday().recordStopAction({ type: 'completeStop', stopId: 'stop-1' });

    for (let index = 0; index < 10; index += 1) {
      await waitUntilIdle();
      phone = restartPhone(phone);
      phone.api.failRoute('post', '/stops/{stopId}/complete', INTERNAL_ERROR);
      await driveNorth(phone, 1);
    }

    expect(getStoredTimesMs(phone)).toEqual(getDrivingTimesMs(10));
  });

  it('is reported once', async () => {
    const { phone } = await deferCompletion();
    expect(phone.crashReporter.reports).toMatchObject([{ context: 'flushOutbox', error: { code: 'internalError' } }]);
  });

  it('is sent, with its dependents, once the server accepts it', async () => {
    const { stops, restoreRoute } = await deferCompletion();

    restoreRoute();
    await jest.advanceTimersByTimeAsync(2 * MINUTE_MS);

    expect(stops[0]).toMatchObject({ state: 'done', note: 'First' });
  });

  it("holds back a shift's points when it is the shift's start", async () => {
    const phone = await createWorkerPhone();
    phone.api.failRoute('post', '/shifts', INTERNAL_ERROR);
    await phone.tracker.getWorkday().startShift();
    await driveNorth(phone, 10);

    expect(getUploadedBatches(phone)).toEqual([]);
    expect(phone.tracker.getSnapshot()).toMatchObject({ queuedPointCount: 10, hasUploadFailed: true });
  });
});

it('isolates the one point of a batch that causes HTTP 500', async () => {
  const phone = await createPhoneOnShift();
  await queuePointsOffline(phone, 40);
  const failingTime = new Date(getDrivingTimesMs(40)[12]).toISOString();
  overrideBatchRoute(phone, (request) => {
    if (request.body.points.some(({ recordedAt }) => recordedAt === failingTime)) throw INTERNAL_ERROR;
    return storeBatch(request);
  });

  await reconnectPhone(phone);
  await jest.advanceTimersByTimeAsync(15 * MINUTE_MS);

  expect(phone.api.data.points.size).toBe(39);
  expect(phone.tracker.getSnapshot().queuedPointCount).toBe(1);
});

describe('HTTP 500 for every batch', () => {
  async function driveWhileIngestFails(pointCount) {
    const phone = await createPhoneOnShift();
    phone.api.failRoute('post', '/points/batch', INTERNAL_ERROR);
    await driveNorth(phone, pointCount);
    await jest.advanceTimersByTimeAsync(10 * MINUTE_MS);
    return phone;
  }

  it('causes at most three requests a minute', async () => {
    const phone = await driveWhileIngestFails(120);
    const earlierRequestCount = getBatchSizes(phone).length;

    await jest.advanceTimersByTimeAsync(MINUTE_MS);

    expect(getBatchSizes(phone).length - earlierRequestCount).toBe(3);
  });

  it('is shown to the worker', async () => {
    const phone = await driveWhileIngestFails(120);
    expect(phone.tracker.getSnapshot().hasUploadFailed).toBe(true);
  });

  it('retains a pause that an auto-ended shift ignores for lack of the deferred points', async () => {
    const phone = await driveWhileIngestFails(1);
    const [shift] = phone.api.data.shifts;
    Object.assign(shift, { state: 'autoEnded', endReason: 'inactivity', endedAt: shift.startedAt });

    await phone.tracker.getWorkday().pauseShift();
    await waitUntilIdle();

    expect(phone.tracker.getSnapshot().queuedCommands).toMatchObject([{ type: 'pauseShift' }]);
  });
});

it('keeps showing a failed upload after another request succeeds', async () => {
  const phone = await createPhoneOnShift();
  phone.api.failRoute('post', '/points/batch', new ProblemError(503, 'serviceUnavailable'));
  await driveNorth(phone, 1);

  await phone.tracker.synchronizeWithServer();

  expect(phone.tracker.getSnapshot().hasUploadFailed).toBe(true);
});

it('removes a command that the server rejects permanently', async () => {
  const phone = await createPhoneOnShift();
  await phone.tracker.getWorkday().recordStopAction({ type: 'completeStop', stopId: 'unknown-stop' });
  await waitUntilIdle();

  expect(phone.tracker.getSnapshot().queuedCommands).toEqual([]);
});
