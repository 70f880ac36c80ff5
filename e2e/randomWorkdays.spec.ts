import { test } from './scenarios/headlessTest';
import { createPlace, getItinerary, planItinerary } from './scenarios/planning';
import { getPosition, getPositionIndex, playRandomWorkdays } from './scenarios/randomWorkdays';
import { expect, TEST_DATE } from './support';

const SEED_COUNT = Number(process.env.WORKDAY_SEED_COUNT ?? 3);
const STEP_COUNT = 150;
const DEVICE_OFFSETS_MS = [0, 3_600_000, -420_000];
const INTERRUPTION_TIMEOUT_MS = 15 * 60_000;
const ALERT_POSITION_INDEXES = Array.from({ length: 20 }, (_, index) => 5 + index * 25);

/** Steps fall on half minutes. The server's clock keeps running between them, and the phone follows it. */
function roundTime(time) {
  return new Date(Math.round(new Date(time).getTime() / 30_000) * 30_000).toISOString();
}

function formatIntervals(intervals) {
  return intervals
    .map(({ fromMs, toMs }) => [roundTime(fromMs), roundTime(toMs)])
    .filter(([from, to]) => from !== to)
    .map((interval) => interval.join('/'));
}

function formatPoint({ positionIndex, timeMs }) {
  return `${positionIndex} at ${roundTime(timeMs)}`;
}

async function planStops(admin, worker) {
  for (const index of ALERT_POSITION_INDEXES) {
    await createPlace(admin, { name: `Place ${index}`, ...getPosition(index), alertOnArrival: true });
  }
  const places = Array(8).fill(await createPlace(admin, getPosition(-10)));
  const { stops } = await planItinerary(admin, worker, places, { dueTimes: Array(8).fill('18:00') });
  return stops.map(({ id }) => id);
}

function listWorkedIntervals({ startedAt, endedAt, breaks }) {
  const starts = [startedAt, ...breaks.map((shiftBreak) => shiftBreak.endedAt)];
  const ends = [...breaks.map((shiftBreak) => shiftBreak.startedAt), endedAt];
  return starts.map((start, index) => ({ fromMs: Date.parse(start), toMs: Date.parse(ends[index]) }));
}

async function listPoints(admin, shifts) {
  const tracks = await Promise.all(shifts.map(({ id }) => admin.get(`/shifts/${id}/points`)));
  return tracks
    .flatMap(({ points }) => points)
    .map((point) => ({ positionIndex: getPositionIndex(point), timeMs: Date.parse(point.recordedAt) }));
}

async function listAlerts(admin, query = '') {
  const { alerts, nextCursor } = await admin.get(`/alerts${query}`);
  return nextCursor ? [...alerts, ...(await listAlerts(admin, `?cursor=${nextCursor}`))] : alerts;
}

function getAlertTimesMs(alerts, alertType) {
  return alerts
    .filter(({ type }) => type === alertType)
    .map(({ createdAt }) => Date.parse(createdAt))
    .reverse();
}

/** Tracking can be interrupted only during work, or just after a shift's last activity if nobody ended the shift. */
function isPossibleInterruption({ workedIntervals, inactivityTimesMs }, timeMs) {
  return workedIntervals.some(({ fromMs, toMs }) => {
    const latestMs = inactivityTimesMs.includes(toMs) ? toMs + INTERRUPTION_TIMEOUT_MS : toMs;
    return timeMs > fromMs && roundTime(timeMs) <= roundTime(latestMs);
  });
}

for (let seed = 1; seed <= SEED_COUNT; seed += 1) {
  test(`the server stores exactly what the worker did in the random days of seed ${seed}`, async ({
    admin,
    manualClock,
    phone,
    server,
    worker,
  }) => {
    manualClock.deviceOffsetMs = DEVICE_OFFSETS_MS[seed % DEVICE_OFFSETS_MS.length];
    phone.hasSatelliteTime = seed % 2 === 1;
    await phone.openApp();
    const stopIds = await planStops(admin, worker);

    const { model, doneTimesMs } = await playRandomWorkdays(
      { manualClock, phone, server },
      { seed, stepCount: STEP_COUNT, stopIds },
    );

    const { shifts } = await admin.get(`/members/${worker.membershipId}/timesheet?from=${TEST_DATE}&to=2027-02-10`);
    shifts.sort((first, second) => Date.parse(first.startedAt) - Date.parse(second.startedAt));
    expect(formatIntervals(shifts.flatMap(listWorkedIntervals))).toEqual(formatIntervals(model.workedIntervals));

    expect(model.points).not.toEqual([]);
    expect((await listPoints(admin, shifts)).map(formatPoint)).toEqual(model.points.map(formatPoint));

    const { stops } = await getItinerary(admin, worker);
    expect(stops.flatMap(({ doneAt }) => doneAt ?? []).map(roundTime)).toEqual(doneTimesMs.map(roundTime));

    const alerts = await listAlerts(admin);
    const arrivals = model.points.filter(({ positionIndex }) => ALERT_POSITION_INDEXES.includes(positionIndex));
    const interruptionTimesMs = getAlertTimesMs(alerts, 'trackingInterrupted');
    expect(getAlertTimesMs(alerts, 'shiftStart')).toEqual(shifts.map(({ startedAt }) => Date.parse(startedAt)));
    expect(getAlertTimesMs(alerts, 'shiftEnd')).toEqual(shifts.map(({ endedAt }) => Date.parse(endedAt)));
    expect(getAlertTimesMs(alerts, 'arrival').map(roundTime)).toEqual(arrivals.map(({ timeMs }) => roundTime(timeMs)));
    expect(interruptionTimesMs.filter((timeMs) => !isPossibleInterruption(model, timeMs))).toEqual([]);
  });
}
