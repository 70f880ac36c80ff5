import { addDaysToDate } from '@/utils/dates';
import { offsetCoordinate } from '@/utils/geo';

import { captureWithText, pressButton } from '../scenarios/pageActions';
import { createShops, planItinerary } from '../scenarios/planning';
import { DEPOT, startShift } from '../scenarios/shifts';
import {
  driveTo,
  endWorkday,
  moveDevice,
  requestFirstWorkday,
  startFirstWorkday,
  updateDevice,
} from '../scenarios/workerPhone';
import { captureScreen, clearFaults, expect, injectFault, test, TEST_DATE } from '../support';

const TOAST_DURATION_MS = 10_000;
const LONG_PLACE_NAME = 'Farmacia y Perfumería Central de la Asociación Española Sur';

/** Makes every write to storage fail, and drops the crash reports that the app then logs. */
function simulateFullStorage(page) {
  return page.evaluate(() => {
    const logError = console.error;
    console.error = (...values) => values.at(-1)?.name === 'QuotaExceededError' || logError(...values);
    Storage.prototype.setItem = () => {
      throw new DOMException('The storage is full', 'QuotaExceededError');
    };
  });
}

async function planDay(accounts) {
  const admin = await accounts.createCompany('pro');
  const worker = await accounts.addMember(admin, 'Mateo Silva');
  await worker.patch('/me', { mutedNotificationTypes: ['route'] });
  const places = await createShops(admin);
  await admin.patch(`/places/${places[0].id}`, {
    contactPhone: '+598 2901 4455',
    accessNotes: 'Portón lateral, timbre 2',
  });
  await planItinerary(admin, worker, places, { instructions: ['3 cajas, preguntar por Marta'] });
  return { admin, worker, places };
}

test('Today through a workday', async ({ accounts, clock, openPhone, t }) => {
  const { worker, places } = await planDay(accounts);
  const page = await openPhone({ session: worker });
  await expect(page.getByText('Farmacia Central')).toBeVisible();
  await captureScreen(page, 'today-off-shift');
  await pressButton(page, t('workday:start'));
  await captureWithText(page, t('workday:disclosure.overline'), 'location-disclosure');
  await pressButton(page, t('workday:disclosure.accept'));
  await expect(page.getByText(t('workday:status.sharing'))).toBeVisible();

  await moveDevice(page, DEPOT);
  await driveTo(page, clock, offsetCoordinate(places[0], -150, -380), 6);
  await captureScreen(page, 'today-sharing');
  await pressButton(page, t('workday:stop.markDone'));
  await captureWithText(page, t('workday:stop.undo'), 'today-stop-done');
  await page.mouse.wheel(0, -1000);

  await updateDevice(page, { isOnline: false });
  await driveTo(page, clock, offsetCoordinate(places[1], 200, -300), 8);
  await captureWithText(page, t('common:connection.retrying'), 'today-offline');
  await updateDevice(page, { isOnline: true, permission: 'whileInUse' });
  await captureWithText(page, t('workday:whileInUse.title'), 'today-while-in-use');
  await updateDevice(page, { permission: 'always', isPrecise: false });
  await captureWithText(page, t('workday:status.interrupted'), 'today-interrupted');
  await updateDevice(page, { isPrecise: true });

  await pressButton(page, t('workday:takeBreak'));
  await captureWithText(page, t('workday:status.onBreak'), 'today-break');
  await pressButton(page, t('workday:end'));
  await captureWithText(page, t('workday:endConfirmation.title'), 'today-end-confirmation');
  await pressButton(page, t('workday:endConfirmation.cancel'));
  await updateDevice(page, { isOnline: false });
  await endWorkday(page, t);
  await page.getByRole('button', { name: t('workday:start') }).hover();
  await page.mouse.wheel(0, -1000);
  await captureWithText(page, t('workday:unsent.title'), 'today-ended-offline');
});

test('Today at the last stop', async ({ accounts, clock, openPhone, server, t }) => {
  const { admin, worker, places } = await planDay(accounts);
  await admin.patch(`/places/${places[0].id}`, { name: LONG_PLACE_NAME });
  await planItinerary(admin, worker, places.slice(0, 1), { dueTimes: ['08:30'] });
  await planItinerary(admin, worker, places.slice(1), { date: addDaysToDate(TEST_DATE, 1) });
  await server.runJobs();
  const page = await openPhone({ session: worker });
  await startFirstWorkday(page, t);
  await moveDevice(page, DEPOT);
  await captureWithText(page, t('routes:stopStatus.late'), 'today-late');

  await driveTo(page, clock, places[0], 6);
  await captureWithText(page, t('workday:stops.arrived'), 'today-arrived');
  await pressButton(page, t('workday:stop.markDone'));
  await clock.advanceBy(TOAST_DURATION_MS);
  await captureWithText(page, t('workday:stops.allFinishedTitle'), 'today-all-finished');
  await endWorkday(page, t);
  await captureWithText(page, t('workday:upcoming.tomorrowCount', { count: 4 }), 'today-ended');
  await pressButton(page, t('workday:upcoming.title'));
  await captureWithText(page, places[1].name, 'coming-days');
  await pressButton(page, t('workday:upcoming.nextDay'));
  await captureWithText(page, t('workday:upcoming.emptyTitle'), 'coming-days-empty');
});

test('Full storage', async ({ accounts, openPhone, t }) => {
  const { worker } = await planDay(accounts);
  const page = await openPhone({ session: worker });
  await startFirstWorkday(page, t);
  await simulateFullStorage(page);

  await pressButton(page, t('workday:takeBreak'));
  await captureWithText(page, t('workday:storageFull.title'), 'today-storage-full');
  await pressButton(page, /Farmacia Central/);
  await captureWithText(page, t('workday:stop.onBreak'), 'stop-on-break');
  await pressButton(page, t('workday:proof.addPhoto'));
  await captureWithText(page, t('workday:proof.photoFailed'), 'stop-photo-not-saved');
});

test('Today without stops', async ({ accounts, clock, openPhone, t }) => {
  const admin = await accounts.createCompany('pro');
  const worker = await accounts.addMember(admin, 'Mateo Silva');
  const page = await openPhone({
    session: worker,
    device: { promptAnswer: 'denied' },
    prepare: (newPage) => injectFault(newPage, '/itineraries', 'hang'),
  });
  await captureWithText(page, t('workday:start'), 'today-loading');
  await injectFault(page, '/itineraries', 'serverError');
  await page.reload();
  await captureWithText(page, t('workday:stops.loadFailed'), 'today-error');
  await clearFaults(page);
  await clock.advanceBy(60_000);
  await captureWithText(page, t('workday:stops.emptyTitle'), 'today-empty');

  await requestFirstWorkday(page, t);
  await captureWithText(page, t('workday:openSettings'), 'today-permission-denied');
  await startShift(worker);
  await captureWithText(page, t('workday:remote.title'), 'today-other-phone');
});

test('Today on Free', async ({ accounts, clock, openPhone, t }) => {
  const worker = await accounts.addMember(await accounts.createCompany('free'), 'Mateo Silva');
  const page = await openPhone({ session: worker });
  await startFirstWorkday(page, t);
  await captureScreen(page, 'today-free');
  await driveTo(page, clock, DEPOT, 5);
  await clock.advanceBy(4 * 3_600_000);
  await captureWithText(page, t('workday:status.notSharingCaption'), 'today-auto-ended');
});

test('Stop detail', async ({ accounts, clock, openPhone, t }) => {
  const { admin, worker, places } = await planDay(accounts);
  const page = await openPhone({ session: worker });
  await pressButton(page, /Farmacia Central/);
  await captureWithText(page, t('workday:stop.offShift'), 'stop-off-shift');
  await startFirstWorkday(page, t);
  await pressButton(page, /Farmacia Central/);
  await pressButton(page, t('workday:stop.fail'));
  await pressButton(page, t('workday:failure.submit'));
  await captureWithText(page, t('workday:failure.reasonRequired'), 'stop-failure-form');
  await page.getByRole('radio', { name: t('workday:failureReasons.closed') }).click();
  await pressButton(page, t('workday:failure.submit'));
  await captureWithText(page, t('workday:stop.reopen'), 'stop-failed');
  await pressButton(page, t('workday:stop.reopen'));
  await clock.advanceBy(TOAST_DURATION_MS);
  await captureScreen(page, 'stop-detail');

  await pressButton(page, t('workday:proof.addNote'));
  await page.getByRole('textbox').fill('Recibió Marta en el mostrador');
  await captureScreen(page, 'stop-note');
  await pressButton(page, t('workday:proof.saveNote'));
  await updateDevice(page, { isCameraAllowed: false });
  await pressButton(page, t('workday:proof.addPhoto'));
  await captureWithText(page, t('workday:proof.cameraDenied'), 'stop-camera-denied');
  await updateDevice(page, { isCameraAllowed: true, isOnline: false });
  await pressButton(page, t('workday:proof.addPhoto'));
  await pressButton(page, t('workday:stop.markDone'));
  await captureWithText(page, t('workday:proof.photoWaiting'), 'stop-photo-waiting');
  await updateDevice(page, { isOnline: true });
  await expect(page.getByText(t('workday:proof.photoSent'))).toBeVisible();
  await clock.advanceBy(TOAST_DURATION_MS);
  await page.getByAltText(t('workday:proof.photoLabel', { name: 'Farmacia Central' })).scrollIntoViewIfNeeded();
  await captureScreen(page, 'stop-done-with-photo');

  await pressButton(page, t('workday:stop.backToToday'));
  await injectFault(page, '/stops', 'unreachable');
  await pressButton(page, /Farmacia Central/);
  await page.getByRole('button', { name: t('workday:tryAgain') }).scrollIntoViewIfNeeded();
  await captureWithText(page, t('workday:proof.photoUnavailable'), 'stop-photo-error');

  await pressButton(page, t('workday:stop.backToToday'));
  await pressButton(page, /Panadería del Sol/);
  await planItinerary(admin, worker, places.slice(2));
  await captureWithText(page, t('workday:stop.missingTitle'), 'stop-removed');
});
