import { getApps } from '@react-native-firebase/app';
import { getCrashlytics, recordError } from '@react-native-firebase/crashlytics';

import { createNativeCrashReporter } from './crashReporter';

jest.mock('@react-native-firebase/app', () => ({ getApps: jest.fn() }));
jest.mock('@react-native-firebase/crashlytics', () => ({
  getCrashlytics: jest.fn(() => 'crashlytics'),
  recordError: jest.fn(),
}));

let globalHandler;

beforeEach(() => {
  jest.clearAllMocks();
  getApps.mockReturnValue([{ name: '[DEFAULT]' }]);
  globalHandler = jest.fn();
  global.ErrorUtils = {
    getGlobalHandler: () => globalHandler,
    setGlobalHandler: (handler) => (globalHandler = handler),
  };
});

it('sends a non-fatal error without personal data', () => {
  createNativeCrashReporter().recordError(new Error('No route to -34.90331'), 'tracker');

  expect(recordError).toHaveBeenCalledWith('crashlytics', new Error('No route to [coordinate]'), 'tracker');
});

it("redacts an uncaught error before Crashlytics' handler receives it", () => {
  const crashlyticsHandler = globalHandler;
  createNativeCrashReporter();

  globalHandler(new Error('No user ana@example.com'), true);

  expect(crashlyticsHandler).toHaveBeenCalledWith(new Error('No user [email]'), true);
});

it('drops reports in a build without Firebase files', () => {
  getApps.mockReturnValue([]);

  createNativeCrashReporter().recordError(new Error('Failed'), 'tracker');

  expect(getCrashlytics).not.toHaveBeenCalled();
});
