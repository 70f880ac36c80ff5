import { ProblemError } from '@/dev/api/route';
import {
  advanceClock,
  buildFix,
  createPhoneOnShift,
  driveNorth,
  getDrivingTimesMs,
  getStoredTimesMs,
  installShiftClock,
  restartPhone,
  waitUntilIdle,
} from '@/dev/testing/testPhone';

installShiftClock();

describe('a task in a new runtime, 3 s after the previous one,', () => {
  async function runNextTask(previousRun) {
    await waitUntilIdle();
    const phone = restartPhone(previousRun);
    advanceClock(3000);
    await phone.location.emitFixes([buildFix(0, { accuracyM: 500 })]);
    return phone;
  }

  it.each([
    ['post', '/points/batch'],
    ['get', '/notifications'],
  ])('does not repeat %s %s', async (method, path) => {
    const firstRun = await createPhoneOnShift();
    await driveNorth(firstRun, 1);

    const phone = await runNextTask(firstRun);

    expect(phone.api.getRequests(method, path)).toEqual([]);
  });

  it('keeps the backoff of a failing upload', async () => {
    const firstRun = await createPhoneOnShift();
    firstRun.api.failRoute('post', '/points/batch', new ProblemError(503, 'serviceUnavailable'));
    await driveNorth(firstRun, 5);

    const phone = await runNextTask(firstRun);

    expect(phone.api.getRequests('post', '/points/batch')).toEqual([]);
  });
});

it('uses the initial value of a field that the stored document lacks', async () => {
  const firstRun = await createPhoneOnShift();
  const { items } = firstRun.keyValueStorage;
  const throttlesKey = [...items.keys()].find((key) => key.endsWith('/throttles'));
  items.set(throttlesKey, JSON.stringify({ ...JSON.parse(items.get(throttlesKey)), requestFailures: undefined }));

  const phone = restartPhone(firstRun);
  await driveNorth(phone, 1);

  expect(getStoredTimesMs(phone)).toEqual(getDrivingTimesMs(1));
});
