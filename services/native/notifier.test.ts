import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { createNativeNotifier } from './notifier';

jest.mock('expo-notifications', () => ({
  AndroidImportance: { HIGH: 6 },
  SchedulableTriggerInputTypes: { TIME_INTERVAL: 'timeInterval' },
  addNotificationResponseReceivedListener: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  getPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

const library = jest.mocked(Notifications);
const target = { type: 'late', membershipId: 'membership-1' } as const;
const notification = { id: 'notification-1', title: 'Mateo is late', body: 'Farmacia Central', target };
const tapResponse = { notification: { request: { content: { data: { target } } } } };

beforeEach(() => jest.resetAllMocks());

it('presents notifications while the app is in the foreground', async () => {
  createNativeNotifier();

  const [handler] = library.setNotificationHandler.mock.lastCall;
  await expect(handler.handleNotification()).resolves.toMatchObject({ shouldShowBanner: true, shouldShowList: true });
});

it("shows a notification at once under the server's ID", async () => {
  await createNativeNotifier().showNotification(notification);

  expect(library.scheduleNotificationAsync).toHaveBeenCalledWith({
    identifier: 'notification-1',
    content: { title: 'Mateo is late', body: 'Farmacia Central', sound: true, data: { target } },
    trigger: { channelId: 'default' },
  });
});

it('creates a notification channel only on Android', async () => {
  await createNativeNotifier().showNotification(notification);

  expect(library.setNotificationChannelAsync).toHaveBeenCalledTimes(Platform.OS === 'android' ? 1 : 0);
});

it.each([
  [36_000_000, 36_000],
  [-5000, 1],
])('schedules a delay of %i ms as %i s', async (delayMs, seconds) => {
  await createNativeNotifier().scheduleNotification(notification, delayMs);

  expect(library.scheduleNotificationAsync.mock.lastCall[0].trigger).toMatchObject({ type: 'timeInterval', seconds });
});

it.each([
  [{ granted: true, canAskAgain: true }, 'granted'],
  [{ granted: false, canAskAgain: true }, 'undetermined'],
  [{ granted: false, canAskAgain: false }, 'denied'],
])('maps the permission %j to %s', async (status, expected) => {
  library.getPermissionsAsync.mockResolvedValue(status);

  await expect(createNativeNotifier().getPermission()).resolves.toBe(expected);
});

it('reports and clears the tap that launched the app', () => {
  library.getLastNotificationResponse.mockReturnValue(tapResponse);
  const listener = jest.fn();

  createNativeNotifier().onOpen(listener);

  expect(listener.mock.calls).toEqual([[target]]);
  expect(library.clearLastNotificationResponse).toHaveBeenCalled();
});

it('reports a tap while the app runs', () => {
  const listener = jest.fn();
  createNativeNotifier().onOpen(listener);

  library.addNotificationResponseReceivedListener.mock.lastCall[0](tapResponse);

  expect(listener.mock.calls).toEqual([[target]]);
});
