import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { ProblemError } from '@/dev/api/route';
import { pressButton, pressControl } from '@/dev/testing/queries';
import { renderApp } from '@/dev/testing/renderApp';
import { createTestServices } from '@/dev/testing/testServices';

// toBeChecked does not recognize Android's native switch.
const SWITCH_VALUE_PROP = Platform.select({ ios: 'value', android: 'on' });

it.each([
  [/Your name/, 'Ana María'],
  [/Company name/, 'Ruta Sur'],
])('saves %s', async (rowName, name) => {
  const { user } = await renderApp({ screen: 'Settings' });
  await pressButton(rowName);

  await user.paste(screen.getByLabelText('Name'), name);
  await pressButton('Save');

  await waitFor(() => expect(screen.getByRole('button', { name: rowName })).toHaveTextContent(name, { exact: false }));
});

it('changes the time zone after a confirmation', async () => {
  const { user } = await renderApp({ screen: 'Settings' });
  await pressButton(/Time zone/);
  await user.paste(screen.getByRole('searchbox'), 'santiago');
  await pressControl('radio', /Santiago/);

  await pressButton('Change time zone');

  expect(await screen.findByText('Santiago')).toBeOnTheScreen();
});

it('switches the app to Spanish', async () => {
  await renderApp({ screen: 'Settings' });
  await pressButton(/Language/);

  await pressControl('radio', 'Español');

  expect(await screen.findByText('Ajustes')).toBeOnTheScreen();
});

it('saves miles as the distance unit', async () => {
  const { api } = await renderApp({ screen: 'Settings' });
  await pressButton(/Distances/);

  await pressControl('radio', 'Miles');

  await screen.findByRole('button', { name: /Miles/ });
  expect(api.data.account.user.distanceUnit).toBe('mi');
});

it('hides the company settings from a worker', async () => {
  await renderApp({ role: 'worker', screen: 'Settings' });
  await screen.findByText('Your name');

  expect(screen.queryByText('Company name')).not.toBeOnTheScreen();
});

it('tells the last admin why they cannot leave', async () => {
  const { api } = await renderApp({ screen: 'Settings' });
  api.failRoute('delete', '/me/membership', new ProblemError(409, 'lastAdmin'));

  await pressButton('Leave company');
  await pressButton('Leave');

  expect(await screen.findByText(/needs at least one administrator/)).toBeOnTheScreen();
});

it.each([
  [/What is shared/, /Locations and photos are deleted after 30 days/],
  [/^Help/, /Phones pause apps to save battery/],
  [/About/, /© OpenStreetMap contributors/],
  [/About/, /Cities from GeoNames/],
])('opens %s, which says %s', async (rowName, expected) => {
  await renderApp({ role: 'worker', screen: 'Settings' });

  await pressButton(rowName);

  expect(screen.getByText(expected)).toBeOnTheScreen();
});

describe('notifications', () => {
  it('mutes one type', async () => {
    const { api } = await renderApp({ screen: 'Settings' });

    await fireEvent(screen.getByLabelText('Arrivals'), 'valueChange', false);

    await waitFor(() => expect(api.data.account.user.mutedNotificationTypes).toEqual(['arrival']));
  });

  it('restores the switch when saving fails', async () => {
    const { api } = await renderApp({ screen: 'Settings' });
    api.isReachable = false;

    await fireEvent(screen.getByLabelText('Arrivals'), 'valueChange', false);

    await screen.findByText(/Check your connection/);
    await waitFor(() => expect(screen.getByLabelText('Arrivals')).toHaveProp(SWITCH_VALUE_PROP, true));
  });

  it('is locked on Free', async () => {
    await renderApp({ screen: 'Settings', plan: 'free' });

    expect(screen.getByText('Notifications need Pro')).toBeOnTheScreen();
  });

  it('leads to the system settings when permission is denied', async () => {
    const services = createTestServices();
    services.notifier.setPermission('denied');
    await renderApp({ screen: 'Settings', services });

    await pressButton('Open Settings');

    expect(services.linking.openedUrls).toEqual(['app-settings:']);
  });
});
