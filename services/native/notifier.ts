import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import type { DeviceNotification, NotificationPermission, NotificationTarget, Notifier } from '@/services/notifier';

const CHANNEL_ID = 'default';

function toPermission({ granted, canAskAgain }: Notifications.NotificationPermissionsStatus): NotificationPermission {
  if (granted) return 'granted';
  return canAskAgain ? 'undetermined' : 'denied';
}

/** Android shows neither the permission prompt nor a heads-up notification without a channel. */
async function createChannel(): Promise<void> {
  if (Platform.OS !== 'android') return;
  await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
    name: 'Jornada',
    importance: Notifications.AndroidImportance.HIGH,
  });
}

async function submitNotification(
  { id, title, body, target }: DeviceNotification,
  trigger: Notifications.NotificationTriggerInput,
): Promise<void> {
  await createChannel();
  await Notifications.scheduleNotificationAsync({
    identifier: id,
    content: { title, body, sound: true, data: { target } },
    trigger,
  });
}

export function createNativeNotifier(): Notifier {
  // Without a handler, a notification is not shown while the app is in the foreground.
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });

  return {
    getPermission: async () => toPermission(await Notifications.getPermissionsAsync()),
    async requestPermission() {
      await createChannel();
      return toPermission(await Notifications.requestPermissionsAsync());
    },
    showNotification: (notification) => submitNotification(notification, { channelId: CHANNEL_ID }),
    scheduleNotification: (notification, delayMs) =>
      submitNotification(notification, {
        type: Notifications.SchedulableTriggerInputTypes.TIME_INTERVAL,
        channelId: CHANNEL_ID,
        // iOS rejects an interval of 0.
        seconds: Math.max(1, Math.round(delayMs / 1000)),
      }),
    cancelNotification: (id) => Notifications.cancelScheduledNotificationAsync(id),
    onOpen(listener) {
      function handleResponse(response: Notifications.NotificationResponse | null): void {
        const target = response?.notification.request.content.data?.target as NotificationTarget | undefined;
        if (!target) return;
        // Otherwise the next listener would receive the same tap.
        Notifications.clearLastNotificationResponse();
        listener(target);
      }

      handleResponse(Notifications.getLastNotificationResponse());
      const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
      return () => subscription.remove();
    },
  };
}
