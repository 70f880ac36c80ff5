import { Mutex } from 'async-mutex';

import { showUndeliveredNotifications } from '../notifications';
import type { Reminder } from './reminders';
import { hasElapsed, type Throttles } from './throttles';
import type { TrackerDependencies } from './trackerDependencies';
import type { WorkdayEndReason } from './workdayState';

const POLL_INTERVAL_MS = 120_000;

type SharingStopReason = Exclude<WorkdayEndReason, 'endedHere'> | 'signedOut';

/** The notifications of a workday. No method rejects: tracking continues without them. */
export class WorkdayNotifications {
  /** Scheduling takes longer than cancelling, so without it a cancelled reminder could stay scheduled. */
  private readonly reminderMutex = new Mutex();

  constructor(
    private readonly dependencies: TrackerDependencies,
    private readonly throttles: Throttles,
  ) {}

  updateReminders(reminders: Reminder[]): Promise<void> {
    const { crashReporter } = this.dependencies;
    return this.reminderMutex.runExclusive(async () => {
      for (const reminder of reminders) {
        await this.updateReminder(reminder).catch((error) => crashReporter.recordError(error, 'updateReminder'));
      }
    });
  }

  async showSharingStopped(reason: SharingStopReason): Promise<void> {
    const { notifier, i18n, crashReporter } = this.dependencies;
    await notifier
      .showNotification({
        id: 'sharingStopped',
        title: i18n.t('workday:notifications.stopped.title'),
        body: i18n.t(`workday:endReasons.${reason}`),
        target: { type: 'workdayReminder' },
      })
      .catch((error) => crashReporter.recordError(error, 'showSharingStopped'));
  }

  /** Shows route changes while the app is in the background, where its WebSocket may be closed. */
  async pollServerNotifications(): Promise<void> {
    const { apiClient, keyValueStorage, notifier } = this.dependencies;
    if (!hasElapsed(this.throttles.values.notificationsPolledAtMs, POLL_INTERVAL_MS)) return;
    await this.throttles.updateValues({ notificationsPolledAtMs: Date.now() });
    // The server keeps a notification until it is acknowledged, so the next poll repeats a failed one.
    await showUndeliveredNotifications({ apiClient, keyValueStorage, notifier }).catch(() => undefined);
  }

  private async updateReminder({ id, textKey, dueAtMs }: Reminder): Promise<void> {
    const { notifier, i18n, serverClock } = this.dependencies;
    if (dueAtMs === null) return notifier.cancelNotification(id);
    const delayMs = dueAtMs - serverClock.getNowMs();
    if (delayMs <= 0) return;
    const title = i18n.t(`workday:notifications.${textKey}.title`);
    const body = i18n.t(`workday:notifications.${textKey}.body`);
    await notifier.scheduleNotification({ id, title, body, target: { type: 'workdayReminder' } }, delayMs);
  }
}
