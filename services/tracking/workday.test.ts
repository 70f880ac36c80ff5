import { WORKER_MEMBERSHIP_ID } from '@/dev/api/accountFixtures';
import { defineRoute, ProblemError } from '@/dev/api/route';
import { shiftRoutes } from '@/dev/api/shiftRoutes';
import { buildShift } from '@/dev/api/trackingFixtures';
import {
  advanceClock,
  buildDrivingFix,
  createPhoneOnShift,
  createWorkerPhone,
  driveNorth,
  getDrivingTimesMs,
  getStoredTimesMs,
  HOUR_MS,
  installShiftClock,
  MINUTE_MS,
  queuePointsOffline,
  reconnectPhone,
  restartPhone,
  SHIFT_START_MS,
  waitUntilIdle,
} from '@/dev/testing/testPhone';

import { getWorkedMs } from './workdayState';

installShiftClock();

function endShiftOnServer(phone, endReason, state = 'ended') {
  Object.assign(phone.api.data.shifts[0], { state, endReason, endedAt: new Date().toISOString() });
}

describe('start and end', () => {
  it('keep their tap times when offline', async () => {
    const phone = await createWorkerPhone();
    phone.connectivity.setOnline(false);
    await phone.tracker.getWorkday().startShift();
    await driveNorth(phone, 20);
    await phone.tracker.getWorkday().endShift();
    await waitUntilIdle();
    advanceClock(HOUR_MS);
    await reconnectPhone(phone);

    expect(phone.api.data.shifts).toMatchObject([
      { startedAt: '2027-01-12T09:00:00.000Z', endedAt: '2027-01-12T09:10:00.000Z' },
    ]);
  });

  it('create one shift for a double tap', async () => {
    const phone = await createWorkerPhone();
    const workday = phone.tracker.getWorkday();
    await Promise.all([workday.startShift(), workday.startShift()]);
    await waitUntilIdle();

    expect(phone.api.data.shifts).toHaveLength(1);
  });

  it('stop location updates while the end request hangs', async () => {
    const phone = await createPhoneOnShift();
    phone.api.overrideRoute(defineRoute('post', '/shifts/{shiftId}/end', () => new Promise(() => undefined)));

    await phone.tracker.getWorkday().endShift();

    expect(phone.location.isUpdating).toBe(false);
  });

  it('stop recording when the server rejects the start', async () => {
    const phone = await createWorkerPhone();
    phone.api.failRoute('post', '/shifts', new ProblemError(400, 'shiftIntervalInvalid'));
    await phone.tracker.getWorkday().startShift();
    await waitUntilIdle();

    expect(phone.location.isUpdating).toBe(false);
    expect(phone.tracker.getSnapshot().endedShift.reason).toBe('rejected');
  });
});

describe('limits', () => {
  function buildUndeliveredFixes(fixCount) {
    return Array.from({ length: fixCount }, () => {
      advanceClock(30_000);
      return buildDrivingFix();
    });
  }

  it('stops at 14 hours while offline', async () => {
    const phone = await createPhoneOnShift();
    await queuePointsOffline(phone, 14 * 120 + 10);
    expect(phone.location.isUpdating).toBe(false);

    await reconnectPhone(phone);
    expect(getStoredTimesMs(phone).at(-1)).toBe(SHIFT_START_MS + 14 * HOUR_MS);
  });

  it('ends a shift whose phone was off for 3 hours instead of resuming it', async () => {
    const firstRun = await createPhoneOnShift();
    await queuePointsOffline(firstRun, 2);
    advanceClock(3 * HOUR_MS);

    const phone = restartPhone(firstRun);
    await driveNorth(phone, 3);

    expect(phone.location.isUpdating).toBe(false);
    expect(phone.tracker.getSnapshot()).toMatchObject({ queuedPointCount: 2, endedShift: { reason: 'inactivity' } });
  });

  it('sends the end of an inactive shift before the next start, so that the time between is not worked', async () => {
    const phone = await createPhoneOnShift();
    await queuePointsOffline(phone, 2);
    advanceClock(5 * HOUR_MS);
    await phone.tracker.checkHealth();
    await phone.tracker.getWorkday().startShift();
    await waitUntilIdle();
    await reconnectPhone(phone);

    expect(phone.api.data.shifts).toMatchObject([{ endedAt: '2027-01-12T09:01:00.000Z' }, { state: 'active' }]);
  });

  it('does not let a break revive a shift that was inactive for 3 hours', async () => {
    const phone = await createPhoneOnShift();
    advanceClock(3 * HOUR_MS);
    await phone.tracker.getWorkday().pauseShift();

    expect(phone.tracker.getSnapshot()).toMatchObject({ shift: null, endedShift: { reason: 'inactivity' } });
  });

  it('records 4 hours of events that the system delivers late, one after another', async () => {
    const phone = await createPhoneOnShift();
    phone.connectivity.setOnline(false);

    for (const fix of buildUndeliveredFixes(480)) await phone.location.emitFixes([fix]);

    expect(phone.tracker.getSnapshot().queuedPointCount).toBe(480);
  });

  it('keeps the shift when 4 hours of events arrive at once while the app opens', async () => {
    const phone = restartPhone(await createPhoneOnShift());
    phone.connectivity.setOnline(false);

    const tasks = buildUndeliveredFixes(480).map((fix) => phone.location.emitFixes([fix]));
    await Promise.all([...tasks, phone.tracker.attachMember(WORKER_MEMBERSHIP_ID)]);

    expect(phone.tracker.getSnapshot()).toMatchObject({ queuedPointCount: 480, endedShift: null });
  });

  it('keeps tracking when the server auto-ended a shift that was only offline from 10:00 to 13:30', async () => {
    const phone = await createPhoneOnShift();
    await driveNorth(phone, 120);
    endShiftOnServer(phone, 'inactivity', 'autoEnded');
    await queuePointsOffline(phone, 420);
    const batchRoute = shiftRoutes.find(({ path }) => path === '/points/batch');
    const reopenShift = (request) => {
      Object.assign(request.data.shifts[0], { state: 'active', endReason: undefined, endedAt: undefined });
      return batchRoute.handleRequest(request);
    };
    phone.api.overrideRoute({ ...batchRoute, handleRequest: reopenShift });

    // The phone learns of the auto-end before its backlog gets through.
    const restoreRoute = phone.api.failRoute('post', '/points/batch', new ProblemError(503, 'serviceUnavailable'));
    await reconnectPhone(phone);
    await phone.tracker.synchronizeWithServer();
    restoreRoute();
    await driveNorth(phone, 4);

    expect(phone.api.data.shifts).toMatchObject([{ state: 'active' }]);
    expect(getStoredTimesMs(phone)).toEqual(getDrivingTimesMs(544));
  });

  it.each([
    ['admin', 'An administrator ended your workday.'],
    ['replaced', 'Your workday continued on another phone.'],
    ['inactivity', 'Your workday ended by itself after 3 hours without a location.'],
  ])('stops the task and says why when a response has the end reason %s', async (endReason, body) => {
    const phone = await createPhoneOnShift();
    endShiftOnServer(phone, endReason);
    await driveNorth(phone, 1);

    expect(phone.location.isUpdating).toBe(false);
    expect(phone.notifier.shownNotifications).toMatchObject([{ title: 'Location sharing stopped', body }]);
  });
});

it('ends a break at once when another phone has replaced the shift', async () => {
  const phone = await createPhoneOnShift();
  await phone.tracker.getWorkday().pauseShift();
  await waitUntilIdle();
  endShiftOnServer(phone, 'replaced');
  phone.api.data.shifts.push(buildShift({ id: 'remote-shift' }));

  await phone.tracker.synchronizeWithServer();

  expect(phone.tracker.getSnapshot()).toMatchObject({ shift: null, remoteShift: { id: 'remote-shift' } });
});

describe('a restart', () => {
  it('resumes the same shift, with no running task and 15 points queued', async () => {
    const firstRun = await createPhoneOnShift();
    await queuePointsOffline(firstRun, 15);
    await firstRun.location.stopUpdates();

    const phone = restartPhone(firstRun);
    phone.connectivity.setOnline(true);
    await phone.tracker.attachMember(WORKER_MEMBERSHIP_ID);
    await driveNorth(phone, 1);

    expect(phone.api.getRequests('post', '/shifts')).toEqual([]);
    expect(phone.api.data.shifts).toHaveLength(1);
    expect(getStoredTimesMs(phone)).toEqual(getDrivingTimesMs(16));
  });

  it('records every point when each task runs in a new runtime', async () => {
    let phone = await createPhoneOnShift();
    for (let index = 0; index < 5; index += 1) {
      phone = restartPhone(phone);
      await driveNorth(phone, 1);
    }

    expect(getStoredTimesMs(phone)).toEqual(getDrivingTimesMs(5));
  });

  it('stops a task that outlived its shift', async () => {
    const firstRun = await createPhoneOnShift();
    await firstRun.tracker.endWorkdayAndFlush();
    firstRun.location.isUpdating = true;

    const phone = restartPhone(firstRun);
    await driveNorth(phone, 1);

    expect(phone.location.isUpdating).toBe(false);
    expect(phone.api.data.points.size).toBe(0);
  });
});

describe('a break', () => {
  async function takeBreak(phone, durationMs) {
    await phone.tracker.getWorkday().pauseShift();
    await waitUntilIdle();
    advanceClock(durationMs);
    await phone.tracker.getWorkday().resumeShift();
    await waitUntilIdle();
  }

  function startNewShiftOnResume(phone) {
    const startNewShift = ({ data, body }) => {
      data.shifts.push(buildShift({ id: 'new-shift', startedAt: body.resumedAt }));
      return data.shifts.at(-1);
    };
    phone.api.overrideRoute(defineRoute('post', '/shifts/{shiftId}/resume', startNewShift));
  }

  it('stops location updates', async () => {
    const phone = await createPhoneOnShift();
    await phone.tracker.getWorkday().pauseShift();

    expect(phone.location.isUpdating).toBe(false);
  });

  it('records no fix from the break that is delivered after it', async () => {
    const phone = await createPhoneOnShift();
    await takeBreak(phone, 30 * MINUTE_MS);
    await phone.location.emitFixes([{ ...buildDrivingFix(), recordedAtMs: Date.now() - 1000 }]);

    expect(phone.api.data.points.size).toBe(0);
  });

  it('adds neither worked time nor distance', async () => {
    const phone = await createPhoneOnShift();
    await queuePointsOffline(phone, 2);
    await takeBreak(phone, 30 * MINUTE_MS);
    await driveNorth(phone, 2);

    const { shift } = phone.tracker.getSnapshot();
    expect(getWorkedMs(shift, Date.now())).toBe(2 * MINUTE_MS);
    expect(shift.distanceM).toBeCloseTo(600, 0);
  });

  it('continues in the new shift that the server starts after auto-ending it', async () => {
    const phone = await createPhoneOnShift();
    startNewShiftOnResume(phone);
    const [{ id: firstShiftId }] = phone.api.data.shifts;

    await queuePointsOffline(phone, 1);
    await takeBreak(phone, 4 * HOUR_MS);
    await driveNorth(phone, 1);
    await reconnectPhone(phone);
    await driveNorth(phone, 1);

    const shiftIds = [...phone.api.data.points.values()].map(({ shiftId }) => shiftId);
    expect(shiftIds).toEqual([firstShiftId, 'new-shift', 'new-shift']);
  });

  it('moves the reminder to 10 hours after the resume when the server starts a new shift', async () => {
    const phone = await createPhoneOnShift();
    startNewShiftOnResume(phone);

    await takeBreak(phone, 4 * HOUR_MS);

    expect(phone.notifier.scheduledNotifications.get('workdayReminder')).toMatchObject({
      delayMs: 10 * HOUR_MS,
      notification: { title: 'Still working?' },
    });
  });
});
