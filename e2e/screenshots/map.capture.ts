import { playDeliveryDay } from '../scenarios/deliveryDay';
import { captureWithText, pressButton } from '../scenarios/pageActions';
import { DEPOT, startShift } from '../scenarios/shifts';
import { captureScreen, clearFaults, expect, injectFault, test } from '../support';

test('Admin map and Worker detail', async ({ accounts, clock, openPhone, server, t }) => {
  const { admin } = await playDeliveryDay({ accounts, clock, server });
  const page = await openPhone({ session: admin });
  await expect(page.getByTestId('map-marker').first()).toBeVisible();
  await expect(page.getByTestId('system-notification')).toHaveCount(0);
  await captureScreen(page, 'map');

  await pressButton(page, t('map:menu.open'));
  await captureScreen(page, 'map-menu');
  await pressButton(page, t('ui:close'));

  await pressButton(page, /^Mateo Silva/);
  await expect(page.getByText('Farmacia Central', { exact: true }).last()).toBeAttached();
  await captureScreen(page, 'worker-detail');
  await pressButton(page, t('map:drawerHandle'));
  await captureScreen(page, 'worker-detail-expanded');
  await pressButton(page, t('map:back'));

  await page.getByRole('button', { name: t('map:drawerHandle') }).hover();
  await pressButton(page, t('map:search.open'));
  await captureScreen(page, 'map-search');
  for (const [name, state] of [
    ['Diego', 'stale'],
    ['Valeria', 'break'],
    ['Tomás', 'off-shift'],
  ]) {
    await page.getByRole('searchbox').fill(name);
    await pressButton(page, new RegExp(`^${name}`));
    await expect(page.getByRole('heading', { name })).toBeInViewport();
    await captureScreen(page, `worker-detail-${state}`);
    await pressButton(page, t('map:back'));
  }
  await page.getByRole('searchbox').fill('Zoe');
  await captureScreen(page, 'map-search-empty');
  await pressButton(page, t('map:search.close'));

  await page.context().setOffline(true);
  await clock.advanceBy(61_000);
  await captureWithText(page, t('common:connection.retrying'), 'map-offline');
});

test('Admin map of a new company', async ({ accounts, clock, openPhone, t }) => {
  const admin = await accounts.createCompany('free');
  const page = await openPhone({ session: admin, prepare: (phone) => injectFault(phone, '/map', 'hang') });
  await expect(page.getByText('Ruta Norte')).toBeVisible();
  await captureScreen(page, 'map-loading');

  await injectFault(page, '/map', 'serverError');
  await page.reload();
  await captureWithText(page, t('ui:loadFailed'), 'map-error');

  await clearFaults(page);
  await clock.advanceBy(31_000);
  await captureWithText(page, t('map:emptyCompany.title'), 'map-empty');

  await admin.post('/invites', { displayName: 'Diego Ferreira' });
  await captureWithText(page, t('map:pendingInvite.title'), 'map-pending-invite');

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
  await captureWithText(page, t('map:unavailable.title'), 'map-unavailable');
});

test('Worker detail without a route', async ({ accounts, clock, openPhone, t }) => {
  const admin = await accounts.createCompany('free');
  const mateo = await accounts.addMember(admin, 'Mateo Silva');
  await (await startShift(mateo)).uploadTrack([[clock.getNow(), DEPOT]]);
  const page = await openPhone({ session: admin });
  await pressButton(page, /^Mateo Silva/);
  await captureWithText(page, t('map:detail.routesLocked'), 'worker-detail-locked');

  await injectFault(page, '/itineraries', 'hang');
  await admin.post('/billing/purchases', { plan: 'pro', receipt: 'sandbox-upgrade' });
  await expect(page.getByText(t('map:detail.routesLocked'))).toBeHidden();
  await captureScreen(page, 'worker-detail-loading');

  await injectFault(page, '/', 'unreachable');
  await page.reload();
  await pressButton(page, /^Mateo Silva/);
  await expect(page.getByRole('heading', { name: 'Mateo Silva' })).toBeInViewport();
  await captureWithText(page, t('common:connection.retrying'), 'worker-detail-offline');

  await clearFaults(page);
  await admin.delete(`/members/${mateo.membershipId}`);
  await captureWithText(page, t('map:detail.removed'), 'worker-detail-removed');
});

test.describe(() => {
  test.use({ hasDemoData: true });

  test('demo company', async ({ accounts, openPhone, t }) => {
    const page = await openPhone({ session: await accounts.signIn('admin@rutanorte.test') });
    await expect(page.getByTestId('map-marker').first()).toBeVisible();
    await expect(page.getByTestId('system-notification')).toHaveCount(0);
    await captureScreen(page, 'demo-map');

    await page.getByRole('radio', { name: t('map:status.onShift') }).click();
    await page.getByRole('button').filter({ hasText: ' · ' }).first().click();
    await expect(page.getByRole('button', { name: t('map:detail.assignRoute') })).toBeVisible();
    await captureScreen(page, 'demo-worker-detail');

    await pressButton(page, t('map:detail.history'));
    await pressButton(page, t('history:previousDay'));
    await page.getByRole('slider').click({ position: { x: 100, y: 10 } });
    await captureScreen(page, 'demo-history');

    await page.reload();
    for (const tab of ['routes', 'alerts']) {
      await page.getByRole('tab', { name: t(`common:tabs.${tab}`) }).click();
      await captureScreen(page, `demo-${tab}`);
    }
  });
});
