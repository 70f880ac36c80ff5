import { millisecondsInHour, millisecondsInMinute } from 'date-fns/constants';

import { test } from './scenarios/headlessTest';
import { listStoredPoints } from './scenarios/workerPhone';
import { expect, TEST_DATE } from './support';

test.beforeEach(({ phone }) => phone.tracker.getWorkday().startShift());

async function takeAutoEndedBreak({ manualClock, phone, server }, durationMs) {
  await phone.driveNorth(millisecondsInMinute);
  await phone.tracker.getWorkday().pauseShift();
  await phone.openApp();
  await manualClock.advanceBy(durationMs);
  await server.runJobs();
  await phone.openApp();
}

async function reconnectPhone(phone) {
  phone.setNetwork('online');
  await phone.openApp();
}

async function getLatestShift(worker) {
  return (await worker.get('/me/shift')).shift;
}

test('a phone offline from 10:00 to 13:30 keeps its shift through the auto-end', async ({
  admin,
  phone,
  server,
  worker,
}) => {
  await phone.driveNorth(millisecondsInHour);
  phone.setNetwork('offline');
  await phone.driveNorth(3.5 * millisecondsInHour);
  await server.runJobs();
  expect((await getLatestShift(worker)).state).toBe('autoEnded');

  await reconnectPhone(phone);
  await phone.driveNorth(30_000);

  const history = await admin.get(`/history?membershipId=${worker.membershipId}&date=${TEST_DATE}`);
  expect(history).toMatchObject({ shifts: [{ state: 'active' }], gaps: [] });
  expect(await listStoredPoints(worker)).toHaveLength(4.5 * 120 + 1);
});

test('points queued after an auto-ended break go to the new shift', async ({ manualClock, phone, server, worker }) => {
  const firstShiftId = phone.tracker.getSnapshot().shift.id;
  await takeAutoEndedBreak({ manualClock, phone, server }, 3.5 * millisecondsInHour);

  phone.setNetwork('offline');
  await phone.tracker.getWorkday().resumeShift();
  await phone.driveNorth(90_000);
  await reconnectPhone(phone);

  expect(phone.tracker.getSnapshot().shift.id).not.toBe(firstShiftId);
  expect(await listStoredPoints(worker)).toHaveLength(3);
});

test('the new shift after an auto-ended break ends when the offline phone stopped at 14 hours', async ({
  manualClock,
  phone,
  server,
  worker,
}) => {
  await takeAutoEndedBreak({ manualClock, phone, server }, 13.5 * millisecondsInHour);
  const { autoEndAt } = await getLatestShift(worker);

  phone.setNetwork('offline');
  await phone.tracker.getWorkday().resumeShift();
  await phone.driveNorth(millisecondsInHour);
  await reconnectPhone(phone);

  await expect.poll(async () => Date.parse((await getLatestShift(worker)).endedAt)).toBe(Date.parse(autoEndAt));
});

test('a clock that is set forward while offline loses no point', async ({ admin, manualClock, phone, worker }) => {
  phone.setNetwork('offline');
  await phone.driveNorth(10 * millisecondsInMinute);
  manualClock.deviceOffsetMs = millisecondsInHour;
  await phone.driveNorth(90 * millisecondsInMinute);
  await reconnectPhone(phone);

  const { gaps } = await admin.get(`/history?membershipId=${worker.membershipId}&date=${TEST_DATE}`);
  expect(gaps).toEqual([]);
  expect(await listStoredPoints(worker)).toHaveLength(200);
});

test('an offline phone keeps only its points from before another phone took over', async ({
  createPhone,
  manualClock,
  phone,
  worker,
}) => {
  const firstShiftId = phone.tracker.getSnapshot().shift.id;
  await phone.driveNorth(millisecondsInMinute);
  phone.setNetwork('offline');
  await phone.driveNorth(4 * millisecondsInMinute);
  await manualClock.advanceBy(millisecondsInMinute);
  const secondPhone = await createPhone();
  await secondPhone.tracker.getWorkday().startShift();
  await secondPhone.openApp();

  await phone.driveNorth(5 * millisecondsInMinute);
  await reconnectPhone(phone);

  expect((await worker.get(`/shifts/${firstShiftId}/points`)).points).toHaveLength(10);
  expect([phone.location.isUpdating, secondPhone.location.isUpdating]).toEqual([false, true]);
});

test('an offline phone keeps only its points from before an admin ended the shift', async ({
  admin,
  manualClock,
  phone,
  worker,
}) => {
  const shiftId = phone.tracker.getSnapshot().shift.id;
  await phone.driveNorth(millisecondsInMinute);
  phone.setNetwork('offline');
  await phone.driveNorth(4 * millisecondsInMinute);
  await manualClock.advanceBy(millisecondsInMinute);
  await admin.post(`/shifts/${shiftId}/corrections`, {
    endedAt: new Date(manualClock.getNowMs()),
    reason: 'Went home',
  });

  await phone.driveNorth(5 * millisecondsInMinute);
  await reconnectPhone(phone);

  expect(await listStoredPoints(worker)).toHaveLength(10);
  expect(phone.tracker.getSnapshot()).toMatchObject({ shift: null, endedShift: { reason: 'admin' } });
});

test("a removed worker's next point stops the task", async ({ admin, phone, worker }) => {
  await phone.driveNorth(millisecondsInMinute);
  await admin.delete(`/members/${worker.membershipId}`);

  await phone.driveNorth(30_000);

  expect(phone.location.isUpdating).toBe(false);
});

test('40 points queued under a revoked session upload after the next sign-in', async ({ accounts, phone, worker }) => {
  phone.setNetwork('offline');
  await phone.driveNorth(20 * millisecondsInMinute);
  await worker.delete('/auth/session');
  phone.setNetwork('online');
  await expect.poll(() => phone.location.isUpdating).toBe(false);

  const session = await accounts.signIn(worker.email);
  await phone.tokenStore.setToken(session.token);
  await phone.openApp();

  expect(await listStoredPoints(session)).toHaveLength(40);
});
