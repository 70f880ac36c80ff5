import { render, screen } from '@testing-library/react-native';
import { registerRootComponent } from 'expo';
import { defineTask } from 'expo-task-manager';

import './index';

// These packages need their native module on import.
jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('@react-native-firebase/app', () => ({ getApps: () => [] }));
jest.mock('@react-native-firebase/crashlytics', () => ({}));
jest.mock('expo-notifications', () => ({ setNotificationHandler: jest.fn() }));
jest.mock('expo-secure-store', () => ({ getItemAsync: async () => null }));
jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));
jest.mock('react-native-maps', () => ({}));

jest.mock('@/services/native/intlPolyfills', () => ({}));
jest.mock('expo', () => ({
  ...jest.requireActual('expo'),
  isRunningInExpoGo: () => false,
  registerRootComponent: jest.fn(),
}));
jest.mock('expo-constants', () => ({ expoConfig: { extra: { apiUrl: 'https://api.jornada.test' } } }));

it('defines the location task while the bundle is evaluated', () => {
  expect(defineTask).toHaveBeenCalledTimes(1);
});

it('opens a fresh install on Welcome, without test logins', async () => {
  const [App] = registerRootComponent.mock.lastCall;

  await render(<App />);

  expect(await screen.findByRole('button', { name: 'Get started' })).toBeOnTheScreen();
  expect(screen.queryByText('Test logins')).not.toBeOnTheScreen();
});
