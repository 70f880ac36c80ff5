import { playDeliveryDay } from '../scenarios/deliveryDay';
import { captureWithText } from '../scenarios/pageActions';
import { captureScreen, clearFaults, expect, injectFault, test } from '../support';

test('Alerts', async ({ accounts, clock, openPhone, server, t }) => {
  const { admin } = await playDeliveryDay({ accounts, clock, server });
  await clock.advanceBy(6 * 60_000);
  await server.runJobs();
  const page = await openPhone({ session: admin });
  const alertsTab = page.getByRole('tab', { name: t('alerts:title') });
  await alertsTab.click();
  await expect(page.getByText(t('alerts:type.late', { name: 'Mateo' }), { exact: true })).toBeVisible();
  await expect(page.getByTestId('system-notification')).toHaveCount(0);
  await captureScreen(page, 'alerts');

  await injectFault(page, '/alerts', 'unreachable');
  await page.reload();
  await expect(alertsTab).toBeVisible();
  await page.evaluate(() => window.previewNotifier.setPermission('denied'));
  await alertsTab.click();
  await captureWithText(page, t('common:connection.retrying'), 'alerts-offline-and-permission');
});

test('Alerts of a new company', async ({ accounts, openPhone, t }) => {
  const page = await openPhone({ session: await accounts.createCompany('free') });
  await page.getByRole('tab', { name: t('alerts:title') }).click();
  await captureWithText(page, t('alerts:empty.all.title'), 'alerts-empty');

  await page.getByRole('radio', { name: t('alerts:filter.arrivals') }).click();
  await captureScreen(page, 'alerts-locked');

  await injectFault(page, '/alerts', 'hang');
  await page.getByRole('radio', { name: t('alerts:filter.shifts') }).click();
  await captureScreen(page, 'alerts-loading');

  await clearFaults(page);
  await injectFault(page, '/alerts', 'serverError');
  await page.getByRole('radio', { name: t('alerts:filter.problems') }).click();
  await captureScreen(page, 'alerts-error');
});
