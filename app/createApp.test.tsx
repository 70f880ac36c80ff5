import { screen } from '@testing-library/react-native';

import { renderApp } from '@/dev/testing/renderApp';

it('opens the map for an admin', async () => {
  await renderApp({ role: 'admin' });

  expect(screen.getByRole('tab', { name: 'Map' })).toBeSelected();
});

it('opens the workday for a worker', async () => {
  await renderApp({ role: 'worker' });

  expect(screen.getByRole('tab', { name: 'Today' })).toBeSelected();
});
