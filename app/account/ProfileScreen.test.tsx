import { act, screen } from '@testing-library/react-native';

import { renderApp } from '@/dev/testing/renderApp';

async function renderOnShift() {
  const app = await renderApp({ role: 'worker', screen: 'Profile' });
  await app.services.location.requestPermission();
  await act(async () => {
    const workday = app.services.tracker.getWorkday();
    await workday.startShift();
    await workday.flushQueues();
  });
  return app;
}

/** Presses the last match, because a dialog's button can have the name of the row that opened it. */
async function pressButtons(user, names) {
  for (const name of names) await user.press((await screen.findAllByRole('button', { name })).at(-1));
}

it("shows the worker's name and company", async () => {
  await renderApp({ role: 'worker', screen: 'Profile' });

  expect(screen.getByText('Mateo Silva')).toBeOnTheScreen();
  expect(screen.getByText('Worker at Ruta Norte')).toBeOnTheScreen();
});

describe('sign-out', () => {
  it('ends the workday first', async () => {
    const { api, services, user } = await renderOnShift();

    await pressButtons(user, ['Sign out', 'Sign out']);

    await screen.findByRole('button', { name: 'Get started' });
    expect(api.data.shifts).toMatchObject([{ state: 'ended' }]);
    expect(services.location.isUpdating).toBe(false);
  });

  it('revokes the session on the server', async () => {
    const { api, user } = await renderApp({ role: 'worker', screen: 'Profile' });

    await pressButtons(user, ['Sign out', 'Sign out']);

    await screen.findByRole('button', { name: 'Get started' });
    expect(api.getRequests('delete', '/auth/session')).toHaveLength(1);
  });

  it('works offline after a warning about unsent work', async () => {
    const { api, services, user } = await renderOnShift();
    api.isReachable = false;

    await pressButtons(user, ['Sign out', 'Sign out', 'Sign out anyway']);

    await screen.findByRole('button', { name: 'Get started' });
    expect(services.secureStorage.items.size).toBe(0);
  });
});

describe('leaving the company', () => {
  it('ends the workday first', async () => {
    const { api, services, user } = await renderOnShift();

    await pressButtons(user, ['Leave company', 'Leave']);

    await screen.findByText(/You're no longer part of Ruta Norte/);
    expect(api.data.shifts).toMatchObject([{ state: 'ended' }]);
    expect(services.location.isUpdating).toBe(false);
  });

  it('can be cancelled to keep unsent work', async () => {
    const { api, user } = await renderOnShift();
    api.isReachable = false;
    await pressButtons(user, ['Leave company', 'Leave']);
    await screen.findByText("Part of your workday isn't sent yet");
    api.isReachable = true;

    await pressButtons(user, ['Cancel']);

    expect(api.getRequests('delete', '/me/membership')).toEqual([]);
  });
});
