import { captureWithText, pressButton, pressDialogButton } from '../scenarios/pageActions';
import { createShops, planItinerary, SHOPS } from '../scenarios/planning';
import { captureScreen, clearFaults, expect, getTimestamp, injectFault, test } from '../support';

test('routes', async ({ accounts, clock, openPhone, server, t }) => {
  const admin = await accounts.createCompany('pro');
  const page = await openPhone({ session: admin });

  await page.getByRole('tab', { name: t('common:tabs.routes') }).click();
  await captureWithText(page, t('routes:list.emptyMessage'), 'routes-empty');

  const mateo = await accounts.addMember(admin, 'Mateo Silva');
  const lucia = await accounts.addMember(admin, 'Lucía Pereira');
  await accounts.addMember(admin, 'María de los Ángeles Fernández Etcheverry de la Fuente Ramos');
  await expect(page.getByRole('button', { name: 'María de los Ángeles' })).toBeVisible();
  await captureScreen(page, 'routes-unplanned');

  const shops = await createShops(admin);
  const mateoItinerary = await planItinerary(admin, mateo, shops, {
    instructions: ['', '', '3 cajas, preguntar por Marta'],
  });
  const luciaItinerary = await planItinerary(admin, lucia, shops.slice(4));
  await admin.patch('/me', { mutedNotificationTypes: ['late'] });
  await clock.advanceTo(getTimestamp('10:00'));
  await mateo.post(`/stops/${mateoItinerary.stops[0].id}/complete`, {});
  await lucia.post(`/stops/${luciaItinerary.stops[0].id}/complete`, {});
  await server.runJobs();
  await expect(page.getByRole('button', { name: t('routes:list.lateCount', { count: 1 }) })).toBeVisible();
  await captureScreen(page, 'routes-progress');

  await pressButton(page, 'Mateo Silva');
  await captureScreen(page, 'planner-during-day');
  await pressButton(page, t('ui:back'));

  await injectFault(page, '/itineraries', 'hang');
  await pressButton(page, t('routes:list.nextDay'));
  await captureScreen(page, 'routes-loading');

  await injectFault(page, '/itineraries', 'serverError');
  await pressButton(page, t('routes:list.nextDay'));
  await captureWithText(page, t('ui:loadFailed'), 'routes-error');

  await injectFault(page, '/itineraries', 'unreachable');
  await pressButton(page, t('routes:list.goToToday'));
  await captureScreen(page, 'routes-offline');

  await pressButton(page, 'Lucía Pereira');
  await captureScreen(page, 'planner-error');
  await pressButton(page, t('ui:back'));

  await clearFaults(page);
  await pressButton(page, / 12 /);
  await captureScreen(page, 'routes-date-picker');
});

test('stops of a removed worker', async ({ accounts, openPhone, t }) => {
  const admin = await accounts.createCompany('pro');
  const mateo = await accounts.addMember(admin, 'Mateo Silva');
  await accounts.addMember(admin, 'Lucía Pereira');
  await planItinerary(admin, mateo, await createShops(admin));
  await admin.delete(`/members/${mateo.membershipId}`);
  const page = await openPhone({ session: admin });

  await page.getByRole('tab', { name: t('common:tabs.routes') }).click();
  await captureWithText(page, t('routes:list.removed'), 'routes-removed-worker');
  await pressButton(page, t('routes:list.moveStops'));
  await pressButton(page, t('routes:transfer.submit', { count: 5 }));
  await captureWithText(page, t('routes:reuse.workerRequired'), 'routes-transfer-field-error');
});

test('route planner', async ({ accounts, openPhone, t }) => {
  const admin = await accounts.createCompany('pro');
  const mateo = await accounts.addMember(admin, 'Mateo Silva');
  const shops = await createShops(admin);
  const page = await openPhone({ session: admin });
  await page.getByRole('tab', { name: t('common:tabs.routes') }).click();

  await pressButton(page, 'Mateo Silva');
  await captureScreen(page, 'planner-empty');

  await pressButton(page, t('routes:planner.addStops'));
  for (const index of [0, 4, 1, 3, 2]) await page.getByRole('checkbox', { name: SHOPS[index].name }).click();
  await captureScreen(page, 'planner-add-stops');

  await pressButton(page, t('places:picker.submit', { count: 5 }));
  await captureScreen(page, 'planner-draft');

  await pressButton(page, t('routes:bestOrder.title'));
  await captureWithText(page, t('routes:bestOrder.applied'), 'planner-best-order');

  await pressButton(page, t('routes:planner.expandMap'));
  await captureScreen(page, 'planner-map');
  await pressButton(page, t('ui:close'));

  await pressButton(page, SHOPS[0].address);
  await captureScreen(page, 'planner-stop');

  await pressButton(page, `${t('routes:stopEditor.dueTime')}:`);
  await captureScreen(page, 'planner-time-picker');
  await pressButton(page, t('ui:time.useKeyboard'));
  await page.getByRole('textbox', { name: t('ui:time.hour'), exact: true }).fill('25');
  await captureWithText(page, t('ui:time.invalid'), 'planner-time-keyboard');
  await pressDialogButton(page, t('ui:close'));
  await pressButton(page, t('ui:close'));

  await pressButton(page, t('routes:dueTimes.title'));
  await captureScreen(page, 'planner-due-times');
  await pressButton(page, t('routes:dueTimes.apply'));

  await pressButton(page, t('routes:bestOrder.options'));
  await captureScreen(page, 'planner-best-order-options');
  await pressButton(page, t('ui:close'));

  await planItinerary(admin, mateo, shops.slice(0, 1));
  await pressButton(page, t('routes:planner.save', { name: 'Mateo' }));
  await captureWithText(page, t('routes:conflict.title'), 'planner-conflict');
});

test('route planner with a slow or failing server', async ({ accounts, openPhone, t }) => {
  const admin = await accounts.createCompany('pro');
  await planItinerary(admin, await accounts.addMember(admin, 'Mateo Silva'), await createShops(admin));
  await accounts.addMember(admin, 'Lucía Pereira');
  const page = await openPhone({ session: admin });
  await page.getByRole('tab', { name: t('common:tabs.routes') }).click();

  await injectFault(page, '/itineraries/', 'hang');
  await pressButton(page, 'Lucía Pereira');
  await captureScreen(page, 'planner-loading');
  await pressButton(page, t('ui:back'));
  await clearFaults(page);

  await pressButton(page, 'Mateo Silva');
  await pressButton(page, SHOPS[0].address);
  await pressButton(page, t('routes:stopEditor.remove'));
  await injectFault(page, '/itineraries/', 'unreachable');
  await pressButton(page, t('routes:planner.save', { name: 'Mateo' }));
  await captureScreen(page, 'planner-save-failed');

  await injectFault(page, '/itineraries/', 'hang');
  await pressButton(page, t('routes:planner.save', { name: 'Mateo' }));
  await captureScreen(page, 'planner-saving');
});

test('route reuse', async ({ accounts, clock, openPhone, server, t }) => {
  const admin = await accounts.createCompany('pro');
  await planItinerary(admin, await accounts.addMember(admin, 'Mateo Silva'), await createShops(admin));
  const page = await openPhone({ session: admin });
  await page.getByRole('tab', { name: t('common:tabs.routes') }).click();
  await pressButton(page, 'Mateo Silva');

  await pressButton(page, t('routes:reuse.title'));
  await captureScreen(page, 'planner-reuse');
  await pressButton(page, t('ui:close'));

  for (const action of ['copy', 'repeat', 'transfer']) {
    await pressButton(page, t('routes:reuse.title'));
    await pressButton(page, t(`routes:${action}.title`));
    await captureScreen(page, `planner-${action}`);
    await pressButton(page, t('ui:close'));
  }

  await pressButton(page, t('routes:reuse.title'));
  await pressButton(page, t('routes:copy.title'));
  await page.getByRole('button', { name: t('routes:copy.otherDates'), exact: true }).click();
  await captureScreen(page, 'planner-copy-dates');

  await clock.advanceTo(getTimestamp('09:00', '2027-01-13'));
  await server.runJobs();
  await page.reload();
  await page.getByRole('tab', { name: t('common:tabs.routes') }).click();
  await pressButton(page, t('routes:list.previousDay'));
  await pressButton(page, 'Mateo Silva');
  await expect(page.getByText(t('routes:stopStatus.missed'), { exact: true }).first()).toBeVisible();
  await captureScreen(page, 'planner-past');
});
