import { offsetCoordinate } from '@/utils/geo';

import { captureWithText, pressButton, pressDialogButton } from '../scenarios/pageActions';
import { createShops, planItinerary } from '../scenarios/planning';
import { DEPOT, startShift } from '../scenarios/shifts';
import { captureScreen, clearFaults, getTimestamp, injectFault, test } from '../support';

const LONG_NAME = 'María de los Ángeles Fernández de la Cruz y Rodríguez Varela';
const WORK_DATES = ['2027-01-11', '2027-01-12', '2027-01-13', '2027-01-14'];
const CAPTURE_DATE = '2027-01-15';

async function recordWorkday(worker, date, endTime, distanceM) {
  const toInstant = (time) => getTimestamp(time, date);
  const shift = await startShift(worker, toInstant('08:02'));
  await shift.uploadTrack([
    [toInstant('08:02'), DEPOT],
    [toInstant('12:29'), offsetCoordinate(DEPOT, distanceM)],
  ]);
  await shift.pauseShift(toInstant('12:30'));
  await shift.resumeShift(toInstant('13:00'));
  if (endTime) await shift.endShift(toInstant(endTime));
  return shift;
}

/** Plays Monday to Thursday, with a correction and an auto-ended shift, and stops on Friday morning. */
async function recordWeek({ accounts, clock, server }) {
  await clock.advanceTo(getTimestamp('10:20', CAPTURE_DATE));
  const admin = await accounts.createCompany('pro');
  const worker = await accounts.addMember(admin, 'Mateo Silva');
  await worker.patch('/me', { mutedNotificationTypes: ['route', 'shiftCorrected'] });
  const shifts = [];
  for (const [index, endTime] of ['15:40', '14:15', '15:55', '15:10'].entries()) {
    shifts.push(await recordWorkday(worker, WORK_DATES[index], endTime, 38_300 + index * 4700));
  }
  await admin.post(`/shifts/${shifts[3].id}/corrections`, {
    endedAt: getTimestamp('17:10', WORK_DATES[3]),
    reason: 'Se quedó sin batería',
  });
  await startShift(worker, getTimestamp('08:05', CAPTURE_DATE));
  const { stops } = await planItinerary(admin, worker, await createShops(admin), { date: CAPTURE_DATE });
  for (const { id } of stops.slice(1)) await worker.post(`/stops/${id}/complete`, {});

  await recordWorkday(await accounts.addMember(admin, 'Lucía Pereira'), WORK_DATES[2], undefined, 27_900);
  await recordWorkday(await accounts.addMember(admin, LONG_NAME), WORK_DATES[1], '15:30', 51_200);
  await accounts.addMember(admin, 'Valeria Ramos');
  await server.runJobs();
  return { admin, worker };
}

test('My hours', async ({ accounts, clock, openPhone, server, t }) => {
  const { worker } = await recordWeek({ accounts, clock, server });
  const page = await openPhone({ session: worker });
  await page.getByRole('tab', { name: t('timesheets:myHours') }).click();
  await captureWithText(page, t('timesheets:flags.active'), 'my-hours');
  await page.getByText(t('timesheets:period.month'), { exact: true }).click();
  await captureWithText(page, t('timesheets:flags.active'), 'my-hours-month');
  await pressButton(page, t('timesheets:period.previous'));
  await captureWithText(page, t('timesheets:noShiftsTitle'), 'my-hours-empty');
  await injectFault(page, '/members', 'hang');
  await pressButton(page, t('timesheets:period.previous'));
  await captureScreen(page, 'my-hours-loading');
  await injectFault(page, '/members', 'unreachable');
  await pressButton(page, t('timesheets:period.previous'));
  await captureWithText(page, t('ui:loadFailed'), 'my-hours-error');
  for (let count = 0; count < 3; count += 1) await pressButton(page, t('timesheets:period.next'));
  await captureWithText(page, t('common:connection.retrying'), 'my-hours-offline');
  await clearFaults(page);

  await pressButton(page, t('timesheets:flags.corrected'));
  await captureScreen(page, 'my-hours-shift');
  await pressButton(page, t('timesheets:shift.endEarlier'));
  await pressButton(page, t('timesheets:earlierEnd.submit'));
  await captureScreen(page, 'my-hours-earlier-end');
  await pressDialogButton(page, t('ui:close'));

  await pressButton(page, t('timesheets:flags.corrected'));
  await pressButton(page, t('timesheets:shift.viewTrip'));
  await captureWithText(page, t('history:break'), 'my-hours-trip');
});

test('Timesheets', async ({ accounts, clock, openPhone, server, t }) => {
  const { admin } = await recordWeek({ accounts, clock, server });
  const page = await openPhone({ session: admin });
  await pressButton(page, t('map:menu.open'));
  await pressButton(page, t('map:menu.timesheets'));
  await captureWithText(page, t('timesheets:flags.autoEnded'), 'timesheets');
  await page.getByRole('button', { name: /Valeria Ramos/ }).scrollIntoViewIfNeeded();
  await captureScreen(page, 'timesheets-rows');
  await pressButton(page, t('timesheets:export.title'));
  await captureScreen(page, 'timesheets-export');
  await injectFault(page, '/timesheets/export', 'unreachable');
  await pressButton(page, /CSV/);
  await captureWithText(page, t('errors:serverUnreachable'), 'timesheets-export-error');
  await pressDialogButton(page, t('ui:close'));

  await pressButton(page, /Valeria Ramos/);
  await captureWithText(page, t('timesheets:noShiftsAdmin'), 'member-timesheet-empty');
  await pressButton(page, t('ui:back'));

  await pressButton(page, /Mateo Silva/);
  await captureWithText(page, t('timesheets:totals.breaks'), 'member-timesheet');
  await page.getByRole('button', { name: /08:02 – 15:40/ }).scrollIntoViewIfNeeded();
  await captureScreen(page, 'member-timesheet-shifts');
  await pressButton(page, t('timesheets:flags.corrected'));
  await pressButton(page, t('timesheets:shift.correct'));
  await captureWithText(page, t('timesheets:editor.previous'), 'shift-editor');
  await pressButton(page, t('ui:back'));
  await pressButton(page, t('timesheets:editor.add'));
  await page.getByRole('textbox').fill('Olvidó el teléfono');
  await pressButton(page, t('timesheets:editor.save'));
  await captureWithText(page, t('errors:shiftOverlap'), 'shift-editor-error');
});

test('Timesheets of a new company', async ({ accounts, openPhone, t }) => {
  const admin = await accounts.createCompany('free');
  const page = await openPhone({ session: admin });
  await pressButton(page, t('map:menu.open'));
  await pressButton(page, t('map:menu.timesheets'));
  await captureWithText(page, t('plan:locked.timesheets.title'), 'timesheets-locked');
  await admin.post('/billing/purchases', { plan: 'pro', receipt: 'sandbox-timesheets' });
  await captureWithText(page, t('timesheets:noWorkersTitle'), 'timesheets-empty');
  await injectFault(page, '/timesheets', 'hang');
  await pressButton(page, t('timesheets:period.previous'));
  await captureScreen(page, 'timesheets-loading');
  await injectFault(page, '/timesheets', 'serverError');
  await pressButton(page, t('timesheets:period.previous'));
  await captureWithText(page, t('ui:loadFailed'), 'timesheets-error');
  await page.getByText(t('timesheets:period.custom')).click();
  await captureScreen(page, 'timesheets-date-range');
});
