import { playDeliveryDay } from '../scenarios/deliveryDay';
import { getItinerary } from '../scenarios/planning';
import { captureScreen, expect, injectFault, test } from '../support';

test('History', async ({ accounts, clock, openPhone, server, t }) => {
  const { admin, mateo } = await playDeliveryDay({ accounts, clock, server });
  const page = await openPhone({ session: admin });
  const getButton = (name: string) => page.getByRole('button', { name });
  await getButton(t('map:menu.open')).click();
  await getButton(t('map:menu.history')).click();
  const { stops } = await getItinerary(admin, mateo);
  await page.request.put(`${server.url}/stops/${stops[0].id}/photo`, {
    headers: { Authorization: `Bearer ${mateo.token}`, 'Content-Type': 'image/jpeg' },
    data: await page.screenshot({ type: 'jpeg', clip: { x: 0, y: 0, width: 360, height: 270 } }),
  });

  await getButton(t('history:changeWorker')).click();
  await captureScreen(page, 'history-worker-picker');
  await page.getByRole('dialog').getByText('Mateo Silva').first().click();
  await expect(page.getByText(t('history:gap'))).toBeAttached();
  await captureScreen(page, 'history');

  await getButton(t('map:drawerHandle')).click();
  await captureScreen(page, 'history-timeline');
  await getButton(t('history:viewPhoto')).click();
  await captureScreen(page, 'history-photo');
  await page
    .getByRole('dialog')
    .getByRole('button', { name: t('ui:close') })
    .click();
  await getButton('Panadería del Sol').click();
  await captureScreen(page, 'history-replay');

  await getButton(`Mateo · ${t('history:days.today')}`).click();
  await captureScreen(page, 'history-date-picker');
  await page.getByRole('button', { name: t('ui:done'), exact: true }).click();

  await getButton(t('history:previousDay')).click();
  await expect(page.getByText(t('history:empty.title'))).toBeVisible();
  await captureScreen(page, 'history-empty');

  await injectFault(page, '/history', 'unreachable');
  await getButton(t('history:nextDay')).click();
  await captureScreen(page, 'history-offline');

  await getButton(t('history:previousDay')).click();
  await getButton(t('history:previousDay')).click();
  await captureScreen(page, 'history-error');

  await injectFault(page, '/history', 'hang');
  await getButton(t('history:previousDay')).click();
  await captureScreen(page, 'history-loading');
});

test('History of a new company', async ({ accounts, clock, openPhone, t }) => {
  const admin = await accounts.createCompany('free');
  const page = await openPhone({ session: admin });
  await page.getByRole('button', { name: t('map:menu.open') }).click();
  await page
    .getByRole('dialog')
    .getByRole('button', { name: t('map:menu.history') })
    .click();
  await captureScreen(page, 'history-no-workers');

  await accounts.addMember(admin, 'Mateo Silva');
  await page.getByRole('button', { name: t('history:previousDay') }).click();
  await clock.advanceBy(24 * 3_600_000);
  await expect(page.getByText(t('history:window.title'))).toBeVisible();
  await captureScreen(page, 'history-locked');
});
