import { act, screen, waitFor } from '@testing-library/react-native';

import { buildAccount, buildCompany, buildMembership } from '@/dev/api/accountFixtures';
import { defineRoute, ProblemError } from '@/dev/api/route';
import { pressControl } from '@/dev/testing/queries';
import { renderApp, restartApp } from '@/dev/testing/renderApp';
import { createTestServices } from '@/dev/testing/testServices';
import { baseApi } from '@/store/baseApi';

const RETRYING_TEXT = "Can't reach server, retrying";

async function renderTeam() {
  const app = await renderApp({ screen: 'Team' });
  await screen.findByText('Mateo Silva');
  return app;
}

function invalidateTags({ store }, tags) {
  return act(() => store.dispatch(baseApi.util.invalidateTags(tags)));
}

async function restartOnTeam(app) {
  await restartApp(app);
  await pressControl('tab', 'Team');
}

describe('start', () => {
  it.each([
    ['signedOut', 'Welcome'],
    ['noCompany', 'CompanyChoice'],
    ['admin', 'Map'],
    ['worker', 'Today'],
  ])('opens for %s on %s', async (role, expected) => {
    const { navigation } = await renderApp({ role });

    expect(navigation.getCurrentRoute().name).toBe(expected);
  });

  it('stays signed in when secure storage is unreadable', async () => {
    const app = await renderTeam();
    jest.spyOn(app.services.secureStorage, 'getItem').mockRejectedValue(new Error('Keychain is locked'));

    const { navigation } = await restartApp(app);

    expect(navigation.getCurrentRoute().name).toBe('Map');
  });

  it('loads the account when there is a token but no cache', async () => {
    const services = createTestServices();
    jest.spyOn(services.offlineCache, 'loadAccount').mockResolvedValue(undefined);

    await renderApp({ services });

    expect(await screen.findByRole('tab', { name: 'Map' })).toBeSelected();
  });

  it("uses the account's language, not the phone's", async () => {
    const account = buildAccount({ role: 'admin' });
    account.user.language = 'es';

    await renderApp({ data: { account } });

    expect(screen.getByRole('tab', { name: 'Equipo' })).toBeOnTheScreen();
  });
});

describe('cached data', () => {
  it('is drawn at a cold start before any response', async () => {
    const app = await renderTeam();
    app.api.overrideRoute(defineRoute('get', '/me', () => new Promise(() => {})));
    app.api.overrideRoute(defineRoute('get', '/members', () => new Promise(() => {})));

    await restartOnTeam(app);

    expect(screen.getByText('Mateo Silva')).toBeOnTheScreen();
  });

  it('is shown with its age while the server is unreachable', async () => {
    const app = await renderTeam();
    app.api.isReachable = false;

    await restartOnTeam(app);

    expect(await screen.findByText(RETRYING_TEXT)).toBeOnTheScreen();
    expect(screen.getByText(/^Last updated .+ ago$/)).toBeOnTheScreen();
    expect(screen.getByText('Mateo Silva')).toBeOnTheScreen();
  });

  it('survives an invalidation while its screen is closed', async () => {
    const app = await restartApp(await renderTeam());
    await invalidateTags(app, ['Member']);
    app.api.isReachable = false;

    await pressControl('tab', 'Team');

    expect(await screen.findByText('Mateo Silva')).toBeOnTheScreen();
  });

  it('is replaced without a tap once the server answers again', async () => {
    const app = await renderTeam();
    app.api.isReachable = false;
    await invalidateTags(app, ['Member']);
    await screen.findByText(RETRYING_TEXT);

    app.api.data.members.push(buildMembership({ id: 'membership-3', displayName: 'Lucía Pereira' }));
    app.api.isReachable = true;

    expect(await screen.findByText('Lucía Pereira')).toBeOnTheScreen();
    expect(screen.queryByText(RETRYING_TEXT)).not.toBeOnTheScreen();
  });

  it('is never shown to another membership', async () => {
    const app = await renderApp();
    await pressControl('tab', 'Team');
    await screen.findByText('mateo@example.com');
    app.api.data.account.company = buildCompany({ id: 'company-2', name: 'Mensajería Sur' });
    app.api.data.account.membership = buildMembership({ id: 'membership-other', role: 'admin' });
    app.api.failRoute('get', '/members', new ProblemError(503, 'serviceUnavailable'));
    await invalidateTags(app, ['Account']);
    await waitFor(() => expect(screen.getByRole('tab', { name: 'Map' })).toBeSelected());

    await pressControl('tab', 'Team');

    expect(await screen.findByText("Couldn't load this")).toBeOnTheScreen();
  });
});

describe('401', () => {
  async function expireSession() {
    const app = await renderTeam();
    app.api.failRoute('get', '/members', new ProblemError(401, 'unauthenticated'));
    await invalidateTags(app, ['Member']);
    await screen.findByText(/Your session has ended/);
    return app;
  }

  it('returns to Sign in', async () => {
    const { navigation } = await expireSession();

    expect(navigation.getCurrentRoute().name).toBe('SignIn');
  });

  it('erases the token and the cache', async () => {
    const { services } = await expireSession();

    expect(services.secureStorage.items.size).toBe(0);
    expect(services.keyValueStorage.items.has('offlineCache')).toBe(false);
  });
});

it('tells a removed member why the company is gone', async () => {
  const app = await renderTeam();
  app.api.data.account = buildAccount();
  app.api.failRoute('get', '/members', new ProblemError(403, 'membershipRequired'));

  await invalidateTags(app, ['Member']);

  expect(await screen.findByText(/You're no longer part of Ruta Norte/)).toBeOnTheScreen();
});
