import { millisecondsInHour } from 'date-fns/constants';

import { showUndeliveredNotifications } from '../notifications';
import { hasElapsed, type Throttles } from './throttles';
import type { TrackerDependencies } from './trackerDependencies';
import type { LocalShift, WorkdayEndReason } from './workdayState';

const REMINDER_ID = 'workdayReminder';
const REMINDER_DELAY_MS = 10 * millisecondsInHour;
const POLL_INTERVAL_MS = 120_000;

type SharingStopReason = Exclude<WorkdayEndReason, 'endedHere'> | 'signedOut';

/** The notifications of a workday. No method rejects: tracking continues without them. */
export class WorkdayNotifications {
  constructor(
    private readonly dependencies: TrackerDependencies,
    private readonly throttles: Throttles,
  ) {}

  /** Schedules the 10-hour reminder of `shift`, or cancels it when there is no shift. */
  async updateReminder(shift: LocalShift | null): Promise<void> {
    const { notifier, i18n, serverClock, crashReporter } = this.dependencies;
    try {
      if (!shift) return await notifier.cancelNotification(REMINDER_ID);
      const delayMs = shift.startedAtMs + REMINDER_DELAY_MS - serverClock.getNowMs();
      if (delayMs <= 0) return;
      await notifier.scheduleNotification(
        {
          id: REMINDER_ID,
          title: i18n.t('workday:notifications.reminder.title'),
          body: i18n.t('workday:notifications.reminder.body'),
          target: { type: 'workdayReminder' },
        },
        delayMs,
      );
    } catch (error) {
      crashReporter.recordError(error, 'updateReminder');
    }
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
}
