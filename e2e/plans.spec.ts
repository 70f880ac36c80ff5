import { expect, test } from './support';

test('acceptance check 3: Free blocks a fourth invite with an upgrade prompt', async ({ accounts, openPhone }) => {
  const admin = await accounts.createCompany('free');
  for (const name of ['Mateo Silva', 'Lucía Pereira', 'Diego Ferreira']) await accounts.addMember(admin, name);
  const page = await openPhone({ session: admin });
  await page.getByRole('tab', { name: 'Team' }).click();

  await page.getByRole('button', { name: 'Invite worker' }).click();

  await expect(page.getByRole('dialog', { name: 'Upgrade to add more workers' })).toBeVisible();
  await page.getByRole('button', { name: 'See plans' }).click();
  await expect(page.getByRole('group', { name: 'Current plan' })).toContainText('3 of 3 workers');
});

test('acceptance check 11: buying Pro removes the ads and unlocks Places', async ({ accounts, openPhone }) => {
  const page = await openPhone({ session: await accounts.createCompany('free') });
  const ads = page.getByText('Ad', { exact: true });
  await page.getByRole('tab', { name: 'Team' }).click();
  await expect(ads.last()).toBeVisible();
  await page.getByRole('tab', { name: 'Places' }).click();
  await page.getByRole('button', { name: 'See plans' }).click();

  await page.getByRole('button', { name: 'Upgrade to Pro' }).click();

  await expect(page.getByRole('group', { name: 'Current plan' })).toContainText(/^Pro/);
  await page.getByRole('button', { name: 'Back' }).click();
  await expect(page.getByRole('button', { name: 'Add place' }).first()).toBeVisible();
  await expect(ads).toHaveCount(0);
});

test('an expired plan locks Places again', async ({ accounts, clock, openPhone }) => {
  const admin = await accounts.createCompany('pro');
  const { company } = await admin.get('/me');
  await clock.advanceTo(company.planExpiresAt);

  const page = await openPhone({ session: await accounts.signIn(admin.email) });
  await page.getByRole('tab', { name: 'Places' }).click();

  await expect(page.getByText('Places and zones need Pro or Enterprise.')).toBeVisible();
});
