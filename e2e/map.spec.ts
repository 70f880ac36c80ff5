import { offsetCoordinate } from '@/utils/geo';

import { playDeliveryDay } from './scenarios/deliveryDay';
import { createPlace, planItinerary } from './scenarios/planning';
import { DEPOT, startShift } from './scenarios/shifts';
import { expect, getTimestamp, injectFault, test } from './support';

const GREEN = 'rgb(4, 120, 87)';
const GREY = 'rgb(100, 116, 139)';

test('a pin turns grey and its worker stale 6 minutes after the last point', async ({ accounts, clock, openPhone }) => {
  const admin = await accounts.createCompany('free');
  const shift = await startShift(await accounts.addMember(admin, 'Mateo Silva'));
  await shift.uploadTrack([[clock.getNow(), DEPOT]]);
  const page = await openPhone({ session: admin });
  const pinDisc = page.getByRole('button', { name: 'Position of Mateo Silva' }).getByText('MS').locator('..');
  await expect(pinDisc).toHaveCSS('background-color', GREEN);

  await clock.advanceBy(6 * 60_000);

  await expect(pinDisc).toHaveCSS('background-color', GREY);
  await expect(page.getByRole('button', { name: /^Mateo Silva, Stale, Seen 6 min ago/ })).toBeVisible();
});

test('an uploaded point reaches the open map over the WebSocket', async ({ accounts, clock, openPhone }) => {
  const admin = await accounts.createCompany('free');
  const shift = await startShift(await accounts.addMember(admin, 'Mateo Silva'), getTimestamp('08:57'));
  await shift.uploadTrack([[getTimestamp('08:57'), DEPOT]]);
  const page = await openPhone({ session: admin });
  const pin = page.getByRole('button', { name: 'Position of Mateo Silva' });
  await expect(pin).toHaveText(/\d min$/);
  await expect(page.getByText('Live · 1 of 1 working')).toBeVisible();
  await injectFault(page, '/map', 'hang');

  await shift.uploadTrack([[clock.getNow(), offsetCoordinate(DEPOT, 100)]]);

  await expect(pin).toHaveText(/\d s$/);
});

test('the drawer is on screen after each move between the map and Worker detail', async ({ accounts, openPhone }) => {
  const admin = await accounts.createCompany('free');
  await accounts.addMember(admin, 'Mateo Silva');
  const page = await openPhone({ session: admin });
  const workerRow = page.getByRole('button', { name: /^Mateo Silva/ });

  // The drawer's position must not depend on the order of its layout events, which differs between returns.
  for (let visitCount = 0; visitCount < 4; visitCount++) {
    await workerRow.click();
    await expect(page.getByRole('heading', { name: 'Mateo Silva' })).toBeInViewport();
    await page.getByRole('button', { name: 'Back' }).click();

    await expect(workerRow).toBeInViewport();
  }
});

test.describe('when a worker drives out of view', () => {
  async function openMapWithWorker({ accounts, clock, openPhone }) {
    const admin = await accounts.createCompany('free');
    const shift = await startShift(await accounts.addMember(admin, 'Mateo Silva'));
    await shift.uploadTrack([[clock.getNow(), DEPOT]]);
    const page = await openPhone({ session: admin });
    const pin = page.getByRole('button', { name: 'Position of Mateo Silva' });
    const fitButton = page.getByRole('button', { name: 'Show everyone' });
    await expect(pin).toBeInViewport();
    await expect(fitButton).toBeHidden();

    async function driveEast() {
      await clock.advanceBy(120_000);
      await expect(pin).toHaveText(/2 min$/);
      await shift.uploadTrack([[clock.getNow(), offsetCoordinate(DEPOT, 0, 1500)]]);
      await expect(page.getByText(/updated\s\d+\ss\sago/)).toBeVisible();
      await clock.advanceBy(60_000);
      await expect(page.getByText('updated 1 min ago')).toBeVisible();
    }
    return { page, pin, fitButton, driveEast };
  }

  test('the map follows', async ({ accounts, clock, openPhone }) => {
    const { pin, driveEast } = await openMapWithWorker({ accounts, clock, openPhone });

    await driveEast();

    await expect(pin).toBeInViewport();
  });

  test('a map that the admin has moved stays', async ({ accounts, clock, openPhone }) => {
    const { page, pin, fitButton, driveEast } = await openMapWithWorker({ accounts, clock, openPhone });
    await page.mouse.move(60, 200);
    await page.mouse.down();
    await page.mouse.move(160, 200, { steps: 10 });
    await page.mouse.up();
    await expect(fitButton).toBeVisible();

    await driveEast();

    await expect(page.locator('[data-drawing]')).toHaveCount(0);
    await expect(pin).not.toBeInViewport();
  });
});

test('a distant stop is at risk before its due time', async ({ accounts, clock, openPhone, server }) => {
  const admin = await accounts.createCompany('pro');
  const worker = await accounts.addMember(admin, 'Mateo Silva');
  const place = await createPlace(admin, offsetCoordinate(DEPOT, 25_000));
  await planItinerary(admin, worker, [place], { dueTimes: ['09:15'] });
  const page = await openPhone({ session: admin });
  await expect(page.getByText('Live · 0 of 1 working')).toBeVisible();

  const shift = await startShift(worker);
  await shift.uploadTrack([[clock.getNow(), DEPOT]]);
  await server.runJobs();

  await page.getByRole('button', { name: /^Mateo Silva, At risk/ }).click();
  await expect(page.getByText('Due 09:15 · arrives about')).toBeVisible();
  const { alerts } = await admin.get('/alerts?category=problems');
  expect(alerts).toMatchObject([{ type: 'latePredicted' }]);
  expect(Date.parse(alerts[0].createdAt)).toBeLessThan(Date.parse(getTimestamp('09:15')));
});

test('the map opens on the workers, close enough to separate their pins', async ({
  accounts,
  clock,
  openPhone,
  server,
}) => {
  const { admin } = await playDeliveryDay({ accounts, clock, server });

  const page = await openPhone({ session: admin });

  await expect(page.getByRole('button', { name: /^Position of/ })).toHaveCount(3);
  await expect(page.getByRole('button', { name: 'Show everyone' })).toBeHidden();
});

test('the search field opens in the upper part of the screen, clear of the keyboard', async ({
  accounts,
  openPhone,
}) => {
  const admin = await accounts.createCompany('free');
  await accounts.addMember(admin, 'Mateo Silva');
  const page = await openPhone({ session: admin });
  await expect(page.getByRole('button', { name: /^Mateo Silva/ })).toBeInViewport();

  await page.getByRole('button', { name: 'Search workers' }).click();

  await expect.poll(async () => (await page.getByRole('searchbox').boundingBox())?.y).toBeLessThan(250);
});

test('a touch drag on the worker list expands the drawer', async ({ accounts, openPhone }) => {
  const admin = await accounts.createCompany('free');
  await accounts.addMember(admin, 'Mateo Silva');
  const page = await openPhone({ session: admin });
  const row = page.getByRole('button', { name: /^Mateo Silva/ });
  await expect(row).toBeInViewport({ ratio: 1 });
  await row.hover();
  const { y: startY } = await row.boundingBox();
  const devTools = await page.context().newCDPSession(page);

  for (let offset = 0; offset <= 300; offset += 30) {
    const type = offset === 0 ? 'touchStart' : 'touchMove';
    await devTools.send('Input.dispatchTouchEvent', { type, touchPoints: [{ x: 200, y: startY + 20 - offset }] });
  }
  await devTools.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });

  await expect.poll(async () => (await row.boundingBox())?.y).toBeLessThan(startY - 250);
});
