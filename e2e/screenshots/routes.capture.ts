import { createShops, planItinerary, SHOPS } from '../scenarios/planning';
import { captureScreen, clearFaults, expect, getTimestamp, injectFault, test } from '../support';

test('routes', async ({ accounts, clock, openPhone, server, t }) => {
  const admin = await accounts.createCompany('pro');
  const page = await openPhone({ session: admin });
  const tapButton = (name) => page.getByRole('button', { name }).first().click();

  await page.getByRole('tab', { name: t('common:tabs.routes') }).click();
  await expect(page.getByText(t('routes:list.emptyMessage'))).toBeVisible();
  await captureScreen(page, 'routes-empty');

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
  await clock.advanceTo(getTimestamp('10:00'));
  await mateo.post(`/stops/${mateoItinerary.stops[0].id}/complete`, {});
  await lucia.post(`/stops/${luciaItinerary.stops[0].id}/complete`, {});
  await server.runJobs();
  await expect(page.getByRole('button', { name: t('routes:list.lateCount', { count: 1 }) })).toBeVisible();
  await captureScreen(page, 'routes-progress');

  await tapButton('Mateo Silva');
  await captureScreen(page, 'planner-during-day');
  await tapButton(t('ui:back'));

  await injectFault(page, '/itineraries', 'hang');
  await tapButton(t('routes:list.nextDay'));
  await captureScreen(page, 'routes-loading');

  await injectFault(page, '/itineraries', 'unreachable');
  await tapButton(t('routes:list.goToToday'));
  await captureScreen(page, 'routes-offline');

  await tapButton('Lucía Pereira');
  await captureScreen(page, 'planner-error');
  await tapButton(t('ui:back'));

  await clearFaults(page);
  await tapButton(/ 12 /);
  await captureScreen(page, 'routes-date-picker');
});

test('route planner', async ({ accounts, openPhone, t }) => {
  const admin = await accounts.createCompany('pro');
  const mateo = await accounts.addMember(admin, 'Mateo Silva');
  const shops = await createShops(admin);
  const page = await openPhone({ session: admin });
  const tapButton = (name) => page.getByRole('button', { name }).first().click();
  await page.getByRole('tab', { name: t('common:tabs.routes') }).click();

  await tapButton('Mateo Silva');
  await captureScreen(page, 'planner-empty');

  await tapButton(t('routes:planner.addStops'));
  for (const index of [0, 4, 1, 3, 2]) await page.getByRole('checkbox', { name: SHOPS[index].name }).click();
  await captureScreen(page, 'planner-add-stops');

  await tapButton(t('places:picker.submit', { count: 5 }));
  await captureScreen(page, 'planner-draft');

  await tapButton(t('routes:bestOrder.title'));
  await expect(page.getByText(t('routes:bestOrder.applied'))).toBeVisible();
  await captureScreen(page, 'planner-best-order');

  await tapButton(t('routes:planner.expandMap'));
  await captureScreen(page, 'planner-map');
  await tapButton(t('ui:close'));

  await tapButton(SHOPS[0].address);
  await captureScreen(page, 'planner-stop');

  await tapButton(`${t('routes:stopEditor.dueTime')}:`);
  await captureScreen(page, 'planner-time-picker');
  await tapButton(t('ui:cancel'));
  await tapButton(t('ui:close'));

  await tapButton(t('routes:dueTimes.title'));
  await captureScreen(page, 'planner-due-times');
  await tapButton(t('routes:dueTimes.apply'));

  await tapButton(t('routes:bestOrder.options'));
  await captureScreen(page, 'planner-best-order-options');
  await tapButton(t('ui:close'));

  await planItinerary(admin, mateo, shops.slice(0, 1));
  await tapButton(t('routes:planner.save', { name: 'Mateo' }));
  await expect(page.getByText(t('routes:conflict.title'))).toBeVisible();
  await captureScreen(page, 'planner-conflict');
});

test('route reuse', async ({ accounts, clock, openPhone, server, t }) => {
  const admin = await accounts.createCompany('pro');
  await planItinerary(admin, await accounts.addMember(admin, 'Mateo Silva'), await createShops(admin));
  const page = await openPhone({ session: admin });
  const tapButton = (name) => page.getByRole('button', { name }).first().click();
  await page.getByRole('tab', { name: t('common:tabs.routes') }).click();
  await tapButton('Mateo Silva');

  await tapButton(t('routes:reuse.title'));
  await captureScreen(page, 'planner-reuse');
  await tapButton(t('ui:close'));

  for (const action of ['copy', 'repeat', 'transfer']) {
    await tapButton(t('routes:reuse.title'));
    await tapButton(t(`routes:${action}.title`));
    await captureScreen(page, `planner-${action}`);
    await tapButton(t('ui:close'));
  }

  await tapButton(t('routes:reuse.title'));
  await tapButton(t('routes:copy.title'));
  await page.getByRole('button', { name: t('routes:copy.otherDates'), exact: true }).click();
  await captureScreen(page, 'planner-copy-dates');

  await clock.advanceTo(getTimestamp('09:00', '2027-01-13'));
  await server.runJobs();
  await expect(page.getByText(t('routes:stopStatus.missed'), { exact: true }).first()).toBeVisible();
  await captureScreen(page, 'planner-past');
});
