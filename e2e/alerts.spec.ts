import type { Page } from '@playwright/test';

import { offsetCoordinate } from '@/utils/geo';

import { createPlace, planItinerary } from './scenarios/planning';
import { DEPOT, startShift } from './scenarios/shifts';
import { expect, getTimestamp, test } from './support';

const PLACE = { name: 'Farmacia Central', radiusM: 150, alertOnArrival: true, ...DEPOT };

function listShownNotificationTypes(page: Page) {
  return page.evaluate(() => window.previewNotifier.shownNotifications.map(({ target }) => target.type));
}

test('a stay inside a zone makes one notification and one arrival alert', async ({
  accounts,
  clock,
  openPhone,
  server,
}) => {
  const admin = await accounts.createCompany('pro');
  await createPlace(admin, PLACE);
  const shift = await startShift(await accounts.addMember(admin, 'Mateo Silva'));
  const page = await openPhone({ session: admin });
  await page.getByRole('tab', { name: 'Alerts' }).click();

  for (const northM of [400, 140, 60, 20, 90, 20]) {
    await clock.advanceBy(30_000);
    await shift.uploadTrack([[clock.getNow(), offsetCoordinate(DEPOT, northM)]]);
  }
  await server.runJobs();
  await shift.endShift();

  await expect(page.getByRole('button', { name: /^Mateo ended work/ })).toBeVisible();
  await expect(page.getByRole('button', { name: /^Mateo arrived, Farmacia Central/ })).toHaveCount(1);
  await expect.poll(() => listShownNotificationTypes(page)).toEqual(['arrival']);
  expect(await server.get('/dev/push')).toMatchObject({ notifications: [{ type: 'arrival' }] });
});

test('a tap on a notification opens Worker detail', async ({ accounts, clock, openPhone }) => {
  const admin = await accounts.createCompany('pro');
  await createPlace(admin, PLACE);
  const shift = await startShift(await accounts.addMember(admin, 'Mateo Silva'));
  const page = await openPhone({ session: admin });
  await expect(page.getByText('Live · 1 of 1 working')).toBeVisible();

  await shift.uploadTrack([[clock.getNow(), DEPOT]]);
  await page.getByTestId('system-notification').click();

  await expect(page.getByRole('heading', { name: 'Mateo Silva' })).toBeVisible();
});

test('a stop due at 10:00 is late at 10:11, with one alert', async ({ accounts, clock, openPhone, server }) => {
  const admin = await accounts.createCompany('pro');
  const worker = await accounts.addMember(admin, 'Mateo Silva');
  const place = await createPlace(admin, PLACE);
  await planItinerary(admin, worker, [place], { dueTimes: ['10:00'] });
  const page = await openPhone({ session: admin });
  await page.getByRole('button', { name: /^Mateo Silva/ }).click();
  await expect(page.getByText('Pending', { exact: true })).toBeVisible();

  await clock.advanceTo(getTimestamp('10:11'));
  await server.runJobs();
  await server.runJobs();

  await expect(page.getByText('Late', { exact: true })).toBeVisible();
  await page.getByRole('button', { name: 'Back' }).click();
  await page.getByRole('tab', { name: 'Alerts' }).click();
  await expect(page.getByRole('button', { name: /^Mateo is late, Farmacia Central · due 10:00/ })).toHaveCount(1);
  await expect.poll(() => listShownNotificationTypes(page)).toEqual(['late']);
});

test('a shift with no point for 3 hours ends automatically, with an alert', async ({
  accounts,
  clock,
  openPhone,
  server,
}) => {
  const admin = await accounts.createCompany('free');
  const worker = await accounts.addMember(admin, 'Mateo Silva');
  const shift = await startShift(worker);
  await shift.uploadTrack([[clock.getNow(), DEPOT]]);
  const page = await openPhone({ session: admin });
  await page.getByRole('tab', { name: 'Alerts' }).click();
  await expect(page.getByRole('button', { name: /^Mateo started work/ })).toBeVisible();

  await clock.advanceBy(3 * 3_600_000 + 60_000);
  await server.runJobs();

  await expect(page.getByRole('button', { name: /^Mateo's workday ended.*no signal for 3 hours/ })).toHaveCount(1);
  expect((await worker.get('/me/shift')).shift.state).toBe('autoEnded');
});
