import { captureWithText, pressButton, pressDialogButton } from '../scenarios/pageActions';
import { captureScreen, clearFaults, expect, injectFault, test } from '../support';

test('sign-in and company setup', async ({ accounts, openPhone, t }) => {
  const page = await openPhone();

  await captureWithText(page, t('auth:welcome.headline'), 'welcome');

  await pressButton(page, t('auth:welcome.start'));
  await captureScreen(page, 'sign-in');
  await page.getByLabel(t('auth:signIn.email')).fill('ana@example');
  await pressButton(page, t('auth:signIn.sendCode'));
  await captureScreen(page, 'sign-in-field-error');

  await page.getByLabel(t('auth:signIn.email')).fill('ana@example.com');
  await pressButton(page, t('auth:signIn.sendCode'));
  await page.getByLabel(t('auth:code.label')).fill('482');
  await captureScreen(page, 'code');
  const code = await accounts.readSignInCode('ana@example.com');
  await page.getByLabel(t('auth:code.label')).fill(code === '000000' ? '111111' : '000000');
  await captureScreen(page, 'code-error');

  await page.getByLabel(t('auth:code.label')).fill(code);
  await captureWithText(page, t('auth:choice.heading'), 'company-choice');

  await pressButton(page, t('auth:choice.join'));
  await captureScreen(page, 'join');
  await page.getByLabel(t('auth:join.label')).fill('K7M2QX');
  await captureScreen(page, 'join-error');
  await pressButton(page, t('ui:back'));

  await pressButton(page, t('auth:choice.create'));
  await pressButton(page, t('auth:setup.submit'));
  await captureScreen(page, 'company-setup-field-error');
  await page.getByLabel(t('auth:setup.companyName')).fill('Ruta Norte');
  await page.getByLabel(t('auth:setup.adminName')).fill('Ana Suárez');
  await pressButton(page, t('common:timeZone.label'));
  await captureScreen(page, 'company-setup-time-zone');
  await pressDialogButton(page, t('ui:close'));
  await injectFault(page, '/companies', 'unreachable');
  await pressButton(page, t('auth:setup.submit'));
  await captureScreen(page, 'company-setup-error');
  await clearFaults(page);
  await injectFault(page, '/companies', 'hang');
  await pressButton(page, t('auth:setup.submit'));
  await captureScreen(page, 'company-setup-submitting');
});

test('session states', async ({ accounts, openPhone, t }) => {
  const admin = await accounts.createCompany('free');
  const worker = await accounts.addMember(admin, 'Mateo Silva');
  const page = await openPhone({ session: worker, prepare: (phone) => injectFault(phone, '/me', 'unreachable') });

  await captureWithText(page, t('ui:loadFailed'), 'account-error');
  await clearFaults(page);

  await expect(page.getByRole('tab', { name: t('common:tabs.today') })).toBeVisible();
  await admin.delete(`/members/${worker.membershipId}`);
  await captureWithText(page, t('auth:choice.heading'), 'company-choice-removed');

  await page.goto(`${page.url()}&link=jornada://join/K7M2QX`);
  await captureWithText(page, t('auth:join.linkHeading'), 'join-from-link');

  await worker.delete('/auth/session');
  await page.reload();
  await captureWithText(page, t('auth:notice.sessionExpired'), 'sign-in-session-ended');

  await page.reload();
  await captureWithText(page, t('auth:welcome.invited'), 'welcome-invited');
});
