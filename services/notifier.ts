import type { NotificationType } from '@/types/api.gen';

/** Selects the screen that a tap on a notification opens. */
export interface NotificationTarget {
  type: NotificationType | 'workdayReminder';
  /** The worker concerned. */
  membershipId?: string;
  date?: string;
}

export interface DeviceNotification {
  /** A notification replaces an earlier one with the same `id`. */
  id: string;
  title: string;
  body: string;
  target: NotificationTarget;
}

export type NotificationPermission = 'granted' | 'undetermined' | 'denied';

/** Shows notifications on the device. */
export interface Notifier {
  getPermission: () => Promise<NotificationPermission>;
  requestPermission: () => Promise<NotificationPermission>;
  showNotification: (notification: DeviceNotification) => Promise<void>;
  /** Shows `notification` after `delayMs`, also when the app is closed. */
  scheduleNotification: (notification: DeviceNotification, delayMs: number) => Promise<void>;
  cancelNotification: (id: string) => Promise<void>;
  /** Also reports the tap that launched the app. Returns a function that removes `listener`. */
  onOpen: (listener: (target: NotificationTarget) => void) => () => void;
}
