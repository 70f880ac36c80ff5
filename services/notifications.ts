import { Mutex } from 'async-mutex';

import type { NotificationList, NotificationSelection, PushTokenUpdate } from '@/types/api.gen';

import type { ApiClient } from './api/apiClient';
import { ApiError } from './api/apiError';
import type { CrashReporter } from './crashReporter';
import type { Notifier } from './notifier';
import type { Push } from './push';
import type { KeyValueStorage } from './storage';

const SHOWN_IDS_KEY = 'shownNotificationIds';
const PAGE_SIZE = 100;

interface NotificationServices {
  apiClient: ApiClient;
  keyValueStorage: KeyValueStorage;
  notifier: Notifier;
}

// The WebSocket and the location task can both start a fetch.
const mutex = new Mutex();

/** Returns the number of notifications on the page. */
async function showNotificationPage({ apiClient, keyValueStorage, notifier }: NotificationServices): Promise<number> {
  const { notifications } = await apiClient.sendRequest<NotificationList>({ url: '/notifications' });
  if (notifications.length === 0) return 0;

  // The server lists a notification again when its acknowledgement was lost.
  const shownIds = JSON.parse((await keyValueStorage.getItem(SHOWN_IDS_KEY)) ?? '[]') as string[];
  for (const { id, title, body, type, membershipId, date } of notifications) {
    if (shownIds.includes(id)) continue;
    await notifier.showNotification({ id, title, body, target: { type, membershipId, date } });
    shownIds.push(id);
    // Full storage must not prevent the acknowledgement.
    await keyValueStorage.setItem(SHOWN_IDS_KEY, JSON.stringify(shownIds.slice(-PAGE_SIZE))).catch(() => undefined);
  }

  const data: NotificationSelection = { notificationIds: notifications.map(({ id }) => id) };
  await apiClient.sendRequest({ method: 'post', url: '/notifications/delivered', data });
  return notifications.length;
}

/** Shows each undelivered notification once and acknowledges it. After a rejection, the next call continues. */
export function showUndeliveredNotifications(services: NotificationServices): Promise<void> {
  return mutex.runExclusive(async () => {
    // Without the permission nothing is fetched, so the server emails late alerts instead.
    if ((await services.notifier.getPermission()) !== 'granted') return;

    let notificationCount: number;
    do {
      notificationCount = await showNotificationPage(services);
    } while (notificationCount === PAGE_SIZE);
  });
}

/** Registers the device and shows notifications as `push` signals them. Returns the function that stops it. */
export function startNotificationDelivery(
  services: NotificationServices & { crashReporter: CrashReporter; push: Push },
): () => void {
  const { apiClient, crashReporter, push } = services;
  let isRegistered = false;

  async function registerDevice(): Promise<void> {
    const data: PushTokenUpdate = { pushToken: await push.registerDevice() };
    await apiClient.sendRequest({ method: 'put', url: '/me/push-token', data });
    isRegistered = true;
  }

  function reportError(error: unknown): void {
    // A failed request is repeated on the next signal, and every new connection sends one.
    if (!(error instanceof ApiError)) crashReporter.recordError(error, 'notificationDelivery');
  }

  function handleSignal(): void {
    if (!isRegistered) registerDevice().catch(reportError);
    showUndeliveredNotifications(services).catch(reportError);
  }

  handleSignal();
  return push.onReceive(handleSignal);
}
