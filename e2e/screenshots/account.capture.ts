import { captureScreen, test } from '../support';

test('admin settings', async ({ accounts, openPhone, t }) => {
  const admin = await accounts.createCompany('pro');
  const page = await openPhone({ session: admin });
  const pressButton = (key) =>
    page
      .getByRole('button', { name: t(key) })
      .last()
      .click();

  await page.getByRole('tab', { name: t('common:tabs.team') }).click();
  await page.getByText(admin.email).click();
  await captureScreen(page, 'settings');
  await pressButton('account:settings.language');
  await captureScreen(page, 'settings-language');
  await pressButton('ui:close');
  await pressButton('account:settings.companyName');
  await captureScreen(page, 'settings-name');
  await pressButton('ui:close');
  await page.getByText(t('account:notifications.types.stopFailed')).scrollIntoViewIfNeeded();
  await captureScreen(page, 'settings-notifications');

  await pressButton('help:caption');
  await captureScreen(page, 'help-admin');
  await pressButton('ui:back');

  await pressButton('account:deletion.title');
  await captureScreen(page, 'delete-account');
  await pressButton('account:deletion.action');
  await pressButton('account:deletion.confirm');
  await captureScreen(page, 'delete-account-last-admin');
});

test('worker profile', async ({ accounts, openPhone, t }) => {
  const worker = await accounts.addMember(await accounts.createCompany('pro'), 'Mateo Silva');
  const page = await openPhone({ session: worker });
  const pressButton = (key) => page.getByRole('button', { name: t(key) }).click();

  await page.getByRole('tab', { name: t('common:tabs.profile') }).click();
  await captureScreen(page, 'profile');

  await pressButton('help:privacy.title');
  await captureScreen(page, 'what-is-shared');
  await pressButton('ui:back');

  await pressButton('help:caption');
  await pressButton('help:topics.offline.question');
  await captureScreen(page, 'help-worker');
  await pressButton('ui:back');

  await pressButton('help:about.title');
  await captureScreen(page, 'about');
  await pressButton('ui:back');

  await pressButton('account:leave.action');
  await captureScreen(page, 'profile-leave-confirmation');
});
