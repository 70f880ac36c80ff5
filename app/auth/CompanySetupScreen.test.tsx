import { screen } from '@testing-library/react-native';

import { buildAccount } from '@/dev/api/accountFixtures';
import { renderApp } from '@/dev/testing/renderApp';

async function renderWithName(name) {
  const app = await renderApp({ role: 'noCompany', screen: 'CompanySetup' });
  await app.user.paste(screen.getByLabelText('Company name'), name);
  return app;
}

const submitForm = (user) => user.press(screen.getByRole('button', { name: 'Create company' }));

it("creates the company in the phone's time zone and opens the map", async () => {
  const { api, user } = await renderWithName(' Ruta Norte ');

  await submitForm(user);

  expect(await screen.findByRole('tab', { name: 'Map' })).toBeSelected();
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
  await user.press(screen.getByRole('button', { name: 'Time zone: Montevideo' }));
  await user.paste(screen.getByRole('searchbox'), 'peru');
  await user.press(await screen.findByRole('radio', { name: /Lima/ }));

  await submitForm(user);

  await screen.findByRole('tab', { name: 'Map' });
  expect(api.data.account.company.timeZone).toBe('America/Lima');
});

it.each([
  ['a blank name', '   ', "Enter your company's name"],
  ['a name of 61 characters', 'x'.repeat(61), 'Use 60 characters or fewer'],
])('refuses %s beside the field', async (_, name, expected) => {
  const { user } = await renderWithName(name);

  await submitForm(user);

  expect(await screen.findByText(expected)).toBeOnTheScreen();
});

it('keeps the form when the server is unreachable', async () => {
  const { api, user } = await renderWithName('Ruta Norte');
  api.isReachable = false;

  await submitForm(user);

  expect(await screen.findByText(/Can't reach server/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Company name')).toHaveDisplayValue('Ruta Norte');
});

it('asks before discarding a typed name', async () => {
  const { user } = await renderWithName('Ruta Norte');

  await user.press(screen.getByRole('button', { name: 'Back' }));

  expect(await screen.findByText('Discard changes?')).toBeOnTheScreen();
});
