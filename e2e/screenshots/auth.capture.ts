import { captureScreen, clearFaults, expect, injectFault, test } from '../support';

test('sign-in and company setup', async ({ accounts, openPhone, t }) => {
  const page = await openPhone();
  const pressButton = (key) => page.getByRole('button', { name: t(key) }).click();

  await expect(page.getByText(t('auth:welcome.headline'))).toBeVisible();
  await captureScreen(page, 'welcome');

  await pressButton('auth:welcome.start');
  await captureScreen(page, 'sign-in');
  await page.getByLabel(t('auth:signIn.email')).fill('ana@example');
  await pressButton('auth:signIn.sendCode');
  await captureScreen(page, 'sign-in-field-error');

  await page.getByLabel(t('auth:signIn.email')).fill('ana@example.com');
  await pressButton('auth:signIn.sendCode');
  await page.getByLabel(t('auth:code.label')).fill('482');
  await captureScreen(page, 'code');
  const code = await accounts.readSignInCode('ana@example.com');
  await page.getByLabel(t('auth:code.label')).fill(code === '000000' ? '111111' : '000000');
  await captureScreen(page, 'code-error');

  await page.getByLabel(t('auth:code.label')).fill(code);
  await expect(page.getByText(t('auth:choice.heading'))).toBeVisible();
  await captureScreen(page, 'company-choice');

  await pressButton('auth:choice.join');
  await captureScreen(page, 'join');
  await page.getByLabel(t('auth:join.label')).fill('K7M2QX');
  await captureScreen(page, 'join-error');
  await pressButton('ui:back');

  await pressButton('auth:choice.create');
  await pressButton('auth:setup.submit');
  await captureScreen(page, 'company-setup-field-error');
  await page.getByLabel(t('auth:setup.companyName')).fill('Ruta Norte');
  await page.getByLabel(t('auth:setup.adminName')).fill('Ana Suárez');
  await pressButton('common:timeZone.label');
  await captureScreen(page, 'company-setup-time-zone');
  await pressButton('ui:close');
  await injectFault(page, '/companies', 'unreachable');
  await pressButton('auth:setup.submit');
  await captureScreen(page, 'company-setup-error');
  await clearFaults(page);
  await injectFault(page, '/companies', 'hang');
  await pressButton('auth:setup.submit');
  await captureScreen(page, 'company-setup-submitting');
});

test('session states', async ({ accounts, openPhone, t }) => {
  const admin = await accounts.createCompany('free');
  const worker = await accounts.addMember(admin, 'Mateo Silva');
  const page = await openPhone({ session: worker, prepare: (phone) => injectFault(phone, '/me', 'unreachable') });

  await expect(page.getByText(t('ui:loadFailed'))).toBeVisible();
  await captureScreen(page, 'account-error');
  await clearFaults(page);

  await expect(page.getByRole('tab', { name: t('common:tabs.today') })).toBeVisible();
  await admin.delete(`/members/${worker.membershipId}`);
  await expect(page.getByText(t('auth:choice.heading'))).toBeVisible();
  await captureScreen(page, 'company-choice-removed');

  await page.goto(`${page.url()}&link=jornada://join/K7M2QX`);
  await expect(page.getByText(t('auth:join.linkHeading'))).toBeVisible();
  await captureScreen(page, 'join-from-link');

  await worker.delete('/auth/session');
  await page.reload();
  await expect(page.getByText(t('auth:notice.sessionExpired'))).toBeVisible();
  await captureScreen(page, 'sign-in-session-ended');

  await page.reload();
  await expect(page.getByText(t('auth:welcome.invited'))).toBeVisible();
  await captureScreen(page, 'welcome-invited');
});
