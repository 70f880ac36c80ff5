import { screen, waitFor } from '@testing-library/react-native';

import { renderApp, restartApp } from '@/dev/testing/renderApp';

it.each([
  ['Alerts', 'admin', '/alerts', 'No alerts yet'],
  ['My hours', 'worker', '/members/{membershipId}/timesheet', 'No shifts in this period'],
])('shows %s offline on its first visit', async (tabName, role, path, expectedText) => {
  const firstRun = await renderApp({ role });
  await waitFor(() => expect(firstRun.api.getRequests('get', path)).not.toEqual([]));
  firstRun.api.isReachable = false;
  const { user } = await restartApp(firstRun);

  await user.press(screen.getByRole('tab', { name: tabName }));

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});
