import { calculatePathLengthM, offsetCoordinate } from '@/utils/geo';

import { chooseCsvFile } from './scenarios/imports';
import { getItinerary, SHOPS } from './scenarios/planning';
import { expect, test } from './support';

const CHOOSE_FILE_LABEL = 'Choose a CSV or XLSX file';
const WORKER_NAMES = 'Ana Bruno Carla Diego Elena Facundo Gabriela Hugo Inés Joaquín Lucía Mateo'.split(' ');
const STOPS_PER_WORKER = 30;

/** Returns stops scattered over 3 km by 3 km, in an order that crosses the area repeatedly. */
function buildDeliveries(workerIndex) {
  return Array.from({ length: STOPS_PER_WORKER }, (_, stopIndex) => {
    const number = workerIndex * STOPS_PER_WORKER + stopIndex;
    return { name: `Cliente ${number}`, ...offsetCoordinate(SHOPS[0], (number * 1237) % 3001, (number * 719) % 2999) };
  });
}

async function openPlaceImport(page) {
  await page.getByRole('tab', { name: 'Places' }).click();
  await page.getByRole('button', { name: 'Import places', exact: true }).click();
}

test('360 stops for 12 workers are imported, ordered and notified in at most ten taps', async ({
  accounts,
  openPhone,
}) => {
  const admin = await accounts.createCompany('pro');
  const workers = [];
  for (const name of WORKER_NAMES) workers.push(await accounts.addMember(admin, name));
  const lines = WORKER_NAMES.flatMap((workerName, workerIndex) =>
    buildDeliveries(workerIndex).map(({ name, lat, lon }) => [workerName, name, lat, lon].join()),
  );
  const page = await openPhone({ session: admin });
  await page.evaluate(() => {
    window.tapCount = 0;
    window.addEventListener('pointerdown', () => window.tapCount++, true);
  });

  await page.getByRole('tab', { name: 'Routes' }).click();
  await page.getByRole('button', { name: 'Import stops' }).click();
  await chooseCsvFile(page, CHOOSE_FILE_LABEL, ['Repartidor,Cliente,Latitud,Longitud', ...lines]);
  await page.getByRole('button', { name: 'Import 360 stops and notify' }).click();

  await expect(page.getByText('360 stops planned')).toBeVisible();
  await expect(page.getByText('12 workers notified')).toBeVisible();
  expect(await page.evaluate(() => window.tapCount)).toBeLessThanOrEqual(10);
  for (const [workerIndex, worker] of workers.entries()) {
    const places = (await getItinerary(admin, worker)).stops.map(({ place }) => place);
    expect(places).toHaveLength(STOPS_PER_WORKER);
    expect(calculatePathLengthM(places)).toBeLessThan(calculatePathLengthM(buildDeliveries(workerIndex)) / 2);
    expect((await worker.get('/notifications')).notifications).toMatchObject([{ type: 'route' }]);
  }
});

test('a Windows-1252 file keeps its accents after one tap', async ({ accounts, openPhone }) => {
  const page = await openPhone({ session: await accounts.createCompany('pro') });
  await openPlaceImport(page);
  await chooseCsvFile(
    page,
    CHOOSE_FILE_LABEL,
    ['Nombre;Latitud;Longitud', 'Panadería Ñandú;-34,9094;-56,1861'],
    'latin1',
  );

  await page.getByRole('button', { name: 'Read as Windows-1252' }).click();

  await expect(page.getByRole('button', { name: 'Panadería Ñandú Row 2' })).toBeVisible();
});

test('swapped coordinates are corrected with one tap', async ({ accounts, openPhone }) => {
  const admin = await accounts.createCompany('pro');
  const page = await openPhone({ session: admin });
  await openPlaceImport(page);
  await chooseCsvFile(page, CHOOSE_FILE_LABEL, [
    'Name,Latitude,Longitude',
    ...SHOPS.map(({ name, lat, lon }) => [name, lon, lat].join()),
  ]);

  await page.getByRole('button', { name: 'Swap them' }).click();
  await page.getByRole('button', { name: 'Import 5 places' }).click();

  await expect(page.getByText('5 places imported')).toBeVisible();
  expect((await admin.get('/places')).places[0]).toMatchObject({ lat: SHOPS[0].lat, lon: SHOPS[0].lon });
});

test('a row pinned by hand is remembered and not duplicated by the next import', async ({ accounts, openPhone }) => {
  const lines = ['Name,Address', 'Kiosco Tito,Detrás del molino viejo'];
  const page = await openPhone({ session: await accounts.createCompany('pro') });
  await openPlaceImport(page);
  await chooseCsvFile(page, CHOOSE_FILE_LABEL, lines);
  await page.getByRole('button', { name: 'Kiosco Tito Row 2' }).click();
  await page.getByRole('group', { name: 'Location map' }).click({ button: 'right' });
  await page.getByRole('button', { name: 'Done' }).click();
  await page.getByRole('button', { name: 'Import 1 place' }).click();
  await expect(page.getByText('1 place imported')).toBeVisible();
  await page.getByRole('button', { name: 'Done' }).click();

  await openPlaceImport(page);
  await chooseCsvFile(page, CHOOSE_FILE_LABEL, lines);
  await page.getByRole('button', { name: 'Import 1 place' }).click();

  await expect(page.getByText('1 row was already there')).toBeVisible();
});
