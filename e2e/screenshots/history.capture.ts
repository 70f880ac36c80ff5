import { playDeliveryDay } from '../scenarios/deliveryDay';
import { captureWithText, pressButton } from '../scenarios/pageActions';
import { getItinerary } from '../scenarios/planning';
import { captureScreen, expect, injectFault, test } from '../support';

const PARCEL_SVG = `<svg width="320" height="240">
  <path fill="antiquewhite" d="M0 0h320v190H0z"/><path fill="darkgray" d="M0 190h320v50H0z"/>
  <path fill="teal" d="M106 0h108v190H106z"/><path fill="peru" d="M125 155h75v56h-75z"/>
  <path fill="burlywood" d="M156 155h12v56h-12z"/></svg>`;

async function drawParcelPhoto(page) {
  const drawingPage = await page.context().newPage();
  await drawingPage.setContent(PARCEL_SVG);
  const photo = await drawingPage.locator('svg').screenshot({ type: 'jpeg' });
  await drawingPage.close();
  return photo;
}

test('History', async ({ accounts, clock, openPhone, server, t }) => {
  const { admin, mateo } = await playDeliveryDay({ accounts, clock, server });
  const page = await openPhone({ session: admin });
  const { stops } = await getItinerary(admin, mateo);
  await page.request.put(`${server.url}/stops/${stops[0].id}/photo`, {
    headers: { Authorization: `Bearer ${mateo.token}`, 'Content-Type': 'image/jpeg' },
    data: await drawParcelPhoto(page),
  });

  await pressButton(page, t('map:menu.open'));
  await pressButton(page, t('map:menu.history'));
  await pressButton(page, t('history:changeWorker'));
  await captureScreen(page, 'history-worker-picker');
  await page.getByRole('dialog').getByText('Mateo Silva').first().click();
  await expect(page.getByText(t('history:gap'))).toBeAttached();
  await captureScreen(page, 'history');

  await pressButton(page, t('map:drawerHandle'));
  await captureScreen(page, 'history-timeline');
  await pressButton(page, t('history:viewPhoto'));
  await captureScreen(page, 'history-photo');
  await page
    .getByRole('dialog')
    .getByRole('button', { name: t('ui:close') })
    .click();
  await pressButton(page, 'Panadería del Sol');
  await captureScreen(page, 'history-replay');

  await pressButton(page, `Mateo · ${t('history:days.today')}`);
  await captureScreen(page, 'history-date-picker');
  await page.getByRole('button', { name: t('ui:done'), exact: true }).click();

  await pressButton(page, t('history:previousDay'));
  await captureWithText(page, t('history:empty.title'), 'history-empty');

  await injectFault(page, '/history', 'unreachable');
  await pressButton(page, t('history:nextDay'));
  await captureScreen(page, 'history-offline');

  await pressButton(page, t('history:previousDay'));
  await pressButton(page, t('history:previousDay'));
  await captureScreen(page, 'history-error');

  await injectFault(page, '/history', 'hang');
  await pressButton(page, t('history:previousDay'));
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
  await captureWithText(page, t('history:window.title'), 'history-locked');
});

test("a worker's own History", async ({ accounts, clock, openPhone, server, t }) => {
  const { mateo } = await playDeliveryDay({ accounts, clock, server });
  const page = await openPhone({ session: mateo });
  await page.getByRole('tab', { name: t('timesheets:myHours') }).click();
  await pressButton(page, t('timesheets:flags.active'));
  await pressButton(page, t('timesheets:shift.viewTrip'));
  await expect(page.getByTestId('system-notification')).toHaveCount(0);
  await captureWithText(page, t('history:timeline'), 'history-worker');
});
