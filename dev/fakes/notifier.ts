import type { DeviceNotification, NotificationPermission, NotificationTarget, Notifier } from '@/services/notifier';

export interface FakeNotifier extends Notifier {
  shownNotifications: DeviceNotification[];
  scheduledNotifications: Map<string, { notification: DeviceNotification; delayMs: number }>;
  setPermission: (permission: NotificationPermission) => void;
  /** Simulates a tap. Without a listener it counts as the tap that launched the app. */
  openNotification: (target: NotificationTarget) => void;
}

export function createFakeNotifier(onShow?: (notification: DeviceNotification) => void): FakeNotifier {
  const shownNotifications: DeviceNotification[] = [];
  const scheduledNotifications: FakeNotifier['scheduledNotifications'] = new Map();
  const listeners = new Set<(target: NotificationTarget) => void>();
  let permission: NotificationPermission = 'granted';
  let launchTarget: NotificationTarget | undefined;

  return {
    shownNotifications,
    scheduledNotifications,
    setPermission(value) {
      permission = value;
    },
    openNotification(target) {
      if (listeners.size === 0) launchTarget = target;
      listeners.forEach((listener) => listener(target));
    },
    getPermission: async () => permission,
    async requestPermission() {
      if (permission === 'undetermined') permission = 'granted';
      return permission;
    },
    async showNotification(notification) {
      shownNotifications.push(notification);
      onShow?.(notification);
    },
    async scheduleNotification(notification, delayMs) {
      scheduledNotifications.set(notification.id, { notification, delayMs });
    },
    async cancelNotification(id) {
      scheduledNotifications.delete(id);
    },
    onOpen(listener) {
      listeners.add(listener);
      if (launchTarget) listener(launchTarget);
      launchTarget = undefined;
      return () => listeners.delete(listener);
    },
  };
}
