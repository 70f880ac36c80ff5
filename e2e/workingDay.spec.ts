import { readFileSync } from 'node:fs';

import { parse } from 'csv-parse/sync';

import { offsetCoordinate } from '@/utils/geo';

import { pressButton } from './scenarios/pageActions';
import { createPlace, getItinerary, planItinerary } from './scenarios/planning';
import { DEPOT } from './scenarios/shifts';
import { driveTo, endWorkday, moveDevice, startFirstWorkday, updateDevice } from './scenarios/workerPhone';
import { expect, getTimestamp, test } from './support';

function getPosition(eastM) {
  return offsetCoordinate(DEPOT, 0, eastM);
}

test('a day with a break, an offline delivery with a photo and a failed stop is exported', async ({
  accounts,
  clock,
  openPhone,
  t,
}) => {
  const admin = await accounts.createCompany('pro');
  const worker = await accounts.addMember(admin, 'Mateo Silva');
  const pharmacy = await createPlace(admin, { name: 'Farmacia Central', ...getPosition(1000) });
  const bakery = await createPlace(admin, { name: 'Panadería del Sol', ...getPosition(3000) });
  await planItinerary(admin, worker, [pharmacy, bakery], { dueTimes: ['10:15', '10:45'] });
  const page = await openPhone({ session: worker });
  await expect(page.getByText('2 stops today')).toBeVisible();

  await test.step('10:00: drive 1 km and deliver offline, with a photo', async () => {
    await clock.advanceTo(getTimestamp('10:00'));
    await startFirstWorkday(page, t);
    await moveDevice(page, DEPOT);
    await updateDevice(page, { isOnline: false });
    await driveTo(page, clock, pharmacy, 4);
    await pressButton(page, /Farmacia Central/);
    await pressButton(page, /Take a photo/);
    await expect(page.getByText(/waiting to be sent/)).toBeVisible();
    await pressButton(page, 'Mark done');
    await updateDevice(page, { isOnline: true });
    await expect(page.getByText('Photo sent')).toBeVisible();
  });

  await test.step('10:30: take a break of 30 minutes, and move 1.5 km in it', async () => {
    await clock.advanceTo(getTimestamp('10:30'));
    await pressButton(page, 'Back to today');
    await pressButton(page, 'Break');
    await expect.poll(() => admin.get(`/map/workers/${worker.membershipId}`)).toMatchObject({ status: 'onBreak' });
    await driveTo(page, clock, getPosition(2500), 3);
    await clock.advanceTo(getTimestamp('11:00'));
    await pressButton(page, 'Resume');
    await expect(page.getByRole('heading', { name: 'Sharing location' })).toBeVisible();
  });

  await test.step('11:00: drive 500 m, arrive late and fail the stop', async () => {
    await moveDevice(page, getPosition(2500));
    await driveTo(page, clock, bakery, 2);
    await pressButton(page, /Panadería del Sol/);
    await pressButton(page, "Couldn't deliver");
    await page.getByRole('radio', { name: /It was closed/ }).click();
    await pressButton(page, 'Report to administrator');
    await expect(page.getByRole('button', { name: 'Reopen stop' })).toBeVisible();
  });

  await test.step('12:00: end the workday', async () => {
    await clock.advanceTo(getTimestamp('12:00'));
    await pressButton(page, 'Back to today');
    await endWorkday(page, t);
  });

  const adminPage = await openPhone({ session: admin });
  for (const name of ['Menu', /Timesheets/, 'Export']) await pressButton(adminPage, name);
  const [download] = await Promise.all([adminPage.waitForEvent('download'), pressButton(adminPage, /CSV/)]);
  const [row] = parse(readFileSync(await download.path()), { bom: true, cast: true, columns: true });

  // The clock keeps running between a jump and the next tap.
  expect(row).toMatchObject({
    Worker: 'Mateo Silva',
    'Hours worked': expect.closeTo(1.5, 1),
    'Break hours': expect.closeTo(0.5, 1),
    'Distance (km)': 1.5,
    Stops: 2,
    Done: 1,
    'Not delivered': 1,
    'On time (%)': 50,
  });
  expect((await getItinerary(admin, worker)).stops).toMatchObject([
    { state: 'done', hasPhoto: true },
    { state: 'failed', failureReason: 'closed' },
  ]);
});
