import { calculatePathLengthM, offsetCoordinate } from '@/utils/geo';

import { DEPOT } from './scenarios/shifts';
import {
  driveTo,
  endWorkday,
  listStoredPoints,
  moveDevice,
  requestFirstWorkday,
  startFirstWorkday,
  updateDevice,
} from './scenarios/workerPhone';
import { test as base, expect, TEST_DATE } from './support';

const test = base.extend({
  admin: async ({ accounts }, provide) => provide(await accounts.createCompany('free')),
  worker: async ({ accounts, admin }, provide) => provide(await accounts.addMember(admin, 'Mateo Silva')),
  adminPage: async ({ admin, worker, openPhone }, provide) => provide(await openPhone({ session: admin })),
  workerPage: async ({ worker, openPhone }, provide) => provide(await openPhone({ session: worker })),
});

function getPin(adminPage) {
  return adminPage.getByRole('button', { name: /^Position of Mateo Silva/ });
}

function getWorkerRow(adminPage) {
  return adminPage.getByRole('button').filter({ hasText: 'Mateo Silva' });
}

async function listAlertTypes(admin) {
  return (await admin.get('/alerts')).alerts.map(({ type }) => type);
}

test('check 2: starting a workday shows the pin and a shiftStart alert', async ({ adminPage, workerPage, t }) => {
  await updateDevice(workerPage, { movement: 'driving' });
  await startFirstWorkday(workerPage, t);

  await expect(getPin(adminPage)).toBeVisible();
  await adminPage.getByRole('tab', { name: /Alerts/ }).click();
  await expect(adminPage.getByText(/Mateo.* started work/)).toBeVisible();
});

test('check 4: moving 1 km after the end stores no point', async ({ adminPage, clock, worker, workerPage, t }) => {
  await startFirstWorkday(workerPage, t);
  await moveDevice(workerPage, DEPOT);
  await expect(getPin(adminPage)).toBeVisible();
  await endWorkday(workerPage, t);

  await driveTo(workerPage, clock, offsetCoordinate(DEPOT, 0, 1000), 4);

  await expect(getPin(adminPage)).toBeHidden();
  expect(await listStoredPoints(worker)).toMatchObject([DEPOT]);
  expect(await workerPage.evaluate(() => window.simulatedDevice.isUpdatingLocation())).toBe(false);
});

test('check 5: ten minutes offline upload in order with no gap', async ({
  adminPage,
  clock,
  worker,
  workerPage,
  t,
}) => {
  await startFirstWorkday(workerPage, t);
  await moveDevice(workerPage, DEPOT);
  await workerPage.context().setOffline(true);
  await driveTo(workerPage, clock, offsetCoordinate(DEPOT, 0, 3000), 20);
  await expect(workerPage.getByText('Offline · 20 points waiting')).toBeVisible();
  await expect(getWorkerRow(adminPage)).toContainText('Stale');

  await workerPage.context().setOffline(false);

  await expect(getWorkerRow(adminPage)).toContainText('On shift');
  const points = await listStoredPoints(worker);
  expect(points).toHaveLength(21);
  expect(calculatePathLengthM(points)).toBeCloseTo(3000, -1);
});

test('check 10: a denied permission creates no shift', async ({ adminPage, worker, workerPage, t }) => {
  await updateDevice(workerPage, { promptAnswer: 'denied' });
  await requestFirstWorkday(workerPage, t);

  await expect(workerPage.getByRole('button', { name: 'Open Settings' })).toBeVisible();
  await expect(getWorkerRow(adminPage)).toContainText('Off shift');
  expect((await worker.get('/me/shift')).shift).toBeUndefined();
});

test('the admin watches a workday with an offline stretch', async ({
  admin,
  adminPage,
  clock,
  worker,
  workerPage,
  t,
}) => {
  await startFirstWorkday(workerPage, t);
  await moveDevice(workerPage, DEPOT);
  await getPin(adminPage).click();
  await driveTo(workerPage, clock, offsetCoordinate(DEPOT, 0, 1000), 4);
  await expect(adminPage.getByText('1.0 km', { exact: true })).toBeVisible();

  await updateDevice(workerPage, { isOnline: false });
  await driveTo(workerPage, clock, offsetCoordinate(DEPOT, 0, 4000), 12);
  await expect(adminPage.getByText('1.0 km', { exact: true })).toBeVisible();
  await updateDevice(workerPage, { isOnline: true });
  await expect(adminPage.getByText('4.0 km', { exact: true })).toBeVisible();

  await endWorkday(workerPage, t);
  await expect(adminPage.getByText('Off shift', { exact: true }).last()).toBeVisible();
  const history = await admin.get(`/history?membershipId=${worker.membershipId}&date=${TEST_DATE}`);
  expect(history).toMatchObject({ shifts: [{ state: 'ended', distanceM: 4000 }], segments: [{}], gaps: [] });
  expect(await listAlertTypes(admin)).toEqual(['shiftEnd', 'shiftStart']);
});

test('a restart with 15 queued points resumes the same shift', async ({ admin, clock, worker, workerPage, t }) => {
  await startFirstWorkday(workerPage, t);
  await moveDevice(workerPage, DEPOT);
  await updateDevice(workerPage, { isOnline: false });
  await driveTo(workerPage, clock, offsetCoordinate(DEPOT, 0, 3000), 15);

  await workerPage.reload();
  await expect(workerPage.getByText('Offline · 15 points waiting')).toBeVisible();
  await workerPage.waitForFunction(() => window.simulatedDevice.isUpdatingLocation());
  await driveTo(workerPage, clock, offsetCoordinate(DEPOT, 0, 3200), 1);
  await updateDevice(workerPage, { isOnline: true });

  await expect.poll(() => listStoredPoints(worker)).toHaveLength(17);
  expect(await listAlertTypes(admin)).toEqual(['shiftStart']);
});

test('a second phone takes over the workday, and the first one stops', async ({ openPhone, worker, workerPage, t }) => {
  await startFirstWorkday(workerPage, t);
  const secondPage = await openPhone({ session: worker });

  await secondPage.getByRole('button', { name: 'Continue on this phone' }).click();
  await secondPage.getByRole('button', { name: 'Agree and continue' }).click();

  await expect(secondPage.getByRole('heading', { name: 'Sharing location' })).toBeVisible();
  await expect(workerPage.getByText('Your workday continued on another phone.').first()).toBeVisible();
});

test("the preview's open switch panel covers no part of the app", async ({ openPhone, worker }) => {
  const page = await openPhone({ session: worker, device: { isPanelVisible: true } });
  await page.getByText('Simulated phone').click();

  await expect(page.getByLabel('Online')).toBeVisible();
  await expect(page.getByRole('tab', { name: 'Today' })).toBeInViewport({ ratio: 1 });
  const panel = await page.getByRole('complementary').boundingBox();
  expect((await page.locator('#root').boundingBox()).y).toBeGreaterThanOrEqual(panel.y + panel.height);
});
