import { captureWithText, pressButton, pressDialogButton } from '../scenarios/pageActions';
import { startFirstWorkday, updateDevice } from '../scenarios/workerPhone';
import { captureScreen, test } from '../support';

test('admin settings', async ({ accounts, openPhone, t }) => {
  const admin = await accounts.createCompany('pro');
  const page = await openPhone({ session: admin });

  await page.getByRole('tab', { name: t('common:tabs.team') }).click();
  await page.getByText(admin.email).click();
  await captureScreen(page, 'settings');
  await pressButton(page, t('account:settings.language'));
  await captureScreen(page, 'settings-language');
  await pressDialogButton(page, t('ui:close'));
  await pressButton(page, t('account:settings.companyName'));
  await captureScreen(page, 'settings-name');
  await pressDialogButton(page, t('ui:close'));
  await page.getByText(t('account:notifications.types.stopFailed')).scrollIntoViewIfNeeded();
  await captureScreen(page, 'settings-notifications');

  await pressButton(page, t('help:caption'));
  await captureScreen(page, 'help-admin');
  await pressButton(page, t('ui:back'));

  await pressButton(page, t('account:deletion.title'));
  await captureScreen(page, 'delete-account');
  await pressButton(page, t('account:deletion.action'));
  await pressDialogButton(page, t('account:deletion.confirm'));
  await captureWithText(page, t('account:deletion.companyConfirm'), 'delete-account-last-admin');
});

test('worker profile', async ({ accounts, openPhone, t }) => {
  const worker = await accounts.addMember(await accounts.createCompany('pro'), 'Mateo Silva');
  const page = await openPhone({ session: worker });

  await page.getByRole('tab', { name: t('common:tabs.profile') }).click();
  await captureScreen(page, 'profile');

  await pressButton(page, t('help:privacy.title'));
  await captureScreen(page, 'what-is-shared');
  await pressButton(page, t('ui:back'));

  await pressButton(page, t('help:caption'));
  await pressButton(page, t('help:topics.offline.question'));
  await captureScreen(page, 'help-worker');
  await pressButton(page, t('ui:back'));

  await pressButton(page, t('help:about.title'));
  await captureScreen(page, 'about');
  await pressButton(page, t('ui:back'));

  await pressButton(page, t('account:leave.action'));
  await captureScreen(page, 'profile-leave-confirmation');
});

test('worker settings', async ({ accounts, openPhone, t }) => {
  const worker = await accounts.addMember(await accounts.createCompany('free'), 'Mateo Silva');
  const page = await openPhone({ session: worker });
  await startFirstWorkday(page, t);
  await page.getByRole('tab', { name: t('common:tabs.profile') }).click();

  await pressButton(page, t('account:profile.settingsCaption'));
  await captureWithText(page, t('account:notifications.lockedTitle'), 'settings-worker');
  await pressButton(page, t('account:deletion.title'));
  await captureWithText(page, t('account:deletion.workerNote'), 'delete-account-worker');
  await pressButton(page, t('ui:back'));

  await updateDevice(page, { isOnline: false });
  await pressButton(page, t('common:signOut'));
  await captureWithText(page, t('account:signOut.workdayMessage'), 'sign-out-confirmation');
  await pressDialogButton(page, t('common:signOut'));
  await captureWithText(page, t('account:unsentTitle'), 'sign-out-unsent');
});
