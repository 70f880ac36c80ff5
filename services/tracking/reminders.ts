import { millisecondsInHour, millisecondsInMinute } from 'date-fns/constants';

import { getLastActivityMs, isRecording, type LocalShift } from './workdayState';

const LONG_SHIFT_MS = 10 * millisecondsInHour;
const LONG_BREAK_MS = millisecondsInHour;
// The server alerts the admins after 15 minutes.
const NO_LOCATION_MS = 10 * millisecondsInMinute;
const RESCHEDULE_INTERVAL_MS = 2 * millisecondsInMinute;

export interface Reminder {
  /** The system stores it with the scheduled notification, so it must stay the same across app updates. */
  id: string;
  textKey: 'reminder' | 'longBreak' | 'noLocation';
  /** Null while the reminder does not apply. */
  dueAtMs: number | null;
}

/**
 * No code runs once location is switched off or the app is terminated, so this reminder is always scheduled, and new
 * points postpone it.
 */
function getNoLocationDueAtMs(shift: LocalShift): number {
  return Math.ceil(getLastActivityMs(shift) / RESCHEDULE_INTERVAL_MS) * RESCHEDULE_INTERVAL_MS + NO_LOCATION_MS;
}

export function listReminders(shift: LocalShift | null): Reminder[] {
  return [
    { id: 'workdayReminder', textKey: 'reminder', dueAtMs: shift ? shift.startedAtMs + LONG_SHIFT_MS : null },
    {
      id: 'longBreakReminder',
      textKey: 'longBreak',
      dueAtMs: shift?.breakStartedAtMs ? shift.breakStartedAtMs + LONG_BREAK_MS : null,
    },
    {
      id: 'noLocationReminder',
      textKey: 'noLocation',
      dueAtMs: isRecording(shift) ? getNoLocationDueAtMs(shift) : null,
    },
  ];
}
