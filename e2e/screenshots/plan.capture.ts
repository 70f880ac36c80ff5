import { captureWithText, pressButton } from '../scenarios/pageActions';
import { captureScreen, clearFaults, expect, injectFault, test } from '../support';

async function openPlan(page, t) {
  await page.getByRole('tab', { name: t('common:tabs.places') }).click();
  await page.getByRole('button', { name: t('plan:seePlans') }).click();
}

test('purchases and support', async ({ accounts, clock, openPhone, t }) => {
  const admin = await accounts.createCompany('free');
  for (const displayName of ['Mateo', 'Lucía', 'Diego']) await admin.post('/invites', { displayName });
  const page = await openPhone({ session: admin, path: '/?billing=slow' });

  await openPlan(page, t);
  await captureWithText(page, t('plan:restore'), 'plan-free');
  await pressButton(page, t('plan:upgrade', { plan: 'Pro' }));
  await captureScreen(page, 'plan-purchasing');
  await expect(page.getByRole('group', { name: t('plan:current') })).toContainText(/^Pro/);
  await captureScreen(page, 'plan-pro');

  await admin.post('/billing/purchases', { plan: 'enterprise', receipt: 'sandbox-enterprise' });
  await clock.advanceBy(10_000);
  await captureWithText(page, t('plan:support.caption'), 'plan-enterprise');

  await pressButton(page, t('plan:support.title'));
  await captureScreen(page, 'support');
  await pressButton(page, t('plan:support.send'));
  await captureScreen(page, 'support-field-errors');
  await page.getByRole('textbox', { name: t('plan:support.subject') }).fill('Factura de enero');
  await page.getByRole('textbox', { name: t('plan:support.message') }).fill('Necesitamos la factura con nuestro RUT.');
  await injectFault(page, '/support', 'unreachable');
  await pressButton(page, t('plan:support.send'));
  await captureWithText(page, t('errors:serverUnreachable'), 'support-error');
});

test('plan without store billing', async ({ accounts, openPhone, t }) => {
  const page = await openPhone({ session: await accounts.createCompany('free'), path: '/?billing=unavailable' });

  await injectFault(page, '/plans', 'serverError');
  await openPlan(page, t);
  await captureScreen(page, 'plan-error');
  await clearFaults(page);

  await captureWithText(page, t('plan:request.explanation'), 'plan-request-upgrade');
  await page.getByRole('button', { name: t('plan:request.action') }).click();
  await captureScreen(page, 'plan-request-sent');
});

test('expired plan', async ({ accounts, clock, openPhone, t }) => {
  const admin = await accounts.createCompany('pro');
  await clock.advanceTo((await admin.get('/me')).company.planExpiresAt);
  const page = await openPhone({ session: await accounts.signIn(admin.email), path: '/?billing=failure' });

  await injectFault(page, '/plans', 'hang');
  await openPlan(page, t);
  await captureScreen(page, 'plan-loading');
  await clearFaults(page);
  await clock.advanceBy(60_000);

  await captureWithText(page, t('plan:restore'), 'plan-expired');
  await pressButton(page, t('plan:upgrade', { plan: 'Pro' }));
  await captureWithText(page, t('plan:storeFailed'), 'plan-purchase-failed');
});
