import { captureScreen, clearFaults, expect, injectFault, test } from '../support';

async function openPlan(page, t) {
  await page.getByRole('tab', { name: t('common:tabs.places') }).click();
  await page.getByRole('button', { name: t('plan:seePlans') }).click();
}

test('purchases and support', async ({ accounts, clock, openPhone, t }) => {
  const admin = await accounts.createCompany('free');
  for (const displayName of ['Mateo', 'Lucía', 'Diego']) await admin.post('/invites', { displayName });
  const page = await openPhone({ session: admin, path: '/?billing=slow' });
  const pressButton = (key, values?) => page.getByRole('button', { name: t(key, values) }).click();

  await openPlan(page, t);
  await expect(page.getByText(t('plan:restore'))).toBeVisible();
  await captureScreen(page, 'plan-free');
  await pressButton('plan:upgrade', { plan: 'Pro' });
  await captureScreen(page, 'plan-purchasing');
  await expect(page.getByRole('group', { name: t('plan:current') })).toContainText(/^Pro/);
  await captureScreen(page, 'plan-pro');

  await admin.post('/billing/purchases', { plan: 'enterprise', receipt: 'sandbox-enterprise' });
  await clock.advanceBy(10_000);
  await expect(page.getByText(t('plan:support.caption'))).toBeVisible();
  await captureScreen(page, 'plan-enterprise');

  await pressButton('plan:support.title');
  await captureScreen(page, 'support');
  await pressButton('plan:support.send');
  await captureScreen(page, 'support-field-errors');
});

test('plan without store billing', async ({ accounts, openPhone, t }) => {
  const page = await openPhone({ session: await accounts.createCompany('free'), path: '/?billing=unavailable' });

  await injectFault(page, '/plans', 'serverError');
  await openPlan(page, t);
  await captureScreen(page, 'plan-error');
  await clearFaults(page);

  await expect(page.getByText(t('plan:request.explanation'))).toBeVisible();
  await captureScreen(page, 'plan-request-upgrade');
  await page.getByRole('button', { name: t('plan:request.action') }).click();
  await captureScreen(page, 'plan-request-sent');
});
