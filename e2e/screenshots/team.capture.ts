import { captureWithText, pressButton, pressDialogButton } from '../scenarios/pageActions';
import { captureScreen, clearFaults, injectFault, test } from '../support';

const LONGEST_NAME = 'María de los Ángeles Fernández de Córdoba y Echeverría Núñez';

test('team', async ({ accounts, clock, openPhone, t }) => {
  const admin = await accounts.createCompany('free');
  const page = await openPhone({ session: admin, prepare: (phone) => injectFault(phone, '/members', 'hang') });

  await page.getByRole('tab', { name: t('common:tabs.team') }).click();
  await captureScreen(page, 'team-loading');
  await captureWithText(page, t('ui:loadFailed'), 'team-error');
  await clearFaults(page);
  await clock.advanceBy(60_000);
  await captureWithText(page, admin.email, 'team-empty');

  await accounts.addMember(admin, 'Mateo Silva');
  await accounts.addMember(admin, LONGEST_NAME);
  await pressButton(page, t('team:invite.worker'));
  await pressButton(page, t('team:invite.create'));
  await captureScreen(page, 'team-invite-field-error');
  await page.getByLabel(t('common:name')).fill('Lucía Pereira');
  await pressButton(page, t('team:invite.create'));
  await captureWithText(page, t('team:invite.instructions'), 'team-invite-code');
  await pressDialogButton(page, t('ui:close'));
  await captureScreen(page, 'team');

  await pressButton(page, t('team:invite.worker'));
  await captureScreen(page, 'team-upgrade-prompt');
  await pressButton(page, t('plan:notNow'));

  await page.getByRole('button', { name: LONGEST_NAME }).click();
  await captureScreen(page, 'team-member');
  await pressButton(page, t('team:removal.worker.action'));
  await captureScreen(page, 'team-remove-confirmation');
  await injectFault(page, '/members', 'unreachable');
  await pressDialogButton(page, t('team:removal.worker.confirm'));
  await pressDialogButton(page, t('ui:close'));
  await clock.advanceBy(4 * 60_000);
  await captureScreen(page, 'team-offline');
});

test('large team', async ({ accounts, clock, openPhone, t }) => {
  const admin = await accounts.createCompany('pro');
  await admin.post('/invites', { displayName: 'Bruno Cabrera' });
  await clock.advanceBy(8 * 24 * 3_600_000);
  for (const displayName of ['Camila', 'Diego', 'Elena', 'Lucía', 'Mateo', 'Nicolás', 'Tomás', 'Valeria']) {
    await admin.post('/invites', { displayName });
  }
  const page = await openPhone({ session: admin });
  await page.getByRole('tab', { name: t('common:tabs.team') }).click();

  await pressButton(page, /Bruno Cabrera/);
  await captureWithText(page, t('team:invite.expiredMessage'), 'team-invite-expired');
  await pressDialogButton(page, t('ui:close'));
  await page.getByPlaceholder(t('team:search')).fill('Ximena');
  await captureWithText(page, t('team:noMatchTitle'), 'team-no-match');
});
