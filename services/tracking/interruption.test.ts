import { WORKER_MEMBERSHIP_ID } from '@/dev/api/accountFixtures';
import {
  advanceClock,
  buildFix,
  createPhoneOnShift,
  createWorkerPhone,
  driveNorth,
  getUploadedBatches,
  installShiftClock,
  MINUTE_MS,
} from '@/dev/testing/testPhone';

import { getInterruptionCause } from './interruption';

installShiftClock();

function getCurrentCause({ tracker }) {
  return getInterruptionCause(tracker.getSnapshot(), Date.now());
}

async function changeAccess({ location, tracker }, changes) {
  location.access = { ...location.access, ...changes };
  await tracker.checkHealth();
}

it('has no cause while points are recorded', async () => {
  const phone = await createPhoneOnShift();
  await driveNorth(phone, 10);

  expect(getCurrentCause(phone)).toBeNull();
});

describe.each([
  ['permissionDenied', { permission: 'denied' }],
  ['locationDisabled', { isLocationEnabled: false }],
  ['approximateLocation', { isPrecise: false }],
])('%s', (cause, access) => {
  it('is shown at once', async () => {
    const phone = await createPhoneOnShift();
    await changeAccess(phone, access);

    expect(getCurrentCause(phone)).toBe(cause);
  });

  it('is uploaded at once, without a point', async () => {
    const phone = await createPhoneOnShift();
    await changeAccess(phone, access);

    expect(getUploadedBatches(phone).at(-1)).toMatchObject({ points: [], deviceStatus: access });
  });
});

it.each([
  ['weakSignal', 'always', 80],
  ['backgroundPermissionMissing', 'whileInUse', 80],
  ['lowBattery', 'whileInUse', 10],
])('explains missing points as %s with permission %s and battery %i', async (cause, permission, levelPercent) => {
  const phone = await createPhoneOnShift();
  phone.battery.levelPercent = levelPercent;
  advanceClock(3 * MINUTE_MS);
  await changeAccess(phone, { permission });

  expect(getCurrentCause(phone)).toBe(cause);
});

it('reports mock locations instead of recording them', async () => {
  const phone = await createPhoneOnShift();
  await phone.location.emitFixes([buildFix(0, { isMocked: true })]);

  expect(getCurrentCause(phone)).toBe('mockLocation');
  expect(getUploadedBatches(phone).at(-1)).toMatchObject({ points: [], deviceStatus: { isMocked: true } });
});

it('sends the device status with each point', async () => {
  const phone = await createPhoneOnShift();
  await driveNorth(phone, 1);

  expect(getUploadedBatches(phone).at(-1).deviceStatus).toEqual({
    batteryPercent: 80,
    permission: 'always',
    isPrecise: true,
    isLocationEnabled: true,
    isMocked: false,
  });
});

it('uploads the status once a minute while every fix is unusable', async () => {
  const phone = await createPhoneOnShift();
  const earlierBatchCount = getUploadedBatches(phone).length;
  for (let index = 0; index < 60; index += 1) {
    advanceClock(5000);
    await phone.location.emitFixes([buildFix(0, { accuracyM: 3000 })]);
  }

  expect(getUploadedBatches(phone).slice(earlierBatchCount)).toMatchObject(Array(5).fill({ points: [] }));
});

it('restarts updates when location is switched on again', async () => {
  const phone = await createPhoneOnShift();
  await changeAccess(phone, { isLocationEnabled: false });
  const startUpdates = jest.spyOn(phone.location, 'startUpdates');

  await changeAccess(phone, { isLocationEnabled: true });
  await phone.tracker.checkHealth();

  expect(startUpdates).toHaveBeenCalledTimes(1);
});

it('shows a refused start of updates until the next foreground starts them', async () => {
  const phone = await createWorkerPhone();
  jest.spyOn(phone.location, 'startUpdates').mockRejectedValueOnce(new Error('app is in the background'));
  await phone.tracker.getWorkday().startShift();
  expect(getCurrentCause(phone)).toBe('taskStopped');

  await phone.tracker.attachMember(WORKER_MEMBERSHIP_ID);
  expect(getCurrentCause(phone)).toBeNull();
});
