import { buildMembership, SESSION_TOKEN, WORKER_MEMBERSHIP_ID } from '@/dev/api/accountFixtures';
import { buildNotification } from '@/dev/api/mapFixtures';
import { ProblemError } from '@/dev/api/route';
import {
  createPhoneOnShift,
  createWorkerPhone,
  driveNorth,
  getDrivingTimesMs,
  getStoredTimesMs,
  HOUR_MS,
  installShiftClock,
  queuePointsOffline,
  reconnectPhone,
  restartPhone,
} from '@/dev/testing/testPhone';
import { createTestAdapters } from '@/dev/testing/testServices';

installShiftClock();

describe('a 401', () => {
  async function expireSessionWithBacklog() {
    const phone = await createPhoneOnShift();
    await queuePointsOffline(phone, 40);
    const restoreRoute = phone.api.failRoute('post', '/points/batch', new ProblemError(401, 'unauthenticated'));
    await reconnectPhone(phone);
    restoreRoute();
    return phone;
  }

  it('stops the task', async () => {
    const phone = await expireSessionWithBacklog();
    expect(phone.location.isUpdating).toBe(false);
  });

  it('keeps 40 queued points until the same user signs in again', async () => {
    const phone = await expireSessionWithBacklog();
    await phone.tracker.attachMember(WORKER_MEMBERSHIP_ID);

    expect(getStoredTimesMs(phone)).toEqual(getDrivingTimesMs(40));
  });

  it('leaves nothing for another member to send or see', async () => {
    const phone = await expireSessionWithBacklog();
    await phone.tracker.attachMember('another-membership');
    await jest.advanceTimersByTimeAsync(HOUR_MS);

    expect(phone.api.data.points.size).toBe(0);
    expect(phone.tracker.getSnapshot()).toMatchObject({ shift: null, queuedPointCount: 0 });
  });
});

describe('a removed member', () => {
  async function removeMemberOnShift() {
    const phone = await createPhoneOnShift();
    phone.api.failRoute('post', '/points/batch', new ProblemError(403, 'membershipRequired'));
    await driveNorth(phone, 1);
    return phone;
  }

  it('stops sharing and is told why', async () => {
    const phone = await removeMemberOnShift();

    expect(phone.location.isUpdating).toBe(false);
    expect(phone.notifier.shownNotifications).toMatchObject([{ body: "You're no longer part of the company." }]);
  });

  it('leaves no data of the membership on the phone', async () => {
    const phone = await removeMemberOnShift();
    expect([...phone.keyValueStorage.items].join()).not.toContain(WORKER_MEMBERSHIP_ID);
  });

  it("does not send an offline shift to the user's next company", async () => {
    const phone = await createWorkerPhone();
    phone.connectivity.setOnline(false);
    await phone.tracker.getWorkday().startShift();
    await driveNorth(phone, 3);

    phone.api.data.account.membership = buildMembership({ id: 'next-membership', companyId: 'next-company' });
    await reconnectPhone(phone);

    expect(phone.api.data.shifts).toEqual([]);
  });

  it('stops sharing after becoming the admin of another company while this phone was offline', async () => {
    const phone = await createPhoneOnShift();
    await queuePointsOffline(phone, 10);

    phone.api.data.account.membership = buildMembership({ id: 'next-membership', role: 'admin' });
    phone.api.failRoute('post', '/points/batch', new ProblemError(403, 'roleForbidden'));
    await reconnectPhone(phone);

    expect(phone.location.isUpdating).toBe(false);
  });
});

it('keeps points queued and the session intact while reading the token throws in the task', async () => {
  const phone = restartPhone(await createPhoneOnShift());
  const getItem = jest.spyOn(phone.secureStorage, 'getItem').mockRejectedValue(new Error('keychain is locked'));

  await driveNorth(phone, 3);

  expect(phone.tracker.getSnapshot().queuedPointCount).toBe(3);
  expect(phone.location.isUpdating).toBe(true);
  getItem.mockRestore();
  expect(await phone.tokenStore.getToken()).toBe(SESSION_TOKEN);
});

describe('endWorkdayAndFlush', () => {
  it('ends the shift on the server before it resolves', async () => {
    const phone = await createPhoneOnShift();

    expect(await phone.tracker.endWorkdayAndFlush()).toEqual({ unsentCount: 0 });
    expect(phone.api.data.shifts[0].state).toBe('ended');
  });

  it('counts the points and the end that stay queued offline', async () => {
    const phone = await createPhoneOnShift();
    await queuePointsOffline(phone, 3);

    expect(await phone.tracker.endWorkdayAndFlush()).toEqual({ unsentCount: 4 });
  });
});

it("does not record another phone's shift", async () => {
  const firstPhone = await createPhoneOnShift();
  const adapters = createTestAdapters();
  adapters.api.data = firstPhone.api.data;

  const secondPhone = await createWorkerPhone(adapters);

  expect(secondPhone.location.isUpdating).toBe(false);
  expect(secondPhone.tracker.getSnapshot().remoteShift).toEqual(firstPhone.api.data.shifts[0]);
});

it('shows a route notification from the location task', async () => {
  const phone = await createPhoneOnShift();
  phone.api.data.undeliveredNotifications = [buildNotification({ type: 'route', title: 'Your route changed' })];
  await driveNorth(phone, 1);

  expect(phone.notifier.shownNotifications).toMatchObject([{ title: 'Your route changed' }]);
});
