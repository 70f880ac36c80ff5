import { render, waitFor } from '@testing-library/react-native';
import { registerRootComponent } from 'expo';

import { buildAccount } from '@/dev/api/accountFixtures';
import { createTestServices } from '@/dev/testing/testServices';

import { registerPhoneApp } from './registerPhoneApp';

const mockLoadedModules = [];
const mockCreateApp = jest.fn(() => () => null);

jest.mock('expo', () => ({ registerRootComponent: jest.fn() }));
jest.mock('@/services/native/intlPolyfills', () => mockLoadedModules.push('intlPolyfills'));
jest.mock('./createApp', () => {
  mockLoadedModules.push('createApp');
  return { createApp: mockCreateApp };
});

function registerApp(services = createTestServices()) {
  registerPhoneApp(services);
  return registerRootComponent.mock.lastCall[0];
}

it('loads the polyfills and then the screens on the first render', async () => {
  const App = registerApp();
  expect(mockLoadedModules).toEqual([]);

  await render(<App />);

  expect(mockLoadedModules).toEqual(['intlPolyfills', 'createApp']);
});

it('keeps one app when Android recreates the activity', async () => {
  const App = registerApp();
  mockCreateApp.mockClear();

  await (await render(<App />)).unmount();
  await render(<App />);

  expect(mockCreateApp).toHaveBeenCalledTimes(1);
});

it("uses the account's language without a render", async () => {
  const services = createTestServices();
  const account = buildAccount({ role: 'worker' });
  account.user.language = 'es';
  services.offlineCache.updateEntries(account, {});
  await services.offlineCache.saveEntries();

  registerApp(services);

  await waitFor(() => expect(services.i18n.language).toBe('es'));
});
