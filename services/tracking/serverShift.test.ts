import { WORKER_MEMBERSHIP_ID } from '@/dev/api/accountFixtures';
import { defineRoute } from '@/dev/api/route';
import {
  advanceClock,
  createPhoneOnShift,
  createWorkerPhone,
  getDrivingTimesMs,
  getStoredTimesMs,
  installShiftClock,
  MINUTE_MS,
  queuePointsOffline,
  reconnectPhone,
  restartPhone,
  waitUntilIdle,
} from '@/dev/testing/testPhone';

const TAP_TIME = '2027-01-12T09:01:00.000Z';

installShiftClock();

function restartWithoutOutbox(phone) {
  const storedItems = [...phone.keyValueStorage.items].filter(([key]) => !key.includes('/outbox/'));
  return restartPhone(phone, new Map(storedItems));
}

describe('a start that was lost with its chunk', () => {
  async function driveAfterLostStart() {
    const firstRun = await createWorkerPhone();
    firstRun.connectivity.setOnline(false);
    await firstRun.tracker.getWorkday().startShift();

    const phone = restartWithoutOutbox(firstRun);
    await queuePointsOffline(phone, 20);
    await reconnectPhone(phone);
    return phone;
  }

  it('is sent again with its tap time', async () => {
    const phone = await driveAfterLostStart();
    expect(phone.api.data.shifts).toMatchObject([{ state: 'active', startedAt: '2027-01-12T09:00:00.000Z' }]);
  });

  it('loses none of the points after it', async () => {
    const phone = await driveAfterLostStart();
    expect(getStoredTimesMs(phone)).toEqual(getDrivingTimesMs(20));
  });
});

describe('a tap that was lost with its chunk', () => {
  /** Returns the server's shift after the next launch. */
  async function loseCommand(firstRun, command) {
    await waitUntilIdle();
    firstRun.connectivity.setOnline(false);
    advanceClock(MINUTE_MS);
    await firstRun.tracker.getWorkday()[command]();
    advanceClock(MINUTE_MS);

    const phone = restartWithoutOutbox(firstRun);
    phone.connectivity.setOnline(true);
    await phone.tracker.attachMember(WORKER_MEMBERSHIP_ID);
    await waitUntilIdle();
    return phone.api.data.shifts[0];
  }

  it('still ends the shift', async () => {
    const shift = await loseCommand(await createPhoneOnShift(), 'endShift');
    expect(shift.endedAt).toBe(TAP_TIME);
  });

  it('still starts the break', async () => {
    const shift = await loseCommand(await createPhoneOnShift(), 'pauseShift');
    expect(shift.breaks).toEqual([{ startedAt: TAP_TIME }]);
  });

  it('still ends the break', async () => {
    const phone = await createPhoneOnShift();
    await phone.tracker.getWorkday().pauseShift();

    const shift = await loseCommand(phone, 'resumeShift');

    expect(shift.breaks).toMatchObject([{ endedAt: TAP_TIME }]);
  });
});

it('does not repeat a pause that the server ignores', async () => {
  const phone = await createPhoneOnShift();
  phone.api.overrideRoute(defineRoute('post', '/shifts/{shiftId}/pause', ({ data }) => data.shifts[0]));

  await phone.tracker.getWorkday().pauseShift();
  await jest.advanceTimersByTimeAsync(10 * MINUTE_MS);

  expect(phone.api.getRequests('post', '/shifts/{shiftId}/pause')).toHaveLength(1);
});
