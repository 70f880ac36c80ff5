import { playDeliveryDay } from '../scenarios/deliveryDay';
import { captureScreen, expect, injectFault, test } from '../support';

test('History', async ({ accounts, clock, openPhone, server, t }) => {
  const { admin } = await playDeliveryDay({ accounts, clock, server });
  const page = await openPhone({ session: admin });
  const getButton = (name: string) => page.getByRole('button', { name });
  await getButton(t('map:menu.open')).click();
  await getButton(t('map:menu.history')).click();

  await getButton(t('history:changeWorker')).click();
  await captureScreen(page, 'history-worker-picker');
  await page.getByRole('dialog').getByText('Mateo Silva').first().click();
  await expect(page.getByText(t('history:gap'))).toBeAttached();
  await captureScreen(page, 'history');

  await getButton(t('map:drawerHandle')).click();
  await captureScreen(page, 'history-timeline');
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
