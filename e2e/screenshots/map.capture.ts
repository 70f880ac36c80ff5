import { playDeliveryDay } from '../scenarios/deliveryDay';
import { DEPOT, startShift } from '../scenarios/shifts';
import { captureScreen, clearFaults, expect, injectFault, test } from '../support';

test('Admin map and Worker detail', async ({ accounts, clock, openPhone, server, t }) => {
  const { admin } = await playDeliveryDay({ accounts, clock, server });
  const page = await openPhone({ session: admin });
  const getButton = (name: string | RegExp) => page.getByRole('button', { name });
  await expect(page.getByTestId('map-marker').first()).toBeVisible();
  await expect(page.getByTestId('system-notification')).toHaveCount(0);
  await captureScreen(page, 'map');

  await getButton(t('map:menu.open')).click();
  await captureScreen(page, 'map-menu');
  await getButton(t('ui:close')).click();

  await getButton(/^Mateo Silva/).click();
  await expect(page.getByText('Farmacia Central', { exact: true }).last()).toBeAttached();
  await captureScreen(page, 'worker-detail');
  await getButton(t('map:drawerHandle')).click();
  await captureScreen(page, 'worker-detail-expanded');
  await getButton(t('map:back')).click();

  await getButton(t('map:drawerHandle')).hover();
  await getButton(t('map:search.open')).click();
  await captureScreen(page, 'map-search');
  for (const [name, state] of [
    ['Diego', 'stale'],
    ['Valeria', 'break'],
    ['Tomás', 'off-shift'],
  ]) {
    await page.getByRole('searchbox').fill(name);
    await getButton(new RegExp(`^${name}`)).click();
    await captureScreen(page, `worker-detail-${state}`);
    await getButton(t('map:back')).click();
  }
  await page.getByRole('searchbox').fill('Zoe');
  await captureScreen(page, 'map-search-empty');
  await getButton(t('map:search.close')).click();

  await page.context().setOffline(true);
  await clock.advanceBy(61_000);
  await expect(page.getByText(t('common:connection.retrying'))).toBeVisible();
  await captureScreen(page, 'map-offline');
});

test('Admin map of a new company', async ({ accounts, clock, openPhone, t }) => {
  const admin = await accounts.createCompany('free');
  const page = await openPhone({ session: admin, prepare: (phone) => injectFault(phone, '/map', 'hang') });
  await expect(page.getByText('Ruta Norte')).toBeVisible();
  await captureScreen(page, 'map-loading');

  await injectFault(page, '/map', 'serverError');
  await page.reload();
  await expect(page.getByText(t('ui:loadFailed'))).toBeVisible();
  await captureScreen(page, 'map-error');

  await clearFaults(page);
  await clock.advanceBy(31_000);
  await expect(page.getByText(t('map:emptyCompany.title'))).toBeVisible();
  await captureScreen(page, 'map-empty');

  for (const name of ['Mateo Silva', 'Lucía Pereira']) {
    const shift = await startShift(await accounts.addMember(admin, name));
    await shift.uploadTrack([[clock.getNow(), DEPOT]]);
  }
  const cluster = page.getByRole('button', { name: t('map:workerCluster', { count: 2 }) });
  await expect(cluster).toBeVisible();
  await captureScreen(page, 'map-free');

  await cluster.click();
  await captureScreen(page, 'map-worker-group');

  await page.goto(`${page.url()}&map=unavailable`);
  await expect(cluster).toBeVisible();
  await clock.advanceBy(16_000);
  await expect(page.getByText(t('map:unavailable.title'))).toBeVisible();
  await captureScreen(page, 'map-unavailable');
});

test.describe(() => {
  test.use({ hasDemoData: true });

  test('demo company', async ({ accounts, openPhone, t }) => {
    const page = await openPhone({ session: await accounts.signIn('admin@rutanorte.test') });
    const getButton = (name: string | RegExp) => page.getByRole('button', { name });
    await expect(page.getByTestId('map-marker').first()).toBeVisible();
    await expect(page.getByTestId('system-notification')).toHaveCount(0);
    await captureScreen(page, 'demo-map');

    await page.getByRole('radio', { name: t('map:status.onShift') }).click();
    await page.getByRole('button').filter({ hasText: ' · ' }).first().click();
    await expect(getButton(t('map:detail.assignRoute'))).toBeVisible();
    await captureScreen(page, 'demo-worker-detail');

    await getButton(t('map:detail.history')).click();
    await getButton(t('history:previousDay')).click();
    await page.getByRole('slider').click();
    await captureScreen(page, 'demo-history');
  });
});
