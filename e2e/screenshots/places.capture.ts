import { captureWithText, pressButton } from '../scenarios/pageActions';
import { createPlace, createShops } from '../scenarios/planning';
import { captureScreen, clearFaults, expect, injectFault, test } from '../support';

const LONG_NAME = 'Cooperativa de Almaceneros Minoristas del Barrio Sur Oeste 2';

test('places', async ({ accounts, openPhone, t }) => {
  const admin = await accounts.createCompany('pro');
  const page = await openPhone({ session: admin, prepare: (phone) => injectFault(phone, '/places', 'hang') });

  await page.getByRole('tab', { name: t('common:tabs.places') }).click();
  await captureScreen(page, 'places-loading');

  await injectFault(page, '/places', 'serverError');
  await page.reload();
  await page.getByRole('tab', { name: t('common:tabs.places') }).click();
  await captureWithText(page, t('ui:loadFailed'), 'places-error');

  await clearFaults(page);
  await captureWithText(page, t('places:emptyTitle'), 'places-empty');

  await createShops(admin);
  const cooperative = await createPlace(admin, { name: LONG_NAME, lat: -34.897, radiusM: 300, alertOnArrival: true });
  await captureWithText(page, t('places:placeCount', { count: 6 }), 'places-list');

  await pressButton(page, t('places:showMap'));
  await captureScreen(page, 'places-map');
  await pressButton(page, t('places:showList'));

  await page.getByRole('searchbox', { name: t('places:search') }).fill('zapatería');
  await captureWithText(page, t('places:noMatchMessage'), 'places-no-match');
  await pressButton(page, t('places:clearSearch'));
  await expect(page.getByRole('button', { name: LONG_NAME })).toBeVisible();

  await injectFault(page, '/places', 'unreachable');
  await admin.patch(`/places/${cooperative.id}`, { radiusM: 400 });
  await captureWithText(page, t('common:connection.retrying'), 'places-offline');

  await injectFault(page, '/places', 'hang');
  await pressButton(page, LONG_NAME);
  await captureScreen(page, 'place-editor-loading');
});

test('place editor', async ({ accounts, openPhone, t }) => {
  const page = await openPhone({ session: await accounts.createCompany('pro') });
  await page.getByRole('tab', { name: t('common:tabs.places') }).click();

  await pressButton(page, t('places:add'));
  await captureScreen(page, 'place-editor-new');

  await pressButton(page, t('places:editor.save'));
  await captureScreen(page, 'place-editor-field-errors');

  await page.getByRole('searchbox', { name: t('places:location.search') }).fill('colonia 1680');
  await expect(page.getByRole('button', { name: /^Colonia 16/ }).first()).toBeVisible();
  await captureScreen(page, 'place-editor-search');

  await pressButton(page, /^Colonia 16/);
  await captureScreen(page, 'place-editor-zone');

  await page.getByRole('switch').check();
  await page.getByRole('textbox', { name: t('places:editor.notes') }).fill('Puerta lateral, timbre 2');
  await injectFault(page, '/places', 'unreachable');
  await pressButton(page, t('places:editor.save'));
  await captureScreen(page, 'place-editor-save-failed');

  await pressButton(page, t('ui:back'));
  await captureScreen(page, 'place-editor-discard');
  await pressButton(page, t('ui:discard.cancel'));

  await clearFaults(page);
  await pressButton(page, t('places:editor.save'));
  await pressButton(page, /^Colonia 16/);
  await pressButton(page, t('places:editor.delete'));
  await captureScreen(page, 'place-editor-delete');
});

test('places and routes on the Free plan', async ({ accounts, openPhone, t }) => {
  const page = await openPhone({ session: await accounts.createCompany('free') });

  await page.getByRole('tab', { name: t('common:tabs.places') }).click();
  await captureScreen(page, 'places-locked');

  await page.getByRole('tab', { name: t('common:tabs.routes') }).click();
  await captureScreen(page, 'routes-locked');
});
