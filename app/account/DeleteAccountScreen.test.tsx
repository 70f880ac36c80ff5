import { screen } from '@testing-library/react-native';

import { defineRoute, ProblemError } from '@/dev/api/route';
import { pressButton } from '@/dev/testing/queries';
import { renderApp } from '@/dev/testing/renderApp';

const DELETED_TEXT = 'Your account has been deleted.';

const lastAdminRoute = defineRoute('delete', '/me', ({ query }) => {
  if (!query.deleteCompany) throw new ProblemError(409, 'lastAdmin');
});

async function confirmDeletion() {
  await pressButton('Delete my account');
  await pressButton('Delete for good');
}

it.each(['worker', 'admin', 'noCompany'])('deletes the account of %s and forgets the token', async (role) => {
  const { services } = await renderApp({ role, screen: 'DeleteAccount' });

  await confirmDeletion();

  expect(await screen.findByText(DELETED_TEXT)).toBeOnTheScreen();
  expect(services.secureStorage.items.size).toBe(0);
});

it('deletes the company of the last admin after a second confirmation', async () => {
  const { api } = await renderApp({ screen: 'DeleteAccount' });
  api.overrideRoute(lastAdminRoute);
  await confirmDeletion();

  await pressButton('Delete company and account');

  expect(await screen.findByText(DELETED_TEXT)).toBeOnTheScreen();
});

it('keeps the company when the last admin declines', async () => {
  const { api } = await renderApp({ screen: 'DeleteAccount' });
  api.overrideRoute(lastAdminRoute);
  await confirmDeletion();
  await screen.findByText('Delete Ruta Norte too?');

  await pressButton('Cancel');

  expect(api.getRequests('delete', '/me').map(({ query }) => query)).toEqual([{ deleteCompany: false }]);
});

it('stays signed in when the server is unreachable', async () => {
  const { api, navigation } = await renderApp({ screen: 'DeleteAccount' });
  api.isReachable = false;

  await confirmDeletion();

  expect(await screen.findByText(/Check your connection/)).toBeOnTheScreen();
  expect(navigation.getCurrentRoute().name).toBe('DeleteAccount');
});
