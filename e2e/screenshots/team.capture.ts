import { captureScreen, clearFaults, expect, injectFault, test } from '../support';

const LONGEST_NAME = 'María de los Ángeles Fernández de Córdoba y Echeverría Núñez';

test('team', async ({ accounts, clock, openPhone, t }) => {
  const admin = await accounts.createCompany('free');
  const page = await openPhone({ session: admin, prepare: (phone) => injectFault(phone, '/members', 'hang') });
  const pressButton = (key) => page.getByRole('button', { name: t(key), exact: true }).click();

  await page.getByRole('tab', { name: t('common:tabs.team') }).click();
  await captureScreen(page, 'team-loading');
  await expect(page.getByText(t('ui:loadFailed'))).toBeVisible();
  await captureScreen(page, 'team-error');
  await clearFaults(page);
  await clock.advanceBy(60_000);
  await expect(page.getByText(admin.email)).toBeVisible();
  await captureScreen(page, 'team-empty');

  await accounts.addMember(admin, 'Mateo Silva');
  await accounts.addMember(admin, LONGEST_NAME);
  await pressButton('team:invite.worker');
  await pressButton('team:invite.create');
  await captureScreen(page, 'team-invite-field-error');
  await page.getByLabel(t('common:name')).fill('Lucía Pereira');
  await pressButton('team:invite.create');
  await expect(page.getByText(t('team:invite.instructions'))).toBeVisible();
  await captureScreen(page, 'team-invite-code');
  await pressButton('ui:close');
  await captureScreen(page, 'team');

  await pressButton('team:invite.worker');
  await captureScreen(page, 'team-upgrade-prompt');
  await pressButton('plan:notNow');

  await page.getByRole('button', { name: LONGEST_NAME }).click();
  await captureScreen(page, 'team-member');
  await pressButton('team:removal.worker.action');
  await captureScreen(page, 'team-remove-confirmation');
  await injectFault(page, '/members', 'unreachable');
  await pressButton('team:removal.worker.confirm');
  await pressButton('ui:close');
  await clock.advanceBy(4 * 60_000);
  await captureScreen(page, 'team-offline');
});
