import { createPlace, createShops } from '../scenarios/planning';
import { captureScreen, clearFaults, expect, injectFault, test } from '../support';

const LONG_NAME = 'Cooperativa de Almaceneros Minoristas del Barrio Sur Oeste 2';

test('places', async ({ accounts, openPhone, t }) => {
  const admin = await accounts.createCompany('pro');
  const page = await openPhone({ session: admin, prepare: (phone) => injectFault(phone, '/places', 'serverError') });
  const tapButton = (name) => page.getByRole('button', { name }).first().click();

  await page.getByRole('tab', { name: t('common:tabs.places') }).click();
  await expect(page.getByText(t('ui:loadFailed'))).toBeVisible();
  await captureScreen(page, 'places-error');

  await clearFaults(page);
  await expect(page.getByText(t('places:emptyTitle'))).toBeVisible();
  await captureScreen(page, 'places-empty');

  await createShops(admin);
  const cooperative = await createPlace(admin, { name: LONG_NAME, lat: -34.897, radiusM: 300, alertOnArrival: true });
  await expect(page.getByText(t('places:placeCount', { count: 6 }))).toBeVisible();
  await captureScreen(page, 'places-list');

  await tapButton(t('places:showMap'));
  await captureScreen(page, 'places-map');
  await tapButton(t('places:showList'));

  await page.getByRole('searchbox', { name: t('places:search') }).fill('zapatería');
  await expect(page.getByText(t('places:noMatchMessage'))).toBeVisible();
  await captureScreen(page, 'places-no-match');
  await tapButton(t('places:clearSearch'));
  await expect(page.getByRole('button', { name: LONG_NAME })).toBeVisible();

  await injectFault(page, '/places', 'unreachable');
  await admin.patch(`/places/${cooperative.id}`, { radiusM: 400 });
  await expect(page.getByText(t('common:connection.retrying'))).toBeVisible();
  await captureScreen(page, 'places-offline');

  await injectFault(page, '/places', 'hang');
  await tapButton(LONG_NAME);
  await captureScreen(page, 'place-editor-loading');
});

test('place editor', async ({ accounts, openPhone, t }) => {
  const page = await openPhone({ session: await accounts.createCompany('pro') });
  const tapButton = (name) => page.getByRole('button', { name }).first().click();
  await page.getByRole('tab', { name: t('common:tabs.places') }).click();

  await tapButton(t('places:add'));
  await captureScreen(page, 'place-editor-new');

  await tapButton(t('places:editor.save'));
  await captureScreen(page, 'place-editor-field-errors');

  await page.getByRole('searchbox', { name: t('places:location.search') }).fill('farmacia');
  await expect(page.getByRole('button', { name: /farmacia/i }).first()).toBeVisible();
  await captureScreen(page, 'place-editor-search');

  await tapButton(/farmacia/i);
  await captureScreen(page, 'place-editor-zone');

  await page.getByRole('switch').check();
  await page.getByRole('textbox', { name: t('places:editor.notes') }).fill('Puerta lateral, timbre 2');
  await injectFault(page, '/places', 'unreachable');
  await tapButton(t('places:editor.save'));
  await captureScreen(page, 'place-editor-save-failed');

  await tapButton(t('ui:back'));
  await captureScreen(page, 'place-editor-discard');
  await tapButton(t('ui:discard.cancel'));

  await clearFaults(page);
  await tapButton(t('places:editor.save'));
  await tapButton(/farmacia/i);
  await tapButton(t('places:editor.delete'));
  await captureScreen(page, 'place-editor-delete');
});

test('places and routes on the Free plan', async ({ accounts, openPhone, t }) => {
  const page = await openPhone({ session: await accounts.createCompany('free') });

  await page.getByRole('tab', { name: t('common:tabs.places') }).click();
  await captureScreen(page, 'places-locked');

  await page.getByRole('tab', { name: t('common:tabs.routes') }).click();
  await captureScreen(page, 'routes-locked');
});
