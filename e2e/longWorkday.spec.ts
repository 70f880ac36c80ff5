import { offsetCoordinate } from '@/utils/geo';

import { createHeadlessPhone } from './scenarios/headlessPhone';
import { createPlace, planItinerary } from './scenarios/planning';
import { DEPOT } from './scenarios/shifts';
import { listStoredPoints } from './scenarios/workerPhone';
import { test as base, expect, TEST_DATE } from './support';

const HOUR_MS = 3_600_000;

// Two TLS records and four TCP/IP headers, which a loopback socket does not count.
const TRANSPORT_BYTES_PER_REQUEST = 2 * 22 + 4 * 52;

const test = base.extend({
  admin: async ({ accounts }, provide) => provide(await accounts.createCompany('pro')),
  worker: async ({ accounts, admin }, provide) => provide(await accounts.addMember(admin, 'Mateo Silva')),
  async phone({ clock, server, worker }, provide) {
    const phone = await createHeadlessPhone({ clock, server }, worker);
    await phone.tracker.getWorkday().startShift();
    await provide(phone);
    await phone.close();
  },
});

async function recordAtDepot(phone, durationMs) {
  for (let elapsedMs = 0; elapsedMs < durationMs; elapsedMs += 30_000) {
    await phone.advanceClock(30_000);
    await phone.emitFix(DEPOT);
  }
}

test('a phone offline from 10:00 to 13:30 keeps its shift through the auto-end', async ({
  admin,
  phone,
  server,
  worker,
}) => {
  await recordAtDepot(phone, HOUR_MS);
  phone.connectivity.setOnline(false);
  await recordAtDepot(phone, 3.5 * HOUR_MS);
  await server.runJobs();
  expect((await worker.get('/me/shift')).shift.state).toBe('autoEnded');

  phone.connectivity.setOnline(true);
  await phone.tracker.synchronizeWithServer();
  await recordAtDepot(phone, 30_000);

  const history = await admin.get(`/history?membershipId=${worker.membershipId}&date=${TEST_DATE}`);
  expect(history).toMatchObject({ shifts: [{ state: 'active' }], gaps: [] });
  expect(await listStoredPoints(worker)).toHaveLength(4.5 * 120 + 1);
});

test('points queued after an auto-ended break go to the new shift', async ({ phone, server, worker }) => {
  const workday = phone.tracker.getWorkday();
  const firstShiftId = phone.tracker.getSnapshot().shift.id;
  await recordAtDepot(phone, 60_000);
  await workday.pauseShift();
  await phone.tracker.synchronizeWithServer();
  await phone.advanceClock(3.5 * HOUR_MS);
  await server.runJobs();
  await phone.tracker.synchronizeWithServer();

  phone.connectivity.setOnline(false);
  await workday.resumeShift();
  await recordAtDepot(phone, 90_000);
  phone.connectivity.setOnline(true);
  await phone.tracker.synchronizeWithServer();

  expect(phone.tracker.getSnapshot().shift.id).not.toBe(firstShiftId);
  expect(await listStoredPoints(worker)).toHaveLength(3);
});

test('a shift of 8 hours, 100 km and 20 stops uses under 5 MB', async ({ admin, phone, worker }) => {
  test.slow();
  // Each 24 minutes are a drive of 5 km and a stop. Fixes just over 50 m apart give the most points for the distance.
  const fixesPerLeg = 99;
  const getPosition = (legCount) => offsetCoordinate(DEPOT, legCount * 5000);
  const places = await Promise.all(
    Array.from({ length: 20 }, (_, index) => createPlace(admin, { name: `Shop ${index}`, ...getPosition(index + 1) })),
  );
  const { stops } = await planItinerary(admin, worker, places, { dueTimes: Array(20).fill('18:00') });

  await recordAtDepot(phone, 30_000);
  for (const [legIndex, { id: stopId }] of stops.entries()) {
    for (let fixCount = 1; fixCount <= fixesPerLeg; fixCount += 1) {
      await phone.advanceClock(6000);
      await phone.emitFix(getPosition(legIndex + fixCount / fixesPerLeg));
    }
    for (let fixCount = 0; fixCount < 28; fixCount += 1) {
      await phone.advanceClock(30_161);
      await phone.emitFix(getPosition(legIndex + 1));
    }
    await phone.tracker.getWorkday().recordStopAction({ type: 'completeStop', stopId });
    // What the screens load when the worker opens the app at a stop and finishes it.
    await phone.tracker.attachMember(worker.membershipId);
    const itineraryUrl = `/itineraries/${worker.membershipId}/${TEST_DATE}`;
    for (const url of ['/me', '/notifications', itineraryUrl, itineraryUrl, itineraryUrl]) {
      await phone.apiClient.sendRequest({ url });
    }
  }
  await phone.tracker.endWorkdayAndFlush();

  const { shift } = await worker.get('/me/shift');
  const { byteCount, requestCount } = phone.getTraffic();
  const totalBytes = byteCount + requestCount * TRANSPORT_BYTES_PER_REQUEST;
  console.log(`Data usage: ${requestCount} requests, ${byteCount} HTTP bytes, ${totalBytes} bytes with transport`);
  expect(shift.workedSeconds / 3600).toBeCloseTo(8);
  expect(shift.distanceM / 1000).toBeCloseTo(100);
  expect(totalBytes).toBeLessThan(5_000_000);
});
