import { createFakeStorage } from '@/dev/fakes/storage';

import { createServerClock } from './serverClock';

const DEVICE_NOW_MS = Date.parse('2027-01-12T08:00:00Z');
const SERVER_TIME = '2027-01-12T09:00:00Z';
const SERVER_NOW_MS = Date.parse(SERVER_TIME);

beforeEach(() => jest.setSystemTime(DEVICE_NOW_MS));

async function loadClock(storage = createFakeStorage()) {
  const clock = createServerClock(storage);
  await clock.waitUntilLoaded();
  return clock;
}

it('adds the offset from the server time to a device time', async () => {
  const clock = await loadClock();
  clock.synchronize(SERVER_TIME, 0);

  expect(clock.correctFixTime(DEVICE_NOW_MS - 5000)).toBe(SERVER_NOW_MS - 5000);
});

it('keeps the age of a cached fix that carries satellite time', async () => {
  const clock = await loadClock();
  clock.synchronize(SERVER_TIME, 0);

  expect(clock.correctFixTime(SERVER_NOW_MS - 1_200_000)).toBe(SERVER_NOW_MS - 1_200_000);
});

it('limits a corrected time to the present', async () => {
  const clock = await loadClock();
  expect(clock.correctFixTime(DEVICE_NOW_MS + 5000)).toBe(DEVICE_NOW_MS);
});

it('restores the offset after a restart', async () => {
  const storage = createFakeStorage();
  (await loadClock(storage)).synchronize(SERVER_TIME, 0);

  expect((await loadClock(storage)).getNowMs()).toBe(SERVER_NOW_MS);
});

it('keeps running forward when the device clock is set back', async () => {
  const clock = await loadClock();
  clock.getNowMs();
  jest.setSystemTime(DEVICE_NOW_MS - 3_600_000);
  clock.getNowMs();
  jest.advanceTimersByTime(5000);

  expect(clock.getNowMs()).toBe(DEVICE_NOW_MS + 5000);
});

it('is not set back by a slow response', async () => {
  const clock = await loadClock();
  clock.synchronize(new Date(DEVICE_NOW_MS - 9000).toISOString(), 10_000);

  expect(clock.getNowMs()).toBe(DEVICE_NOW_MS);
});

it('prefers the server time to a time that an earlier run recorded', async () => {
  const clock = await loadClock();
  clock.synchronize(SERVER_TIME, 0);
  clock.advanceTo(SERVER_NOW_MS + 3_600_000);

  expect(clock.getNowMs()).toBe(SERVER_NOW_MS);
});
