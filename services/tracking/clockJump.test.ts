import { WORKER_MEMBERSHIP_ID } from '@/dev/api/accountFixtures';
import {
  advanceClock,
  buildFix,
  createPhoneOnShift,
  createWorkerPhone,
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
import { createTestAdapters } from '@/dev/testing/testServices';

import { getWorkedMs } from './workdayState';

installShiftClock();

function changeDeviceClock({ api }, changeMs) {
  advanceClock(changeMs);
  api.data.serverClockOffsetMs -= changeMs;
}

async function emitStationaryFixes(phone, count) {
  for (let index = 0; index < count; index += 1) {
    advanceClock(30_000);
    await phone.location.emitFixes([buildFix(0)]);
  }
}

it('stores the true time when the clock and its fixes are an hour behind', async () => {
  const adapters = createTestAdapters();
  changeDeviceClock(adapters, -HOUR_MS);
  const serverTime = new Date(SHIFT_START_MS).toISOString();

  const phone = await createPhoneOnShift(adapters);
  await emitStationaryFixes(phone, 2);

  expect(phone.api.data.shifts[0].startedAt).toBe(serverTime);
  expect(getStoredTimesMs(phone)).toEqual(getDrivingTimesMs(2));
});

it('keeps recording increasing times when the clock is set back while offline', async () => {
  const phone = await createPhoneOnShift();
  phone.connectivity.setOnline(false);
  await emitStationaryFixes(phone, 2);
  changeDeviceClock(phone, -HOUR_MS);
  await emitStationaryFixes(phone, 3);
  await reconnectPhone(phone);

  // The interval in which the clock changed cannot be measured, so its fix repeats the previous time.
  expect(getStoredTimesMs(phone)).toEqual(getDrivingTimesMs(4));
});

it('ends a shift after its last point when the clock is set back across a restart', async () => {
  const firstRun = await createPhoneOnShift();
  await queuePointsOffline(firstRun, 2);
  changeDeviceClock(firstRun, -HOUR_MS);

  const phone = restartPhone(firstRun);
  await phone.tracker.attachMember(WORKER_MEMBERSHIP_ID);
  await phone.tracker.getWorkday().endShift();
  await waitUntilIdle();
  await reconnectPhone(phone);

  expect(phone.api.data.shifts[0].endedAt).toBe('2027-01-12T09:01:00.000Z');
});

it('stores the true time when the clock is 7 minutes ahead and fixes carry satellite time', async () => {
  const adapters = createTestAdapters();
  changeDeviceClock(adapters, 7 * MINUTE_MS);
  const phone = await createPhoneOnShift(adapters);

  advanceClock(30_000);
  await phone.location.emitFixes([buildFix(0, { recordedAtMs: SHIFT_START_MS + 30_000 })]);

  expect(getStoredTimesMs(phone)).toEqual(getDrivingTimesMs(1));
});

describe('a clock that is set forward', () => {
  it('loses no point while online', async () => {
    const phone = await createPhoneOnShift();
    await emitStationaryFixes(phone, 1);
    changeDeviceClock(phone, HOUR_MS);
    await emitStationaryFixes(phone, 3);

    expect(getStoredTimesMs(phone)).toEqual(getDrivingTimesMs(4));
  });

  it('by a day does not end the shift while online', async () => {
    const phone = await createPhoneOnShift();
    await emitStationaryFixes(phone, 1);
    changeDeviceClock(phone, 24 * HOUR_MS);
    await emitStationaryFixes(phone, 3);

    expect(getStoredTimesMs(phone).slice(-2)).toEqual(getDrivingTimesMs(4).slice(-2));
  });

  it('stores a backlog from before and after the change at its true times', async () => {
    const phone = await createPhoneOnShift();
    phone.connectivity.setOnline(false);
    await emitStationaryFixes(phone, 10);
    changeDeviceClock(phone, HOUR_MS);
    await emitStationaryFixes(phone, 240);
    await reconnectPhone(phone);
    await emitStationaryFixes(phone, 2);

    expect(getStoredTimesMs(phone)).toEqual(getDrivingTimesMs(252));
  });

  it('twice while offline does not move the earlier points out of the shift', async () => {
    const phone = await createPhoneOnShift();
    phone.connectivity.setOnline(false);
    await emitStationaryFixes(phone, 4);
    changeDeviceClock(phone, HOUR_MS);
    await emitStationaryFixes(phone, 4);
    changeDeviceClock(phone, 30 * MINUTE_MS);
    await emitStationaryFixes(phone, 4);
    await reconnectPhone(phone);

    // Only the sum of the changes is known, so the points between them can be off by one sampling interval.
    const errorsMs = getDrivingTimesMs(12).map((timeMs, index) => Math.abs(getStoredTimesMs(phone)[index] - timeMs));
    expect(Math.max(...errorsMs)).toBeLessThanOrEqual(30_000);
  });

  it('before an offline shift keeps its true start and end, also after a restart', async () => {
    const firstRun = await createWorkerPhone();
    firstRun.connectivity.setOnline(false);
    changeDeviceClock(firstRun, HOUR_MS);
    await firstRun.tracker.getWorkday().startShift();
    await emitStationaryFixes(firstRun, 20);
    await firstRun.tracker.endWorkdayAndFlush();
    advanceClock(20 * MINUTE_MS);

    const phone = restartPhone(firstRun);
    phone.connectivity.setOnline(true);
    await phone.apiClient.sendRequest({ url: '/me' });
    await phone.tracker.attachMember(WORKER_MEMBERSHIP_ID);

    expect(phone.api.data.shifts).toMatchObject([
      { startedAt: '2027-01-12T09:00:00.000Z', endedAt: '2027-01-12T09:10:00.000Z' },
    ]);
  });

  it('during an offline break does not shorten the worked time', async () => {
    const phone = await createPhoneOnShift();
    phone.connectivity.setOnline(false);
    await emitStationaryFixes(phone, 2);
    await phone.tracker.getWorkday().pauseShift();
    advanceClock(10 * MINUTE_MS);
    changeDeviceClock(phone, HOUR_MS);
    await phone.tracker.getWorkday().resumeShift();
    await emitStationaryFixes(phone, 2);
    await reconnectPhone(phone);

    expect(getWorkedMs(phone.tracker.getSnapshot().shift, phone.serverClock.getNowMs())).toBe(2 * MINUTE_MS);
  });

  it('stays corrected when the app restarts offline', async () => {
    const firstRun = await createPhoneOnShift();
    changeDeviceClock(firstRun, 2 * HOUR_MS);
    await firstRun.tracker.endWorkdayAndFlush();
    firstRun.connectivity.setOnline(false);

    const phone = restartPhone(firstRun);
    await phone.tracker.attachMember(WORKER_MEMBERSHIP_ID);

    expect(phone.serverClock.getNowMs()).toBe(SHIFT_START_MS);
  });
});
