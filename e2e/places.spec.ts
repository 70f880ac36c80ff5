import { createPlace, createShops, SHOPS } from './scenarios/planning';
import { expect, test } from './support';

async function openPlaces(openPhone, admin) {
  const page = await openPhone({ session: admin });
  await page.getByRole('tab', { name: 'Places' }).click();
  return page;
}

test('an owner creates a place from an address search', async ({ accounts, openPhone }) => {
  const admin = await accounts.createCompany('pro');
  const page = await openPlaces(openPhone, admin);

  await page.getByRole('button', { name: 'Add place' }).first().click();
  await page.getByRole('searchbox', { name: 'Search address' }).fill('colonia 1680');
  await page
    .getByRole('button', { name: /^Colonia 16/ })
    .first()
    .click();
  await page.getByRole('textbox', { name: 'Name' }).fill('Ferretería Cordón');
  await page.getByRole('slider', { name: 'Zone radius' }).click();
  await page.getByRole('switch', { name: 'Alert on arrival' }).check();
  await page.getByRole('button', { name: 'Save place' }).click();

  await expect(page.getByRole('button', { name: /Ferretería Cordón.*Colonia 16.*300 m/ })).toBeVisible();
  const { places } = await admin.get('/places');
  expect(places).toMatchObject([{ radiusM: 300, alertOnArrival: true, lat: expect.closeTo(-34.9, 1) }]);
});

test('field errors appear beside their fields and keep the form', async ({ accounts, openPhone }) => {
  const page = await openPlaces(openPhone, await accounts.createCompany('pro'));
  await page.getByRole('button', { name: 'Add place' }).first().click();

  await page.getByRole('textbox', { name: 'Name' }).fill('a'.repeat(61));
  await page.getByRole('textbox', { name: 'Access notes' }).fill('Side door');
  await page.getByRole('button', { name: 'Save place' }).click();

  await expect(page.getByText('Search for the address, or press and hold on the map.')).toBeVisible();
  await expect(page.getByText('Use 60 characters or fewer')).toBeVisible();
  await expect(page.getByRole('textbox', { name: 'Access notes' })).toHaveValue('Side door');
});

test('renaming a place keeps its position', async ({ accounts, openPhone }) => {
  const admin = await accounts.createCompany('pro');
  const place = await createPlace(admin, { radiusM: 175 });
  const page = await openPlaces(openPhone, admin);

  await page.getByRole('button', { name: /Farmacia Central/ }).click();
  await page.getByRole('textbox', { name: 'Name' }).fill('Farmacia Nueva');
  await page.getByRole('button', { name: 'Save place' }).click();

  await expect(page.getByRole('button', { name: /Farmacia Nueva/ })).toBeVisible();
  expect(await admin.get(`/places/${place.id}`)).toEqual({ ...place, name: 'Farmacia Nueva' });
});

test('a deleted place leaves the list', async ({ accounts, openPhone }) => {
  const admin = await accounts.createCompany('pro');
  await createShops(admin);
  const page = await openPlaces(openPhone, admin);

  await page.getByRole('button', { name: /Óptica Palermo/ }).click();
  await page.getByRole('button', { name: 'Delete place' }).click();
  await page.getByRole('dialog').getByRole('button', { name: 'Delete' }).click();

  await expect(page.getByText('4 places')).toBeVisible();
  await expect(page.getByRole('button', { name: /Óptica Palermo/ })).toBeHidden();
});

test('the map shows places beyond the first page of the list', async ({ accounts, openPhone }) => {
  const admin = await accounts.createCompany('pro');
  const rows = Array.from({ length: 230 }, (_, index) => ({ ...SHOPS[0], name: `Cliente ${index}` }));
  await admin.post('/imports', { kind: 'places', rows });
  const page = await openPlaces(openPhone, admin);

  await page.getByRole('button', { name: 'Show map' }).click();

  await expect(page.getByRole('group', { name: 'Map of places' }).getByText('230')).toBeVisible();
});
