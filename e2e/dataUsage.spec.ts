import { WebSocket } from 'ws';

import { createEventClient } from '@/services/api/eventClient';
import { offsetCoordinate } from '@/utils/geo';

import { test } from './scenarios/headlessTest';
import { createPlace, planItinerary } from './scenarios/planning';
import { DEPOT } from './scenarios/shifts';
import { estimateWireBytes, startTrafficProxy } from './scenarios/trafficProxy';
import { expect, TEST_DATE } from './support';

// Each 24 minutes are a drive of 5 km and a stop. Fixes just over 50 m apart give the most points for the distance.
const STOP_COUNT = 20;
const DRIVING = { fixCount: 99, intervalMs: 6000 };
const PARKED = { fixCount: 28, intervalMs: 30_214 };
const ESTIMATE_REFRESH_INTERVAL_MS = 180_000;

// The server's heartbeat runs on real time, so its ping, pong and message frames are calculated.
const HEARTBEAT_COUNT = (8 * 3600) / 25;
const HEARTBEAT_WIRE_BYTES = estimateWireBytes(2) + estimateWireBytes(6) + estimateWireBytes(22);

function getPosition(legCount) {
  return offsetCoordinate(DEPOT, legCount * 5000);
}

/** Sends the requests of a worker's app in which both Today and My hours have been opened. */
function openScreens({ apiClient, tokenStore, tracker }, apiUrl, { membershipId }) {
  const itineraryUrl = `/itineraries/${membershipId}/${TEST_DATE}`;
  const itineraryUrls = [itineraryUrl, `/itineraries/${membershipId}/2027-01-13`];
  const timesheetUrl = `/members/${membershipId}/timesheet?from=2027-01-11&to=2027-01-17`;
  const loadUrls = (...urls) => Promise.all(urls.map((url) => apiClient.sendRequest({ url })));
  const loadQueries = () => loadUrls('/me', ...itineraryUrls, timesheetUrl);
  const eventHandlers = {
    snapshotRequired: () => Promise.all([loadQueries(), loadUrls('/notifications'), tracker.synchronizeWithServer()]),
    workerChanged: () => Promise.all([loadUrls(...itineraryUrls, timesheetUrl), tracker.synchronizeWithServer()]),
    itineraryChanged: () => loadUrls(...itineraryUrls),
    notificationsChanged: () => loadUrls('/notifications'),
  };

  globalThis.WebSocket ??= WebSocket;
  const events = createEventClient({ apiUrl, tokenStore });
  const reloads = [];
  events.subscribe(({ type }) => type in eventHandlers && reloads.push(eventHandlers[type]()));
  return { events, reloads, loadQueries, loadItinerary: () => loadUrls(itineraryUrl) };
}

test('a shift of 8 hours, 100 km and 20 stops uses under 5 MB', async ({
  admin,
  createPhone,
  manualClock,
  server,
  worker,
}) => {
  test.slow();
  const places = await Promise.all(
    Array.from({ length: STOP_COUNT }, (_, index) =>
      createPlace(admin, { name: `Shop ${index}`, ...getPosition(index + 1) }),
    ),
  );
  const { stops } = await planItinerary(admin, worker, places, { dueTimes: Array(STOP_COUNT).fill('18:00') });
  const proxy = await startTrafficProxy(server.url);
  const phone = await createPhone(proxy.url);
  const screens = openScreens(phone, proxy.url, worker);

  async function recordFixes({ fixCount, intervalMs }, getLegCount) {
    for (let index = 1; index <= fixCount; index += 1) {
      await manualClock.advanceBy(intervalMs);
      await phone.emitFix(getPosition(getLegCount(index / fixCount)));
      // Today stays on screen, so it polls the arrival estimates.
      if (manualClock.getNowMs() % ESTIMATE_REFRESH_INTERVAL_MS < intervalMs) await screens.loadItinerary();
    }
  }

  await phone.tracker.getWorkday().startShift();
  await recordFixes({ fixCount: 1, intervalMs: 5000 }, () => 0);
  for (const [legIndex, { id: stopId }] of stops.entries()) {
    // The worker also returns from another app once for each stop.
    screens.events.connect();
    await Promise.all([phone.openApp(), screens.loadQueries()]);
    await recordFixes(DRIVING, (fraction) => legIndex + fraction);
    await recordFixes(PARKED, () => legIndex + 1);
    await phone.tracker.getWorkday().recordStopAction({ type: 'completeStop', stopId });
    await Promise.all([phone.tracker.getWorkday().flushQueues(), screens.loadItinerary()]);
  }
  await phone.tracker.endWorkdayAndFlush();
  screens.events.disconnect();
  await Promise.all(screens.reloads);
  proxy.close();

  const { shift } = await worker.get('/me/shift');
  const totalBytes = proxy.traffic.wireBytes + HEARTBEAT_COUNT * HEARTBEAT_WIRE_BYTES;
  console.log(
    `Data usage: ${proxy.traffic.payloadBytes} bytes measured, ${totalBytes} with TLS, TCP/IP and heartbeats`,
  );
  expect(shift.workedSeconds / 3600).toBeCloseTo(8);
  expect(shift.distanceM / 1000).toBeCloseTo(100);
  expect(screens.reloads.length).toBeGreaterThan(4 * STOP_COUNT);
  expect(totalBytes).toBeLessThan(5_000_000);
});
