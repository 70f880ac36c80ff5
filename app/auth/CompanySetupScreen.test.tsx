import { screen } from '@testing-library/react-native';

import { buildAccount } from '@/dev/api/accountFixtures';
import { pressButton, pressControl } from '@/dev/testing/queries';
import { renderApp } from '@/dev/testing/renderApp';

async function renderWithName(name) {
  const app = await renderApp({ role: 'noCompany', screen: 'CompanySetup' });
  await app.user.paste(screen.getByLabelText('Company name'), name);
  return app;
}

it('opens the map of the new company', async () => {
  await renderWithName('Ruta Norte');

  await pressButton('Create company');

  expect(await screen.findByRole('tab', { name: 'Map' })).toBeSelected();
});

it("creates the company with its trimmed name in the phone's time zone", async () => {
  const { api } = await renderWithName(' Ruta Norte ');

  await pressButton('Create company');

  expect(api.getRequests('post', '/companies')[0].body).toEqual({
    name: 'Ruta Norte',
    adminName: 'Ana Torres',
    timeZone: 'America/Montevideo',
  });
});

it("does not offer the email's local part as the user's name", async () => {
  const account = buildAccount();
  Object.assign(account.user, { email: 'info@example.com', displayName: 'info' });

  await renderApp({ role: 'noCompany', screen: 'CompanySetup', data: { account } });

  expect(screen.getByLabelText('Your name')).toHaveDisplayValue('');
});

it('uses the chosen time zone', async () => {
  const { api, user } = await renderWithName('Ruta Norte');
  await pressButton('Time zone: Montevideo');
  await user.paste(screen.getByRole('searchbox'), 'peru');
  await pressControl('radio', /Lima/);

  await pressButton('Create company');

  await screen.findByRole('tab', { name: 'Map' });
  expect(api.data.account.company.timeZone).toBe('America/Lima');
});

it.each([
  ['a blank name', '   ', "Enter your company's name"],
  ['a name of 61 characters', 'x'.repeat(61), 'Use 60 characters or fewer'],
])('refuses %s beside the field', async (_, name, expected) => {
  await renderWithName(name);

  await pressButton('Create company');

  expect(await screen.findByText(expected)).toBeOnTheScreen();
});

it('keeps the form when the server is unreachable', async () => {
  const { api } = await renderWithName('Ruta Norte');
  api.isReachable = false;

  await pressButton('Create company');

  expect(await screen.findByText(/Can't reach server/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Company name')).toHaveDisplayValue('Ruta Norte');
});

it('asks before discarding a typed name', async () => {
  await renderWithName('Ruta Norte');

  await pressButton('Back');

  expect(await screen.findByText('Discard changes?')).toBeOnTheScreen();
});
