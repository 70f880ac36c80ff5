import { WORKER_MEMBERSHIP_ID } from '@/dev/api/accountFixtures';
import { createFakeStorage } from '@/dev/fakes/storage';
import {
  advanceClock,
  buildFix,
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

installShiftClock();

function countStoredBytes(items) {
  return [...items].reduce((byteCount, [key, value]) => byteCount + key.length + value.length, 0);
}

describe('a long backlog', () => {
  const FULL_SHIFT_MS = 14 * HOUR_MS - 10 * MINUTE_MS;

  /** At 108 km/h every second fix of iOS is a point, the highest rate that a road allows. */
  async function driveOnHighway(phone, durationMs) {
    const fixes = Array.from({ length: durationMs / 2000 }, () => {
      advanceClock(2000);
      return buildFix((Date.now() - SHIFT_START_MS) * 0.03, { lon: -103.123456, accuracyM: 12.5, speedMps: 30.1 });
    });
    await phone.location.emitFixes(fixes);
  }

  async function createOfflinePhone(backlogMs) {
    const phone = await createPhoneOnShift();
    phone.connectivity.setOnline(false);
    for (let elapsedMs = 0; elapsedMs < backlogMs; elapsedMs += 10 * MINUTE_MS) {
      await driveOnHighway(phone, 10 * MINUTE_MS);
    }
    return phone;
  }

  async function measureQueuingCost(phone) {
    const setItem = jest.spyOn(phone.keyValueStorage, 'setItem');
    const getItem = jest.spyOn(phone.keyValueStorage, 'getItem');
    for (let index = 0; index < 100; index += 1) await driveOnHighway(phone, 2000);
    // A failed upload stores its backoff, at random intervals.
    const writes = setItem.mock.calls.filter(([key]) => !key.endsWith('/throttles'));
    return { callCount: writes.length + getItem.mock.calls.length, writtenBytes: countStoredBytes(writes) };
  }

  it('does not raise the storage calls or bytes of queuing a point', async () => {
    const emptyCost = await measureQueuingCost(await createOfflinePhone(0));
    jest.setSystemTime(SHIFT_START_MS);
    const backlogCost = await measureQueuingCost(await createOfflinePhone(FULL_SHIFT_MS));

    expect(backlogCost.callCount).toBe(emptyCost.callCount);
    // Sequence numbers have three more digits.
    expect(backlogCost.writtenBytes).toBeLessThan(emptyCost.writtenBytes * 1.1);
  });

  it('is not read whole by a task in a new runtime', async () => {
    const phone = restartPhone(await createOfflinePhone(FULL_SHIFT_MS));
    const getItem = jest.spyOn(phone.keyValueStorage, 'getItem');

    await driveOnHighway(phone, 2000);

    expect(getItem.mock.calls.filter(([key]) => key.includes('/outbox/'))).toHaveLength(1);
  });

  it("takes under a quarter of Android's 6 MB after 14 hours", async () => {
    const phone = await createOfflinePhone(FULL_SHIFT_MS);

    expect(phone.tracker.getSnapshot().queuedPointCount).toBe(FULL_SHIFT_MS / 2000);
    expect(countStoredBytes(phone.keyValueStorage.items)).toBeLessThan(1.5 * 1024 * 1024);
  });
});

describe('the app killed between any two writes', () => {
  /** Plays a workday and returns the phone's storage and the server's data as they were after each write. */
  async function recordCrashStates() {
    const storage = createFakeStorage();
    const crashStates = [];
    const progress = { pointCount: 0, commands: [] };
    let phone;
    const recordAfter =
      (write) =>
      async (...args) => {
        await write(...args);
        if (!phone) return;
        const { shifts, points } = phone.api.data;
        const serverData = { shifts: JSON.parse(JSON.stringify(shifts)), points: new Map(points) };
        crashStates.push({ items: new Map(storage.items), serverData, ...progress });
      };
    phone = await createWorkerPhone({
      keyValueStorage: {
        ...storage,
        setItem: recordAfter(storage.setItem),
        removeItem: recordAfter(storage.removeItem),
      },
    });

    const runCommand = async (command) => {
      await phone.tracker.getWorkday()[command]();
      progress.commands = [...progress.commands, command];
      await waitUntilIdle();
    };
    const recordPoints = async (count) => {
      for (let index = 0; index < count; index += 1) {
        await driveNorth(phone, 1);
        progress.pointCount += 1;
      }
    };

    phone.connectivity.setOnline(false);
    await runCommand('startShift');
    await recordPoints(102);
    await runCommand('pauseShift');
    await runCommand('resumeShift');
    await reconnectPhone(phone);
    await recordPoints(2);
    await runCommand('endShift');
    return { phone, crashStates };
  }

  async function recoverFromEachCrash() {
    const { phone: firstRun, crashStates } = await recordCrashStates();
    const recoveries = [];
    for (const crashState of crashStates) {
      const phone = restartPhone(firstRun, crashState.items);
      phone.api.data = { ...phone.api.data, ...crashState.serverData };
      await phone.tracker.attachMember(WORKER_MEMBERSHIP_ID);
      recoveries.push({ ...crashState, phone });
    }
    expect(recoveries.length).toBeGreaterThan(200);
    return recoveries;
  }

  it('loses no recorded point', async () => {
    for (const { phone, pointCount } of await recoverFromEachCrash()) {
      expect(getStoredTimesMs(phone).slice(0, pointCount)).toEqual(getDrivingTimesMs(pointCount));
    }
  });

  it('loses no completed start or end', async () => {
    for (const { phone, commands } of await recoverFromEachCrash()) {
      if (commands.includes('startShift')) expect(phone.api.data.shifts).toHaveLength(1);
      if (commands.includes('endShift')) expect(phone.api.data.shifts[0].state).toBe('ended');
    }
  });

  it('records again exactly when the server has an active shift outside a break', async () => {
    for (const { phone } of await recoverFromEachCrash()) {
      const [shift] = phone.api.data.shifts;
      const isWorking = shift?.state === 'active' && shift.breaks.every(({ endedAt }) => endedAt);
      expect(phone.location.isUpdating).toBe(isWorking);
    }
  });
});

describe('full storage', () => {
  /** Returns the function that frees space again. */
  function fillStorage({ keyValueStorage }) {
    const { items, setItem } = keyValueStorage;
    const quotaBytes = countStoredBytes(items);
    keyValueStorage.setItem = async (key, value) => {
      if (countStoredBytes(new Map(items).set(key, value)) > quotaBytes) throw new Error('database or disk is full');
      await setItem(key, value);
    };
    return () => Object.assign(keyValueStorage, { setItem });
  }

  it('loses no point while the app keeps running', async () => {
    const phone = await createPhoneOnShift();
    fillStorage(phone);
    await queuePointsOffline(phone, 150);
    await reconnectPhone(phone);

    expect(getStoredTimesMs(phone)).toEqual(getDrivingTimesMs(150));
  });

  it('is shown to the worker and reported once', async () => {
    const phone = await createPhoneOnShift();
    fillStorage(phone);
    await queuePointsOffline(phone, 5);

    expect(phone.tracker.getSnapshot().isStorageFull).toBe(true);
    expect(phone.crashReporter.reports).toHaveLength(1);
  });

  it('stores the points held in memory once there is space', async () => {
    const firstRun = await createPhoneOnShift();
    const freeSpace = fillStorage(firstRun);
    await queuePointsOffline(firstRun, 150);
    freeSpace();
    await driveNorth(firstRun, 1);

    const phone = restartPhone(firstRun);
    await phone.tracker.attachMember(WORKER_MEMBERSHIP_ID);

    expect(phone.tracker.getSnapshot().queuedPointCount).toBe(151);
  });

  it('stores the entries held in memory before a sign-out', async () => {
    const phone = await createPhoneOnShift();
    const freeSpace = fillStorage(phone);
    await queuePointsOffline(phone, 150);
    freeSpace();

    await phone.tracker.detachMember();
    await phone.tracker.attachMember(WORKER_MEMBERSHIP_ID);

    expect(phone.tracker.getSnapshot().queuedPointCount).toBe(150);
  });

  it('does not resume an ended shift after a restart', async () => {
    const firstRun = await createPhoneOnShift();
    await queuePointsOffline(firstRun, 5);
    fillStorage(firstRun);
    await driveNorth(firstRun, 50);
    await firstRun.tracker.getWorkday().endShift();

    const phone = restartPhone(firstRun);
    await phone.tracker.attachMember(WORKER_MEMBERSHIP_ID);

    expect(phone.location.isUpdating).toBe(false);
  });
});

it('uploads the other chunks when one is corrupt', async () => {
  const firstRun = await createPhoneOnShift();
  await queuePointsOffline(firstRun, 250);
  const { items } = firstRun.keyValueStorage;
  const corruptKey = [...items.keys()].find((key) => key.endsWith('/outbox/1'));
  items.set(corruptKey, '{"entries":[[');

  const phone = restartPhone(firstRun);
  await phone.tracker.attachMember(WORKER_MEMBERSHIP_ID);
  await reconnectPhone(phone);

  expect(phone.api.data.points.size).toBe(150);
});
