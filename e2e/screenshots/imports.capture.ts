import { chooseCsvFile } from '../scenarios/imports';
import { captureWithText, pressButton } from '../scenarios/pageActions';
import { SHOPS } from '../scenarios/planning';
import { captureScreen, clearFaults, injectFault, test } from '../support';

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
  await page.getByRole('tab', { name: t('common:tabs.routes') }).click();

  await pressButton(page, t('routes:list.import'));
  await captureScreen(page, 'import-source');

  await injectFault(page, '/imports', 'unreachable');
  await chooseCsvFile(page, t('imports:source.chooseFile'), LINES);
  await captureScreen(page, 'import-offline');
  await clearFaults(page);

  await chooseCsvFile(page, t('imports:source.chooseFile'), LINES, 'latin1');
  await captureWithText(page, t('imports:source.encodingTitle'), 'import-encoding');

  await pressButton(page, t('imports:source.encodingAction'));
  await captureWithText(page, t('imports:preview.swapMessage'), 'import-swapped');

  await pressButton(page, t('imports:preview.swapAction'));
  await captureWithText(page, t('imports:preview.swapped'), 'import-preview');

  await pressButton(page, t('imports:columns.title'));
  await captureScreen(page, 'import-columns');
  await pressButton(page, t('ui:close'));

  await pressButton(page, t('imports:options.inBestOrder'));
  await captureScreen(page, 'import-schedule');
  await pressButton(page, t('ui:close'));

  await page.getByText('Kiosco Tito').scrollIntoViewIfNeeded();
  await captureScreen(page, 'import-problems');

  await pressButton(page, 'Bazar Oriental');
  await captureScreen(page, 'import-row-candidates');
  await pressButton(page, t('imports:row.skip'));

  await pressButton(page, 'Verdulería Sur');
  await captureScreen(page, 'import-row-pin');
  await pressButton(page, t('ui:close'));

  await pressButton(page, t('imports:preview.submit.stops', { count: 5 }));
  await captureScreen(page, 'import-confirm');

  await pressButton(page, t('imports:preview.confirm'));
  await captureWithText(page, t('imports:result.notified', { count: 1 }), 'import-result');
});

test('import of pasted rows', async ({ accounts, openPhone, t }) => {
  const admin = await accounts.createCompany('pro');
  await accounts.addMember(admin, 'Mateo Silva');
  const page = await openPhone({ session: admin });
  await page.getByRole('tab', { name: t('common:tabs.routes') }).click();
  await pressButton(page, t('routes:list.import'));

  await page.getByRole('textbox').fill(`${LINES[0]}\nMateo;Kiosco Tito;Colonia 1680;-34.9022;-56.1788;6:30;A-111`);
  await captureScreen(page, 'import-pasted');
  await pressButton(page, t('imports:source.preview'));
  await page.getByRole('button', { name: 'Kiosco Tito' }).scrollIntoViewIfNeeded();
  await captureWithText(page, t('imports:preview.overdue', { count: 1 }), 'import-overdue');
});
