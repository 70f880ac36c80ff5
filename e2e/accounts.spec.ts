import { buildInviteLink } from '@/utils/inviteLink';

import { clearFaults, expect, injectFault, test } from './support';

async function signInByEmail(page, accounts, email) {
  await page.getByRole('button', { name: 'Get started' }).click();
  await page.getByLabel('Email').fill(email);
  await page.getByRole('button', { name: 'Send code' }).click();
  await expect(page.getByText('Check your email')).toBeVisible();
  await page.getByLabel('Sign-in code').fill(await accounts.readSignInCode(email));
}

test('acceptance check 1: a new account creates a company on the Free plan', async ({ accounts, openPhone }) => {
  const page = await openPhone();
  await signInByEmail(page, accounts, 'ana@example.com');

  await page.getByRole('button', { name: /Create company/ }).click();
  await page.getByLabel('Company name').fill('Ruta Norte');
  await page.getByLabel('Your name').fill('Ana Suárez');
  await page.getByRole('button', { name: 'Create company', exact: true }).click();

  await expect(page.getByRole('tab', { name: 'Map', selected: true })).toBeVisible();
  await expect(page.getByRole('button', { name: /Invite/ })).toBeVisible();
  await page.getByRole('button', { name: 'Menu' }).click();
  await page.getByRole('dialog').getByRole('button', { name: /^Plan/ }).click();
  await expect(page.getByRole('group', { name: 'Current plan' })).toContainText('Free');
});

test('a provider signs a user in to the account of their verified email', async ({ accounts, openPhone }) => {
  const admin = await accounts.createCompany('free');
  const page = await openPhone();
  await page.getByRole('button', { name: 'Get started' }).click();

  const popupOpened = page.waitForEvent('popup');
  await page.getByRole('button', { name: 'Continue with Test provider' }).click();
  const popup = await popupOpened;
  await popup.getByLabel('Email').fill(admin.email);
  await popup.getByRole('button', { name: 'Continue' }).click();

  await expect(page.getByText('Ruta Norte')).toBeVisible();
});

test('a shared invite link takes a new worker through sign-in to their workday', async ({ accounts, openPhone }) => {
  const adminPage = await openPhone({ session: await accounts.createCompany('free') });
  await adminPage.getByRole('tab', { name: 'Team' }).click();
  await adminPage.getByRole('button', { name: 'Invite worker' }).click();
  await adminPage.getByLabel('Name').fill('Mateo Silva');
  await adminPage.getByRole('button', { name: 'Create invite' }).click();
  await adminPage.getByRole('button', { name: 'Share invite' }).click();
  const [link] = (await adminPage.evaluate(() => navigator.clipboard.readText())).match(/jornada:\/\/\S+/);
  await adminPage.getByRole('button', { name: 'Close' }).click();

  const workerPage = await openPhone({ path: `/?link=${link}` });
  await signInByEmail(workerPage, accounts, 'mateo@example.com');
  await workerPage.getByRole('button', { name: 'Join company' }).click();

  await expect(workerPage.getByRole('button', { name: 'Start workday' })).toBeVisible();
  await expect(adminPage.getByText('mateo@example.com')).toBeVisible();
});

test('a worker joins by pasting the whole invite message', async ({ accounts, openPhone, t }) => {
  const admin = await accounts.createCompany('free');
  const { code } = await admin.post('/invites', { displayName: 'Mateo Silva' });
  const values = { name: 'Mateo', company: 'Ruta Norte', code, link: buildInviteLink(code), date: 'Friday' };
  const page = await openPhone({ session: await accounts.signIn('mateo@example.com') });

  await page.getByRole('button', { name: /Join with code/ }).click();
  await page.getByLabel('Invite code').fill(t('team:invite.message', values));

  await expect(page.getByRole('button', { name: 'Start workday' })).toBeVisible();
});

test('a removed worker is told at once', async ({ accounts, openPhone }) => {
  const admin = await accounts.createCompany('free');
  const worker = await accounts.addMember(admin, 'Mateo Silva');
  const page = await openPhone({ session: worker });
  await expect(page.getByRole('button', { name: 'Start workday' })).toBeVisible();

  await admin.delete(`/members/${worker.membershipId}`);

  await expect(page.getByText("You're no longer part of Ruta Norte")).toBeVisible();
});

test('a revoked session returns to Sign in', async ({ accounts, openPhone }) => {
  const admin = await accounts.createCompany('free');
  const page = await openPhone({ session: admin });
  await expect(page.getByRole('tab', { name: 'Map' })).toBeVisible();

  await admin.delete('/auth/session');

  await expect(page.getByText('Your session has ended')).toBeVisible();
  await expect(page.getByLabel('Email')).toBeVisible();
});

test('a restart without the server shows cached data until it is back', async ({ accounts, openPhone }) => {
  const admin = await accounts.createCompany('free');
  const worker = await accounts.addMember(admin, 'Mateo Silva');
  const page = await openPhone({ session: admin });
  await page.getByRole('tab', { name: 'Team' }).click();
  await expect(page.getByText(worker.email)).toBeVisible();

  await injectFault(page, '/', 'unreachable');
  await page.reload();
  await page.getByRole('tab', { name: 'Team' }).click();

  const banner = page.getByRole('alert').filter({ hasText: "Can't reach server, retrying" });
  await expect(banner).toBeVisible();
  await expect(page.getByText(worker.email)).toBeVisible();
  await clearFaults(page);
  await expect(banner).toBeHidden();
});

test('the last admin deletes their account and company', async ({ accounts, openPhone }) => {
  const admin = await accounts.createCompany('free');
  const worker = await accounts.addMember(admin, 'Mateo Silva');
  const page = await openPhone({ session: admin });

  for (const name of ['Menu', 'Settings', 'Delete account', 'Delete my account', 'Delete for good']) {
    await page.getByRole('button', { name }).click();
  }
  await page.getByRole('button', { name: 'Delete company and account' }).click();

  await expect(page.getByText('Your account has been deleted.')).toBeVisible();
  expect(await worker.get('/me')).not.toHaveProperty('company');
});

test.describe('demo', () => {
  test.use({ hasDemoData: true });

  test('a test login signs in with one tap', async ({ openPhone }) => {
    const page = await openPhone();

    await page.getByRole('button', { name: 'Free admin' }).click();

    await expect(page.getByText('Mensajería Sur')).toBeVisible();
  });
});
