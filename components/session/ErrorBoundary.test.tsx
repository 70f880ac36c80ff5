import { screen } from '@testing-library/react-native';

import { pressButton } from '@/dev/testing/queries';
import { renderApp } from '@/dev/testing/renderApp';
import { createTestServices } from '@/dev/testing/testServices';

const renderError = new Error('Render failed');

async function renderFailingScreen() {
  // React logs each error that a boundary catches.
  jest.spyOn(console, 'error').mockImplementation(() => {});
  const WelcomeAccessory = jest.fn(() => {
    throw renderError;
  });
  return renderApp({ role: 'signedOut', services: createTestServices({ WelcomeAccessory }) });
}

afterEach(() => jest.restoreAllMocks());

it('reports a render error', async () => {
  const { services } = await renderFailingScreen();

  expect(services.crashReporter.reports).toEqual([{ error: renderError, context: 'render' }]);
});

it('reloads the screens on request', async () => {
  const { services } = await renderFailingScreen();
  services.WelcomeAccessory.mockReturnValue(null);

  await pressButton('Reload Jornada');

  expect(screen.getByRole('button', { name: 'Get started' })).toBeOnTheScreen();
});
