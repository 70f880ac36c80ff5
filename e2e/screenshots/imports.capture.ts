import { chooseCsvFile } from '../scenarios/imports';
import { SHOPS } from '../scenarios/planning';
import { captureScreen, expect, test } from '../support';

// The coordinates are swapped, and each of the last three rows has a problem of its own.
const LINES = [
  'Repartidor;Cliente;Dirección;Latitud;Longitud;Hora;Pedido',
  ...[0, 4, 1, 3, 2]
    .map((index) => SHOPS[index])
    .map(({ name, address, lat, lon }) => `Mateo;${name};${address};${lon};${lat};;A-104`),
  'Mateo;Bazar Oriental;Artigas;;;11:30;A-109',
  'Teo;Verdulería Sur;Detrás del molino viejo;;;12:00;A-110',
  'Teo;Kiosco Tito;Colonia 1680;-56.1788;-34.9022;mediodía;A-111',
];

test('import', async ({ accounts, openPhone, t }) => {
  const admin = await accounts.createCompany('pro');
  await accounts.addMember(admin, 'Mateo Silva');
  const page = await openPhone({ session: admin });
  const tapButton = (name) => page.getByRole('button', { name }).first().click();
  await page.getByRole('tab', { name: t('common:tabs.routes') }).click();

  await tapButton(t('routes:list.import'));
  await captureScreen(page, 'import-source');

  await chooseCsvFile(page, t('imports:source.chooseFile'), LINES, 'latin1');
  await expect(page.getByText(t('imports:source.encodingTitle'))).toBeVisible();
  await captureScreen(page, 'import-encoding');

  await tapButton(t('imports:source.encodingAction'));
  await expect(page.getByText(t('imports:preview.swapMessage'))).toBeVisible();
  await captureScreen(page, 'import-swapped');

  await tapButton(t('imports:preview.swapAction'));
  await expect(page.getByText(t('imports:preview.swapped'))).toBeVisible();
  await captureScreen(page, 'import-preview');

  await tapButton(t('imports:columns.title'));
  await captureScreen(page, 'import-columns');
  await tapButton(t('ui:close'));

  await tapButton(t('imports:options.inBestOrder'));
  await captureScreen(page, 'import-schedule');
  await tapButton(t('ui:close'));

  await page.getByText('Kiosco Tito').scrollIntoViewIfNeeded();
  await captureScreen(page, 'import-problems');

  await tapButton('Bazar Oriental');
  await captureScreen(page, 'import-row-candidates');
  await tapButton(t('imports:row.skip'));

  await tapButton('Verdulería Sur');
  await captureScreen(page, 'import-row-pin');
  await tapButton(t('ui:close'));

  await tapButton(t('imports:preview.submit.stops', { count: 5 }));
  await captureScreen(page, 'import-confirm');

  await tapButton(t('imports:preview.confirm'));
  await expect(page.getByText(t('imports:result.notified', { count: 1 }))).toBeVisible();
  await captureScreen(page, 'import-result');
});
